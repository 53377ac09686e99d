import { clamp } from '../text';
import { dayNumber, dayNumberOf } from './days';
import { memoriesOf } from './learner';
import type { Learner } from './learner';
import { cardAtDawn, isDue } from './schedule';

interface Goal {
  /** Answers for today, and how many of them are still to give. */
  target: number;
  remaining: number;
  /** Skills, as they stand now. */
  due: number;
  unmet: number;
  daysLeft?: number;
  outlook: 'noDate' | 'onTrack' | 'tooShort' | 'examDay' | 'datePassed';
}

export const RUN_LENGTH = 10;
export const NEW_PER_RUN = 4;

const ANSWERS_A_DAY = { least: 20, most: 60 };
const NEW_A_DAY = { least: 4, most: 16 };
/** Due skills beyond this wait their turn, so missed days do not pile up. */
const REVIEWS_A_DAY = 20;
const ANSWERS_TO_MEET = RUN_LENGTH / NEW_PER_RUN;
/** New skills are spread over this share of the days left. The rest is for review. */
const MEETING_SHARE = 0.6;

const within = ({ least, most }: typeof NEW_A_DAY, value: number) => clamp(value, least, most);

interface Pace {
  outlook: Goal['outlook'];
  /** The fewest skills to meet today, and to see for the second time. */
  meet: number;
  revisit: number;
}

function paceFor(daysLeft: number | undefined, unmet: number, metOnce: number): Pace {
  if (daysLeft === 0) return { outlook: 'examDay', meet: 0, revisit: 0 };
  if (daysLeft === undefined || daysLeft < 0) {
    const outlook = daysLeft ? 'datePassed' : 'noDate';
    return { outlook, meet: Math.min(unmet, NEW_A_DAY.least), revisit: 0 };
  }
  const revisits = unmet + metOnce;
  const fits =
    unmet <= NEW_A_DAY.most * (daysLeft - 1) &&
    unmet * ANSWERS_TO_MEET + revisits <= ANSWERS_A_DAY.most * daysLeft;
  const meetingDays = Math.max(1, Math.floor(daysLeft * MEETING_SHARE));
  return {
    outlook: fits ? 'onTrack' : 'tooShort',
    meet: Math.min(unmet, within(NEW_A_DAY, Math.ceil(unmet / meetingDays))),
    revisit: fits ? Math.min(metOnce, Math.ceil(revisits / daysLeft)) : 0,
  };
}

/** The day is sized from how things stood at dawn, so today's answers cannot move its target. */
export function planDay(learner: Learner) {
  const { skills, now, examDate, answeredToday } = learner;
  const today = dayNumberOf(now);
  const daysLeft = examDate ? dayNumber(examDate) - today : undefined;

  const schedules = memoriesOf(learner).map(memory => memory.schedule);
  const atDawn = schedules.map(one => cardAtDawn(one, today)).filter(card => card !== undefined);
  const { outlook, meet, revisit } = paceFor(
    daysLeft,
    skills.length - atDawn.length,
    atDawn.filter(card => card.visits === 1).length,
  );
  const dueAtDawn = atDawn.filter(card => isDue(card, today)).length;
  const reviews = Math.max(revisit, Math.min(REVIEWS_A_DAY, dueAtDawn));
  const runs = Math.ceil((reviews + meet * ANSWERS_TO_MEET) / RUN_LENGTH);
  const target = within(ANSWERS_A_DAY, runs * RUN_LENGTH);

  const goal: Goal = {
    target,
    remaining: Math.max(0, target - answeredToday),
    due: schedules.filter(({ card }) => isDue(card, today)).length,
    unmet: skills.length - schedules.length,
    daysLeft: outlook === 'datePassed' ? undefined : daysLeft,
    outlook,
  };
  const left = (quota: number, visit: number) => {
    const done = schedules.filter(({ card }) => card.day === today && card.visits === visit);
    return Math.max(0, quota - done.length);
  };
  return { goal, stillToMeet: left(meet, 1), stillToRevisit: left(revisit, 2) };
}

export const todaysGoal = (learner: Learner): Goal => planDay(learner).goal;
