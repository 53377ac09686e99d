import { num } from '../../../text';
import { formulaChoices, startingAt } from './choices';

/** The product of `left` is the product of `right` times ten to the `tens`. */
interface Equation {
  left: string[];
  right: string[];
  tens: number;
}

/** One way of getting an equation wrong. */
export interface Flaw {
  reason: string;
  /** Factors written as something else, or as '' when forgotten. */
  written?: Record<string, string>;
  /** Factors put on the wrong side. */
  crossed?: string[];
  tens?: number;
}

export function solvedFor(unknown: string, { left, right, tens }: Equation): string {
  const [own, other, power] = left.includes(unknown) ? [left, right, tens] : [right, left, -tens];
  const above = other.join('') || '1';
  const below = own.filter(factor => factor !== unknown).join('');
  const scale = (exponent: number) => (exponent ? `×10^{${num(exponent)}}` : '');
  if (!below) return `${above}${scale(power)}`;
  return power < 0
    ? `{${above}}/{${below}${scale(-power)}}`
    : `{${above}}/{${below}}${scale(power)}`;
}

const isNumeral = (factor: string) => /^[\d√]/.test(factor);

function flawed(equation: Equation, { written = {}, crossed = [], tens }: Flaw): Equation {
  const side = (own: string[], other: string[]) =>
    [...own.filter(one => !crossed.includes(one)), ...other.filter(one => crossed.includes(one))]
      .map(factor => written[factor] ?? factor)
      .sort((a, b) => Number(isNumeral(b)) - Number(isNumeral(a)));
  const { left, right } = equation;
  return { left: side(left, right), right: side(right, left), tens: tens ?? equation.tens };
}

const together = (one: Flaw, other: Flaw): Flaw => ({
  reason: `${one.reason}さらに，${other.reason}`,
  written: { ...one.written, ...other.written },
  crossed: [...(one.crossed ?? []), ...(other.crossed ?? [])],
  tens: one.tens ?? other.tens,
});

/**
 * The equation solved for one factor, among its flawed forms solved for the same. The third has
 * the flaws of the first two, so that the key is not simply the form that the others resemble.
 */
export function rearrangements(
  unknown: string,
  equation: Equation & { reason: string },
  flaws: readonly (Flaw | false)[],
  firstSlip: number,
) {
  const inTurn = startingAt(
    firstSlip,
    flaws.filter(flaw => flaw !== false),
  );
  const firstTwo = inTurn.slice(0, 2);
  return formulaChoices(
    [solvedFor(unknown, equation), equation.reason],
    [...firstTwo, firstTwo.reduce(together), ...inTurn.slice(2)].map(flaw => [
      solvedFor(unknown, flawed(equation, flaw)),
      flaw.reason,
    ]),
  );
}
