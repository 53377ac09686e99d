import { theorySolvers } from './theory';

const twoCells = {
  resistors: [
    { id: 'upper', nodes: ['top', 'b'], ohm: 10 },
    { id: 'ammeter', nodes: ['b', 'm'], ohm: 0 },
    { id: 'lower', nodes: ['m', 'bottom'], ohm: 50 },
  ],
  battery: [
    { plus: 'top', minus: 'a', voltage_V: 60 },
    { plus: 'a', minus: 'bottom', voltage_V: 60 },
  ],
  terminals: ['a', 'b'],
};
const thinWire = { diameter_mm: 2, length_m: 10 };
const series = { connection: 'series_RL', supply_V: 130, resistance_ohm: 12, reactance_ohm: 5 };
const delta = { connection: 'delta', line_V: 210, phase_resistance_ohm: 21 };

test.each([
  ['resistor_network', 'terminal_voltage', twoCells, 40],
  ['resistor_network', 'current_in_target', { ...twoCells, target: 'ammeter' }, 2],
  ['resistor_network', 'voltage_across_target', { ...twoCells, target: 'lower' }, 100],
  ['resistor_network', 'total_power', twoCells, 240],
  [
    'wire_resistance',
    'resistance_ratio_b_to_a',
    { a: thinWire, b: { area_mm2: Math.PI, length_m: 30 } },
    3,
  ],
  [
    'wire_resistance',
    'length_of_b_for_equal_resistance',
    { a: thinWire, b: { diameter_mm: 4 } },
    40,
  ],
  ['heat_energy', 'electrical_energy', { current_A: 10, resistance_ohm: 5, time_s: 7200 }, 1],
  ['heat_energy', 'current', { voltage_V: 200, energy_kWh: 3, time_s: 5400 }, 10],
  [
    'heat_energy',
    'electrical_energy',
    { water_kg: 60, temperature_rise_K: 40, efficiency_percent: 80 },
    3.5,
  ],
  ['ac_circuit', 'resistor_voltage', series, 120],
  ['ac_circuit', 'power_factor', { connection: 'series_RL', supply_V: 100, reactance_V: 28 }, 96],
  [
    'ac_circuit',
    'power_factor',
    { connection: 'parallel_RL', resistance_ohm: 15, reactance_ohm: 20 },
    80,
  ],
  ['three_phase', 'line_current', delta, 17.32],
  ['three_phase', 'total_power', delta, 6.3],
  [
    'three_phase',
    'line_voltage',
    { connection: 'Y', line_A: 10, phase_resistance_ohm: 12 },
    207.85,
  ],
])('%s gives %s', (kind, asked, given, expected) => {
  expect(theorySolvers[kind](given, asked)).toBeCloseTo(expected);
});

test.each([
  ['resistor_network', 'power_in_target', twoCells, 'no target'],
  ['resistor_network', 'terminal_voltage', { ...twoCells, battery: undefined }, 'no battery'],
  ['heat_energy', 'heat', { power_W: 500 }, 'do not settle'],
  ['heat_energy', 'heat', { power_W: 500, time_min: 3 }, 'time_min is not one of'],
  ['ac_circuit', 'frequency', series, 'frequency is not one of'],
  ['ac_circuit', 'real_power', { ...series, resistor_V: 50 }, 'disagree'],
  ['three_phase', 'line_current', { ...delta, line_V: '210' }, 'Expected number'],
])('%s refuses %s when it cannot be done', (kind, asked, given, message) => {
  expect(() => theorySolvers[kind](given, asked)).toThrow(message);
});
