import { freshQuestion, on, scriptedLearner, syllabus } from '../../../test/standIns/learners';
import { createRandom } from '../random';
import { biggestGains, forecast, masteryByTopic } from '.';

const everyThird = syllabus.filter((_, at) => at % 3 === 0);

function tested(skills, isCorrect = () => true, days = [0]) {
  const learner = scriptedLearner();
  for (const day of days) {
    skills.forEach(one =>
      learner.answer([one], on(day), { isCorrect: isCorrect(one), isTrial: true }),
    );
  }
  return learner;
}

const expected = (learner, day = 0) => forecast(learner.at(on(day))).expected;

describe('the forecast', () => {
  it('waits for fifty fresh answers, of which one skill gives three at most', () => {
    const needed = skills => forecast(tested(skills).at(on(0))).answersNeeded;
    expect(needed([])).toBe(50);
    expect(needed(Array(60).fill(syllabus[0]))).toBe(47);
    expect(needed(everyThird.slice(1))).toBe(1);
    expect(forecast(tested(everyThird).at(on(0))).isReady).toBe(true);
  });

  it.each([
    [0.25, 'below'],
    [0.6, 'straddling'],
    [0.9, 'above'],
  ])('puts someone who gets %d right %s the pass mark', (accuracy, outlook) => {
    const random = createRandom(1);
    const told = forecast(tested(syllabus, () => random.chance(accuracy), [0, 3, 6]).at(on(6)));
    expect(told.outlook).toBe(outlook);
    expect(Math.abs(told.expected - 50 * accuracy)).toBeLessThan(3);
    expect(told.low).toBeLessThan(told.expected);
    expect(told.high).toBeGreaterThan(told.expected);
  });

  it('stays between guessing and full marks', () => {
    expect(expected(tested(syllabus, () => false))).toBe(13);
    expect(forecast(tested(syllabus, () => true, [0, 3, 6]).at(on(6))).high).toBe(50);
  });

  it('counts the skills not yet met', () => {
    const learner = scriptedLearner();
    [0, 3, 6].forEach(day => learner.answer(syllabus.slice(0, 20), on(day)));
    expect(forecast(learner.at(on(6))).outlook).not.toBe('above');
  });

  it('falls as time passes without study', () => {
    const learner = scriptedLearner();
    [0, 3].forEach(day => learner.answer(syllabus, on(day)));
    expect(expected(learner, 60)).toBeLessThan(expected(learner, 3) - 5);
  });

  it('gives less for answers after the note, or in a block, than for the same answers cold', () => {
    const [warm, cold] = [scriptedLearner(), scriptedLearner()];
    [true, false, true, false, true].forEach((isCorrect, turn) => {
      warm.answer(syllabus, on(4, 8, turn), { isCorrect });
      cold.answer(syllabus, on(turn), { isCorrect });
    });
    expect(expected(warm, 4)).toBeLessThan(expected(cold, 4) - 3);
  });

  describe('is not moved by', () => {
    const choices = wrong => [
      { label: 'イ', text: 'key' },
      { label: 'ロ', text: wrong },
    ];
    const questions = everyThird.map(one => ({ ...freshQuestion(one), choices: choices('wrong') }));

    it.each([
      ['a question marked as a repeat', () => ({ isRepeat: true })],
      ['a generated question that comes up again', question => ({ question })],
      [
        'the same question among other wrong choices',
        question => ({ question: { ...question, choices: choices('other') } }),
      ],
    ])('%s', (_, again) => {
      const learner = scriptedLearner();
      const answerAll = (day, how) =>
        everyThird.forEach((one, at) => learner.answer([one], on(day), how(questions[at], at)));
      answerAll(0, (question, at) => ({ question, isCorrect: at % 2 === 0 }));
      const unrepeated = forecast(learner.at(on(9)));
      [1, 4, 9].forEach(day => answerAll(day, again));
      expect(forecast(learner.at(on(9)))).toEqual({ ...unrepeated, isReady: true });
    });
  });
});

it('finds the biggest gains in the heavy skills that were missed', () => {
  const missed = ['ampacity-derating', 'box-sleeve-count', 'plan-earthing', 'contact-protection'];
  const gains = biggestGains(tested(syllabus, ({ id }) => !missed.includes(id)).at(on(0)));
  expect(gains.map(({ skill }) => skill.id)).toEqual(missed.slice(0, 3));
  expect(gains.every(({ skill, marks }) => marks > 0 && marks < skill.marks)).toBe(true);
});

it('gives mastery only for the topics that were touched', () => {
  const touched = syllabus.filter(({ topic }) => topic === 'law' || topic === 'theory');
  const learner = tested(touched, ({ topic }) => topic === 'law', [0, 3, 6]);
  const [theory, law, ...others] = masteryByTopic(learner.at(on(6))).filter(
    one => one.percent !== undefined,
  );
  expect(theory).toEqual({ topic: 'theory', percent: 0 });
  expect(law.percent).toBeGreaterThan(80);
  expect(others).toEqual([]);
});
