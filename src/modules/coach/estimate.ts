import { LABELS, TOPICS } from '../bank';
import type { Skill } from '../course';
import { sumOf } from '../lists';
import { daysSince } from './days';
import type { Evidence, Tally } from './evidence';
import { memoriesOf } from './learner';
import type { Learner } from './learner';
import type { SkillMemory } from './memory';

export interface Estimate {
  skill: Skill;
  memory?: SkillMemory;
  /** Of answering an unseen question rightly now. */
  chance: number;
  /** How far its evidence still holds: 1 when just gathered, 0 when there is none. */
  recency: number;
}

export const GUESS = 1 / LABELS.length;

/** An average starts from an assumption, which counts for this many cold answers. */
const ASSUMED = { overall: 2, topic: 10, skill: 2, atSight: 8 };
/** Of an unmet skill, even someone who gets everything right is assumed to know only this much. */
const MOST_BACKGROUND = 0.45;
/** The days in which half of what one sitting taught is lost. Each further sitting adds as many. */
const HALF_LIFE = 10;

/** The share that is really known, if the rest is guessed. */
export const knownShare = (chance: number) => Math.max(0, (chance - GUESS) / (1 - GUESS));

function averageOf(tallies: Tally[], assumed: number, weight: number) {
  const right = sumOf(tallies, one => one.right);
  return (right + assumed * weight) / (right + sumOf(tallies, one => one.wrong) + weight);
}

function chanceAtSight(all: Evidence[], overall: number) {
  const count = (result: boolean) => all.filter(one => one.knewAtSight === result).length;
  const assumed = GUESS + (1 - GUESS) * MOST_BACKGROUND * knownShare(overall) ** 2;
  return averageOf([{ right: count(true), wrong: count(false) }], assumed, ASSUMED.atSight);
}

/** A skill has few answers of its own, so it leans on its topic, and the topic on the whole. */
export function estimates(learner: Learner): Estimate[] {
  const evidenceOn = (skills: readonly Skill[]) =>
    memoriesOf({ ...learner, skills }).map(memory => memory.evidence);
  const all = evidenceOn(learner.skills);
  const overall = averageOf(all, GUESS, ASSUMED.overall);
  const atSight = chanceAtSight(all, overall);

  return TOPICS.flatMap(topic => {
    const skills = learner.skills.filter(skill => skill.topic === topic);
    const studied = averageOf(evidenceOn(skills), overall, ASSUMED.topic);
    const unstudied = Math.max(GUESS, Math.min(studied, atSight));

    return skills.map(skill => {
      const memory = learner.statuses[skill.id]?.memory;
      if (!memory?.evidence.sittings) return { skill, memory, chance: unstudied, recency: 0 };
      const { evidence } = memory;
      const shown = averageOf([evidence], studied, ASSUMED.skill);
      const recency = 1 / (1 + daysSince(evidence.at, learner.now) / HALF_LIFE / evidence.sittings);
      const lasting = Math.min(shown, unstudied);
      return { skill, memory, chance: lasting + (shown - lasting) * recency, recency };
    });
  });
}

export const marksToGain = ({ skill, chance }: Estimate) => skill.marks * (1 - chance);

/** The chance on a question drawn from these skills as a real paper draws it. */
export const overallChance = (some: readonly Estimate[]) =>
  sumOf(some, ({ skill, chance }) => skill.marks * chance) /
  sumOf(some, ({ skill }) => skill.marks);
