import { isReadable } from '../../../src/modules/drawing/plan';
import { calloutOf, inventoryOf, isA, supplyAt } from '../../../src/modules/plan';
import { answerAt, unearthedMachines } from '../examine';
import { plan } from '.';

const targetAt = callout => calloutOf(plan, callout).target;

it('is as dense as a real paper', () => {
  const least = { light: 40, switch: 8, receptacle: 11, box: 9 };
  const scarce = Object.keys(least).filter(
    family => plan.devices.filter(device => isA(device, family)).length < least[family],
  );
  expect(scarce).toEqual([]);
});

it.each([
  { callout: 10, key: 5 },
  { callout: 12, ask: 'marks', key: { '○': 2, 小: 2, 中: 1 } },
  { callout: 14, ask: 'connectors', key: { 2: 4, 3: 1, 4: 1 } },
  { callout: 17, ask: 'sleeves', key: { 小: 4, 中: 2 } },
])('settles callout $callout within a readable crop', ({ callout, ask, key }) => {
  expect(isReadable(plan, { callout, scope: 'circuit' })).toBe(true);
  expect(answerAt(plan, targetAt(callout), ask)).toEqual(key);
});

it('earths every three-phase machine, and asks about an earth behind a leakage breaker', () => {
  expect(unearthedMachines(plan)).toEqual([]);
  expect(supplyAt(plan, targetAt(5))).toMatchObject({ line: 'earth', leakageBreaker: true });
});

it('leaves several receptacles, rigid resin conduit and threaded conduit unused', () => {
  const { pictures, doubtful, conduits } = inventoryOf(plan);
  const unused = /^pic_receptacle_(et|eet_double|20a_.*|three_phase_e|locking|twist|el)$/;
  expect([...pictures, ...doubtful].filter(id => unused.test(id))).toEqual([]);
  expect([...conduits].sort()).toEqual(['E', 'F2', 'FEP', 'PF']);
});
