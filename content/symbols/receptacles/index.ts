import { symbolCard } from '../../../src/modules/drawing/symbols';
import type { Outlet } from '../../../src/modules/drawing/symbols';
import { cardsOf } from '../cards';

const onWall = (outlet: Outlet) => symbolCard({ kind: 'receptacle', wall: 'w', outlet });

export const drawings = {
  ...cardsOf('receptacle_ceiling', 'receptacle_floor'),
  sym_receptacle: onWall({}),
  sym_receptacle_double: onWall({ outlets: 2 }),
  sym_receptacle_e: onWall({ earthing: 'E' }),
  sym_receptacle_et: onWall({ earthing: 'ET' }),
  sym_receptacle_eet: onWall({ earthing: 'EET' }),
  sym_receptacle_el: onWall({ leakageBreaker: true }),
  sym_receptacle_lk: onWall({ lock: 'LK' }),
  sym_receptacle_t: onWall({ lock: 'T' }),
  sym_receptacle_wp: onWall({ weatherproof: true }),
  sym_receptacle_20a: onWall({ amps: 20 }),
  sym_receptacle_20a_250v: onWall({ amps: 20, volts: 250, earthing: 'E' }),
  sym_receptacle_15a_250v: onWall({ volts: 250, earthing: 'E' }),
  sym_receptacle_3p: onWall({ poles: 3, volts: 250, earthing: 'E' }),
};
