import * as v from 'valibot';

/** Answers one kind of case, or throws with the reason why it cannot. */
export type Solver = (given: unknown, asked: string) => unknown;

export const amount = v.pipe(v.number(), v.minValue(0));
export const optionalAmount = v.optional(amount);

export function required<T>(value: T | undefined, name: string): T {
  if (value === undefined) throw new Error(`The case has no ${name}`);
  return value;
}

/** A key may list several names for its entry, with spaces between them. */
export function entryOf<T>(table: Record<string, T>, name: string): T {
  const entry = Object.entries(table).find(([names]) => names.split(' ').includes(name));
  if (!entry) throw new Error(`${name} is not one of: ${Object.keys(table).join(' ')}`);
  return entry[1];
}

/** Each answer is worked out only when asked, so it alone decides which givens are required. */
export const solverOf =
  <Given>(
    shape: v.GenericSchema<unknown, Given>,
    answers: (given: Given) => Record<string, () => unknown>,
  ): Solver =>
  (given, asked) =>
    entryOf(answers(v.parse(shape, given)), asked)();
