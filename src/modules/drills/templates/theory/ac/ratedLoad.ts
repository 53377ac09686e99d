import * as v from 'valibot';
import { acCircuit, BY_HAND } from '../../../../electrical/theory';
import type { Random } from '../../../../random';
import type { Draft } from '../../../draft';
import { defineTemplate } from '../../../template';
import { positive } from '../../shared/givens';
import { isNeat, say } from '../../shared/wording';
import { numberChoices, percentChoices } from '../choices';
import { until } from '../givens';
import { part } from '../schematic/net';
import { AC_SOURCE, onSupply } from './loads';

/** A load known only by its voltage, current and power factor. */
const ratedLoad = v.object({
  volts: positive,
  amps: positive,
  percent: v.pipe(positive, v.ltValue(100)),
});
type RatedLoad = v.InferOutput<typeof ratedLoad>;

const rollLoad = (random: Random) =>
  until(
    () => ({
      volts: random.pick([100, 200]),
      amps: random.pick([4, 5, 8, 10, 12, 15, 20, 25]),
      percent: random.pick([50, 60, 70, 75, 80, 80, 90]),
    }),
    ({ volts, amps, percent }) => isNeat(volts * amps * percent, 2),
  );

function solve({ volts, amps, percent }: RatedLoad) {
  const factor = percent / 100;
  const find = acCircuit('series', { volts, amps, powerFactor: factor });
  return {
    factor,
    watts: find('watts'),
    sine: find('reactiveFactor'),
    shown: (current: string, rating: string) => ({
      figure: onSupply(say`${volts} V`, [
        { along: part('arrow', current), rung: part('load', `負荷\n${rating}`) },
      ]),
      remember: '単相交流の消費電力は P = VI cosθ。力率が低いほど，同じ電力でも電流が増える。',
      source: AC_SOURCE,
    }),
  };
}

function askCurrent(load: RatedLoad): Draft {
  const { volts, amps, percent } = load;
  const { factor, watts, sine, shown } = solve(load);
  return {
    stem: say`図のように，消費電力 ${watts / 1000} kW，力率 ${percent} % の負荷を単相 ${volts} V の電源で使用する。電線に流れる電流 I［A］は。`,
    ...shown('I', say`${watts / 1000} kW\n力率 ${percent} %`),
    ...numberChoices(
      [amps, '消費電力を，電圧と力率の積で割った値である。'],
      [
        [amps * factor, '力率を考えず，電力を電圧で割っただけの値である。'],
        [amps * factor ** 2, '力率で割るところで，掛けている。'],
        [amps / factor, '力率で 2 回割っている。'],
        [(amps * factor) / (1 - factor), '力率でなく，1 から力率を引いた値で割っている。'],
        [(amps * factor) / sine, 'cosθ でなく sinθ で割っている。'],
        [amps / BY_HAND.root3, '三相の式を使って，√3 でも割っている。'],
      ],
    ),
    point: 'P = VI cosθ を，電流 I について解く。',
    working: [
      say`${watts / 1000} kW は ${watts} W，力率 ${percent} % は cosθ = ${factor}。`,
      say`I = {P}/{V cosθ} = {${watts}}/{${volts}×${factor}} = ${amps} A`,
    ],
  };
}

function askPower(load: RatedLoad): Draft {
  const { volts, amps, percent } = load;
  const { factor, watts, sine, shown } = solve(load);
  return {
    stem: say`図のように，力率 ${percent} % の負荷に単相 ${volts} V を加えると ${amps} A が流れた。この負荷の消費電力［W］は。`,
    ...shown(say`${amps} A`, `力率 ${percent} %`),
    ...numberChoices(
      [watts, '電圧と電流の積に，力率を掛けた値である。'],
      [
        [volts * amps, '力率を掛けていない。これは皮相電力［V・A］である。'],
        [(volts * amps) / factor, '力率を掛けるところで，割っている。'],
        [volts * amps * sine, 'sinθ を掛けている。これは無効電力である。'],
        [watts * factor, '力率を 2 回掛けている。'],
        [volts * amps - watts, '力率でなく，1 から力率を引いた値を掛けている。'],
      ],
    ),
    point: '電圧×電流のうち，力率の割合だけが消費される。',
    working: [say`P = VI cosθ = ${volts}×${amps}×${factor} = ${watts} W`],
  };
}

function askFactor(load: RatedLoad): Draft {
  const { volts, amps, percent } = load;
  const { factor, watts, sine, shown } = solve(load);
  return {
    stem: say`図の単相 ${volts} V の回路で，電流は ${amps} A，負荷の消費電力は ${watts} W であった。この負荷の力率［%］は。`,
    ...shown(say`${amps} A`, say`${watts} W`),
    ...percentChoices(
      [factor, '消費電力を，電圧と電流の積で割った値である。'],
      [
        [sine, 'cosθ でなく，sinθ の値である。'],
        [factor / BY_HAND.root3, '三相の式を使って，√3 でも割っている。'],
        [1 - factor, '皮相電力と消費電力の差を，皮相電力で割っている。'],
        [1, '消費電力が電圧×電流に等しいときの力率である。'],
        [Math.sqrt(factor), '比の平方根をとっている。'],
      ],
    ),
    point: '力率は，電圧×電流（皮相電力）のうち消費電力が占める割合である。',
    working: [
      say`皮相電力：VI = ${volts}×${amps} = ${volts * amps} V・A`,
      say`力率：{P}/{VI}×100 = {${watts}}/{${volts * amps}}×100 = ${percent} %`,
    ],
  };
}

export const ratedLoads = [
  { id: 'ac-load-current', skill: 'ac-power', ask: askCurrent },
  { id: 'ac-load-power', skill: 'ac-power', ask: askPower },
  { id: 'factor-from-power', skill: 'ac-power-factor', ask: askFactor },
].map(template => defineTemplate({ ...template, givens: ratedLoad, roll: rollLoad }));
