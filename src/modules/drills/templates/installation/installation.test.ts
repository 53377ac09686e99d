import fc from 'fast-check';
import { createRandom } from '../../../random';
import { isNegativeStem } from '../../../text';
import { compose } from '../../draft';
import { installationTemplates } from '.';

const template = id => installationTemplates.find(one => one.id === id);
const ask = (id, givens) => template(id).withGivens(givens, {});

const forFreshDrafts = (id, check) =>
  fc.assert(
    fc.property(fc.nat(), seed => {
      const draft = template(id).fresh(createRandom(seed), {});
      fc.pre(draft !== undefined);
      check(draft);
    }),
    { seed: 1, numRuns: 30 },
  );

test.each(installationTemplates.map(({ id }) => id))('%s gives four different reasons', id => {
  forFreshDrafts(id, draft => {
    const { choices } = compose(draft, { id, topic: 'installation' }, 1);
    expect(new Set(choices.map(({ reason }) => reason)).size).toBe(4);
  });
});

describe('judged works', () => {
  const setup = { exposure: 'sealed', moisture: 'dry' };

  test('the odd verdict is the key, and sets the polarity', () => {
    const barred = ask('methods-for-place', {
      setup,
      works: ['cable', 'floorDuct', 'metalRaceway', 'metalConduit'],
    });
    expect([barred.key.text, isNegativeStem(barred.stem)]).toEqual(['金属線ぴ工事', true]);

    const allowed = ask('methods-for-place', {
      setup,
      works: ['busDuct', 'cable', 'metalRaceway', 'insulator'],
    });
    expect([allowed.key.text, isNegativeStem(allowed.stem)]).toEqual(['ケーブル工事', false]);
  });

  test('two against two is refused, unless all that hold are asked for', () => {
    const givens = { setup, works: ['metalDuct', 'cable', 'insulator', 'cellularDuct'] };
    expect(() => ask('methods-for-place', givens)).toThrow('Exactly one');
    expect(ask('methods-for-place-all', givens).key.text).toBe('b，d');
  });
});

describe('a pilot lamp of 100 kΩ with a load of 200 Ω', () => {
  const [LAMP, LOAD] = [1e5, 200];
  const parallel = (a, b) => (a * b) / (a + b);
  const share = (part, rest) => part / (part + rest);

  /** The shares of the supply voltage across the lamp and the load, by the switch's resistance. */
  const DIVIDERS = {
    'PL が電源と並列': s => [1, share(LOAD, s)],
    'PL が電灯と並列': s => Array(2).fill(share(parallel(LAMP, LOAD), s)),
    'PL が S と並列': s => [share(parallel(LAMP, s), LOAD), share(LOAD, parallel(LAMP, s))],
    'PL が電灯と直列': s => [share(LAMP, s + LOAD), share(LOAD, s + LAMP)],
  };

  test.each([
    ['always', [true, false, true, true]],
    ['together', [false, false, true, true]],
    ['opposite', [true, false, false, true]],
  ])('only the keyed circuit lights %s', (mode, wanted) => {
    const givens = { mode, byName: true, load: '電灯', layout: 'loop' };
    const { key, wrong } = ask('pilot-lamp-pick-circuit', givens);
    const live = ({ name }) => [1e12, 1e-3].flatMap(DIVIDERS[name]).map(volts => volts > 0.9);
    expect(live(key)).toEqual(wanted);
    expect(wrong.map(live)).not.toContainEqual(wanted);
  });
});

test('a piping is keyed as sound only when no load has wires in two pipes', () => {
  const sound = ({ figure }) => ['負荷A', '負荷B'].every(load => figure.alt.split(load).length < 3);
  forFreshDrafts('magnetic-balance-piping', ({ stem, key, wrong }) => {
    const negative = isNegativeStem(stem);
    expect([key, ...wrong].map(sound)).toEqual([!negative, negative, negative, negative]);
  });
});

test('counting points, as the working teaches, agrees with the sleeve table', () => {
  forFreshDrafts('sleeve-crimp', ({ key, wrong }) => {
    for (const { reason } of [key, ...wrong]) {
      const [, points, mark] = /(\d) 点で.*「(.)」/.exec(reason);
      expect(mark).toBe('○小小中中中中'[points - 2]);
    }
  });
});

test.each([
  ['cable-bend-radius', { outerMm: 14 }, '84'],
  ['resin-conduit-insertion', { outerMm: 26, glue: 'glued' }, '20.8'],
  ['resin-conduit-insertion', { outerMm: 60, glue: 'unglued' }, '72'],
  ['support-span', { supported: 'resinConduit' }, '1.5'],
  ['contact-protection-height', { measure: 'simple', side: 'outdoors' }, '2.0'],
  ['motor-earthing-class-and-limit', { volts: 200, tripSeconds: 1 }, 'D種接地工事，100 Ω'],
  ['motor-earthing-class-and-limit', { volts: 400, tripSeconds: 0.1 }, 'C種接地工事，500 Ω'],
])('%s with %j is keyed %s', (id, givens, text) => {
  expect(ask(id, givens).key.text).toBe(text);
});
