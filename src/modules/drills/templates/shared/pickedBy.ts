import type { Option } from '../../../course';

/** Candidates as choices, where a rule picks the key. Throws unless it picks exactly one. */
export function pickedBy<T>(
  candidates: readonly T[],
  isKey: (candidate: T) => boolean,
  option: (candidate: T) => Option,
) {
  const [odd, ...others] = candidates.filter(isKey);
  if (odd === undefined || others.length) throw new Error('Exactly one choice must be the answer');
  const wrong = candidates.filter(one => one !== odd).map(option);
  return { odd, options: { key: option(odd), wrong } };
}
