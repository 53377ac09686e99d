export const roundTo = (value: number, decimals: number) =>
  Math.round(Number((value * 10 ** decimals).toPrecision(12))) / 10 ** decimals;

/** A number as the paper prints it: no trailing zeros, and thousands split by a no-break space. */
export function num(value: number, decimals = 4): string {
  const [whole = '', fraction] = String(Math.abs(roundTo(value, decimals))).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, '\u00a0');
  return `${value < 0 ? '−' : ''}${grouped}${fraction ? `.${fraction}` : ''}`;
}

/** 1 to 20 as ① to ⑳. */
export const circled = (count: number) => String.fromCharCode('①'.charCodeAt(0) + count - 1);
