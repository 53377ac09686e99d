import type { Option } from '../../../course';

/** One part of an answer, and why its wrong value is wrong. */
interface Part<Value = string | number> {
  right: Value;
  wrong: Value;
  slip: string;
}

/** Which parts are wrong in each wrong choice, in the order shown. */
const WRONG_OF_TWO = [[0], [1], [0, 1]];
const WRONG_OF_BLANKS = [[1], [0, 1], [0]];
const WRONG_OF_THREE = [
  [1, 2],
  [0, 2],
  [0, 1],
];

function choicesOf<Value>(
  parts: readonly Part<Value>[],
  wrongParts: number[][],
  write: (values: Value[]) => string,
  reason: string,
) {
  const option = (slips: number[]): Option => ({
    text: write(parts.map((part, at) => (slips.includes(at) ? part.wrong : part.right))),
    reason: slips.map(at => parts[at]?.slip).join('') || reason,
  });
  return { key: option([]), wrong: wrongParts.map(option) };
}

/**
 * Four choices made of two or three parts. Every value stands in exactly two of them, so the key
 * cannot be found by counting.
 */
export const crossed = (
  parts: readonly Part<string>[],
  write: (values: string[]) => string,
  reason: string,
) => choicesOf(parts, parts.length === 2 ? WRONG_OF_TWO : WRONG_OF_THREE, write, reason);

export const letterOf = (at: number) => 'ABC'.charAt(at);

export const lettered = (values: string[], separator = '　') =>
  values.map((value, at) => `${letterOf(at)}：${value}`).join(separator);

export const FILL_THE_BLANKS = '次の文の（A），（B）に入るものの組合せとして，正しいものは。';

/** `crossed` for two blanks, lettered A and B unless `write` says otherwise. */
export const crossedBlanks = (
  first: Part,
  second: Part,
  reason: string,
  write = (a: string, b: string) => lettered([a, b], '，'),
) => choicesOf([first, second], WRONG_OF_BLANKS, ([a, b]) => write(String(a), String(b)), reason);
