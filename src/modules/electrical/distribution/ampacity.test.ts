import { conductorName, deratedAmpacity, deratingBand, roundAmpacity } from './ampacity';

it.each([
  [19.6, 19],
  [19.79, 19],
  [19.8, 20],
  [18.9, 19],
  [24, 24],
])('rounds %d A to %d A by 7捨8入', (amps, rounded) => {
  expect(roundAmpacity(amps)).toBe(rounded);
});

it.each([
  ['1.6mm', [19, 17, 15, 13]],
  ['2.0mm', [24, 22, 19, 17]],
  ['2.6mm', [33, 30, 27, 23]],
  ['3.5mm2', [26, 23, 20, 18]],
  ['5.5mm2', [34, 31, 27, 24]],
  ['8mm2', [42, 38, 34, 30]],
  ['14mm2', [61, 55, 49, 43]],
])('derates %s for 3, 4, 6 and 7 wires in a conduit', (size, amps) => {
  expect([3, 4, 6, 7].map(wires => deratedAmpacity(size, deratingBand(wires).factor))).toEqual(
    amps,
  );
});

it('changes the factor at each edge of a band', () => {
  const factors = [1, 5, 15, 16, 40, 41, 60, 61].map(wires => deratingBand(wires).factor);
  expect(factors).toEqual([0.7, 0.56, 0.49, 0.43, 0.43, 0.39, 0.39, 0.34]);
  expect(() => deratingBand(0)).toThrow('0 wires');
});

it('names a solid wire by diameter and a stranded one by area', () => {
  expect(['2.0mm', '2mm2'].map(conductorName)).toEqual(['直径 2.0 mm', '断面積 2 mm²']);
});
