import { createRandom } from '../../../random';
import { sketch } from '../../../wiring/fixtures';
import { draftOf } from './draft';
import { wiringTemplates } from '.';

const room = sketch(
  'src=A A-l A-f A-s A-on',
  'l:load:ア f:load:イ s:switch:ア s:switch:イ s:outlet on:onwardFeed',
);

test.each([
  ['sleeves', '小 3 個，中 1 個'],
  ['marks', '刻印 ○ 2 個，小 1 個，中 1 個'],
  ['connectors', '2 本用 2 個，3 本用 1 個，5 本用 1 個'],
])('the key for %s is %s', (ask, name) => {
  const draft = draftOf({ circuit: room, ask, box: 'A' }, 12);
  expect(draft.key.name).toBe(name);
  expect(draft.stem).toMatch(/^⑫で示す.*\nただし，太さの傍記がない電線は VVF1.6 /);
  expect(new Set([name, ...draft.wrong.map(option => option.name)]).size).toBe(4);
});

test('each wrong count of a run names the wire that was missed or added', () => {
  const { key, wrong } = draftOf({ circuit: room, ask: 'conductors', run: ['A', 's'] }, 1);
  const reasonFor = count => wrong.find(({ rank }) => rank === count).reason;
  expect(key.text).toBe('4');
  expect(reasonFor(3)).toBe('接地側線を数え落としている。');
  expect(reasonFor(5)).toContain('非接地側線の 2 本目');
});

test('the stem gives the size of unlabelled wires that are not VVF', () => {
  const circuit = { ...room, runs: room.runs.map(run => ({ ...run, cable: 'IV' })) };
  expect(draftOf({ circuit, ask: 'sleeves', box: 'A' }, 1).stem).toContain(
    '太さの傍記がない電線は直径 1.6 mm とし',
  );
});

test('four conductors take two 2-core cables', () => {
  expect(draftOf({ circuit: room, ask: 'cables', run: ['A', 's'] }, 1).key.name).toBe(
    'VVF 2心 2 本',
  );
});

test('a question whose answer rests on a tie is refused', () => {
  const circuit = sketch('src=A A-l A=a A-b', 'l:load:ア a:switch3way:ア b:switch3way:ア');
  expect(() => draftOf({ circuit, ask: 'marks', box: 'A' }, 1)).toThrow(/two defensible answers/);
});

describe.each(wiringTemplates.filter(({ id }) => /^box.*drawn$/.test(id)))('$id', template => {
  const partsOf = ({ name }) =>
    [...name.matchAll(/([○小中大]|\d 本用) (\d) 個/g)].flatMap(([, part, count]) =>
      Array.from({ length: Number(count) }, (_, at) => `${part}${at}`),
    );
  const unshared = (a, b) => a.filter(part => !b.includes(part)).length;
  const spread = (set, all) => all.reduce((sum, b) => sum + unshared(set, b) + unshared(b, set), 0);
  const offMiddle = (set, all) => Math.abs(all.flat().length / 4 - set.length);
  const kinds = set => new Set(set.map(part => part[0])).size;

  test('cannot be guessed from the choices alone', () => {
    const random = createRandom(4);
    const choices = Array.from({ length: 200 }, () => template.fresh(random, {}))
      .filter(Boolean)
      .map(({ key, wrong }) => [key, ...wrong].map(partsOf));
    const hitRate = score =>
      choices.reduce((hits, all) => {
        const scores = all.map(set => score(set, all));
        const best = scores.filter(one => one === Math.min(...scores));
        return hits + (scores[0] === best[0] ? 1 / best.length : 0);
      }, 0) / choices.length;

    expect(choices.every(all => new Set(all.map(String)).size === 4)).toBe(true);
    for (const look of [spread, offMiddle, set => set.length, kinds]) {
      expect(hitRate(look)).toBeLessThan(0.35);
      expect(hitRate((set, all) => -look(set, all))).toBeLessThan(0.35);
    }
    const knownByCount = choices.filter(([key, ...wrong]) =>
      wrong.every(set => set.length !== key.length),
    );
    expect(knownByCount.length / choices.length).toBeLessThan(0.02);
  });
});
