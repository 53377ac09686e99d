import type { Option } from '../../../course';
import { first } from '../../../lists';
import { numericOptions } from '../../numeric';
import type { Outcome } from '../../numeric';

/** Numeric choices that keep their first decimal, as 2.0 mm and 1.0 MΩ do. */
export function inTenths(right: Outcome, slips: readonly Outcome[]) {
  const { key, wrong } = numericOptions(right, slips);
  const padded = (option: typeof key): Option => ({ ...option, text: option.rank.toFixed(1) });
  return { key: padded(key), wrong: wrong.map(padded) };
}

/** The first option that the stem wants, among all that it does not. */
export const oddOneAmong = <Judged extends Option>(
  options: Judged[],
  isWanted: (option: Judged) => boolean,
) => ({ key: first(options.filter(isWanted)), wrong: options.filter(one => !isWanted(one)) });
