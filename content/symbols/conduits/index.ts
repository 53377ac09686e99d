import { lineCard } from '../../../src/modules/drawing/symbols';

export const drawings = {
  sym_conduit_e: lineCard('ceiling', '(E19)'),
  sym_conduit_thin: lineCard('ceiling', '(25)'),
  sym_conduit_thick: lineCard('ceiling', '(22)'),
  sym_conduit_f2: lineCard('ceiling', '(F2 24)'),
  sym_conduit_ve: lineCard('ceiling', '(VE16)'),
  sym_conduit_hive: lineCard('ceiling', '(HIVE22)'),
  sym_conduit_pf: lineCard('ceiling', '(PF16)'),
  sym_conduit_cd: lineCard('ceiling', '(CD16)'),
  sym_conduit_fep: lineCard('buried', '(FEP30)'),
  sym_raceway_mm1: lineCard('exposed', '(MM1)'),
  sym_raceway_mm2: lineCard('exposed', '(MM2)'),
};
