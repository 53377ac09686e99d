import { answersNeeded, calibrationOf, readForecasts, seedsFrom } from './measure';
import { METHODS } from './methods';
import { syllabus as skills } from '../../test/standIns/learners';
import { drawMemoriser } from './traits';

it('holds the score on an unseen paper in the 80% range 70 to 90% of the time', () => {
  const trial = { skills, checkpoints: [200, 400, 800], daysLater: [1, 14] };
  const { held } = calibrationOf([
    ...readForecasts({ ...trial, method: METHODS.study, seeds: seedsFrom(500, 10) }),
    ...readForecasts({ ...trial, method: METHODS.mixed, seeds: seedsFrom(510, 5) }),
    ...readForecasts({ ...trial, method: METHODS.drills, seeds: seedsFrom(515, 5) }),
  ]);
  expect(held).toBeGreaterThanOrEqual(0.7);
  expect(held).toBeLessThanOrEqual(0.9);
});

it('never tells someone who only memorises the 150 keys that they would pass', () => {
  const told = readForecasts({
    skills,
    method: METHODS.exams,
    draw: drawMemoriser,
    seeds: seedsFrom(500, 5),
    checkpoints: [50, 150, 300, 600],
    daysLater: [1],
  });
  expect(told).toHaveLength(20);
  expect(told.filter(({ outlook, expected }) => outlook === 'above' || expected >= 30)).toEqual([]);
});

it.each(seedsFrom(500, 2))(
  'gets candidate %d to 40 in half the answers of drills or exams',
  seed => {
    const coached = answersNeeded(skills, METHODS.study, seed, 8000);
    expect(coached).toBeLessThan(Infinity);
    expect(answersNeeded(skills, METHODS.drills, seed, 2 * coached)).toBe(Infinity);
    expect(answersNeeded(skills, METHODS.exams, seed, 2 * coached)).toBe(Infinity);
  },
);
