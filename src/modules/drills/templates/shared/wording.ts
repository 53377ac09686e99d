import { num, roundTo } from '../../../text';

export const isClose = (one: number, other: number) =>
  Math.abs(one - other) <= 1e-9 * Math.abs(other);

/** Whether the value ends within so many significant digits. */
export const isNeat = (value: number, digits = 3) =>
  isClose(Number(value.toPrecision(digits)), value);

/** As a choice prints it: whole or neat values as they are, others to about three digits. */
export function rounded(value: number): number {
  if (isNeat(value)) return roundTo(value, 4);
  return roundTo(value, value >= 100 ? 0 : value >= 1 ? 1 : 2);
}

/** A template tag that prints numbers as the paper does. */
export const say = (words: TemplateStringsArray, ...values: (string | number)[]) =>
  words.reduce((text, word, at) => {
    const value = values[at - 1] ?? '';
    return `${text}${typeof value === 'number' ? num(value) : value}${word}`;
  });

/** `= 4`, or `≒ 11.6`. */
export const comesTo = (value: number, shown = rounded(value)) =>
  say`${isClose(shown, value) ? '=' : '≒'} ${shown}`;

/** To follow a particle: ` 4`, or `約 11.6`. */
export const about = (value: number) =>
  say`${isClose(rounded(value), value) ? '' : '約'} ${rounded(value)}`;

export function duration(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours && `${hours} 時間`, rest && `${rest} 分${hours ? '' : '間'}`]
    .filter(Boolean)
    .join(' ');
}

export const QUANTITIES = {
  watts: { name: '消費電力', symbol: 'P', unit: 'W' },
  volts: { name: '電圧', symbol: 'V', unit: 'V' },
  amps: { name: '電流', symbol: 'I', unit: 'A' },
  ohms: { name: '抵抗', symbol: 'R', unit: 'Ω' },
};
