import * as v from 'valibot';
import { BY_HAND } from '../../../../electrical/theory';
import type { Draft } from '../../../draft';
import { defineTemplate } from '../../../template';
import { positive } from '../../shared/givens';
import { about, say } from '../../shared/wording';
import { misfits, numberChoices } from '../choices';
import { part } from '../schematic/net';
import { AC_SOURCE, rollSeriesLoad, seriesFigure, seriesLoad, solveSeries } from './loads';
import type { SeriesLoad } from './loads';

const skill = 'ac-series-voltage';
const TAUGHT = {
  remember:
    '抵抗とコイルの電圧は位相が 90° ずれるので，R と X は，そのまま足さず直角三角形で合成する。辺の比は 3：4：5 が多い。',
  source: AC_SOURCE,
};
const ADDED = 'インピーダンスを，R と X の単純な和として計算している。';

function askPartVoltage(load: SeriesLoad, ofResistor: boolean): Draft {
  const { volts, resistance, reactance } = load;
  const { amps, impedance, resistorVolts, reactanceVolts, ...solved } = solveSeries(load);
  const parts = [
    { name: '抵抗', symbol: 'V_{R}', ohms: resistance, across: resistorVolts },
    { name: 'コイル', symbol: 'V_{X}', ohms: reactance, across: reactanceVolts },
  ] as const;
  const [own, other] = ofResistor ? parts : [parts[1], parts[0]];
  return {
    stem: say`図のように，抵抗とコイルを直列にして交流 ${volts} V を加えた。${own.name}の両端の電圧 ${own.symbol}［V］は。`,
    figure: ofResistor ? solved.byOhms(own.symbol) : solved.byOhms(undefined, own.symbol),
    ...numberChoices(
      [own.across, say`電流 ${amps} A に，${own.name}の ${own.ohms} Ω を掛けた値である。`],
      [
        [other.across, `${other.name}の両端の電圧である。`],
        [volts - other.across, `電源の電圧から${other.name}の電圧を，そのまま引いている。`],
        [volts, `電源の電圧がすべて${own.name}に加わるとしている。`],
        [(volts * own.ohms) / (resistance + reactance), ADDED],
        [volts / 2, '電源の電圧が半分ずつに分かれるとしている。'],
        [volts * (own.ohms / impedance) ** 2, '電圧が，R と X の 2 乗の比に分かれるとしている。'],
      ],
    ),
    point: `インピーダンスから電流を求め，${ofResistor ? '抵抗 R' : 'コイルのリアクタンス X'} を掛ける。`,
    working: [
      ...solved.currentSteps,
      say`${own.name}の電圧：${own.symbol} = ${amps}×${own.ohms} = ${own.across} V`,
    ],
    explanationFigure: solved.ohmsTriangle(),
    ...TAUGHT,
  };
}

function askSupply(load: SeriesLoad): Draft {
  const { resistorVolts: r, reactanceVolts: x, byVolts, voltsTriangle } = solveSeries(load);
  return {
    stem: say`図の交流回路で，抵抗 R の両端は ${r} V，コイル X の両端は ${x} V であった。電源の電圧 V［V］は。`,
    figure: byVolts('V［V］'),
    ...numberChoices(
      [load.volts, '2 つの電圧を直角の 2 辺としたときの，斜辺の長さである。'],
      [
        [r + x, '位相が 90° 違う電圧を，そのまま足している。'],
        [Math.abs(r - x), '2 つの電圧の差をとっている。'],
        [(r + x) / 2, '2 つの電圧の平均である。'],
        [r, '抵抗の電圧だけで，コイルの電圧を入れていない。'],
        [2 * Math.max(r, x), '大きいほうの電圧が，抵抗にもコイルにも加わるとして足している。'],
        [load.volts * BY_HAND.root2, '電源電圧の最大値である。交流の電圧は，ふつう実効値で表す。'],
      ],
    ),
    point: '抵抗の電圧とコイルの電圧は位相が 90° ずれているので，直角三角形で合成する。',
    working: [say`V = √{V_{R}²+V_{X}²} = √{${r}²+${x}²} = ${load.volts} V`],
    explanationFigure: voltsTriangle(),
    ...TAUGHT,
  };
}

