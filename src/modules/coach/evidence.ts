import * as v from 'valibot';
import { fingerprint } from '../bank';
import type { Question } from '../bank';
import { roundTo } from '../text';

/** What fresh questions have shown of a skill. A repeated question leaves no trace here. */
export const evidenceShape = v.object({
  /** Short hashes of what has been asked, oldest first. */
  asked: v.string(),
  /** Answers and right answers, each counted by how much it proves. */
  weight: v.number(),
  credit: v.number(),
  /** The last answer's part of `credit`, kept so that it can be taken back. */
  lastCredit: v.number(),
  /** In how many separate sittings the evidence was gathered, and when last. */
  sittings: v.number(),
  at: v.number(),
  /** Whether the very first answer was right, if no note came before it. */
  knewAtSight: v.optional(v.boolean()),
});

export type Evidence = v.InferOutput<typeof evidenceShape>;

export const NO_EVIDENCE: Evidence = {
  asked: '',
  weight: 0,
  credit: 0,
  lastCredit: 0,
  sittings: 0,
  at: 0,
};

interface Attempt {
  question: Question;
  isCorrect: boolean;
  isRepeat: boolean;
  /** Neither the skill's note nor one of its explanations is fresh in mind. */
  isCold: boolean;
  at: Date;
}

const HASH_LENGTH = 3;
const QUESTIONS_KEPT = 80;
const COLD = { weight: 1, credit: 1 };
const WARM = { weight: 0.3, credit: 0.24 };
/** How much of the earlier evidence outlasts one cold answer. */
const CARRIED = 0.7;

/** Other wrong choices round the same stem and key do not make a new question. */
function tagOf(question: Question) {
  const choices = question.choices.filter(({ label }) => label === question.correct);
  return `${fingerprint({ ...question, choices }).slice(-HASH_LENGTH)} `;
}

export function weigh(before: Evidence, attempt: Attempt): Evidence {
  const { question, isCorrect, isRepeat, isCold, at } = attempt;
  const tag = tagOf(question);
  if (isRepeat || before.asked.includes(tag)) return { ...before, lastCredit: 0 };

  const { weight, credit } = isCold ? COLD : WARM;
  const carried = CARRIED ** weight;
  const lastCredit = isCorrect ? credit : 0;
  const isFirst = !before.sittings;
  return {
    asked: (before.asked + tag).slice(-QUESTIONS_KEPT * (HASH_LENGTH + 1)),
    weight: roundTo(before.weight * carried + weight, 3),
    credit: roundTo(before.credit * carried + lastCredit, 3),
    lastCredit,
    sittings: before.sittings + Number(isCold || isFirst),
    at: at.getTime(),
    knewAtSight: isFirst && isCold ? isCorrect : before.knewAtSight,
  };
}

export function withdrawCredit(evidence: Evidence): Evidence {
  const credit = roundTo(evidence.credit - evidence.lastCredit, 3);
  return { ...evidence, credit, lastCredit: 0, knewAtSight: evidence.knewAtSight && credit > 0 };
}
