import { isReadable } from '../../../src/modules/drawing/plan';
import { rearWiringTemplates } from '../../../src/modules/drills/templates/rearWiring';
import { devicesOn, inventoryOf, supplyAt, targetsOf } from '../../../src/modules/plan';
import { answerAt } from '../examine';
import { plan } from '.';

const showsCircuit = target => isReadable(plan, { target, scope: 'circuit' });

it('has room for a callout beside every target', () => {
  const ids = targetsOf(plan).map(({ id }) => id);
  expect(ids.filter(target => !isReadable(plan, { target, scope: 'near' }))).toEqual([]);
});

it.each([
  ['a1', { '○': 2, 小: 1, 中: 1 }],
  ['b1', { '○': 2, 中: 2 }],
  ['c1', { '○': 2, 小: 2 }],
  ['c2', { '○': 5, 小: 1 }],
  ['d1', { '○': 1, 中: 2 }],
  ['f1', { '○': 1, 小: 2 }],
  ['g1', { '○': 3, 小: 2 }],
  ['h1', { '○': 4, 小: 2 }],
  ['j1', { 中: 3 }],
  ['m2', { 小: 1, 中: 2 }],
  ['m3', { 小: 3, 中: 1 }],
])('settles the crimp marks in %s', (box, marks) => {
  expect([answerAt(plan, box, 'marks'), showsCircuit(box)]).toEqual([marks, true]);
});

it.each([
  [3, ['b1>entranceSw', 'c1>c2', 'd1>studySw', 'f2>gallerySw', 'g1>tatamiFarSw', 'm2>m3']],
  [4, ['a1>washSw', 'c2>c3', 'c2>corridorSw2', 'g1>tatamiSw', 'h1>h2', 'm3>workshopSw']],
  [5, ['e1>bedroomSw', 'e1>e2', 'h1>livingSw']],
])('settles runs of %d conductors', (count, runs) => {
  expect(runs.filter(run => answerAt(plan, run) === count && showsCircuit(run))).toEqual(runs);
});

it.each(['studySw', 'washSw', 'workshopSw', 'entranceSw', 'wcFanSw'])(
  'can ask for the wiring behind %s',
  target => {
    const template = rearWiringTemplates.find(({ id }) => id === 'device-rear-wiring');
    expect(template.withGivens({ target }, { plan }).plan.sheet).toBe('cottage');
  },
);

it('feeds the workshop from a 20 A circuit that also serves the house', () => {
  const { branch } = supplyAt(plan, plan.building.outbuilding.entranceSwitch);
  expect(branch.breaker).toMatchObject({ kind: 'breaker', amps: 20 });
  expect(devicesOn(plan, branch.letter).map(({ id }) => id)).toContain('windowOutlet');
});

it.each([
  'pic_switch_two_pole',
  'pic_switch_delay',
  'pic_receptacle_15a_250v_e',
  'pic_receptacle_eet_double',
  'pic_receptacle_et_double',
  'pic_receptacle_twist',
])('leaves %s unused', picture => {
  const { pictures, doubtful } = inventoryOf(plan);
  expect([...pictures, ...doubtful]).not.toContain(picture);
});
