import { EXAM_NUMBERS, generatedId } from '../../src/modules/bank';
import type { BankQuestion, Question } from '../../src/modules/bank';
import type { Skill } from '../../src/modules/course';
import type { Generator } from '../../src/modules/drills';
import type { Plan } from '../../src/modules/plan';
import type { Random } from '../../src/modules/random';
import { trialPaper } from '../../src/modules/teaching/trialPaper';

/** About as many different questions and members as the real drills have. */
const QUESTIONS = { calc: 200, wiring: 60, recall: 40, picture: 40, symbol: 40 };
const MEMBERS = { calc: 4, wiring: 3, recall: 9, picture: 14, symbol: 12 };

/** A skill of the syllabus, for use without loading its lesson. */
export const standInSkill = (entry: Omit<Skill, 'needs' | 'members'>): Skill => ({
  ...entry,
  needs: [],
  members: Array.from({ length: MEMBERS[entry.kind] }, (_, at) => `member-${at}`),
});

export function standInQuestion({ id, topic }: Skill, member: string, wording: number): Question {
  const blank = { id: '', choices: [], correct: 'イ' as const, explanation: '' };
  const made = { ...blank, topic, skill: id, member, stem: `${id}|${member}|${wording}` };
  return { ...made, id: generatedId(made) };
}

/** Read from the stem, because a bank question does not name its member. */
export const memberAsked = ({ stem }: Question) => stem.split('|')[1] ?? '';

/** Makes questions that have an identity and no content, far faster than the real generator. */
function standInGenerator(skills: readonly Skill[]): Pick<Generator, 'question'> {
  const byId = new Map(skills.map(skill => [skill.id, skill]));
  return {
    question({ id }, random, { members = [], beside = [] } = {}) {
      const skill = byId.get(id);
      if (!skill) return undefined;
      const member = members[0] ?? random.pick(skill.members);
      const wordings = Math.ceil(QUESTIONS[skill.kind] / skill.members.length);
      const made = standInQuestion(skill, member, random.int(1, wordings));
      const isTaken = beside.some(({ stem }) => stem === made.stem);
      return isTaken ? this.question(skill, random, { beside }) : made;
    },
  };
}

export function standInCourse(skills: readonly Skill[], random: Random) {
  const generator = standInGenerator(skills);
  // The stand-in generator never looks at the plan.
  const paper = () => trialPaper({ skills, generator, plans: [{} as Plan], random });
  const bank = EXAM_NUMBERS.flatMap(examNo =>
    paper().map((question, at): BankQuestion => ({
      ...question,
      id: `m${examNo}-q${at + 1}`,
      member: undefined,
      examNo,
      number: at + 1,
    })),
  );
  return { skills, generator, paper, bank };
}

export type StandInCourse = ReturnType<typeof standInCourse>;
