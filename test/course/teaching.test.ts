import { openSync } from 'fontkit';
import { parse } from 'valibot';
import bank from '../../assets/bank/questions.json';
import skills from '../../assets/course/skills.json';
import ledger from '../../assets/ledger.json';
import { drillFaults } from '../../scripts/content/checks/drills';
import { questionFaults } from '../../scripts/content/checks/question';
import { letteringOfQuestion, wordsOfQuestion } from '../../scripts/content/words';
import { fingerprint, imagesOf, isDrawing, questionShape } from '../../src/modules/bank';
import { topicOfSlot } from '../../src/modules/course';
import { createGenerator } from '../../src/modules/drills';
import { createRandom } from '../../src/modules/random';
import { NO_PROGRESS } from '../../src/modules/records';
import { teaching } from '../../src/services/bundledTeaching';

const SEED = Number(process.env.SEED ?? 2027);

const make = (kind, seed, more) =>
  teaching.questionsFor(kind, {
    progress: NO_PROGRESS,
    bank: bank.questions,
    now: new Date(2027, 2, 1),
    random: createRandom(SEED + seed),
    ...more,
  });

const shippedGlyphs = new Set(openSync('assets/fonts/BIZUDPGothic-Bold.ttf').characterSet);

/** What the app needs of a generated question, beyond the checks that its source passed. */
function expectShippable(question) {
  const characters = [
    ...[...wordsOfQuestion(question), ...letteringOfQuestion(question)].join('').replace(/\n/g, ''),
  ];
  expect(characters.filter(one => !shippedGlyphs.has(one.codePointAt(0)))).toEqual([]);
  expect(
    imagesOf(question).filter(image => !isDrawing(image) && !ledger[`assets/figures/${image}.png`]),
  ).toEqual([]);
  expect(parse(questionShape, JSON.parse(JSON.stringify(question)))).toEqual(question);
  if (question.wiring)
    expect(teaching.trainer.wiringSteps(question.wiring).length).toBeGreaterThan(1);
}

test.each(skills.map(skill => [skill.id, skill]))(
  'the drill on %s is sound from another seed than the build’s',
  (id, skill) => {
    expect(drillFaults(skill, createGenerator(teaching), SEED)).toEqual([]);
    const drill = make({ mode: 'drill', subject: id }, 1);
    expect(new Set(drill.map(fingerprint)).size).toBe(10);
    drill.forEach(expectShippable);
  },
);

test.each([1, 2, 3, 4, 5, 6, 7, 8])('fresh paper %i follows the real order, on one plan', seed => {
  const paper = make({ mode: 'trial' }, seed);
  expect(paper.map(question => question.topic)).toEqual(
    Array.from({ length: 50 }, (_, at) => topicOfSlot(at + 1)),
  );
  expect(new Set(paper.map(question => question.id)).size).toBe(50);
  expect(new Set(paper.slice(30).map(question => question.plan.sheet)).size).toBe(1);
  expect(paper.flatMap(questionFaults)).toEqual([]);
  paper.forEach(expectShippable);
});

test('every bank question has a similar one, and every 複線図 its steps', () => {
  for (const like of bank.questions) {
    const [similar] = make({ mode: 'single' }, like.number, { like });
    expect(similar.skill).toBe(like.skill);
    expect(fingerprint(similar)).not.toBe(fingerprint(like));
    if (like.wiring) expect(teaching.trainer.wiringSteps(like.wiring).length).toBeGreaterThan(2);
  }
});

test('a study run takes no bank question that the candidate has not met', () => {
  const met = bank.questions.slice(0, 50);
  const statuses = Object.fromEntries(
    met.map(({ id }) => [id, { lastResult: 'wrong', updatedAt: '2027-02-01' }]),
  );
  const runs = ['today', 'weakest', 'noCalculation', 'diagram'].map((subject, seed) =>
    make({ mode: 'study', subject }, seed, { progress: { ...NO_PROGRESS, statuses } }),
  );
  expect(runs.filter(run => run.length < 8)).toEqual([]);
  expect(runs.flat().filter(question => question.examNo > 1)).toEqual([]);
});
