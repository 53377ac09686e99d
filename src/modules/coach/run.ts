import type { TopicId } from '../bank';
import type { Skill } from '../course';
import { daysSince } from './days';
import { estimates, marksToGain } from './estimate';
import type { Estimate } from './estimate';
import { NEW_PER_RUN, planDay, RUN_LENGTH } from './goal';
import type { Learner } from './learner';
import { rankedBy, sumOf } from './lists';
import { unlearntMembers } from './members';

export type Focus = 'today' | 'weakest' | 'noCalculation' | TopicId;

/** One question of a run. */
export interface Assignment {
  skill: Skill;
  /** Those to ask first, most wanted first. */
  members: string[];
}

const ANSWERS_WHEN_NEW = 2;

function isInFocus({ kind, topic }: Skill, focus: Focus) {
  if (focus === 'today' || focus === 'weakest') return true;
  // Tracing a circuit needs pencil and paper as much as a sum does.
  return focus === 'noCalculation' ? kind !== 'calc' && kind !== 'wiring' : topic === focus;
}

/** Most marks for each skill opened, with every skill after its unmet prerequisites. */
function inTeachingOrder(unmet: Skill[]): Skill[] {
  const byId = new Map(unmet.map(skill => [skill.id, skill]));
  const pathTo = (skill?: Skill): Skill[] =>
    skill ? [...skill.needs.flatMap(id => pathTo(byId.get(id))), skill] : [];
  const paths = rankedBy(unmet.map(pathTo), path => sumOf(path, one => one.marks) / path.length);
  return [...new Set(paths.flat())];
}

export function planRun(learner: Learner, focus: Focus): Assignment[] {
  const { goal, isWanted, stillToMeet } = planDay(learner);
  const pool = estimates(learner).filter(({ skill }) => isInFocus(skill, focus));
  const worth = (one: Estimate) => {
    const rest = daysSince(one.memory?.answeredAt ?? 0, learner.now) + 0.1;
    return (marksToGain(one) * rest) / (rest + 2);
  };
  const met = rankedBy(
    pool.filter(one => one.memory),
    worth,
  );
  const isDueNow = ({ memory }: Estimate) =>
    focus === 'weakest' || (memory && isWanted(memory.schedule.card));
  const unmet = inTeachingOrder(pool.filter(one => !one.memory).map(one => one.skill));

  const runsLeft = Math.max(1, Math.ceil(goal.remaining / RUN_LENGTH));
  const reserved = focus === 'today' ? Math.min(NEW_PER_RUN, Math.ceil(stillToMeet / runsLeft)) : 0;
  const due = met.filter(isDueNow).slice(0, RUN_LENGTH - reserved * ANSWERS_WHEN_NEW);
  const room = RUN_LENGTH - due.length;
  const opened = unmet.slice(0, Math.min(NEW_PER_RUN, Math.floor(room / ANSWERS_WHEN_NEW)));
  const round = [
    ...due.map(one => one.skill),
    ...opened,
    ...met
      .filter(one => !due.includes(one))
      .slice(0, room - opened.length * ANSWERS_WHEN_NEW)
      .map(one => one.skill),
    ...opened,
  ];
  return Array.from({ length: RUN_LENGTH }, () => round)
    .flat()
    .slice(0, RUN_LENGTH)
    .map(skill => ({
      skill,
      members: unlearntMembers(skill, learner.statuses[skill.id]?.memory.members),
    }));
}
