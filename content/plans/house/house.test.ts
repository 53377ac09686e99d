import { isReadable } from '../../../src/modules/drawing/plan';
import { calloutOf, inventoryOf, isA, wiringAt } from '../../../src/modules/plan';
import {
  answerTo,
  conductorsIn,
  jointsIn,
  partsFor,
  runBetween,
} from '../../../src/modules/wiring';
import { plan } from '.';

it.each([
  ['light', 20],
  ['switch', 24],
  ['receptacle', 20],
  ['box', 15],
])('has as many of each %s as a real paper', (family, least) => {
  expect(plan.devices.filter(device => isA(device, family)).length).toBeGreaterThanOrEqual(least);
});

it.each([
  [7, 'conductors', 4],
  [11, 'sleeves', { 小: 3, 中: 2 }],
  [13, 'connectors', { 2: 2, 3: 2, 4: 1 }],
  [14, 'cables', 3],
  [17, 'marks', { '○': 2, 小: 1, 中: 1 }],
])('has one readable answer at callout %d', (callout, ask, expected) => {
  const place = wiringAt(plan, calloutOf(plan, callout).target);
  const { wiring, settled } = answerTo({ ...place, ask });
  const found = place.box
    ? partsFor(ask, jointsIn(wiring, place.box))
    : conductorsIn(wiring, runBetween(wiring.circuit, place.run)).length;
  expect(found).toEqual(expected);
  expect([settled, isReadable(plan, { callout, scope: 'circuit' })]).toEqual([true, true]);
});

it('leaves a switch and some receptacles unused, for the surveys', () => {
  const { pictures, doubtful } = inventoryOf(plan);
  const unused = ['pic_switch_two_pole', 'pic_receptacle_et', 'pic_receptacle_15a_250v_e'];
  expect([...pictures, ...doubtful].filter(id => unused.includes(id))).toEqual([]);
});
