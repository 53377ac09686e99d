import fc from 'fast-check';
import * as v from 'valibot';
import { freshQuestion, on, scriptedLearner, syllabus } from '../../../test/standIns/learners';
import { doubt, observe, planRun, skillMemoryShape, stageOf, todaysGoal } from '.';

const [sum] = syllabus;
const family = { ...sum, kind: 'picture', members: ['pic_a', 'pic_b', 'pic_c'] };
const right = (at, question = freshQuestion(sum)) => ({
  question,
  isCorrect: true,
  isRepeat: false,
  at,
});

describe('the stage of a skill', () => {
  it('goes from new to learnt over spaced days, and back when it falls due', () => {
    const first = observe(undefined, right(on(0)));
    const second = observe(first, right(on(4)));
    expect(stageOf(sum, undefined, on(0))).toBe('new');
    expect(stageOf(sum, first, on(0))).toBe('learning');
    expect(stageOf(sum, second, on(4))).toBe('learnt');
    expect(stageOf(sum, second, on(100))).toBe('learning');
  });

  it('is not learnt from thirty right answers in one sitting', () => {
    const learner = scriptedLearner([sum]);
    for (let minute = 0; minute < 30; minute++) learner.answer([sum], on(0, 9, minute));
    expect(stageOf(sum, learner.memoryOf(sum), on(0, 10))).toBe('learning');
    expect(learner.memoryOf(sum).schedule.card).toEqual(
      observe(undefined, right(on(0))).schedule.card,
    );
  });

  it('is not learnt from one question, however often it is got right', () => {
    const learner = scriptedLearner([sum]);
    const question = freshQuestion(sum);
    [0, 3, 10, 30].forEach(day => learner.answer([sum], on(day), { question }));
    expect(stageOf(sum, learner.memoryOf(sum), on(30))).toBe('learning');
  });

  it('waits for every member of a family, and asks the missed and then the unseen first', () => {
    const learner = scriptedLearner([family]);
    const answer = (member, day, isCorrect = true) =>
      learner.answer([family], on(day), { question: freshQuestion(family, member), isCorrect });
    answer('pic_c', 0, false);
    [1, 5, 15].forEach(day => answer('pic_a', day));
    expect(planRun(learner.at(on(15)), 'today')[0].members).toEqual(['pic_c', 'pic_b']);

    answer('pic_c', 15);
    expect(stageOf(family, learner.memoryOf(family), on(15))).toBe('learning');
    answer('pic_b', 15);
    expect(stageOf(family, learner.memoryOf(family), on(15))).toBe('learnt');
  });
});

describe('memory', () => {
  const history = fc.array(
    fc.record({
      at: fc.integer({ min: -300, max: 300 }).map(hour => on(0, hour)),
      isCorrect: fc.boolean(),
      isRepeat: fc.boolean(),
      isTrial: fc.boolean(),
      question: fc.constantFrom(...['a', 'a', 'b', 'c', 'd'].map(one => freshQuestion(sum, one))),
    }),
    { maxLength: 40 },
  );
  const replay = answers => answers.reduce((memory, seen) => observe(memory, seen), undefined);

  it('survives storage after any history, with the clock moving either way', () => {
    fc.assert(
      fc.property(history, answers => {
        const memory = replay([right(on(4000)), ...answers]);
        expect(v.parse(skillMemoryShape, JSON.parse(JSON.stringify(memory)))).toEqual(memory);
      }),
      { seed: 1 },
    );
  });

  it('takes a doubted answer exactly as it would a wrong one', () => {
    fc.assert(
      fc.property(history, fc.boolean(), fc.boolean(), (answers, isRepeat, isTrial) => {
        const seen = { ...right(on(1)), isRepeat, isTrial };
        const doubted = doubt(replay([...answers, seen]), seen.question, seen.at);
        expect(doubted).toEqual(replay([...answers, { ...seen, isCorrect: false }]));
      }),
      { seed: 1 },
    );
  });

  it('brings a well-known skill back the day after a doubt', () => {
    const known = replay([0, 4, 20, 20, 20, 20, 20, 20].map(day => right(on(day))));
    const dueNextDay = memory =>
      todaysGoal({ ...scriptedLearner([sum]).at(on(21)), statuses: { [sum.id]: { memory } } }).due;
    expect(dueNextDay(known)).toBe(0);
    expect(dueNextDay(doubt(known, freshQuestion(sum), on(20)))).toBe(1);
  });

  it('stops growing at about a kilobyte', () => {
    const answers = Array.from({ length: 3000 }, (_, count) => ({
      ...right(on(0, 5 * count), freshQuestion(sum, `a-member-with-a-long-name-${count}`)),
      isCorrect: count % 7 > 0,
    }));
    expect(JSON.stringify(replay(answers)).length).toBeLessThan(1100);
  });
});
