import { fingerprint, LABELS } from '../../../src/modules/bank';
import type { Question } from '../../../src/modules/bank';
import type { Skill } from '../../../src/modules/course';
import type { Generator } from '../../../src/modules/drills';
import { unique } from '../../../src/modules/lists';
import { createRandom } from '../../../src/modules/random';
import { DRILL_LENGTH } from '../../../src/modules/teaching/questionsFor';
import { questionFaults } from './question';
import { broken } from './rules';

const RUNS = 12;
const LEAST_VARIETY = 20;

function crowdedLabel(questions: Question[]) {
  const share = (label: string) =>
    questions.filter(question => question.correct === label).length / questions.length;
  return LABELS.find(label => share(label) > 0.5);
}

/** Runs a skill's drill from a seed, and asks once for each of its members. */
export function drillFaults(skill: Skill, generator: Generator, seed = 1): string[] {
  const random = createRandom(seed);
  const runs = Array.from({ length: RUNS }, () => generator.drill(skill, DRILL_LENGTH, random));
  const byMember = skill.members.map(member =>
    generator.question(skill, random, { members: [member] }),
  );
  const silent = skill.members.filter((member, at) => byMember[at]?.member !== member);
  const made = [...runs.flat(), ...byMember.filter(question => question !== undefined)];
  const variety = new Set(made.map(fingerprint)).size;
  const crowded = crowdedLabel(runs.flat());
  const flawed = made.flatMap(one => questionFaults(one).map(fault => `${one.member}: ${fault}`));
  return [
    ...unique(flawed).slice(0, 5),
    ...broken(
      new Set(skill.members).size < skill.members.length && 'two members share an id',
      silent.length && `no question comes from ${silent.join(', ')}`,
      runs.some(run => run.length < DRILL_LENGTH) &&
        `a drill ran out before ${DRILL_LENGTH} questions`,
      variety < LEAST_VARIETY && `only ${variety} different questions, fewer than ${LEAST_VARIETY}`,
      crowded && `${crowded} holds the key over half the time`,
    ),
  ];
}
