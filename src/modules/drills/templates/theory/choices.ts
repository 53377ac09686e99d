import { numericOptions } from '../../numeric';
import type { Outcome } from '../../numeric';
import { isNeat, rounded } from './wording';

/** A slip that does not apply to these givens is `false`. */
export type Slip = Outcome | false;
export type Formula = readonly [text: string, reason: string];

const WRONG_COUNT = 3;
const LEAST_GAP = 0.04;
const BELIEVABLE_RATIO = 12;

const fillers = (exact: number): Outcome[] => [
  [exact * 2, '正しい値の 2 倍になっている。'],
  [exact / 2, '正しい値の半分になっている。'],
  [exact * 4, '正しい値の 4 倍になっている。'],
];

/** Slips that look as likely as the key come first, so that it cannot be picked by its looks. */
export function numberChoices([exact, reason]: Outcome, slips: readonly Slip[], round = rounded) {
  const oddity = ([value]: Outcome) =>
    2 * Number(Math.max(value / exact, exact / value) > BELIEVABLE_RATIO) +
    Number(isNeat(exact, 4) && !isNeat(value, 4));
  const apart = (outcomes: Outcome[]) =>
    outcomes.reduce<Outcome[]>((kept, [value, why]) => {
      const taken = [exact, round(exact), ...kept.map(([other]) => other)];
      const crowds = taken.some(other => Math.abs(round(value) - other) <= LEAST_GAP * other);
      const shows = Number.isFinite(value) && (value === 0 || round(value) >= 0.01);
      return shows && !crowds ? [...kept, [round(value), why]] : kept;
    }, []);
  const named = apart(slips.filter(slip => slip !== false).sort((a, b) => oddity(a) - oddity(b)));
  const wrong =
    named.length < WRONG_COUNT ? apart([...named, ...fillers(exact)]).slice(0, WRONG_COUNT) : named;
  return numericOptions([round(exact), reason], wrong, 4);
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
