import { syllabus } from '../../../test/standIns/learners';
import { standInCourse } from '../../../scripts/simulate/standIns';
import { isBankQuestion } from '../bank';
import { createRandom } from '../random';
import { studyRun } from './studyRun';

const random = createRandom(1);
const { generator, bank } = standInCourse(syllabus, random);
const met = bank.slice(0, 10);
const assignments = met.map(question => ({
  skill: syllabus.find(({ id }) => id === question.skill),
  members: [],
}));

it('keeps the order, and mixes in up to two met questions, favouring the most wanted', () => {
  const wanted = [...met].reverse();
  const runs = Array.from({ length: 100 }, () =>
    studyRun(assignments, { generator, met: wanted, random }),
  );
  for (const run of runs) {
    expect(run.map(({ skill }) => skill)).toEqual(met.map(({ skill }) => skill));
    expect(run.filter(isBankQuestion).length).toBeLessThanOrEqual(2);
  }
  const times = question => runs.filter(run => run.includes(question)).length;
  expect(times(wanted[0])).toBeGreaterThan(5 * times(wanted[9]));
  expect(times(wanted[0])).toBeLessThan(70);
});

it('asks only drills of someone who has sat no exam', () => {
  expect(studyRun(assignments, { generator, met: [], random }).some(isBankQuestion)).toBe(false);
});

it('takes the wanted members in turn when a skill comes up again', () => {
  const assignment = { skill: syllabus[0], members: ['member-2', 'member-0'] };
  const run = studyRun(Array(10).fill(assignment), { generator, met: [], random });
  expect(run.slice(0, 2).map(({ member }) => member)).toEqual(assignment.members);
  expect(new Set(run.map(({ stem }) => stem)).size).toBe(10);
});

it('asks a met question, once, when the drill has nothing left', () => {
  const spent = { question: () => undefined };
  expect(studyRun(Array(10).fill(assignments[0]), { generator: spent, met, random })).toEqual([
    met[0],
  ]);
});
