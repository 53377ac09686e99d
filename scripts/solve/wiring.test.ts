import { wiringSolvers } from './wiring';

const given = {
  supply: '1p2w',
  source: 'src',
  boxes: ['box'],
  runs: [
    { from: 'src', to: 'box', cable: 'VVF', diameter_mm: 2 },
    { from: 'box', to: 'lamp', cable: 'VVF', diameter_mm: 1.6 },
    { from: 'box', to: 'sw', cable: 'VVF', diameter_mm: 1.6 },
  ],
  devices: [
    { at: 'lamp', type: 'load', group: 'A' },
    { at: 'sw', type: 'switch', group: 'A' },
    { at: 'sw', type: 'outlet', earth_wire: true },
  ],
  box: 'box',
  run: ['sw', 'box'],
};

test('a case is answered in the form that the file uses', () => {
  expect(wiringSolvers.wire_count(given, 'minimum_wires_in_run')).toBe(4);
  expect(wiringSolvers.ring_sleeves(given, 'sleeves_by_size')).toEqual({ 小: 4 });
  expect(wiringSolvers.crimp_marks(given, 'sleeves_by_mark')).toEqual({ '○': 1, 小: 3 });
  expect(wiringSolvers.push_in_connectors(given, 'connectors_by_ports')).toEqual({ 2: 3, 3: 1 });
});

test('a case that cannot be done throws', () => {
  const heavy = { ...given, runs: given.runs.map(({ from, to }) => ({ from, to, area_mm2: 14 })) };
  expect(() => wiringSolvers.ring_sleeves(heavy, 'sleeves_by_size')).toThrow(/No ring sleeve/);
  expect(() => wiringSolvers.ring_sleeves({ ...given, box: 'sw' }, 'sleeves_by_size')).toThrow(
    /not a joint box/,
  );
  expect(() => wiringSolvers.wire_count(given, 'length')).toThrow();
});
