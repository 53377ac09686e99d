import { bladeCard } from '../../../src/modules/drawing/symbols';

export const drawings = {
  sym_blades_15a_125v: bladeCard({}),
  sym_blades_15a_125v_e: bladeCard({ earthing: 'E' }),
  sym_blades_20a_125v: bladeCard({ amps: 20 }),
  sym_blades_20a_125v_e: bladeCard({ amps: 20, earthing: 'E' }),
  sym_blades_15a_250v: bladeCard({ volts: 250 }),
  sym_blades_15a_250v_e: bladeCard({ volts: 250, earthing: 'E' }),
  sym_blades_20a_250v: bladeCard({ amps: 20, volts: 250 }),
  sym_blades_20a_250v_e: bladeCard({ amps: 20, volts: 250, earthing: 'E' }),
  sym_blades_locking: bladeCard({ lock: 'LK' }),
  sym_blades_3p: bladeCard({ poles: 3 }),
  sym_blades_3p_e: bladeCard({ poles: 3, earthing: 'E' }),
  sym_blades_3p_twist: bladeCard({ poles: 3, lock: 'T' }),
  sym_blades_3p_twist_e: bladeCard({ poles: 3, lock: 'T', earthing: 'E' }),
};
