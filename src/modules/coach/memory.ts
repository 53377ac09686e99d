import * as v from 'valibot';
import { isGeneratedId } from '../bank';
import type { Question } from '../bank';
import { dayNumberOf, daysSince } from './days';
import { evidenceShape, NO_EVIDENCE, weigh, withdrawCredit } from './evidence';
import { logMember } from './members';
import { reschedule, rescheduleAsWrong, scheduleShape } from './schedule';

export const skillMemoryShape = v.object({
  answeredAt: v.number(),
  schedule: scheduleShape,
  members: v.string(),
  evidence: evidenceShape,
});

/** All that the coach keeps about one skill. It does not grow with the history. */
export type SkillMemory = v.InferOutput<typeof skillMemoryShape>;

export interface Observation {
  question: Question;
  isCorrect: boolean;
  /** This very question has been answered before. */
  isRepeat: boolean;
  /** Part of a 実力テスト. Elsewhere a skill's first generated question is taken to follow its note. */
  isTrial?: boolean;
  at: Date;
}

/** For how long a note or an explanation stays fresh in mind. */
const WARM_DAYS = 6 / 24;

export function observe(before: SkillMemory | undefined, seen: Observation): SkillMemory {
  const { question, isCorrect, isTrial, at } = seen;
  const restDays = before ? daysSince(before.answeredAt, at) : 0;
  const isCold = before ? restDays >= WARM_DAYS : isTrial || !isGeneratedId(question.id);
  return {
    answeredAt: at.getTime(),
    schedule: reschedule(before?.schedule, { day: dayNumberOf(at), restDays, isCorrect }),
    members: logMember(before?.members ?? '', question.member, isCorrect),
    evidence: weigh(before?.evidence ?? NO_EVIDENCE, { ...seen, isCold }),
  };
}

/** The right answer last observed was a lucky guess, so it counts as a wrong one. */
export const doubt = (memory: SkillMemory, question: Question, at: Date): SkillMemory => ({
  answeredAt: at.getTime(),
  schedule: rescheduleAsWrong(memory.schedule),
  members: logMember(memory.members, question.member, false),
  evidence: withdrawCredit(memory.evidence),
});
