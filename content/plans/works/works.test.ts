import { isReadable } from '../../../src/modules/drawing/plan';
import { calloutOf, feedOf, isA, labelOf, supplyAt } from '../../../src/modules/plan';
import { answerAt, unearthedMachines } from '../examine';
import { plan } from '.';

const targetAt = callout => calloutOf(plan, callout).target;

it.each([
  ['light', 15],
  ['switch', 6],
  ['receptacle', 7],
  ['box', 7],
])('has as many of each %s as a real paper', (family, least) => {
  expect(plan.devices.filter(device => isA(device, family)).length).toBeGreaterThanOrEqual(least);
});

it.each([
  [4, 5, undefined],
  [13, { 2: 1, 3: 2, 5: 1 }, 'connectors'],
  [16, 4, undefined],
  [17, { 小: 4, 中: 1 }, 'sleeves'],
])('has one readable answer at callout %d', (callout, expected, ask) => {
  expect(answerAt(plan, targetAt(callout), ask)).toEqual(expected);
  expect(isReadable(plan, { callout, scope: 'circuit' })).toBe(true);
});

it('asks about an earth with no leakage breaker, and a three-phase circuit', () => {
  expect(supplyAt(plan, targetAt(5))).toMatchObject({ line: 'earth', leakageBreaker: false });
  expect(supplyAt(plan, targetAt(8)).voltsToEarth).toBe(200);
});

it('joins only 14 mm² wires at callout 12', () => {
  const box = targetAt(12);
  const runs = [feedOf(plan, box), ...plan.runs.filter(({ from }) => from === box)];
  expect(runs.map(run => run.size)).toEqual(['14mm2', '14mm2']);
});

it('names no buried cable, which would answer callout 6', () => {
  const buried = plan.runs.filter(({ laid }) => laid === 'buried');
  expect(buried.map(run => labelOf(plan, run).wire).join('')).toBe('');
});

it('earths every three-phase machine', () => {
  expect(unearthedMachines(plan)).toEqual([]);
});
