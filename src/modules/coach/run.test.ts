import { on, scriptedLearner, syllabus } from '../../../test/standIns/learners';
import { TOPICS } from '../bank';
import { createRandom } from '../random';
import { planRun } from '.';

const skill = (id, marks, needs = []) => ({ ...syllabus[0], id, marks, needs });
const planned = (learner, focus = 'today') => planRun(learner, focus).map(one => one.skill);
const order = (learner, focus) => [...new Set(planned(learner, focus).map(({ id }) => id))];

it('asks due skills, then new ones, then the rest, each by marks', () => {
  const due = [skill('due-small', 0.1), skill('due-big', 0.5)];
  const resting = skill('resting', 1);
  const learner = scriptedLearner([
    resting,
    skill('new-small', 0.2),
    skill('new-big', 0.9),
    ...due,
  ]);
  learner.answer(due, on(0), { isCorrect: false });
  learner.answer([resting], on(0));
  expect(order(learner.at(on(1)))).toEqual([
    'due-big',
    'due-small',
    'new-big',
    'new-small',
    'resting',
  ]);
});

it('opens prerequisites first, however few marks they carry', () => {
  const skills = [
    skill('star', 1, ['ac']),
    skill('ac', 0.2, ['ohm']),
    skill('ohm', 0.1),
    skill('law', 0.3),
  ];
  expect(order(scriptedLearner(skills).at(on(0)))).toEqual(['ohm', 'ac', 'star', 'law']);
});

it('opens nothing new on the day of the exam', () => {
  const learner = scriptedLearner(syllabus, '2027-01-02');
  learner.answer(syllabus.slice(0, 30), on(0));
  expect(planned(learner.at(on(1))).every(learner.memoryOf)).toBe(true);
});

it('always plans ten questions, with four new skills at most', () => {
  const random = createRandom(1);
  for (const count of [0, 1, 3, 20, 149, 150]) {
    const learner = scriptedLearner(syllabus, '2027-01-02');
    learner.answer(random.sample(syllabus, count), on(0), { isCorrect: count % 2 === 0 });
    for (const focus of ['today', 'weakest', 'noCalculation', ...TOPICS]) {
      for (const day of [-30, 0, 1, 400]) {
        const run = planned(learner.at(on(day)), focus);
        expect(run).toHaveLength(10);
        expect(new Set(run.filter(one => !learner.memoryOf(one))).size).toBeLessThanOrEqual(4);
      }
    }
  }
});

it.each(TOPICS)('keeps to the topic %s', topic => {
  expect(planned(scriptedLearner().at(on(0)), topic).every(one => one.topic === topic)).toBe(true);
});

it('needs no pencil in a run without calculations', () => {
  const needsPencil = ({ kind }) => kind === 'calc' || kind === 'wiring';
  const learner = scriptedLearner();
  learner.answer(syllabus.filter(needsPencil), on(0), { isCorrect: false });
  expect(planned(learner.at(on(1)), 'noCalculation').filter(needsPencil)).toEqual([]);
});

it('picks the weakest skills, and others straight after', () => {
  const learner = scriptedLearner();
  const missed = syllabus.filter((_, at) => at % 15 === 0);
  syllabus.forEach(one =>
    learner.answer([one], on(0), { isCorrect: !missed.includes(one), isTrial: true }),
  );
  expect(new Set(planned(learner.at(on(1)), 'weakest'))).toEqual(new Set(missed));

  learner.answer(missed, on(1));
  expect(planned(learner.at(on(1, 9, 10)), 'weakest').some(one => missed.includes(one))).toBe(
    false,
  );
});
