import fc from 'fast-check';
import { inParallel, inSeries, resistanceBetween, solveNetwork } from '.';

const branch = (ends, ohms, sourceVolts) => ({ from: ends[0], to: ends[1], ohms, sourceVolts });
const ohms = fc.integer({ min: 1, max: 5000 });

test('series and parallel resistors combine by the two formulas', () => {
  fc.assert(
    fc.property(ohms, ohms, ohms, (x, y, z) => {
      const expected = (x * y) / (x + y) + z;
      const network = [branch('am', x), branch('am', y), branch('mb', z)];
      expect(resistanceBetween(network, 'a', 'b')).toBeCloseTo(expected, 5);
      expect(inSeries([inParallel([x, y]), z])).toBeCloseTo(expected, 5);
    }),
    { seed: 1 },
  );
});

test('an unbalanced bridge, which neither formula reduces', () => {
  const bridge = Object.entries({ ac: 1, ad: 2, cb: 2, db: 1, cd: 1 }).map(one => branch(...one));
  expect(resistanceBetween(bridge, 'a', 'b')).toBeCloseTo(7 / 5);
});

test('wires short, open switches part, and loose ends change nothing', () => {
  expect(resistanceBetween([branch('ab', 5), branch('ab', 0), branch('ab', 0)], 'a', 'b')).toBe(0);
  expect(resistanceBetween([branch('am', 5), branch('mb', Infinity)], 'a', 'b')).toBe(Infinity);
  const littered = [branch('ab', 5), branch('ax', 7), branch('yz', 9), branch('aa', 3)];
  expect(resistanceBetween(littered, 'a', 'b')).toBeCloseTo(5);
});

test('a dangling resistor carries no current and drops no voltage', () => {
  const dangling = branch('ma', 50);
  const network = solveNetwork([branch('pg', 0, 90), branch('pm', 10), branch('mg', 20), dangling]);
  expect(network.amps(dangling)).toBe(0);
  expect(network.volts('a', 'g')).toBeCloseTo(60);
});

test('two sources share a load, and a wire reports its current', () => {
  const [ammeter, load] = [branch('mn', 0), branch('ng', 2)];
  const network = solveNetwork([branch('mg', 4, 28), branch('mg', 1, 7), ammeter, load]);
  expect(network.amps(ammeter)).toBeCloseTo(4);
  expect(network.watts(load)).toBeCloseTo(32);
  expect(network.watts(ammeter)).toBe(0);
});

test('what has no answer is refused', () => {
  expect(() => solveNetwork([branch('ab', 0, 10), branch('ab', 0)])).toThrow('short-circuited');
  const twin = branch('am', 0);
  const network = solveNetwork([
    branch('ab', 0, 10),
    twin,
    branch('am', 0),
    branch('mb', 5),
    branch('yz', 5),
  ]);
  expect(network.volts('y', 'z')).toBe(0);
  expect(() => network.volts('a', 'y')).toThrow('does not settle');
  expect(() => network.amps(twin)).toThrow('does not settle');
  expect(() => network.volts('a', 'q')).toThrow('has no "q"');
});
