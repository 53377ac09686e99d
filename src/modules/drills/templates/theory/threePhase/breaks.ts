import type { afterBreak, ThreePhaseConnection } from '../../../../electrical/theory';
import type { Outcome } from '../../../numeric';
import { ROOT_3 } from './multiples';
import type { Reading } from './multiples';

/** The corners of the load: two that stay on the supply, and the one that the break is at or faces. */
export interface Corners {
  live: string;
  other: string;
  far: string;
}

/** One thing to ask after a break. Slips are multiples of E, E/R or E²/R. */
export interface BreakQuestion {
  connection: ThreePhaseConnection;
  /** Whether the arm between `live` and `other` breaks, and not the line to `far`. */
  inArm?: boolean;
  reading: Reading;
  wanted(corners: Corners): string;
  read(load: ReturnType<typeof afterBreak>, corners: Corners): number;
  /** Why the key is right, then its sum with the given voltage and resistance. */
  because: string;
  sum(volts: string, ohms: string): string;
  slips: Outcome[];
}

export const armOf = (...ends: string[]) => ends.sort().join('');
const between = (...ends: string[]) => `${ends.sort().join('-')} 間`;

const UNBROKEN = '断線する前の値である。';
const BOTH_BRANCHES = '2 つの枝を合わせた，電線の電流である。';
const STILL_THREE_PHASE = '単相になった回路で，電圧を √3 で割っている。';
const ALL_IN_SERIES = '3 個の抵抗がすべて直列になるとしている。';

const HALF_THE_VOLTAGE = {
  reading: 'volts',
  because: '直列の 2 個が，線間電圧を半分ずつ受け持つ',
  sum: volts => `{${volts}}/{2}`,
} satisfies Partial<BreakQuestion>;

const LINE_CURRENT = {
  reading: 'amps',
  wanted: () => '電線を流れる電流 I',
  read: (load, { live }) => load.amps(live),
} satisfies Partial<BreakQuestion>;

const POWER = {
  reading: 'watts',
  wanted: () => '負荷全体の消費電力',
  read: load => load.totalWatts,
} satisfies Partial<BreakQuestion>;

