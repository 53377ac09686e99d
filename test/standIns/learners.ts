import type { Question } from '../../src/modules/bank';
import { dayOf } from '../../src/modules/clock';
import type { Day } from '../../src/modules/clock';
import { observe, planRun } from '../../src/modules/coach';
import type { Learner, Observation } from '../../src/modules/coach';
import type { Skill } from '../../src/modules/course';
import { loadSyllabus } from '../../scripts/content/load/syllabus';
import { standInQuestion, standInSkill } from '../../scripts/simulate/standIns';

/** The real skills and marks, with stand-in members. */
export const syllabus = loadSyllabus().map(standInSkill);

/** A local time, on a day counted from 1 January 2027. */
export const on = (day: number, hour = 9, minute = 0) => new Date(2027, 0, 1 + day, hour, minute);

let made = 0;
export const freshQuestion = (skill: Skill, member = 'any'): Question =>
  standInQuestion(skill, member, made++);

/** A learner whose every result the test dictates. */
export function scriptedLearner(skills: readonly Skill[] = syllabus, examDate?: Day) {
  const statuses: Learner['statuses'] = {};
  const answered: Record<Day, number> = {};
  const at = (now: Date): Learner => ({
    skills,
    statuses,
    now,
    examDate,
    answeredToday: answered[dayOf(now)] ?? 0,
  });

  function answer(some: readonly Skill[], now: Date, how: Partial<Observation> = {}) {
    for (const skill of some) {
      const seen = { question: freshQuestion(skill), isCorrect: true, isRepeat: false, ...how };
      statuses[skill.id] = { memory: observe(statuses[skill.id]?.memory, { ...seen, at: now }) };
    }
    answered[dayOf(now)] = at(now).answeredToday + some.length;
  }

  const doRun = (now: Date, isCorrect: () => boolean) =>
    planRun(at(now), 'today').forEach(({ skill }) =>
      answer([skill], now, { isCorrect: isCorrect() }),
    );

  return { at, answer, doRun, memoryOf: (skill: Skill) => statuses[skill.id]?.memory };
}
