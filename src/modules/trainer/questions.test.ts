import { fingerprint, isGeneratedId } from '../bank';
import { viewOf } from '../drawing';
import { createRandom } from '../random';
import { sketch } from '../wiring/fixtures';
import { LEVELS, trainerQuestions, wiringSteps } from '.';

test.each(LEVELS)('$id gives ten different questions of all five kinds', level => {
  const questions = trainerQuestions(level, 10, createRandom(1));
  expect(new Set(questions.map(fingerprint)).size).toBe(10);
  expect(new Set(questions.map(({ skill }) => skill)).size).toBe(5);
  expect(questions.every(({ id, topic }) => isGeneratedId(id) && topic === 'diagram')).toBe(true);
});

test('a stored question opens steps of one size that end on its own 複線図', () => {
  for (const question of trainerQuestions(LEVELS.at(-1), 10, createRandom(2))) {
    const images = wiringSteps(JSON.parse(JSON.stringify(question.wiring))).map(
      s => s.figure.image,
    );
    expect(new Set(images.map(image => JSON.stringify(viewOf(image)))).size).toBe(1);
    expect(new Set(images).size).toBe(images.length);
    expect(images.at(-1)).toBe(question.explanationImage);
  }
});

test('a step with no wires is skipped', () => {
  const circuit = sketch('src-A A-l A-s', 'l:load:ア s:switch:ア');
  expect(wiringSteps({ circuit, ask: 'sleeves', box: 'A' }).map(({ title }) => title)).toEqual([
    '接地側線（白）',
    '非接地側線（黒）',
    'スイッチの帰り線',
    '接続点ごとに数える',
  ]);
});

test.each([
  undefined,
  'text',
  { ask: 'sleeves', box: 'A' },
  { ask: 'sleeves', box: 'Z', circuit: sketch('src-A A-o', 'o:outlet') },
  { ask: 'sleeves', box: 'A', circuit: sketch('src-A A-l', 'l:load:ア') },
])('there are no steps for unsound wiring %#', wiring => {
  expect(() => wiringSteps(wiring)).toThrow();
});
