export const roundTo = (value: number, decimals: number) =>
  Math.round(Number((value * 10 ** decimals).toPrecision(12))) / 10 ** decimals;

export const clamp = (value: number, least: number, most: number) =>
  Math.max(least, Math.min(value, most));

/** A number as the paper prints it: no trailing zeros, and thousands split by a no-break space. */
export function num(value: number, decimals = 4): string {
  const rounded = roundTo(value, decimals);
  const [whole = '', fraction] = String(Math.abs(rounded)).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, '\u00a0');
  return `${rounded < 0 ? '−' : ''}${grouped}${fraction ? `.${fraction}` : ''}`;
}

/** 1 to 20 as ① to ⑳. */
export const circled = (count: number) => String.fromCharCode('①'.charCodeAt(0) + count - 1);
