export const sumOf = <T>(values: readonly T[], amount: (value: T) => number) =>
  values.reduce((total, value) => total + amount(value), 0);

/** Greatest first. Equals keep their order. */
export const rankedBy = <T>(values: readonly T[], worth: (value: T) => number) =>
  values
    .map(value => ({ value, worth: worth(value) }))
    .sort((a, b) => b.worth - a.worth)
    .map(({ value }) => value);
