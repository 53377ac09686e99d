import type { Option } from '../../../course';

/** One part of an answer, and why its wrong value is wrong. */
export interface Part {
  right: string;
  wrong: string;
  slip: string;
}

const WRONG_OF_TWO = [[0], [1], [0, 1]];
const WRONG_OF_THREE = [
  [1, 2],
  [0, 2],
  [0, 1],
];

/**
 * Four choices made of two or three parts. Every value stands in exactly two of them, so the key
 * cannot be found by counting.
 */
export function crossed(parts: readonly Part[], say: (values: string[]) => string, reason: string) {
  const option = (slips: number[]): Option => ({
    text: say(parts.map((part, at) => (slips.includes(at) ? part.wrong : part.right))),
    reason: slips.map(at => parts[at]?.slip).join('') || reason,
  });
  return {
    key: option([]),
    wrong: (parts.length === 2 ? WRONG_OF_TWO : WRONG_OF_THREE).map(option),
  };
}

export const letterOf = (at: number) => 'ABC'.charAt(at);

export const lettered = (values: string[], separator = '　') =>
  values.map((value, at) => `${letterOf(at)}：${value}`).join(separator);
