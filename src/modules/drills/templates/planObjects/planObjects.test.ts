import { loadContent } from '../../../../../scripts/content/load';
import { exactPictureOf } from '../../../plan';
import { createRandom } from '../../../random';
import { isNegativeStem } from '../../../text';
import { planObjectTemplates } from '.';
import { neverUsedBy, usedBy, WORKS } from './works';

const { gallery, drawnPlans, questions } = loadContent();
const { item } = gallery;
const plans = Object.fromEntries(
  drawnPlans.map(({ plan }) => [plan.id, { ...plan, callouts: [] }]),
);
const template = id => planObjectTemplates.find(one => one.id === id);
const pictures = names => names.split(' ').map(name => name.replace(/\w+/g, 'pic_$&'));

const ask = (id, plan, choices, more = {}) =>
  template(id).withGivens({ ...more, choices: pictures(choices) }, { item, plan: plans[plan] });

function samples(id, plan, length) {
  const random = createRandom(7);
  return Array.from({ length }, () => template(id).fresh(random, { item, plan })).filter(Boolean);
}

it.each([
  ['m1-q42', 'pic_chandelier', false],
  ['m1-q45', 'pic_flush_switch_box_resin', false],
  ['m1-q46', 'pic_mccb_2p2e', false],
  ['m1-q48', 'pic_reamer', false],
  ['m1-q49', 'pic_switch_two_pole', true],
  ['m1-q50', 'pic_receptacle_et', true],
  ['m2-q41', 'pic_capacitor', false],
  ['m2-q42', 'pic_hydraulic_crimper', false],
  ['m2-q44', 'pic_threaded_coupling', true],
  ['m2-q45', 'pic_phase_tester', false],
  ['m2-q48', 'pic_receptacle_15a_250v_e', false],
  ['m2-q49', 'pic_pipe_bender', true],
  ['m2-q50', 'fig_pair_threadless_box_connector_and_flexible_metal_conduit', true],
  ['m3-q41', 'pic_outlet_box', false],
  ['m3-q43', 'pic_switch_locator_lamp', false],
  ['m3-q46', 'pic_elcb_3p', false],
  ['m3-q48', 'pic_pf_box_connector', false],
  ['m3-q49', 'pic_receptacle_e_double', false],
  ['m3-q50', 'pic_ts_coupling', true],
])('keys %s as %s, and has a drawing for every choice', (id, image, negative) => {
  const { stem, choices, correct } = questions.find(one => one.id === id);
  expect(choices.find(({ label }) => label === correct).image).toBe(image);
  expect(isNegativeStem(stem)).toBe(negative);
  expect(choices.filter(choice => !gallery.drawings.has(choice.image))).toEqual([]);
});

describe('pairs', () => {
  const sound =
    'fep_connector+fep_conduit crimper_ring_sleeve+ring_sleeve saddle+threadless_conduit';

  it('faults a matching pair only where the plan lacks its conduit', () => {
    const choices = `${sound} ts_coupling+ve_conduit`;
    expect(ask('survey-pairs', 'block', choices).key.name).toContain('TSカップリング');
    expect(() => ask('survey-pairs', 'works', choices)).toThrow('Exactly one');
  });

  it('faults the red crimper with a ring sleeve', () => {
    const { key } = ask('survey-pairs', 'works', `${sound} crimper_terminal+ring_sleeve`);
    expect(key.name).toContain('裸圧着端子用');
  });
});

it.each([
  ['pick-breaker', 'house', 'a.breaker', 'mccb_2p1e mccb_2p2e elcb_2p elcb_2p1e'],
  ['pick-box', 'block', 'd1', 'outlet_box concrete_box pull_box vvf_joint_box'],
  [
    'pick-apparatus',
    'block',
    'g.remote_relay',
    'remote_relay_single remote_relay_double capacitor ballast',
  ],
  [
    'survey-receptacles',
    'house',
    undefined,
    'receptacle_locking receptacle_eet receptacle_double receptacle_single',
  ],
  [
    'survey-receptacles',
    'block',
    undefined,
    'receptacle_weatherproof receptacle_et receptacle_double receptacle_single',
  ],
  [
    'survey-switches',
    'block',
    undefined,
    'remote_switch switch_delay switch_three_way switch_four_way',
  ],
  ['survey-materials', 'house', undefined, 'ts_coupling staple saddle threadless_coupling'],
])('%s refuses an arguable choice on the %s', (id, plan, target, choices) => {
  expect(() => ask(id, plan, choices, { target })).toThrow('neither plainly right');
});

it('never sets two tools that can do the same work against each other', () => {
  const choices = 'resin_pipe_cutter hacksaw reamer pipe_vise';
  const target = 'garageBreaker>l1';
  expect(() => ask('tools-for-plan-work', 'house', choices, { target })).toThrow('Exactly one');
});

it('keys the hooded receptacle only where all its suffixes match', () => {
  expect(exactPictureOf(plans.house, 'yardOutlet')).toBe('pic_receptacle_weatherproof');
  expect(exactPictureOf(plans.block, 'washDown')).toBeUndefined();
});

it('says where each used device is', () => {
  const choices = 'receptacle_et receptacle_eet receptacle_20a_250v_e receptacle_weatherproof';
  expect(ask('survey-receptacles', 'house', choices).wrong.map(({ reason }) => reason)).toEqual([
    expect.stringContaining('1階の台所，1階の便所にある'),
    expect.stringContaining('1階の居間にある'),
    expect.stringContaining('屋外にある'),
  ]);
});

it('gives the pictured selector a symbol with its own number of buttons', () => {
  const choices = 'remote_selector switch_three_way switch_four_way switch_delay';
  expect(ask('survey-switches', 'house', choices).key.reason).toContain('回路数の 6');
});

it.each(Object.keys(WORKS))('judges nothing both ways for %s work', work => {
  for (const gear of ['tools', 'parts']) {
    const judged = [...usedBy(work, gear).map(use => use.picture), ...neverUsedBy(work, gear)];
    expect(new Set(judged.map(item)).size).toBe(judged.length);
  }
});

describe.each(Object.keys(plans))('on the %s', name => {
  const plan = plans[name];
  const drawnAs = picture => gallery.items.filter(({ objects }) => objects.includes(picture));
  const isOnPlan = ({ figure }) =>
    drawnAs(figure.image).some(({ id }) => plan.devices.some(({ kind }) => id === `sym_${kind}`));

  it("agrees with the picture book and the plan's own list of switches", () => {
    const drafts = samples('survey-switches', plan, 40);
    expect(drafts).not.toEqual([]);
    for (const { stem, key, wrong } of drafts) {
      const negative = isNegativeStem(stem);
      expect([key, ...wrong].map(isOnPlan)).toEqual([!negative, negative, negative, negative]);
    }
  });

  it('gives four choices with four worked-out reasons from every template', () => {
    for (const draft of planObjectTemplates.flatMap(({ id }) => samples(id, plan, 6))) {
      const reasons = [draft.key, ...draft.wrong].map(({ reason }) => reason);
      expect(new Set(reasons).size).toBe(4);
      expect([draft.stem, draft.point, ...draft.working, ...reasons].join()).not.toContain(
        'undefined',
      );
    }
  });
});
