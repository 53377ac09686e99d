import { isWellFormed } from '../../../src/modules/text';
import { missingGlyphs } from '../fonts';

/** A check is a list of `broken && message`. */
export const broken = (...findings: (string | false | 0 | '' | null | undefined)[]) =>
  findings.filter((finding): finding is string => !!finding);

export function glyphFaults(text: string): string[] {
  const missing = missingGlyphs(text);
  return broken(missing.length && `the font has no ${missing.join(' ')}`);
}

/** The paper's house style, which all teaching text shares. */
export const proseFaults = (text: string) => [
  ...glyphFaults(text),
  ...broken(
    /[、？?]/.test(text) && 'use ， and 。, with no question mark',
    /(です|ます|ません|ください)[。，]/.test(text) && 'use the plain form, not です or ます',
    /undefined|NaN|Infinity|\[object|\d\.\d{7}/.test(text) && 'a value was not worked out',
    !isWellFormed(text) && 'a brace or ** is not closed',
  ).map(message => `${message}: 「${text.slice(0, 40)}」`),
];
