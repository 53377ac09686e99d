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
  fig_leakage_clamp: leakageFigure(2),
  fig_earth_probes: probeFigure(),
  fig_dial_symbols: dialLegendFigure(),
  fig_meter_hookup: meterHookupFigure(['A', 'V', 'W']),
  fig_insulation_to_earth: insulationGuideFigure('toEarth'),
  fig_insulation_between_wires: insulationGuideFigure('betweenWires'),
  fig_multimeter_ohms: ohmmeterFigure('Ω ×100', 10),
};
