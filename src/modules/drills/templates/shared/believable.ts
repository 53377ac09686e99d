import type { Outcome } from '../../numeric';

/** The paper hardly ever offers a number more than about four times, or a quarter of, its key. */
const WIDEST_RATIO = 4.5;

/** The slips that cannot be ruled out by their size alone. Zero is a belief, not a size, and stays. */
export const believable = (key: number, slips: readonly Outcome[], ratio = WIDEST_RATIO) =>
  slips.filter(([value]) => value === 0 || (value <= key * ratio && key <= value * ratio));
