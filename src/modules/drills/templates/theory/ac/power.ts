import { acCircuit } from '../../../../electrical/theory';
import type { Draft } from '../../../draft';
import { defineTemplate } from '../../../template';
import { say } from '../../shared/wording';
import { numberChoices } from '../choices';
import { until } from '../givens';
import { part } from '../schematic/net';
import {
  AC_SOURCE,
  onSupply,
  parallelLoad,
  rollLegs,
  rollParallelLoad,
  rollSeriesLoad,
  seriesLoad,
  solveParallel,
  solveSeries,
} from './loads';
import type { ParallelLoad, SeriesLoad } from './loads';

const TAUGHT = {
  remember:
    '電力を消費するのは抵抗だけ。コイルは電流を妨げるが，蓄えたエネルギーを電源に返すので，電力は消費しない。',
  source: AC_SOURCE,
};
const APPARENT = '電源の電圧に全体の電流を掛けただけの，皮相電力［V・A］である。';
const REACTIVE = 'コイルの分を計算している。これは消費されない無効電力である。';

function askSeriesPower(load: SeriesLoad): Draft {
  const { volts, resistance, reactance } = load;
  const { find, amps, currentSteps, byOhms, ohmsTriangle } = solveSeries(load);
  const watts = find('watts');
  return {
    stem: say`図のように，抵抗 ${resistance} Ω とリアクタンス ${reactance} Ω のコイルを直列にして，交流 ${volts} V の電源につないだ。回路が消費する電力［W］は。`,
    figure: byOhms(),
    ...numberChoices(
      [watts, say`電流 ${amps} A の 2 乗に，抵抗の ${resistance} Ω を掛けた値である。`],
      [
        [find('voltAmps'), APPARENT],
        [find('vars'), REACTIVE],
        [volts ** 2 / resistance, '電源の電圧がすべて抵抗に加わるとしている。'],
        [watts * find('powerFactor'), 'I²R に，さらに力率を掛けている。'],
        [amps * resistance, '電流を 2 乗していない。これは抵抗の両端の電圧の値である。'],
        [
          (volts / (resistance + reactance)) ** 2 * resistance,
          'R と X をそのまま足して，電流を求めている。',
        ],
      ],
    ),
    point: 'インピーダンスから電流を求め，抵抗の分の電力 I²R を計算する。',
    working: [...currentSteps, say`消費電力：P = I²R = ${amps}²×${resistance} = ${watts} W`],
    explanationFigure: ohmsTriangle(),
    ...TAUGHT,
  };
}

const WHOLE_VOLTAGE = '並列では抵抗に電源の電圧がそのまま加わるので，抵抗の枝だけで計算する。';

function askParallelPower(load: ParallelLoad): Draft {
  const { volts, resistorAmps, reactanceAmps } = load;
  const { find, figures } = solveParallel(load);
  const watts = find('watts');
  return {
    stem: '抵抗 R とコイル X を並列にした交流回路に，図のような電流が流れている。回路全体で消費する電力［W］は。',
    figure: figures(part('wire')).figure,
    ...numberChoices(
      [watts, '電源の電圧に，抵抗の電流を掛けた値である。'],
      [
        [find('voltAmps'), APPARENT],
        [find('vars'), REACTIVE],
        [volts * (resistorAmps + reactanceAmps), '2 つの電流をそのまま足して，電圧を掛けている。'],
        [watts * find('powerFactor'), '抵抗の電力に，さらに力率を掛けている。'],
        [volts * Math.abs(resistorAmps - reactanceAmps), '2 つの電流の差に，電圧を掛けている。'],
      ],
    ),
    point: WHOLE_VOLTAGE,
    working: [
      say`コイルの ${reactanceAmps} A は，消費電力に関係しない。`,
      say`P = VI_{R} = ${volts}×${resistorAmps} = ${watts} W`,
    ],
    ...TAUGHT,
  };
}

function askParallelCurrent(load: ParallelLoad): Draft {
  const { resistorAmps: r, reactanceAmps: x } = load;
  const { amps, figures } = solveParallel(load);
  return {
    stem: say`図の交流回路で，抵抗 R に ${r} A，コイル X に ${x} A が流れている。電流計が示す値［A］は。`,
    ...figures(part('ammeter')),
    ...numberChoices(
      [amps, '2 つの電流を直角の 2 辺としたときの，斜辺の長さである。'],
      [
        [r + x, '位相が 90° 違う電流を，そのまま足している。'],
        [Math.abs(r - x), '2 つの電流の差をとっている。'],
        [r, '抵抗の電流だけである。コイルの電流も電流計を通る。'],
        [(r + x) / 2, '2 つの電流の平均である。'],
        [x, 'コイルの電流だけである。抵抗の電流も電流計を通る。'],
        [amps + Math.max(r, x), '合成した電流に，大きいほうの枝の電流をもう一度足している。'],
        [2 * amps, '行きと帰りの電線の電流を足している。電流計を通るのは片方だけである。'],
      ],
    ),
    point: 'コイルの電流は抵抗の電流より位相が 90° 遅れるので，直角三角形で合成する。',
    working: [say`I = √{I_{R}²+I_{X}²} = √{${r}²+${x}²} = ${amps} A`],
    ...TAUGHT,
    remember: '直列では電圧が，並列では電流が直角三角形になる。',
  };
}

function askParallelByOhms(load: SeriesLoad): Draft {
  const { volts, resistance, reactance } = load;
  const find = acCircuit('parallel', load);
  const [watts, amps] = [find('watts'), find('resistorAmps')];
  return {
    stem: '図のように，抵抗とコイルを並列にして交流電源につないだ。回路が消費する電力［W］は。',
    figure: onSupply(say`${volts} V`, [
      { along: part('wire'), rung: part('resistor', say`${resistance} Ω`) },
      { along: part('wire'), rung: part('coil', say`${reactance} Ω`) },
    ]),
    ...numberChoices(
      [watts, say`抵抗には ${volts} V が加わり，${amps} A が流れる。`],
      [
        [acCircuit('series', load)('watts'), '抵抗とコイルが直列のときの消費電力である。'],
        [find('vars'), REACTIVE],
        [find('voltAmps'), APPARENT],
        [watts + find('vars'), 'コイルも抵抗と同じように電力を消費するとしている。'],
        [watts * find('powerFactor'), '抵抗の電力に，さらに力率を掛けている。'],
      ],
    ),
    point: WHOLE_VOLTAGE,
    working: [
      say`抵抗の電流：I_{R} = {${volts}}/{${resistance}} = ${amps} A`,
      say`P = VI_{R} = ${volts}×${amps} = ${watts} W`,
    ],
    ...TAUGHT,
  };
}

const skill = 'ac-power';
const byCurrents = { skill, givens: parallelLoad, roll: rollParallelLoad };

export const powers = [
  defineTemplate({
    id: 'series-ac-power',
    skill,
    givens: seriesLoad,
    roll: rollSeriesLoad,
    ask: askSeriesPower,
  }),
  defineTemplate({ id: 'parallel-ac-power', ...byCurrents, ask: askParallelPower }),
  defineTemplate({ id: 'parallel-ac-current', ...byCurrents, ask: askParallelCurrent }),
  defineTemplate({
    id: 'parallel-ac-power-by-ohms',
    skill,
    givens: seriesLoad,
    roll: random =>
      until(
        () => ({ ...rollLegs(random), volts: random.pick([96, 108, 120, 180, 192, 240]) }),
        ({ volts, resistance, reactance }) =>
          [resistance, reactance].every(ohms => volts % ohms === 0 && volts / ohms <= 20),
      ),
    ask: askParallelByOhms,
  }),
];
