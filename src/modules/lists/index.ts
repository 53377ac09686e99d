export const unique = <T>(values: readonly T[]) => [...new Set(values)];

/** Each value that has come before. */
export const repeated = <T>(values: readonly T[]) =>
  values.filter((value, at) => values.indexOf(value) < at);

export const sum = (values: readonly number[]) => values.reduce((total, one) => total + one, 0);

export const sumOf = <T>(values: readonly T[], amount: (value: T) => number) =>
  values.reduce((total, value) => total + amount(value), 0);

/** Greatest first. Equals keep their order. */
export const rankedBy = <T>(values: readonly T[], worth: (value: T) => number) =>
  values
    .map(value => ({ value, worth: worth(value) }))
    .sort((a, b) => b.worth - a.worth)
    .map(({ value }) => value);

/** Every value that shares the lowest score, in the order given. */
export function leastBy<T>(values: readonly T[], score: (value: T) => number): T[] {
  const scores = values.map(score);
  const lowest = scores.reduce((a, b) => Math.min(a, b), Infinity);
  return values.filter((_, at) => scores[at] === lowest);
}

export function first<T>(values: readonly T[]): T {
  const [value] = values;
  if (value === undefined) throw new Error('The list is empty');
  return value;
}

/** Every way to take one value from each list. */
export const combinations = <T>(lists: readonly (readonly T[])[]): T[][] =>
  lists.reduce<T[][]>((made, list) => made.flatMap(head => list.map(one => [...head, one])), [[]]);

export function permutations<T>(values: readonly T[]): T[][] {
  if (values.length < 2) return [[...values]];
  return values.flatMap((head, at) =>
    permutations(values.filter((_, other) => other !== at)).map(rest => [head, ...rest]),
  );
}

/** Each value with the one after it. */
export const neighbours = <T>(values: readonly T[]) =>
  values.slice(1).map((next, at): [T, T] => [values[at] as T, next]);

export const keysOf = <Key extends string>(table: Record<Key, unknown>) =>
  Object.keys(table) as Key[];

export const copies = <const T>(length: number, value: T) => Array.from({ length }, () => value);
