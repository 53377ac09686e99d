import type { Draft } from '../../../draft';
import { defineTemplate } from '../../../template';
import { comesTo, say } from '../../shared/wording';
import { percentChoices } from '../choices';
import {
  AC_SOURCE,
  impedanceStep,
  parallelLoad,
  rollParallelLoad,
  rollSeriesLoad,
  seriesLoad,
  solveParallel,
  solveSeries,
} from './loads';
import type { ParallelLoad, SeriesLoad } from './loads';

/** A right triangle of voltages, currents or ohms: what its sides measure, and their lengths. */
interface Sides {
  names: readonly [resistor: string, coil: string, whole: string];
  formula: string;
  resistor: number;
  coil: number;
  whole: number;
}

const sidesOf = (what: string) => [`抵抗の${what}`, `コイルの${what}`, `全体の${what}`] as const;

function fromSides(
  factor: number,
  { names, formula, resistor, coil, whole }: Sides,
  steps: string[],
) {
  const [base, height, slope] = names;
  const percent = 100 * factor;
  return {
    ...percentChoices(
      [factor, `${base}を，${slope}で割った値である。`],
      [
        [coil / whole, `${height}を${slope}で割っている。これは sinθ である。`],
        [resistor / (resistor + coil), `${base}と${height}をそのまま足して，分母にしている。`],
        [coil / resistor, `${height}を${base}で割っている。これは tanθ である。`],
        [resistor / coil, `${base}を，${slope}でなく${height}で割っている。`],
        [1, 'コイルがなく，抵抗だけのときの力率である。'],
        [whole / (resistor + coil), `${slope}を，${base}と${height}の単純な和で割っている。`],
      ],
    ),
    working: [
      ...steps,
      say`力率：${formula}×100 = {${resistor}}/{${whole}}×100 ${comesTo(percent, Math.round(percent))} %`,
    ],
    remember: '力率は「抵抗の分÷全体」。直列なら電圧か Ω の比，並列なら電流の比で求める。',
    source: AC_SOURCE,
  };
}

function askByOhms(load: SeriesLoad): Draft {
  const { resistance: resistor, reactance: coil } = load;
  const { find, impedance: whole, byOhms, ohmsTriangle } = solveSeries(load);
  return {
    stem: say`図のように，抵抗 ${resistor} Ω とリアクタンス ${coil} Ω のコイルを直列にした負荷がある。この負荷の力率［%］は。`,
    figure: byOhms(),
    point: '直列回路の力率は，インピーダンス Z のうち抵抗 R が占める割合である。',
    ...fromSides(
      find('powerFactor'),
      {
        names: ['抵抗', 'リアクタンス', 'インピーダンス'],
        formula: '{R}/{Z}',
        resistor,
        coil,
        whole,
      },
      [impedanceStep(resistor, coil, whole)],
    ),
    explanationFigure: ohmsTriangle(),
  };
}

function askByVolts(load: SeriesLoad): Draft {
  const { find, resistorVolts: resistor, reactanceVolts: coil, ...solved } = solveSeries(load);
  const whole = load.volts;
  return {
    stem: say`図のように，抵抗 R とコイル X を直列にした負荷に交流 ${whole} V を加えると，R に ${resistor} V，X に ${coil} V が現れた。この負荷の力率［%］は。`,
    figure: solved.byVolts(),
    point: '直列回路の力率は，電源の電圧のうち抵抗に加わる電圧の割合である。',
    ...fromSides(
      find('powerFactor'),
      { names: sidesOf('電圧'), formula: '{V_{R}}/{V}', resistor, coil, whole },
      ['直列では電流が共通なので，電圧の比が R と Z の比になる。'],
    ),
    explanationFigure: solved.voltsTriangle(),
  };
}

function askByAmps(load: ParallelLoad): Draft {
  const { resistorAmps: resistor, reactanceAmps: coil } = load;
  const { find, amps: whole, figures } = solveParallel(load);
  return {
    stem: '抵抗 R とコイル X を並列にした負荷を交流電源につないだところ，各部の電流は図のようになった。この負荷の力率［%］は。',
    ...figures(),
    point: '並列回路の力率は，全体の電流のうち抵抗に流れる電流の割合である。',
    ...fromSides(
      find('powerFactor'),
      { names: sidesOf('電流'), formula: '{I_{R}}/{I}', resistor, coil, whole },
      [
        say`電力を消費するのは，抵抗に流れる ${resistor} A だけである。`,
        say`コイルの電流は位相が 90° 遅れるので，全体は √{${resistor}²+${coil}²} = ${whole} A になっている。`,
      ],
    ),
  };
}

const skill = 'ac-power-factor';
const inSeries = { skill, givens: seriesLoad, roll: rollSeriesLoad };

export const powerFactors = [
  defineTemplate({ id: 'factor-from-ohms', ...inSeries, ask: askByOhms }),
  defineTemplate({ id: 'factor-from-volts', ...inSeries, ask: askByVolts }),
  defineTemplate({
    id: 'factor-from-amps',
    skill,
    givens: parallelLoad,
    roll: rollParallelLoad,
    ask: askByAmps,
  }),
];
