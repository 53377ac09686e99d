import fc from 'fast-check';
import { createRandom } from '../../../random';
import { isNegativeStem } from '../../../text';
import { compose } from '../../draft';
import { equipmentTemplates } from '.';

const setting = { item: id => ({ id, name: id, use: id, look: id, clue: id }) };
const byId = Object.fromEntries(equipmentTemplates.map(template => [template.id, template]));
const ask = (id, givens) => byId[id].withGivens(givens, setting);

test.each(Object.keys(byId))('%s has four choices with a reason each, wherever its key', id => {
  const holds = (seed, position) => {
    const draft = byId[id].fresh(createRandom(seed), setting);
    fc.pre(!!draft);
    const reasons = compose(draft, { id }, position).choices.map(choice => choice.reason);
    return new Set(reasons).size === 4;
  };
  fc.assert(fc.property(fc.nat(), fc.nat(3), holds), { seed: 11, numRuns: 60 });
});

const heaters = [650, 1100, 1300, 1450].map(watts => ({ watts, name: '電熱器' }));

test.each([
  ['temperature-limit', { code: 'HIV' }, '75'],
  [
    'temperature-extreme',
    { end: 'lowest', codes: ['CV', 'IV', 'HIV', 'EM-EEF'] },
    '600Vビニル絶縁電線（IV）',
  ],
  ['buried-wire-and-depth', { ground: 'underHeavyLoads', cable: 'CV', wire: 'OW' }, 'CV，1.2m'],
  ['thinnest-cord', { volts: 200, watts: 2400 }, '1.25'],
  ['largest-heater-on-cord', { mm2: 1.25, heaters }, '電熱器（1100W）'],
  ['spare-power-on-cord', { mm2: 2, usedWatts: 600 }, '1100'],
  ['motor-speed', { poles: 8, hertz: 50, wanted: 'running', machine: 'pump' }, '750'],
  ['motor-speed-on-other-mains', { poles: 4, hertz: 60 }, '1500'],
  ['star-start-value', { quantity: 'lineAmps', direct: 150 }, '50'],
  ['star-start-value', { quantity: 'windingVolts', direct: 220 }, '127'],
  ['trip-time', { device: 'fuse', ratingA: 60, overload: 'double' }, '4'],
  ['trip-current', { device: 'fuse', ratingA: 30 }, '48'],
  ['trip-blanks', { device: 'breaker', ratingA: 60 }, 'A：1.25，B：6'],
  ['tool-set', { task: 'bendSteel', shared: 1 }, '金切りのこ，平やすり，パイプベンダ'],
  ['tool-not-needed', { task: 'bendResin', mistaken: 2 }, 'パイプベンダ'],
])('%s with %j has the key %s', (id, givens, key) => {
  expect(ask(id, givens).key.text.replace(/\s/g, '')).toBe(key);
});

test('the longest choice is seldom the wire that may be buried', () => {
  const random = createRandom(3);
  const drafts = Array.from({ length: 300 }, () => byId['buried-wire'].fresh(random, setting));
  const given = drafts.filter(({ key, wrong }) =>
    wrong.every(({ text }) => text.length < key.text.length),
  );
  expect(given.length / drafts.length).toBeLessThan(0.3);
});

test('a nameplate speed lies just under the synchronous speed of the key', () => {
  const { stem, key } = ask('motor-poles', { poles: 6, hertz: 50, slipPercent: 4 });
  expect(stem).toContain('回転速度 960 ');
  expect(key.text).toBe('6');
});

test('two wires that share the highest limit are refused', () => {
  const codes = ['CV', 'EM-CE', 'IV', 'HIV'];
  expect(() => ask('temperature-extreme', { end: 'highest', codes })).toThrow('Exactly one');
});

test('a 20 A face is never a wrong choice for the 15 A plug that it also takes', () => {
  const others = ['heavyEarthed', 'earthed', 'plain', 'highEarthed'];
  const { wrong } = ask('face-for-appliance', { appliance: 'washer', others });
  expect(wrong.map(({ name }) => name)).toEqual(['sym_blades_15a_125v', 'sym_blades_15a_250v_e']);
});

describe('tool pairs', () => {
  const sound = ['reamer', 'tap', 'hammer'].map(tool => ({ workOf: tool, tool }));

  test('the one mismatch is the key of a negative stem', () => {
    const works = [...sound, { workOf: 'pipe_bender', tool: 'torch' }];
    const { stem, key } = ask('work-and-tool', { works });
    expect([isNegativeStem(stem), key.text]).toEqual([true, '金属管の曲げ と トーチランプ']);
  });

  test.each([
    ['resin_pipe_cutter', 'hacksaw'],
    ['plica_knife', 'hacksaw'],
    ['pipe_cutter', 'hacksaw'],
    ['cable_cutter', 'bolt_cutter'],
    ['knockout_punch', 'hole_saw'],
    ['wood_bit', 'hole_saw'],
    ['pipe_wrench', 'pump_pliers'],
    ['reamer', 'chamfer_tool'],
    ['wire_stripper', 'electrician_knife'],
  ])('%s and %s overlap, so neither is set against the other', (one, other) => {
    const works = [...sound, { workOf: one, tool: other }];
    expect(() => ask('work-and-tool', { works })).toThrow('plainly');
    expect(() => ask('purpose-of-tool', { tool: other, foils: [one] })).toThrow('share a use');
  });
});
