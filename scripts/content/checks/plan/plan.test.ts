import { breaker, definePlan, device, run } from '../../../../content/plans';
import { plan as house } from '../../../../content/plans/house';
import { specimen } from '../../../../content/plans/specimen';
import { deviceOf, picturesOf, symbolsOf, targetsOf } from '../../../../src/modules/plan';
import { Faults } from '../../faults';
import { loadGallery } from '../../load/gallery';
import { planFaults } from '.';

const works = definePlan(specimen);

const edited = (list, id, change) => list.map(one => (one.id === id ? { ...one, ...change } : one));
const withDevice = (id, change, plan = house) => ({
  ...plan,
  devices: edited(plan.devices, id, change),
});
const withRun = (id, change, plan = house) => ({ ...plan, runs: edited(plan.runs, id, change) });
const withoutRun = gone => ({ ...house, runs: house.runs.filter(({ id }) => id !== gone) });
const withCallout = change => ({ ...house, callouts: [{ ...house.callouts[10], ...change }] });
const withBranches = change => ({
  ...house,
  boards: house.boards.map(board => ({ ...board, branches: change(board.branches) })),
});
const withBreaker = (letter, spec) =>
  withBranches(all =>
    all.map(one => (one.letter === letter ? { ...one, breaker: breaker(spec) } : one)),
  );
const at = id => deviceOf(house, id).at;

it('passes sound plans', () => {
  expect([...planFaults(house), ...planFaults(works)]).toEqual([]);
});

it.each([
  [/label of a>a1 .* meets the symbol of a2/, withRun('a>a1', { labelAt: at('a2') })],
  [/label of a>a1 .* meets the wire of a1>a2/, withRun('a>a1', { labelAt: [250, 970] })],
  [/label of a>a1 .* meets the wire of a>a1/, withRun('a>a1', { labelAt: [300, 925] })],
  [/label of a>a1 .* meets a wall/, withRun('a>a1', { labelAt: [120, 830] })],
  [
    /label of a>a1 .* meets the label of 1階/,
    withRun('a>a1', { labelAt: house.floors[1].titleAt }),
  ],
  [/label of callout 11 .* meets the symbol of a2/, withCallout({ at: at('a2') })],
  [/symbol of a2 .* meets the wire of callout 11/, withCallout({ at: [248, 1060] })],
  [/symbol of living .* meets the wire of a2>sofa1/, withRun('a2>sofa1', { via: [at('living')] })],
  [/symbol of sofa1 .* meets the symbol of sofa2/, withDevice('sofa2', { at: [350, 1078] })],
  [/counter is wall-mounted, but no wall/, withDevice('counter', { at: [205, 865] })],
  [/is off the sheet/, { ...house, width: 1100 }],
  [/too near the edge/, { ...works, height: 1275 }],
  [/sofa2 is not fed/, withoutRun('sofa1>sofa2')],
  [/living is fed by/, withRun('sofa1>sofa2', { to: 'living' })],
  [/sofa2 is on no branch circuit/, withRun('sofa1>sofa2', { from: 'meter' })],
  [/nothing leaves the box m1/, withoutRun('m1>gardenLight')],
  [/one run must leave the riser stairsUp/, withoutRun('stairsUp>stairsDown')],
  [/two things are called a1/, { ...house, devices: [...house.devices, deviceOf(house, 'a1')] }],
  [/two callouts are numbered 1/, { ...house, callouts: [house.callouts[0], house.callouts[0]] }],
  [/circuit z is on its board but/, withBranches(all => [...all, { ...all[0], letter: 'z' }])],
  [/board L1 is on no floor/, withDevice('L1', { kind: 'pull_box' })],
  [/entrance switch garageBreaker/, withDevice('garageBreaker', { kind: 'pull_box' })],
  [/group ソ has no load/, withDevice('tatami', { group: 'シ' })],
  [/group ン has no switch/, withDevice('sofa2', { group: 'ン' })],
  [/group イ needs one switch, or two 3-ways/, withDevice('livingSw.1', { kind: 'switch' })],
  [/group タ needs one switch, or two 3-ways/, withDevice('hallSw2', { kind: 'switch_three_way' })],
  [/group ソ is on more than one circuit/, withDevice('sofa2', { group: 'ソ' })],
  [/storeSw works nothing/, withDevice('storeSw', { group: undefined })],
  [/nothing switches sofa2/, withDevice('sofa2', { group: undefined })],
  [/n.breaker must be 2P2E/, withBreaker('n', 'B 2P1E 20A')],
  [/p>waterHeater is too thin/, withRun('p>waterHeater', { size: '2.0mm' })],
  [/drop>meter is too thin/, withRun('drop>meter', { size: '5.5mm2' })],
  [/g>P2 is too thin/, withRun('g>P2', { size: '2mm2' }, works)],
  [/a1>a2 has no wire size/, withRun('a1>a2', { size: undefined })],
  [/washer is rated 15 A on a 30 A/, withBreaker('j', 'B 2P1E 30A')],
  [/voltage of airOutlet/, withDevice('airOutlet', { outlet: { amps: 20, earthing: 'E' } })],
  [/poles of welder/, withDevice('welder', { outlet: { amps: 20, volts: 250 } }, works)],
  [/no picture shows counter/, withDevice('counter', { outlet: { outlets: 3 } })],
  [/m1>gardenLight must be cable/, withRun('m1>gardenLight', { wire: 'IV' })],
  [/a1>a2 need a conduit/, withRun('a1>a2', { wire: 'IV' })],
  [/not allowed for a service run/, withRun('drop>meter', { wire: 'IV', conduit: { type: 'E' } })],
  [/dwelling may not have/, { ...works, building: { ...works.building, use: 'house' } }],
  [/chime is not behind a bell transformer/, withDevice('bellTransformer', { kind: 'vvf_box' })],
  [/the run to sofa2 is not drawn/, withRun('sofa1>sofa2', { laid: 'unseen' })],
  [/plain form/, { ...works, notes: ['外箱は金属製です。'] }],
  [/the font has no/, withDevice('lathe', { note: '😀' }, works)],
])('reports %s', (fault, plan) => {
  expect(planFaults(plan)).toContainEqual(expect.stringMatching(fault));
});

it.each([
  ['no device called ghost', run('tee', 'ghost')],
  ['No board has a circuit z', { ...run('z', 'tee'), circuit: 'z' }],
  ['CV7 is not a wire', run('tee', 'pump', { spec: 'CV7' })],
  ['up is not a step', run('tee', 'pump', 'up')],
  ['no symbol called kettle', device('odd', 'kettle', [100, 100])],
])('refuses a source with %s', (message, part) => {
  expect(() => definePlan({ ...specimen, parts: [specimen.parts, part] })).toThrow(message);
});

it('names only symbols and pictures that the picture book has', () => {
  const known = loadGallery(new Faults()).items.map(item => item.id);
  const named = [house, works].flatMap(plan =>
    targetsOf(plan).flatMap(({ id }) => [...symbolsOf(plan, id), ...picturesOf(plan, id)]),
  );
  expect(named.filter(id => !known.includes(id))).toEqual([]);
});
