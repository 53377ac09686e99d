import * as v from 'valibot';
import { fingerprint } from '../bank';
import type { Question } from '../bank';
import { roundTo } from '../text';

/** Answers, each counted by how much it proves. */
const tallyShape = v.object({ right: v.number(), wrong: v.number() });

/** What fresh questions have shown of a skill. A repeated question adds nothing. */
export const evidenceShape = v.object({
  ...tallyShape.entries,
  /** The tally as it would stand had the last answer been wrong. */
  ifGuessed: tallyShape,
  /** Short hashes of what has been asked, oldest first. */
  asked: v.string(),
  /** In how many separate sittings the evidence was gathered, and when last. */
  sittings: v.number(),
  at: v.number(),
  /** Whether the very first answer was right, if no note came before it. */
  knewAtSight: v.optional(v.boolean()),
});

export type Tally = v.InferOutput<typeof tallyShape>;
export type Evidence = v.InferOutput<typeof evidenceShape>;

const NO_ANSWERS = { right: 0, wrong: 0 };
export const NO_EVIDENCE = { ...NO_ANSWERS, ifGuessed: NO_ANSWERS, asked: '', sittings: 0, at: 0 };

interface Attempt {
  question: Question;
  isCorrect: boolean;
  isRepeat: boolean;
  /** Neither the skill's note nor one of its explanations is fresh in mind. */
  isCold: boolean;
  at: Date;
}

const TAG_LENGTH = 4;
const QUESTIONS_KEPT = 80;
const COLD = { right: 1, wrong: 1 };
/** With the rule just read, a right answer proves less than a wrong one. */
const WARM = { right: 0.2, wrong: 0.3 };
/** How much of the earlier evidence outlasts one cold answer. */
const CARRIED = 0.7;

/** It ends in a space, so that no search of `asked` matches across two tags. */
const tagOf = (question: Question) => `${fingerprint(question)} `.slice(-TAG_LENGTH);

function tallyAfter(before: Evidence, isCorrect: boolean, isCold: boolean) {
  const result = isCorrect ? 'right' : 'wrong';
  const weight = (isCold ? COLD : WARM)[result];
  const count = (side: typeof result) =>
    roundTo(before[side] * CARRIED ** weight + (side === result ? weight : 0), 3);
  return { right: count('right'), wrong: count('wrong') };
}

export function weigh(before: Evidence, attempt: Attempt): Evidence {
  const { question, isCorrect, isRepeat, isCold, at } = attempt;
  const tag = tagOf(question);
  if (isRepeat || before.asked.includes(tag)) {
    return { ...before, ifGuessed: { right: before.right, wrong: before.wrong } };
  }
  const isFirst = !before.sittings;
  return {
    ...tallyAfter(before, isCorrect, isCold),
    ifGuessed: tallyAfter(before, false, isCold),
    asked: (before.asked + tag).slice(-QUESTIONS_KEPT * TAG_LENGTH),
    sittings: before.sittings + Number(isCold || isFirst),
    at: at.getTime(),
    knewAtSight: isFirst && isCold ? isCorrect : before.knewAtSight,
  };
}

export const withdrawCredit = (evidence: Evidence): Evidence => ({
  ...evidence,
  ...evidence.ifGuessed,
  // With no right answer left, the one withdrawn was the first.
  knewAtSight: evidence.knewAtSight && evidence.ifGuessed.right > 0,
});

export const freshAnswers = ({ asked }: Evidence) => Math.ceil(asked.length / TAG_LENGTH);
