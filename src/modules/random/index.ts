import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { rankedBy } from '../lists';

/** Chance is always handed in, so a seed repeats any generated question. */
export interface Random {
  /** A whole number from `least` to `most`, both included. */
  int(least: number, most: number): number;
  /** From 0 up to, but not including, 1. */
  fraction(): number;
  chance(probability: number): boolean;
  pick<T>(values: readonly T[]): T;
  shuffle<T>(values: readonly T[]): T[];
  sample<T>(values: readonly T[], count: number): T[];
}

const RESOLUTION = 2 ** 30;

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds start alike; a jump parts them.
  generator.unsafeJump?.();
  const int = (least: number, most: number) => unsafeUniformIntDistribution(least, most, generator);
  const fraction = () => int(0, RESOLUTION - 1) / RESOLUTION;
  const shuffle = <T>(values: readonly T[]) => rankedBy(values, () => -fraction());
  return {
    int,
    fraction,
    shuffle,
    chance: probability => fraction() < probability,
    sample: (values, count) => shuffle(values).slice(0, count),
    pick<T>(values: readonly T[]) {
      if (!values.length) throw new Error('There is nothing to pick from');
      return values[int(0, values.length - 1)] as T;
    },
  };
}
