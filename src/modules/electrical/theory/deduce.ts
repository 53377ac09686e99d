/** An equation that can be solved for any of its quantities. An unknown reads as NaN. */
export interface Law<Quantity> {
  result: Quantity;
  inputs: Quantity[];
  solve(unknown: Quantity, read: (quantity: Quantity) => number): number;
}

export type Known<Quantity extends string> = Partial<Record<Quantity, number>>;

/** `result` = `constant` × the inputs. An input listed twice is squared. */
export const product = <Q extends string>(result: Q, inputs: Q[], constant = 1): Law<Q> => ({
  result,
  inputs,
  solve(unknown, read) {
    const others = inputs.filter(input => input !== unknown);
    const rest = others.reduce((value, input) => value * read(input), constant);
    const power = inputs.length - others.length;
    return power ? (read(result) / rest) ** (1 / power) : rest;
  },
});

export const hypotenuse = <Q extends string>(result: Q, base: Q, height: Q): Law<Q> => ({
  result,
  inputs: [base, height],
  solve: (unknown, read) =>
    unknown === result
      ? Math.hypot(read(base), read(height))
      : Math.sqrt(Math.max(0, read(result) ** 2 - read(unknown === base ? height : base) ** 2)),
});

/** Printed givens are rounded, so they may disagree by this share. */
const SLACK = 0.03;

/** Works out all that follows from the known values. The reader throws on anything else. */
export function deduce<Q extends string>(laws: Law<Q>[], known: Known<Q>) {
  const values = { ...known };
  const read = (quantity: Q) => values[quantity] ?? NaN;
  const learnsFrom = ({ result, inputs, solve }: Law<Q>) =>
    [result, ...inputs].some(quantity => {
      const value = values[quantity] === undefined ? solve(quantity, read) : NaN;
      if (Number.isFinite(value)) values[quantity] = value;
      return Number.isFinite(value);
    });
  while (laws.some(learnsFrom));

  const broken = laws.find(
    ({ result, solve }) =>
      Math.abs(solve(result, read) - read(result)) > SLACK * read(result) + 1e-3,
  );
  if (broken) throw new Error(`The givens disagree about ${broken.result}`);

  return (quantity: Q) => {
    if (Number.isNaN(read(quantity))) throw new Error(`The givens do not settle ${quantity}`);
    return read(quantity);
  };
}
