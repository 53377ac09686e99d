import { symbolCard } from '../../../src/modules/drawing/symbols';
import { cardsOf } from '../cards';

export const drawings = {
  ...cardsOf(
    'breaker',
    'leakage_breaker',
    'leakage_only_breaker',
    'motor_breaker',
    'isolator',
    'time_switch',
    'meter',
  ),
  sym_ammeter_switch: symbolCard({ kind: 'ammeter_switch', detail: 'f30A' }),
};
