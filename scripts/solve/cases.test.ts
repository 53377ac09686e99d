import { cases } from '../../test/fixtures/official-cases.json';
import { solveCase } from './cases';

describe('the official answers', () => {
  const exact = cases.filter(one => !one.tolerance);
  const rounded = cases.filter(one => one.tolerance);
  const solved = ({ kind, given, asked, unit }) => solveCase({ kind, given, asked, unit });

  it('number 44', () => {
    expect(cases).toHaveLength(44);
  });

  it.each(exact)('$source comes out exactly', one => {
    expect(solved(one)).toEqual(one.answer);
  });

  it.each(rounded)('$source comes out at the official choice', one => {
    expect(Math.abs(solved(one) - one.answer)).toBeLessThanOrEqual(one.tolerance);
  });
});

const heater = { power_W: 1500, time_s: 7200 };
const star = { connection: 'Y', line_V: 200, phase_resistance_ohm: 20, phase_reactance_ohm: 0 };
const coil = { connection: 'series_RL', supply_V: 100, resistor_V: 60 };

it.each([
  ['heat_energy', heater, 'heat', 'kWh', 3],
  ['heat_energy', heater, 'electrical_energy', 'kJ', 10800],
  ['three_phase', star, 'total_power', 'W', 2000],
  ['ac_circuit', coil, 'power_factor', 'ratio', 0.6],
  ['line_3p3w', { wire_ohm: 0.5, line_A: 40 }, 'line_loss', 'kW', 2.4],
])("answers a %s case in the case's own unit", (kind, given, asked, unit, answer) => {
  expect(solveCase({ kind, given, asked, unit })).toBe(answer);
});

it('has no answer for an unknown kind or an endless result', () => {
  const given = { wire_ohm: 1, load_W: 100, load_V: 0 };
  expect(() => solveCase({ kind: 'toString', given, asked: 'x' })).toThrow('is not one of');
  expect(() => solveCase({ kind: 'line_1p2w', given, asked: 'line_loss' })).toThrow('no finite');
});
