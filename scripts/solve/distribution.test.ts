import { distributionSolvers } from './distribution';

const threeLoads = {
  ohm_per_km: 5,
  supply_V: 210,
  sections: [
    { length_m: 10, load_A: 10 },
    { wire_ohm: 0.1, load_A: 5 },
    { length_m: 20, load_A: 5 },
  ],
};
const route = { length_m: 50, load_A: 30, max_drop_V: 6.9 };
const wires = [
  { area_mm2: 14, ohm_per_km: 1.3 },
  { area_mm2: 8, ohm_per_km: 2.3 },
  { area_mm2: 5.5, ohm_per_km: 3.3 },
];
const unbalanced = { half_supply_V: 105, wire_ohm: 0.2, loads_A: [5, 15] };
const motors = { motors_A: [60], other_loads_A: [4] };

it.each([
  ['line_1p2w', 'far_end_voltage', threeLoads, 205],
  ['line_1p2w', 'line_loss', threeLoads, 65],
  ['line_1p2w', 'supply_voltage', { wire_ohm: 0.1, load_W: 1500, load_V: 100 }, 103],
  ['line_1p2w', 'minimum_area', { ...route, wire_table: wires }, 8],
  ['line_1p2w', 'maximum_length', { ohm_per_km: 5, load_A: 10, max_drop_V: 2 }, 20],
  ['line_1p3w', 'first_load_voltage', unbalanced, 106],
  ['line_1p3w', 'second_load_voltage', unbalanced, 100],
  ['line_1p3w', 'line_loss', unbalanced, 70],
  ['line_1p3w', 'neutral_current', { load_V: 100, loads_W: [300, 1000] }, 7],
  ['line_1p3w', 'voltage_drop', { wire_ohm: 0.2, loads_A: [10, 10] }, 2],
  ['line_loss_ratio', 'loss_1p3w_over_loss_1p2w', { load_V: 100, loads_W: [2000, 1000] }, 1 / 3],
  ['line_3p3w', 'supply_voltage', { length_m: 50, ohm_per_km: 2, line_A: 20, load_V: 200 }, 203.46],
  ['neutral_break', 'second_load_voltage', { half_supply_V: 100, loads_W: [800, 200] }, 160],
  [
    'allowable_current',
    'allowable_current_per_wire',
    { diameter_mm: 1.6, wires_in_conduit: 6 },
    15,
  ],
  ['allowable_current', 'reduction_factor', { wires_in_conduit: 7 }, 0.49],
  ['feeder_sizing', 'minimum_allowable_current', motors, 70],
  ['feeder_breaker', 'maximum_breaker_rating', motors, 175],
  ['feeder_breaker', 'maximum_breaker_rating', { ...motors, feeder_allowable_A: 88 }, 184],
  ['branch_tap', 'minimum_allowable_current', { feeder_breaker_A: 100, tap_length_m: 3 }, 0],
  ['branch_tap', 'maximum_length', { feeder_breaker_A: 100, tap_allowable_A: 34 }, 3],
  ['branch_tap', 'maximum_breaker_rating', { tap_length_m: 8, tap_allowable_A: 42 }, 120],
])('%s gives %s', (kind, asked, given, expected) => {
  expect(distributionSolvers[kind](given, asked)).toBeCloseTo(expected);
});

it.each([
  ['line_1p2w', 'voltage_drop', route, 'no ohm_per_km'],
  ['line_1p2w', 'minimum_area', { ...route, wire_table: wires.slice(2) }, 'no wire that keeps'],
  ['line_1p3w', 'voltage_drop', unbalanced, 'its own drop'],
  ['line_3p3w', 'frequency', { wire_ohm: 1, line_A: 1 }, 'frequency is not one of'],
  ['line_3p3w', 'line_loss', { wire_ohm: -1, line_A: 1 }, 'Expected >=0'],
  ['feeder_sizing', 'minimum_allowable_current', { ...motors, demand: 80 }, '"demand"'],
  ['allowable_current', 'base_current', { area_mm2: 7 }, 'not a wire size'],
])('%s refuses %s when it cannot be done', (kind, asked, given, message) => {
  expect(() => distributionSolvers[kind](given, asked)).toThrow(message);
});
