import { HINT, STRESS } from '../../../../drawing';
import type { Marking, Side } from '../../../../drawing/circuit';

const marking =
  (colour?: string) =>
  (label?: string, side?: Side): Marking => ({ label, side, colour, size: 13 });

/** What the question states. */
export const given = marking();
/** A current that the explanation works out. */
export const flowing = marking(STRESS);
/** A drop or loss that follows from that current. */
export const resulting = marking(HINT);

/** The sentences of a description that apply. */
export const described = (...sentences: (string | false | undefined)[]) =>
  sentences.map(sentence => (sentence ? `${sentence.replaceAll('\n', ' ')}。` : '')).join('');
