import type { Table } from '../../../src/modules/course';
import { lineFormulaTable } from '../../../src/modules/drills/templates/distribution/lineFormula';
import {
  ampacityTable,
  branchTable,
  deratingTable,
  feederTable,
  SOLID_SIZES,
  STRANDED_SIZES,
} from '../../../src/modules/drills/templates/distribution/tables';

export const tables: Record<string, Table> = {
  line_formulas: lineFormulaTable(),
  solid_wire_ampacity: ampacityTable(SOLID_SIZES),
  stranded_wire_ampacity: ampacityTable(STRANDED_SIZES),
  derating_factors: deratingTable(),
  feeder_current: feederTable(),
  branch_circuits: branchTable(),
};
