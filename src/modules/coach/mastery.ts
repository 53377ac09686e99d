import { TOPICS } from '../bank';
import type { TopicId } from '../bank';
import type { Skill } from '../course';
import { rankedBy } from '../lists';
import { dayNumberOf } from './days';
import { estimates, knownShare, marksToGain, overallChance } from './estimate';
import type { Learner } from './learner';
import { unlearntMembers } from './members';
import type { SkillMemory } from './memory';
import { isDue, returnsNextDay } from './schedule';

type Stage = 'new' | 'learning' | 'learnt';

const GAINS_SHOWN = 3;
/** In days. No single day's answers reach it. */
const LEARNT_STABILITY = 7;
/** What one fresh right answer earns, so neither remembered keys nor one lucky guess exceed it. */
const LEARNT_EVIDENCE = 1;

export const biggestGains = (learner: Learner) =>
  rankedBy(estimates(learner), marksToGain)
    .slice(0, GAINS_SHOWN)
    .map(estimate => ({ skill: estimate.skill, marks: marksToGain(estimate) }));

/** The share of each topic's marks that is known, so guessing alone gives 0. */
export function masteryByTopic(learner: Learner): { topic: TopicId; percent?: number }[] {
  const all = estimates(learner);
  return TOPICS.map(topic => {
    const own = all.filter(({ skill }) => skill.topic === topic);
    if (!own.some(({ memory }) => memory)) return { topic };
    return { topic, percent: Math.round(100 * knownShare(overallChance(own))) };
  });
}

export function stageOf(skill: Skill, memory: SkillMemory | undefined, now: Date): Stage {
  if (!memory) return 'new';
  const { card } = memory.schedule;
  const isFamily = skill.kind === 'picture' || skill.kind === 'symbol';
  const isLearnt =
    card.stability >= LEARNT_STABILITY &&
    !returnsNextDay(card) &&
    !isDue(card, dayNumberOf(now)) &&
    memory.evidence.right > LEARNT_EVIDENCE &&
    !(isFamily && unlearntMembers(skill, memory.members).length);
  return isLearnt ? 'learnt' : 'learning';
}
