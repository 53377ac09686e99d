const NEGLIGIBLE = 1e-9;

const isZero = (value: number) => Math.abs(value) < NEGLIGIBLE;

/**
 * Eliminates over rows of coefficients, each followed by its right-hand side. The system may leave
 * unknowns free, so the result evaluates a weighted sum of them, to undefined if that too is free.
 * It is itself undefined when the rows contradict one another.
 */
export function solveLinear(rows: number[][]) {
  const pivots: { column: number; row: number[] }[] = [];
  const eliminate = (start: number[]) => {
    const rest = pivots.reduce((left, { column, row }) => {
      const factor = left[column];
      return factor ? left.map((value, at) => value - factor * (row[at] ?? 0)) : left;
    }, start);
    return { weights: rest.slice(0, -1), constant: rest.at(-1) ?? 0 };
  };

  for (const row of rows) {
    const { weights, constant } = eliminate(row);
    const largest = weights.reduce((most, one) => (Math.abs(one) > Math.abs(most) ? one : most), 0);
    if (!isZero(largest)) {
      const scaled = [...weights, constant].map(value => value / largest);
      pivots.push({ column: weights.indexOf(largest), row: scaled });
    } else if (!isZero(constant)) {
      return undefined;
    }
  }

  return (sum: number[]) => {
    const { weights, constant } = eliminate([...sum, 0]);
    if (!weights.every(isZero)) return undefined;
    return isZero(constant) ? 0 : -constant;
  };
}
