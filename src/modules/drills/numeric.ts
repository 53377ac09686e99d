import type { Option } from '../course';
import { num, roundTo } from '../text';

export type Outcome = readonly [value: number, reason: string];

/** When the key is rounded, a wrong choice stays this share of the exact result away from it. */
const CLEARANCE = 0.04;

/**
 * The key and the results of named slips, as bare ascending numbers. A slip is dropped when it
 * rounds to nothing or lands so near the exact result that it could be defended.
 */
export function numericOptions(key: Outcome, slips: readonly Outcome[], decimals = 1) {
  const option = ([value, reason]: Outcome): Option & { rank: number } => ({
    text: num(value, decimals),
    rank: roundTo(value, decimals),
    reason,
  });
  const [exact] = key;
  const roundingError = Math.abs(roundTo(exact, decimals) - exact);
  const clearance = roundingError < 1e-9 ? 1e-9 : Math.max(3 * roundingError, exact * CLEARANCE);
  const wrong = slips
    .map(option)
    .filter(({ rank }) => Number.isFinite(rank) && rank >= 0 && Math.abs(rank - exact) > clearance)
    .filter(({ rank }) => rank > 0 || slips.some(([value]) => value === 0));
  return { key: option(key), wrong };
}
