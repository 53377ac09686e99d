import hash from '@emotion/hash';
import type { Question } from './types';

const GENERATED = 'g/';

/** The same for two questions that ask the same thing, whatever their wrong choices or callout. */
export function fingerprint({ stem, stemImage, plan, choices, correct }: Question): string {
  const key = choices.find(choice => choice.label === correct);
  const asked = [stem.replace(/[①-⑳]/g, ''), stemImage, plan?.sheet, plan?.focus];
  return hash(JSON.stringify([...asked, key?.text, key?.image]));
}

/**
 * Made from all that the question shows, so one id never names two questions. Two hashes, because
 * one alone would collide within a long history.
 */
export const generatedId = (question: Question) =>
  `${GENERATED}${question.skill}/${fingerprint(question)}-${hash(JSON.stringify(question))}`;

export const isGeneratedId = (id: string) => id.startsWith(GENERATED);
