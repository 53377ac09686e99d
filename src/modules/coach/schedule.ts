import { fsrs, Rating } from 'ts-fsrs';
import type { FSRS } from 'ts-fsrs';
import * as v from 'valibot';
import { roundTo } from '../text';

const cardShape = v.object({
  stability: v.pipe(v.number(), v.minValue(0.001)),
  difficulty: v.pipe(v.number(), v.minValue(1)),
  day: v.number(),
  dueDay: v.number(),
  /** On how many days the skill has been answered. */
  visits: v.number(),
});

/** A day's answers make one review, which is graded afresh from `before` as each comes in. */
export const scheduleShape = v.object({
  card: cardShape,
  before: v.optional(cardShape),
  restDays: v.number(),
  right: v.number(),
  wrong: v.number(),
});

type Card = v.InferOutput<typeof cardShape>;
type Schedule = v.InferOutput<typeof scheduleShape>;
type Review = Omit<Schedule, 'card'>;

const PARAMETERS = { request_retention: 0.8, maximum_interval: 60 };
const GOOD_SHARE = 0.8;
const HARD_SHARE = 0.6;
const DAYS_AFTER_WRONG = 1;

let scheduler: FSRS | undefined;

function gradeOf({ right, wrong }: Review) {
  const share = right / (right + wrong);
  if (share >= GOOD_SHARE) return Rating.Good;
  return share >= HARD_SHARE ? Rating.Hard : Rating.Again;
}

function withAnswer(sofar: Review, day: number, isCorrect: boolean): Schedule {
  const { before, restDays } = sofar;
  const review = {
    ...sofar,
    right: sofar.right + Number(isCorrect),
    wrong: sofar.wrong + Number(!isCorrect),
  };
  scheduler ??= fsrs(PARAMETERS);
  const state = scheduler.next_state(before ?? null, restDays, gradeOf(review));
  const interval = isCorrect
    ? scheduler.next_interval(state.stability, restDays)
    : DAYS_AFTER_WRONG;
  const visits = (before?.visits ?? 0) + 1;
  return { ...review, card: { ...state, day, dueDay: day + interval, visits } };
}

export function reschedule(
  schedule: Schedule | undefined,
  { day, restDays, isCorrect }: { day: number; restDays: number; isCorrect: boolean },
): Schedule {
  const opened = { before: schedule?.card, restDays: roundTo(restDays, 3), right: 0, wrong: 0 };
  return withAnswer(schedule?.card.day === day ? schedule : opened, day, isCorrect);
}

export const rescheduleAsWrong = (schedule: Schedule) =>
  withAnswer({ ...schedule, right: Math.max(0, schedule.right - 1) }, schedule.card.day, false);

/** The card as it stood before today's answers. */
export const cardAtDawn = ({ card, before }: Schedule, today: number) =>
  card.day === today ? before : card;

/**
 * A flight west can leave a card dated tomorrow. A later date comes from a wrong clock, and must
 * not put the skill out of reach until then.
 */
export const isDue = (card: Card, today: number) => card.dueDay <= today || card.day > today + 1;

export const awaitsRevisit = (card: Card, today: number) => card.visits === 1 && card.day < today;

export const returnsNextDay = (card: Card) => card.dueDay - card.day === DAYS_AFTER_WRONG;