export const BREAK_QUESTIONS = {
  'star-voltage': {
    connection: 'star',
    ...HALF_THE_VOLTAGE,
    wanted: ({ live }) => `${between(live, 'o')}の電圧`,
    read: (load, { live }) => load.volts(live, 'o'),
    slips: [
      [1 / ROOT_3, '断線する前の相電圧である。'],
      [1, '線間電圧がすべて 1 個の抵抗に加わるとしている。'],
      [1 / 3, '3 個の抵抗で 3 等分している。断線した相の抵抗には電流が流れない。'],
      [ROOT_3 / 2, '単相になった回路に，√3 を掛けている。'],
    ],
  },
  'star-current': {
    connection: 'star',
    ...LINE_CURRENT,
    because: '線間電圧を，直列の 2 個分の抵抗で割る',
    sum: (volts, ohms) => `{${volts}}/{${ohms}+${ohms}}`,
    slips: [
      [1 / ROOT_3, UNBROKEN],
      [1, '抵抗 1 個分だけで割っている。'],
      [1 / 3, ALL_IN_SERIES],
      [1 / 4, '電圧を半分にしたうえで，2 個分の抵抗で割っている。'],
      [2, '残った 2 個の抵抗を，並列としている。'],
    ],
  },
  'star-power': {
    connection: 'star',
    ...POWER,
    because: '線間電圧の 2 乗を，直列の 2 個分の抵抗で割る',
    sum: (volts, ohms) => `{${volts}²}/{${ohms}+${ohms}}`,
    slips: [
      [1, UNBROKEN],
      [2 / 3, '残った 2 個に，断線前と同じ相電圧が加わるとしている。'],
      [1 / 4, '抵抗 1 個分の電力である。'],
      [2, '残った 2 個のそれぞれに，線間電圧が加わるとしている。'],
      [1 / 3, ALL_IN_SERIES],
    ],
  },
  'delta-voltage': {
    connection: 'delta',
    ...HALF_THE_VOLTAGE,
    wanted: ({ live, far }) => `${between(live, far)}の電圧`,
    read: (load, { live, far }) => load.volts(live, far),
    slips: [
      [1, UNBROKEN],
      [1 / ROOT_3, 'Y 結線の相電圧を求める計算である。'],
      [1 / 3, '3 個の抵抗で 3 等分している。'],
      [2 / 3, '合成抵抗と 1 個の抵抗の比を，電圧に掛けている。'],
    ],
  },
  'delta-arm-current': {
    connection: 'delta',
    reading: 'amps',
    wanted: ({ live, far }) => `${between(live, far)}の抵抗を流れる電流`,
    read: (load, { live, far }) => load.amps(armOf(live, far)),
    because: '線間電圧を，直列の 2 個分の抵抗で割る',
    sum: (volts, ohms) => `{${volts}}/{${ohms}+${ohms}}`,
    slips: [
      [1, '切れていない 2 線の間に直接つながる抵抗の電流である。'],
      [3 / 2, BOTH_BRANCHES],
      [1 / 3, ALL_IN_SERIES],
      [1 / ROOT_3, STILL_THREE_PHASE],
      [1 / 4, '電圧を半分にしたうえで，2 個分の抵抗で割っている。'],
    ],
  },
  'delta-direct-current': {
    connection: 'delta',
    reading: 'amps',
    wanted: ({ live, other }) => `${between(live, other)}の抵抗を流れる電流`,
    read: (load, { live, other }) => load.amps(armOf(live, other)),
    because: 'この抵抗には，線間電圧がそのまま加わり続ける',
    sum: (volts, ohms) => `{${volts}}/{${ohms}}`,
    slips: [
      [1 / 2, '2 個が直列になる側の枝の電流である。'],
      [3 / 2, BOTH_BRANCHES],
      [1 / ROOT_3, STILL_THREE_PHASE],
      [ROOT_3, '断線する前の線電流である。'],
      [1 / 3, ALL_IN_SERIES],
    ],
  },
  'delta-line-current': {
    connection: 'delta',
    ...LINE_CURRENT,
    because: '1 個の枝と，2 個直列の枝の電流を足す',
    sum: (volts, ohms) => `{${volts}}/{${ohms}}+{${volts}}/{${ohms}+${ohms}}`,
    slips: [
      [ROOT_3, UNBROKEN],
      [1, '抵抗 1 個の枝の電流だけで，2 個直列の枝を忘れている。'],
      [1 / 2, '2 個直列の枝の電流だけである。'],
      [2, '2 個直列の枝にも，1 個の枝と同じ電流が流れるとしている。'],
      [3, '3 個の抵抗がすべて並列になるとしている。'],
      [1 / 3, ALL_IN_SERIES],
    ],
  },
  'delta-power': {
    connection: 'delta',
    ...POWER,
    because: '1 個の枝と，2 個直列の枝の電力を足す',
    sum: (volts, ohms) => `{${volts}²}/{${ohms}}+{${volts}²}/{${ohms}+${ohms}}`,
    slips: [
      [3, UNBROKEN],
      [1, '抵抗 1 個の枝の電力だけで，2 個直列の枝を忘れている。'],
      [2, '電線でなく，抵抗の 1 個が切れたときの値である。'],
      [1 / 2, '2 個直列の枝の電力だけである。'],
    ],
  },
  'delta-lost-arm-power': {
    connection: 'delta',
    inArm: true,
    ...POWER,
    because: '残った 2 個が，断線前と同じ電力を消費する',
    sum: (volts, ohms) => `2×{${volts}²}/{${ohms}}`,
    slips: [
      [3, UNBROKEN],
      [3 / 2, '抵抗の枝でなく，電源からの電線が切れたときの値である。'],
      [1, '抵抗 1 個分の電力である。'],
      [1 / 2, '残った 2 個が直列になるとしている。'],
    ],
  },
} satisfies Record<string, BreakQuestion>;
