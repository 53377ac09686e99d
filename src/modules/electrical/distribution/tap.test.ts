import { tapLeastAmpacity, tapTierOfLength, tapTierOfWire } from './tap';

it.each([
  [3, 0],
  [3.1, 70],
  [8, 70],
  [8.1, 110],
])('wants a tap of %d m from a 200 A feeder to carry %d A', (lengthM, amps) => {
  expect(tapLeastAmpacity(200, tapTierOfLength(lengthM))).toBe(amps);
});

it.each([
  [34, 3],
  [35, 8],
  [54, 8],
  [55, Infinity],
])('lets a %d A wire run %d m from a 100 A feeder', (wireA, lengthM) => {
  expect(tapTierOfWire(100, wireA).mostM).toBe(lengthM);
});
