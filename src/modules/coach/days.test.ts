import { scriptedLearner, syllabus } from '../../../test/standIns/learners';
import { stageOf, todaysGoal } from '.';

// Jest cannot change the process's time zone, and `dayOf` is the coach's only view of it.
let mockZone;
jest.mock('../clock', () => ({
  dayOf: moment => moment.toLocaleDateString('sv', { timeZone: mockZone }),
}));
beforeEach(() => (mockZone = 'Asia/Tokyo'));

const [skill] = syllabus;

function candidate(examDate) {
  const learner = scriptedLearner([skill], examDate);
  return {
    answer: (time, isCorrect = true) => learner.answer([skill], new Date(time), { isCorrect }),
    goal: time => todaysGoal(learner.at(new Date(time))),
    stage: time => stageOf(skill, learner.memoryOf(skill), new Date(time)),
    stability: () => learner.memoryOf(skill).schedule.card.stability,
  };
}

it('turns the day at local midnight', () => {
  const { answer, goal } = candidate('2027-05-23');
  answer('2027-05-20T08:00+09:00', false);
  expect(goal('2027-05-20T23:59+09:00')).toMatchObject({ due: 0, daysLeft: 3 });
  expect(goal('2027-05-21T00:00+09:00')).toMatchObject({ due: 1, daysLeft: 2 });
});

it('does not take a sitting across midnight for a spaced review', () => {
  const { answer, stability } = candidate();
  answer('2027-05-20T23:58+09:00');
  const before = stability();
  answer('2027-05-21T00:02+09:00');
  expect(stability()).toBeCloseTo(before, 1);
});

it.each([
  ['Pacific/Honolulu', 'Asia/Tokyo', 3, 2],
  ['Asia/Tokyo', 'Pacific/Honolulu', 2, 3],
])('counts days afresh on a move from %s to %s, and gains nothing', (from, to, before, after) => {
  const { answer, goal, stability } = candidate('2027-05-23');
  mockZone = from;
  answer('2027-05-21T01:00Z');
  const earned = stability();
  expect(goal('2027-05-21T01:00Z').daysLeft).toBe(before);

  mockZone = to;
  expect(goal('2027-05-21T01:01Z')).toMatchObject({ daysLeft: after, due: 0 });
  answer('2027-05-21T01:01Z');
  expect(stability()).toBeCloseTo(earned, 1);
});

it.each([
  [23, '2027-03-14T00:00-05:00', '2027-03-14T23:59-04:00', '2027-03-15T00:00-04:00', '2027-03-16'],
  [25, '2027-11-07T00:00-04:00', '2027-11-07T23:59-05:00', '2027-11-08T00:00-05:00', '2027-11-09'],
])('counts a day of %d hours as one day', (_hours, start, end, next, examDate) => {
  mockZone = 'America/New_York';
  const { answer, goal } = candidate(examDate);
  answer(start, false);
  expect(goal(end)).toMatchObject({ due: 0, daysLeft: 2 });
  expect(goal(next)).toMatchObject({ due: 1, daysLeft: 1 });
});

it('asks again what was answered under a clock a year fast, and then carries on', () => {
  const { answer, goal, stage } = candidate();
  answer('2028-05-01T09:00+09:00');
  expect(goal('2027-05-01T09:00+09:00').due).toBe(1);
  answer('2027-05-01T09:00+09:00');
  expect(goal('2027-05-01T09:01+09:00').due).toBe(0);
  answer('2027-05-06T09:00+09:00');
  expect(stage('2027-05-06T09:00+09:00')).toBe('learnt');
});
