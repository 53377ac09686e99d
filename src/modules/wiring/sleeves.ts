import type { WireSize } from './types';

export const SLEEVE_SIZES = ['小', '中', '大'] as const;
export type SleeveSize = (typeof SLEEVE_SIZES)[number];

export const CRIMP_MARKS = ['○', ...SLEEVE_SIZES] as const;
export type CrimpMark = (typeof CRIMP_MARKS)[number];

interface Sleeve {
  size: SleeveSize;
  mark: CrimpMark;
}

type Row = readonly [of26: number, of20: number, fewestOf16: number, mostOf16: number];

/** The wires that each ring sleeve (E形, JIS C 2806) takes. No sum of areas gives every row. */
const TAKES: Record<SleeveSize, readonly Row[]> = {
  小: [
    [0, 0, 2, 4],
    [0, 1, 1, 2],
    [0, 2, 0, 0],
  ],
  中: [
    [0, 0, 5, 6],
    [0, 1, 3, 5],
    [0, 2, 1, 3],
    [0, 3, 0, 1],
    [0, 4, 0, 0],
    [1, 0, 1, 3],
    [1, 1, 0, 2],
    [1, 2, 0, 0],
    [2, 0, 0, 1],
  ],
  大: [
    [0, 0, 7, 7],
    [0, 1, 6, 6],
    [0, 2, 4, 4],
    [0, 3, 2, 2],
    [0, 4, 1, 1],
    [0, 5, 0, 0],
    [1, 2, 1, 1],
    [1, 3, 0, 0],
    [2, 0, 2, 2],
    [2, 1, 0, 0],
    [3, 0, 0, 0],
  ],
};

/** The ring sleeve for one joint, or undefined when none takes these wires. */
export function sleeveFor(sizes: readonly WireSize[]): Sleeve | undefined {
  const count = (solid: WireSize, stranded: WireSize) =>
    sizes.filter(one => one === solid || one === stranded).length;
  const [of16, of20, of26] = [
    count('1.6mm', '2mm2'),
    count('2.0mm', '3.5mm2'),
    count('2.6mm', '5.5mm2'),
  ];
  if (of16 + of20 + of26 < sizes.length) return undefined;

  const fits = ([thick, middling, fewest, most]: Row) =>
    thick === of26 && middling === of20 && of16 >= fewest && of16 <= most;
  const size = SLEEVE_SIZES.find(one => TAKES[one].some(fits));
  return size && { size, mark: of16 === 2 && sizes.length === 2 ? '○' : size };
}
