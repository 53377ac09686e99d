import { threeWireLoads } from '../../../src/modules/drawing/meters';
import {
  dialLegendFigure,
  insulationGuideFigure,
  leakageFigure,
  meterHookupFigure,
  probeFigure,
  threeWireFigure,
} from '../../../src/modules/drills/templates/inspection/figures';
import { ohmmeterFigure } from '../../../src/modules/drills/templates/inspection/multimeter';

export const figures = {
  fig_three_wire_voltages: threeWireFigure(),
  fig_open_neutral_symptom: {
    image: threeWireLoads({ fault: 'whiteOpen', loadsOhm: [75, 25] }, true),
    alt: '中性線が断線した単相3線式の回路。機器 A に 150 V，機器 B に 50 V が加わる',
  },
  fig_leakage_clamp: leakageFigure(2),
  fig_earth_probes: probeFigure(),
  fig_dial_symbols: dialLegendFigure(),
  fig_meter_hookup: meterHookupFigure(['A', 'V', 'W']),
  fig_insulation_to_earth: insulationGuideFigure('toEarth'),
  fig_insulation_between_wires: insulationGuideFigure('betweenWires'),
  fig_multimeter_ohms: ohmmeterFigure('Ω ×100', 20),
};
