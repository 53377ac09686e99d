import type { BankQuestion, Question } from '../../src/modules/bank';
import { planRun, RUN_LENGTH } from '../../src/modules/coach';
import type { Learner } from '../../src/modules/coach';
import type { Skill } from '../../src/modules/course';
import type { Random } from '../../src/modules/random';
import { studyRun } from '../../src/modules/teaching/studyRun';
import type { StandInCourse } from './standIns';

interface Situation extends StandInCourse {
  learner: Learner;
  met: BankQuestion[];
  random: Random;
}

/** What the candidate takes up next, once the last lot of questions is done. */
export type Method = (situation: Situation) => { questions: Question[]; isTrial?: boolean };

function drillOn(nextSkill: () => Skill, situation: Situation) {
  const assignments = Array.from({ length: RUN_LENGTH }, () => ({
    skill: nextSkill(),
    members: [],
  }));
  return { questions: studyRun(assignments, { ...situation, met: [] }) };
}

const study: Method = situation => ({
  questions: studyRun(planRun(situation.learner, 'today'), situation),
});

const drills: Method = situation => {
  const skill = situation.random.pick(situation.skills);
  return drillOn(() => skill, situation);
};

const shuffled: Method = situation =>
  drillOn(() => situation.random.pick(situation.skills), situation);

const exams: Method = ({ bank }) => ({ questions: bank });

const oneExam: Method = ({ bank, random }) => {
  const { examNo } = random.pick(bank);
  return { questions: bank.filter(question => question.examNo === examNo) };
};

const trial: Method = ({ paper }) => ({ questions: paper(), isTrial: true });

const mixed: Method = situation => {
  const { random } = situation;
  return random.pick(random.chance(0.1) ? [oneExam, trial] : [study, study, drills])(situation);
};

export const METHODS = { study, drills, exams, shuffled, mixed };
