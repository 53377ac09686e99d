import { isReadable } from '../../../src/modules/drawing/plan';
import { sum, unique } from '../../../src/modules/lists';
import { inventoryOf, isLaid, supplyAt, targetsOf } from '../../../src/modules/plan';
import { answerAt, unearthedMachines } from '../examine';
import { plan } from '.';

const ids = targetsOf(plan).map(({ id }) => id);

const readableAnswers = targets =>
  targets.flatMap(({ id }) => {
    const answer = answerAt(plan, id);
    return answer && isReadable(plan, { target: id, scope: 'circuit' }) ? [answer] : [];
  });

it.each([
  ['b2>passageSw2', 4],
  ['servery1>servery2', 4],
  ['i1>tillSw', 5],
  ['i1>i2', 6],
  ['b2', { '○': 5, 小: 1 }],
  ['c1', { '○': 2, 中: 2 }],
  ['j1', { 中: 3 }],
  ['v1', { 大: 4 }],
])('settles the wiring at %s', (target, expected) => {
  expect(answerAt(plan, target)).toEqual(expected);
});

it('offers many boxes with different crimp marks', () => {
  const answers = readableAnswers(plan.devices).filter(marks => sum(Object.values(marks)) >= 3);
  const different = unique(answers.map(marks => Object.entries(marks).sort().join()));
  expect(different.length).toBeGreaterThanOrEqual(10);
});

it('offers many runs of three to six conductors', () => {
  const counts = readableAnswers(plan.runs.filter(run => isLaid(run) && !run.cores)).filter(
    count => count > 2,
  );
  expect(counts.length).toBeGreaterThanOrEqual(15);
  expect(unique(counts).sort()).toEqual([3, 4, 5, 6]);
});

it('has room for a callout on nearly every target', () => {
  const clear = ids.filter(target => isReadable(plan, { target, scope: 'near' }));
  expect(clear.length / ids.length).toBeGreaterThan(0.98);
});

it('earths its machines, both with and without a leakage breaker upstream', () => {
  const earths = ids.map(id => supplyAt(plan, id)).filter(({ line }) => line === 'earth');
  expect(unique(earths.map(earth => earth.leakageBreaker)).sort()).toEqual([false, true]);
  expect(unearthedMachines(plan)).toEqual([]);
});

it('leaves some switches and receptacles unused, for the surveys', () => {
  const { pictures, doubtful } = inventoryOf(plan);
  const unused = [
    'pic_switch_locator_lamp',
    'pic_switch_two_pole',
    'pic_receptacle_20a_250v_e',
    'pic_receptacle_et_double',
    'pic_receptacle_eet_double',
  ];
  expect([...pictures, ...doubtful].filter(id => unused.includes(id))).toEqual([]);
});
