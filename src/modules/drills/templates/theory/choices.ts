import { numericOptions } from '../../numeric';
import type { Outcome } from '../../numeric';
import { believable } from '../shared/believable';
import { isNeat, rounded, say } from '../shared/wording';

/** A slip that does not apply to these givens is `false`. */
export type Slip = Outcome | false;
export type Formula = readonly [text: string, reason: string];

const WRONG_COUNT = 3;
const LEAST_GAP = 0.04;

/**
 * Values around the key, for a problem whose slips mostly land far from it. `refute` puts one back
 * into the problem and says what then fails to agree.
 */
export const misfits = (
  exact: number,
  refute: (value: number, times: number) => string,
  multiples = [0.5, 2, 1.5, 0.25, 3, 0.75],
) => multiples.map((times): Outcome => [exact * times, refute(exact * times, times)]);

const fillers = (exact: number) =>
  misfits(exact, (_, times) => say`正しい値の ${times} 倍になっている。`, [2, 0.5, 1.5]);

/** Slips that look as likely as the key come first, so that it cannot be picked by its looks. */
export function numberChoices([exact, reason]: Outcome, slips: readonly Slip[], round = rounded) {
  const key = round(exact);
  const oddity = ([value]: Outcome) => Number(isNeat(exact, 4) && !isNeat(value, 4));
  const apart = (outcomes: Outcome[]) =>
    outcomes.reduce<Outcome[]>((kept, [value, why]) => {
      const taken = [exact, key, ...kept.map(([other]) => other)];
      const crowds = taken.some(other => Math.abs(round(value) - other) <= LEAST_GAP * other);
      const shows = value === 0 || round(value) >= 0.01;
      return shows && !crowds ? [...kept, [round(value), why]] : kept;
    }, []);
  const applying = slips.filter(slip => slip !== false);
  const named = apart(believable(exact, applying).sort((a, b) => oddity(a) - oddity(b)));
  const wrong =
    named.length < WRONG_COUNT ? apart([...named, ...fillers(exact)]).slice(0, WRONG_COUNT) : named;
  return numericOptions([key, reason], wrong, 4);
}

/** Power factors, given from 0 to 1, as whole percentages. None is offered above 100. */
export function percentChoices(key: Outcome, slips: readonly Outcome[]) {
  const inPercent = ([share, reason]: Outcome): Outcome => [100 * share, reason];
  const possible = slips.filter(([share]) => share <= 1);
  return numberChoices(inPercent(key), possible.map(inPercent), Math.round);
}

export function startingAt<T>(first: number, values: readonly T[]): T[] {
  const at = first % values.length;
  return [...values.slice(at), ...values.slice(0, at)];
}

export function formulaChoices(key: Formula, slips: readonly Formula[], firstSlip = 0) {
  const option = ([text, reason]: Formula) => ({ text, reason });
  return { key: option(key), wrong: startingAt(firstSlip, slips).map(option) };
}
