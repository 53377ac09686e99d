import hash from '@emotion/hash';
import type { Question } from './types';

const GENERATED = 'g/';

/** The same for two questions that ask the same thing, whatever their order or callout number. */
export function fingerprint({ stem, stemImage, plan, choices }: Question): string {
  const faces = choices.map(choice => `${choice.text}${choice.image ?? ''}`).sort();
  return hash(
    JSON.stringify([stem.replace(/[①-⑳]/g, ''), stemImage, plan?.sheet, plan?.focus, faces]),
  );
}

/**
 * Made from all that the question shows, so one id never names two questions. Two hashes, because
 * one alone would collide within a long history.
 */
export const generatedId = (question: Question) =>
  `${GENERATED}${question.skill}/${fingerprint(question)}-${hash(JSON.stringify(question))}`;

export const isGeneratedId = (id: string) => id.startsWith(GENERATED);

export const skillOfGeneratedId = (id: string) => id.split('/')[1] ?? '';
