import { layOut } from '../../../drawing/plan';
import { createRandom } from '../../../random';
import { onPlan } from './onPlan';

const run = (from, to, more) => ({
  id: `${from}>${to}`,
  from,
  to,
  via: [],
  laid: 'ceiling',
  wire: 'VVF',
  size: '1.6mm',
  ...more,
});

function planWith(second, { lampFrom = 'box', supply = '1p100' } = {}) {
  const breaker = { kind: 'breaker', poles: 2, elements: 2, amps: 20 };
  return layOut({
    id: 'room',
    width: 900,
    height: 900,
    building: { boardCase: 'resin' },
    floors: [],
    callouts: [],
    boards: [
      {
        id: 'L1',
        title: '盤',
        at: [40, 560],
        supply: '1p3w',
        main: breaker,
        branches: [{ letter: 'a', supply, breaker }],
      },
    ],
    devices: [
      { id: 'L1', kind: 'panelboard', at: [100, 200] },
      { id: 'box', kind: 'vvf_box', at: [300, 200] },
      { id: 'lamp', kind: 'ceiling_light', at: [450, 200], group: 'ア' },
      { id: 'first', kind: 'switch', at: [300, 300], group: 'ア', gang: 'frame' },
      { id: 'second', at: [300, 316], gang: 'frame', ...second },
    ],
    runs: [run('L1', 'box', { circuit: 'a' }), run('box', 'first'), run(lampFrom, 'lamp')],
  });
}

const asked = plan => onPlan.fresh(createRandom(1), { plan, callout: 15 });

test.each([
  [{ kind: 'receptacle' }, 'コンセントは黒線と白線（W 側）の間'],
  [{ kind: 'pilot_lamp', group: 'ア' }, '表示灯は赤線と白線の間'],
  [{ kind: 'pilot_lamp', lit: 'always' }, '表示灯は黒線と白線の間'],
])('a switch beside %j is asked under its callout', (second, connection) => {
  const draft = asked(planWith(second));
  expect(draft.stem).toMatch(/^⑮で示す/);
  expect(draft.plan.sheet).toBe('room');
  expect(draft.key.reason).toContain(connection);
});

test.each([
  ['an earthed receptacle', { kind: 'receptacle', outlet: { earthing: 'E' } }, {}],
  ['a switched receptacle', { kind: 'receptacle', group: 'ア' }, {}],
  ['a 3-way switch', { kind: 'switch_three_way', group: 'イ' }, {}],
  ['the pilot lamp of another switch', { kind: 'pilot_lamp', group: 'イ' }, {}],
  ['an onward run', { kind: 'receptacle' }, { lampFrom: 'second' }],
  ['a 200 V supply', { kind: 'switch', group: 'イ' }, { supply: '1p200' }],
])('a frame with %s is not asked', (_, second, more) => {
  const plan = planWith(second, more);
  expect(asked(plan)).toBeUndefined();
  expect(() => onPlan.withGivens({ target: 'frame' }, { plan })).toThrow('usual set');
});
