import type { BankQuestion, Question } from '../bank';
import type { Assignment } from '../coach';
import type { Generator } from '../drills';
import type { Random } from '../random';

interface Sources {
  generator: Pick<Generator, 'question'>;
  /** Bank questions already answered, most wanted first. No other is ever asked. */
  met: readonly BankQuestion[];
  random: Random;
}

const BANK_SHARE = 0.2;
/** Below 1, or a skill's one bank question could stand in for its drill every time. */
const BANK_CHANCE = 0.5;

/** A question for each assignment, in order. One that nothing can serve is left out. */
export function studyRun(
  assignments: readonly Assignment[],
  { generator, met, random }: Sources,
): Question[] {
  const relevant = met.filter(one => assignments.some(({ skill }) => skill.id === one.skill));
  const revisited = relevant
    .filter(() => random.chance(BANK_CHANCE))
    .slice(0, Math.floor(assignments.length * BANK_SHARE));

  const run: Question[] = [];
  for (const { skill, members } of assignments) {
    const asked = run.filter(one => one.skill === skill.id);
    const fits = (one: Question) => one.skill === skill.id && !asked.includes(one);
    const wanted = members.filter(member => !asked.some(one => one.member === member));
    const question =
      revisited.find(fits) ??
      generator.question(skill, random, { members: wanted, beside: run }) ??
      relevant.find(fits);
    if (question) run.push(question);
  }
  return run;
}
