import { branchFaults, branchRule } from './branchCircuit';

const WIRES = ['1.6mm', '2.0mm', '3.5mm2', '2.6mm', '5.5mm2', '8mm2', '14mm2'];

it.each([
  [{ ratingA: 15 }, '1.6mm', [15]],
  [{ ratingA: 15, fuse: true }, '1.6mm', [15]],
  [{ ratingA: 20 }, '1.6mm', [15, 20]],
  [{ ratingA: 20, fuse: true }, '2.0mm', [20]],
  [{ ratingA: 30 }, '2.6mm', [20, 30]],
  [{ ratingA: 40 }, '8mm2', [30, 40]],
  [{ ratingA: 50, fuse: true }, '14mm2', [40, 50]],
])('allows behind %j wire from %s and receptacles of %j A', (protection, leastWire, ratings) => {
  const lawful = rest => branchFaults({ ...protection, ...rest }).length === 0;
  expect(WIRES.filter(wire => lawful({ wire }))).toEqual(WIRES.slice(WIRES.indexOf(leastWire)));
  expect(
    [15, 20, 30, 40, 50].filter(receptacleA => lawful({ wire: '14mm2', receptacleA })),
  ).toEqual(ratings);
});

it('names every fault', () => {
  expect(branchFaults({ ratingA: 30, wire: '2.0mm', receptacleA: 15 })).toEqual([
    'thin-wire',
    'small-receptacle',
  ]);
});

it('has no row above 50 A', () => {
  expect(() => branchRule({ ratingA: 60 })).toThrow('60 A');
});
