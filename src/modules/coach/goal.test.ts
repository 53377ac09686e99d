import { on, scriptedLearner, syllabus } from '../../../test/standIns/learners';
import { dayOf } from '../clock';
import { sumOf } from '../lists';
import { createRandom } from '../random';
import { todaysGoal } from '.';

const withExamOn = day => scriptedLearner(syllabus, dayOf(on(day)));

/** Does each day's amount, and checks on the way that its target and outlook hold. */
function follow(learner, firstDay, examDay, accuracy) {
  const random = createRandom(examDay);
  for (let day = firstDay; day < examDay; day++) {
    const { target, outlook } = todaysGoal(learner.at(on(day)));
    for (let done = 10; done <= target; done += 10) {
      const now = on(day, 9, done);
      learner.doRun(now, () => random.chance(accuracy));
      expect(todaysGoal(learner.at(now))).toMatchObject({
        target,
        outlook,
        remaining: target - done,
      });
    }
  }
}

const seenOnFewerDays = (learner, count) =>
  syllabus.filter(skill => (learner.memoryOf(skill)?.schedule.card.visits ?? 0) < count);

it.each([
  [undefined, 'noDate', undefined],
  ['2027-03-02', 'onTrack', 60],
  ['2027-01-06', 'tooShort', 5],
  ['2027-01-01', 'examDay', 0],
  ['2026-12-31', 'datePassed', undefined],
])('gives a beginner with the date %s the outlook %s', (examDate, outlook, daysLeft) => {
  const goal = todaysGoal(scriptedLearner(syllabus, examDate).at(on(0)));
  expect(goal).toMatchObject({ outlook, daysLeft, unmet: 150, due: 0, remaining: goal.target });
});

it('asks for more a day when the exam is nearer', () => {
  const [far, near] = [90, 14].map(day => todaysGoal(withExamOn(day).at(on(0))).target);
  expect(near).toBeGreaterThan(far);
});

describe.each([0.25, 0.9])('with %d of the answers right', accuracy => {
  it.each([11, 12, 14, 21, 60])('meets and revisits every skill in %d days', days => {
    const learner = withExamOn(days);
    expect(todaysGoal(learner.at(on(0))).outlook).toBe('onTrack');
    follow(learner, 0, days, accuracy);
    expect(seenOnFewerDays(learner, 2)).toHaveLength(0);
  });

  it.each([6, 22, 54, 70, 86, 102, 118, 134, 150])(
    'keeps its tightest promise after %d skills',
    met => {
      const startWith = days => {
        const learner = withExamOn(1 + days);
        learner.answer(syllabus.slice(0, met), on(0));
        return learner;
      };
      let days = 1;
      while (todaysGoal(startWith(days).at(on(1))).outlook === 'tooShort') days++;
      const learner = startWith(days);
      follow(learner, 1, 1 + days, accuracy);
      expect(seenOnFewerDays(learner, 2)).toHaveLength(0);
    },
  );
});

it('goes for the most marks when time is too short', () => {
  const learner = withExamOn(3);
  follow(learner, 0, 3, 0.6);
  const unmet = seenOnFewerDays(learner, 1);
  expect(unmet.length).toBeGreaterThan(75);
  expect(sumOf(unmet, skill => skill.marks)).toBeLessThan(22);
});

it('does not let missed days pile up', () => {
  const targetOn = (day, learner) => {
    learner.answer(syllabus.slice(0, 100), on(0), { isCorrect: false });
    return todaysGoal(learner.at(on(day))).target;
  };
  expect(targetOn(85, scriptedLearner())).toBe(30);
  expect(targetOn(30, withExamOn(90))).toBe(30);
  expect(targetOn(88, withExamOn(90))).toBe(60);
});

it('has nothing remaining once the target is passed', () => {
  expect(todaysGoal({ ...scriptedLearner().at(on(0)), answeredToday: 500 }).remaining).toBe(0);
});
