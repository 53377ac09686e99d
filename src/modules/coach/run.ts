import type { TopicId } from '../bank';
import type { Skill } from '../course';
import { rankedBy, sumOf, unique } from '../lists';
import { dayNumberOf, daysSince } from './days';
import { estimates, marksToGain } from './estimate';
import type { Estimate } from './estimate';
import { NEW_PER_RUN, planDay, RUN_LENGTH } from './goal';
import type { Learner } from './learner';
import { unlearntMembers } from './members';
import { awaitsRevisit, isDue } from './schedule';

export type Focus = 'today' | 'weakest' | 'noCalculation' | TopicId;

/** One question of a run. */
export interface Assignment {
  skill: Skill;
  /** Those to ask first, most wanted first. */
  members: string[];
}

type Met = Required<Estimate>;

const ANSWERS_WHEN_NEW = 2;
/** Without it, two runs of the weakest skills in a row would ask the same ten. */
const SHORTEST_REST_DAYS = 1 / 24;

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
  return unique(paths.flat());
}

const isMet = (estimate: Estimate): estimate is Met => estimate.memory !== undefined;

const skillsOf = (some: Estimate[]) => some.map(({ skill }) => skill);

function weakestRound(met: Met[], now: Date): Skill[] {
  const hasRested = ({ memory }: Met) => daysSince(memory.answeredAt, now) >= SHORTEST_REST_DAYS;
  return skillsOf(rankedBy(met, one => Number(hasRested(one)) - one.chance));
}

/** Due skills, then new ones, then weak ones, and the new ones again after that short gap. */
function coachedRound(pool: Estimate[], learner: Learner): Skill[] {
  const { now } = learner;
  const today = dayNumberOf(now);
  const { goal, stillToMeet, stillToRevisit } = planDay(learner);
  // Spread over the day's runs, so that a long queue of due skills cannot hold up the pace.
  const shareOf = (quota: number) =>
    Math.ceil(quota / Math.max(1, Math.ceil(goal.remaining / RUN_LENGTH)));

  const met = rankedBy(
    pool.filter(isMet),
    one => marksToGain(one) * daysSince(one.memory.answeredAt, now),
  );
  const opensNone = goal.outlook === 'examDay' && met.length >= RUN_LENGTH;
  const unmet = opensNone ? [] : skillsOf(pool.filter(one => !isMet(one)));
  const next = inTeachingOrder(unmet).slice(0, NEW_PER_RUN);
  const reserved = Math.min(next.length, shareOf(stillToMeet)) * ANSWERS_WHEN_NEW;

  const revisits = met
    .filter(({ memory }) => awaitsRevisit(memory.schedule.card, today))
    .slice(0, shareOf(stillToRevisit));
  const due = met.filter(({ memory }) => isDue(memory.schedule.card, today));
  const reviews = unique([...revisits, ...due]).slice(0, RUN_LENGTH - reserved);
  const room = RUN_LENGTH - reviews.length;
  const opened = next.slice(0, Math.floor(room / ANSWERS_WHEN_NEW));
  const weak = met
    .filter(one => !reviews.includes(one))
    .slice(0, room - opened.length * ANSWERS_WHEN_NEW);
  return [...skillsOf(reviews), ...opened, ...skillsOf(weak), ...opened];
}

export function planRun(learner: Learner, focus: Focus): Assignment[] {
  const pool = estimates(learner).filter(({ skill }) => isInFocus(skill, focus));
  const met = pool.filter(isMet);
  const round =
    focus === 'weakest' && met.length
      ? weakestRound(met, learner.now)
      : coachedRound(pool, learner);
  // Too few skills to fill a run go round again.
  return Array.from({ length: RUN_LENGTH }, (_, at) => round[at % round.length])
    .filter(skill => skill !== undefined)
    .map(skill => ({
      skill,
      members: unlearntMembers(skill, learner.statuses[skill.id]?.memory.members),
    }));
}