function askReactance(load: SeriesLoad): Draft {
  const { volts, resistance, reactance } = load;
  const { amps, impedance, ohmsTriangle } = solveSeries(load);
  return {
    stem: say`図の交流回路に ${amps} A の電流が流れている。コイルのリアクタンス X［Ω］は。`,
    figure: seriesFigure(
      say`${volts} V`,
      part('arrow', say`${amps} A`),
      part('resistor', say`${resistance} Ω`),
      part('coil', 'X'),
    ),
    ...numberChoices(
      [reactance, say`斜辺 ${impedance} Ω，底辺 ${resistance} Ω の直角三角形の高さである。`],
      [
        [impedance - resistance, 'インピーダンスから抵抗を，そのまま引いている。'],
        [impedance, '回路全体のインピーダンスである。'],
        [impedance + resistance, 'インピーダンスに抵抗を足している。'],
        [impedance / 2, 'インピーダンスの半分をコイルの分としている。'],
        [resistance, '抵抗の値そのもので，リアクタンスがこれと等しいとは限らない。'],
        [Math.hypot(impedance, resistance), 'Z² から R² を引くところで，足している。'],
        ...misfits(
          reactance,
          other =>
            `この値なら，電流は${about(volts / Math.hypot(resistance, other))} A になるはずである。`,
          [0.75],
        ),
      ],
    ),
    point: '電圧÷電流でインピーダンスを出し，直角三角形の残りの辺を求める。',
    working: [
      say`Z = {V}/{I} = {${volts}}/{${amps}} = ${impedance} Ω`,
      say`X = √{Z²−R²} = √{${impedance}²−${resistance}²} = ${reactance} Ω`,
    ],
    explanationFigure: ohmsTriangle(),
    ...TAUGHT,
  };
}

/** `reactance` is what is left of the coil's after a capacitor, if any, has cancelled `capacitive`. */
const current = defineTemplate({
  id: 'series-ac-current',
  skill,
  givens: v.object({ ...seriesLoad.entries, capacitive: v.optional(positive) }),
  roll(random) {
    const load = rollSeriesLoad(random);
    return (
      load && { ...load, capacitive: random.pick([undefined, undefined, undefined, 2, 4, 10]) }
    );
  },
  ask({ capacitive = 0, ...load }) {
    const { volts, resistance, reactance } = load;
    const { amps, impedance, currentSteps, ohmsTriangle } = solveSeries(load);
    const inductive = reactance + capacitive;
    return {
      stem: '図の交流回路に流れる電流 I［A］は。',
      figure: seriesFigure(
        say`${volts} V`,
        part('arrow', 'I'),
        part('resistor', say`${resistance} Ω`),
        part('coil', say`${inductive} Ω`),
        ...(capacitive ? [part('capacitor', say`${capacitive} Ω`)] : []),
      ),
      ...numberChoices(
        [amps, say`${volts} V をインピーダンス ${impedance} Ω で割った値である。`],
        [
          [volts / (resistance + inductive + capacitive), ADDED],
          [volts / resistance, '抵抗だけで割り，リアクタンスを入れていない。'],
          [volts / reactance, 'リアクタンスだけで割り，抵抗を入れていない。'],
          ...misfits(
            amps,
            other => say`この電流が流れるのは，電圧が ${other * impedance} V のときである。`,
            [0.5, 2],
          ),
          [
            volts / Math.hypot(resistance, inductive + capacitive),
            'コイルとコンデンサのリアクタンスを，引かずに足している。',
          ],
          [(amps * resistance) / impedance, '電流に，力率まで掛けている。'],
          [
            volts / Math.abs(resistance - reactance),
            'インピーダンスを，R と X の差として計算している。',
          ],
        ],
      ),
      point: '交流では，電圧を抵抗でなくインピーダンス Z で割る。',
      working: [
        ...(capacitive
          ? [say`コイルとコンデンサは打ち消し合う：X = ${inductive}−${capacitive} = ${reactance} Ω`]
          : []),
        ...currentSteps,
      ],
      explanationFigure: ohmsTriangle(),
      ...TAUGHT,
    };
  },
});

export const seriesCircuits = [
  ...[
    { id: 'series-resistor-voltage', ask: (load: SeriesLoad) => askPartVoltage(load, true) },
    { id: 'series-coil-voltage', ask: (load: SeriesLoad) => askPartVoltage(load, false) },
    { id: 'series-supply-voltage', ask: askSupply },
    { id: 'series-reactance', ask: askReactance },
  ].map(template =>
    defineTemplate({ ...template, skill, givens: seriesLoad, roll: rollSeriesLoad }),
  ),
  current,
];
