import { symbolCard } from '../../../src/modules/drawing/symbols';
import { cardsOf } from '../cards';

export const drawings = {
  ...cardsOf(
    'light',
    'pendant',
    'ceiling_light',
    'chandelier',
    'downlight',
    'lamp_receptacle',
    'ceiling_rose_square',
    'ceiling_rose_round',
    'fluorescent',
    'fluorescent_wall',
    'exit_sign',
    'emergency_light',
    'outdoor_light',
    'lighting_duct',
  ),
  sym_wall_light: symbolCard({ kind: 'wall_light', wall: 'w' }),
  sym_fluorescent_pull: symbolCard({ kind: 'fluorescent_boxless' }, { kind: 'switch_pull' }),
  sym_mercury_lamp: symbolCard({ kind: 'mercury_lamp', detail: '200' }),
  sym_metal_halide_lamp: symbolCard({ kind: 'metal_halide_lamp', detail: '200' }),
  sym_sodium_lamp: symbolCard({ kind: 'sodium_lamp', detail: '200' }),
};
