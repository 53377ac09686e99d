import * as v from 'valibot';

/** Where in a template's list of wrong formulas the three that are shown begin. */
export const firstSlip = v.optional(v.pipe(v.number(), v.integer(), v.minValue(0)), 0);

const THROWS = 60;

/** Throws again until the numbers work out by hand. */
export function until<Givens>(roll: () => Givens, worksOut: (givens: Givens) => boolean) {
  for (let attempt = 0; attempt < THROWS; attempt++) {
    const givens = roll();
    if (worksOut(givens)) return givens;
  }
  return undefined;
}
