import { lineCard } from '../../../src/modules/drawing/symbols';

export const drawings = {
  sym_cable_vvf: lineCard('ceiling', 'VVF1.6-2C'),
  sym_cable_vvr: lineCard('ceiling', 'VVR2.0-2C'),
  sym_cable_cv: lineCard('ceiling', 'CV5.5-3C'),
  sym_cable_cvt: lineCard('ceiling', 'CVT38'),
  sym_cable_em_eef: lineCard('ceiling', 'EM-EEF2.0'),
  sym_cable_em_ce: lineCard('ceiling', 'EM-CE8'),
  sym_wire_iv: lineCard('ceiling', 'IV1.6'),
  sym_wire_hiv: lineCard('ceiling', 'HIV2.0'),
  sym_wire_em_ie: lineCard('ceiling', 'EM-IE1.6'),
  sym_wire_ow: lineCard('ceiling', 'OW2.6'),
  sym_wire_dv: lineCard('ceiling', 'DV2.6'),
};
