import { symbolCard } from '../../../src/modules/drawing/symbols';
import { cardsOf } from '../cards';

export const drawings = {
  ...cardsOf(
    'motor',
    'capacitor',
    'starter_button',
    'starter_button_lamp',
    'pressure_switch',
    'float_switch',
    'remote_switch',
    'remote_relay',
    'remote_transformer',
  ),
  sym_magnetic_starter: symbolCard({ kind: 'magnetic_starter' }, { kind: 'starter_button' }, 9),
  sym_level_electrode: symbolCard({ kind: 'level_electrode', detail: '3' }),
  sym_remote_selector: symbolCard({ kind: 'remote_selector', detail: '4' }),
  sym_remote_relay_bank: symbolCard({ kind: 'remote_relay_bank', detail: '4' }),
};
