import type { Outcome } from '../../../numeric';
import { isClose } from '../../shared/wording';
import { formulaChoices } from '../choices';
import type { Formula } from '../choices';

export const ROOT_3 = Math.sqrt(3);

const NUMERALS = [
  ['', 1],
  ['√{3}', ROOT_3],
  ['2', 2],
  ['3', 3],
  ['4', 4],
] as const;

/** With three equal resistors R on a line voltage E, every reading is a multiple of one of these. */
const BASES = { volts: ['E', ''], amps: ['E', 'R'], watts: ['E²', 'R'] } as const;
export type Reading = keyof typeof BASES;

/** Such as `{3E}/{2R}` for 1.5 times E/R. */
export function multipleText(reading: Reading, multiple: number): string {
  const [top, bottom] = BASES[reading];
  for (const [above, numerator] of NUMERALS) {
    for (const [below, denominator] of NUMERALS) {
      if (!isClose(numerator / denominator, multiple)) continue;
      return below || bottom ? `{${above}${top}}/{${below}${bottom}}` : `${above}${top}`;
    }
  }
  throw new Error(`${multiple} is no simple fraction`);
}

export function multipleChoices(
  reading: Reading,
  key: Outcome,
  slips: Outcome[],
  firstSlip: number,
) {
  const formula = ([multiple, reason]: Outcome): Formula => [
    multipleText(reading, multiple),
    reason,
  ];
  return formulaChoices(formula(key), slips.map(formula), firstSlip);
}
