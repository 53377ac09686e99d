export const unique = <T>(values: readonly T[]) => [...new Set(values)];

export const sum = (values: readonly number[]) => values.reduce((total, one) => total + one, 0);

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
