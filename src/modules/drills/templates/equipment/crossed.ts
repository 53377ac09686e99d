import type { Option } from '../../../course';

/** One part of a two-part answer, a wrong value for it, and why that one is wrong. */
export interface Blank {
  right: string | number;
  wrong: string | number;
  slip: string;
}

type Filling = Blank['right'];

const lettered = (first: Filling, second: Filling) => `A：${first}，B：${second}`;

export const FILL_THE_BLANKS = '次の文の（A），（B）に入るものの組合せとして，正しいものは。';

/** Crosses two values of each part, so that counting repeats does not reveal the key. */
export function crossed(first: Blank, second: Blank, reason: string, write = lettered) {
  const key: Option = { text: write(first.right, second.right), reason };
  const wrong: Option[] = [
    { text: write(first.right, second.wrong), reason: second.slip },
    { text: write(first.wrong, second.wrong), reason: `${first.slip}${second.slip}` },
    { text: write(first.wrong, second.right), reason: first.slip },
  ];
  return { key, wrong };
}
