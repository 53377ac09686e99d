import type { Random } from '../../src/modules/random';

export const between = (random: Random, least: number, most: number) =>
  least + (most - least) * random.fraction();

export function drawTraits(random: Random) {
  const uptake = between(random, 0.3, 0.8);
  return {
    /** The share known from work or school, which is never forgotten. Most have little. */
    background: 0.6 * random.fraction() ** 2,
    /** The share of what is unknown about a fact that one explained answer teaches. */
    uptake,
    /** The same for remembering which choice was one question's key. */
    keyUptake: uptake,
    /** The days in which half of something newly learnt is lost: 2 to 10. */
    halfLife: 2 * 5 ** random.fraction(),
    /** A review at the half-life multiplies it by 1 + spacingGain / 2. */
    spacingGain: between(random, 3, 7),
    /** The share of the unknown that a note or an explanation just read covers for a while. */
    priming: between(random, 0.2, 0.5),
    slip: between(random, 0.02, 0.08),
    /** How often a lucky guess is marked 自信なし. */
    candour: random.chance(0.5) ? between(random, 0, 0.8) : 0,
    runsADay: random.int(2, 6),
    daysMissed: between(random, 0, 0.3),
  };
}

export type Traits = ReturnType<typeof drawTraits>;

/** Keeps every key for ever and understands nothing new. */
export const drawMemoriser = (random: Random): Traits => ({
  ...drawTraits(random),
  background: between(random, 0, 0.2),
  uptake: 0,
  keyUptake: 1,
  halfLife: Infinity,
  priming: 0,
  candour: 0,
});
