import { LABELS } from '../bank';
import type { Skill } from '../course';
import { daysSince } from './days';
import type { Evidence } from './evidence';
import { memoriesOf } from './learner';
import type { Learner } from './learner';
import { sumOf } from './lists';
import type { SkillMemory } from './memory';

export interface Estimate {
  skill: Skill;
  memory?: SkillMemory;
  /** Of answering an unseen question rightly now. */
  chance: number;
}

export const GUESS = 1 / LABELS.length;

/** Every average starts as this many guesses, so that a few lucky answers prove little. */
const SCEPTICISM = 4;
/** What the candidate's average counts for in one skill, in cold answers. */
const AVERAGE_WEIGHT = 1.5;
/** The days in which half of what one sitting taught is lost. Each further sitting adds as many. */
const HALF_LIFE = 20;

const average = (credit: number, weight: number) =>
  (credit + SCEPTICISM * GUESS) / (weight + SCEPTICISM);

const retained = ({ at, sittings }: Evidence, now: Date) =>
  1 / (1 + daysSince(at, now) / (HALF_LIFE * sittings));

export function estimates(learner: Learner): Estimate[] {
  const all = memoriesOf(learner).map(memory => memory.evidence);
  const sighted = all.filter(one => one.knewAtSight !== undefined);
  const studied = average(
    sumOf(all, one => one.credit),
    sumOf(all, one => one.weight),
  );
  const atSight = average(sighted.filter(one => one.knewAtSight).length, sighted.length);
  const unstudied = Math.max(GUESS, Math.min(studied, atSight));

  function chanceFrom(evidence?: Evidence) {
    if (!evidence?.sittings) return unstudied;
    const shown = (evidence.credit + AVERAGE_WEIGHT * studied) / (evidence.weight + AVERAGE_WEIGHT);
    const lasting = Math.min(shown, unstudied);
    return lasting + (shown - lasting) * retained(evidence, learner.now);
  }

  return learner.skills.map(skill => {
    const memory = learner.statuses[skill.id]?.memory;
    return { skill, memory, chance: chanceFrom(memory?.evidence) };
  });
}

export const marksToGain = ({ skill, chance }: Estimate) => skill.marks * (1 - chance);

/** The chance on a question drawn from these skills as a real paper draws it. */
export const overallChance = (some: readonly Estimate[]) =>
  sumOf(some, ({ skill, chance }) => skill.marks * chance) /
  sumOf(some, ({ skill }) => skill.marks);
