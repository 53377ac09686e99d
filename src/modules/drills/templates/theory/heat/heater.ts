import * as v from 'valibot';
import { KJ_PER_KWH, resistiveLoad, WATER_SPECIFIC_HEAT } from '../../../../electrical/theory';
import type { Outcome } from '../../../numeric';
import { defineTemplate } from '../../../template';
import { positive } from '../../shared/givens';
import { duration, isNeat, QUANTITIES, say } from '../../shared/wording';
import { misfits, numberChoices } from '../choices';
import { formulaFor, written } from '../dc/ohmFormulas';
import { until } from '../givens';

const skill = 'heater-energy';
const source = 'ジュールの法則';

/** The times, in minutes, that candidates take the given one for. */
function misreadTimes(minutes: number): Outcome[] {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  const ignored: Outcome = [60, '使用した時間を考えず，1 時間として計算している。'];
  if (!rest) return [ignored];
  const decimal = hours + rest / 100;
  const misread: Outcome[] = [
    [60 * decimal, say`${duration(minutes)}を ${decimal} 時間として計算している。`],
    [60 * hours, `端数の ${rest} 分を入れていない。`],
    [rest, `${rest} 分だけで計算し，${hours} 時間を入れていない。`],
    [100 * hours + rest, `${duration(minutes)}を ${100 * hours + rest} 分と読み違えている。`],
    ignored,
  ];
  return misread.filter(([wrong]) => wrong > 0);
}

const RATINGS = ['power', 'voltage-current', 'voltage-resistance', 'current-resistance'] as const;

function rated(rating: (typeof RATINGS)[number], load: ReturnType<typeof resistiveLoad>) {
  const [volts, amps, ohms, watts] = [load('volts'), load('amps'), load('ohms'), load('watts')];
  const step = (without: 'ohms' | 'amps' | 'volts') => {
    const formula = formulaFor('watts', without);
    return [
      say`P = ${written(formula)} = ${written(formula, one => say`${load(one)}`)} = ${watts} W`,
    ];
  };
  const setUps = {
    power: () => ({
      setUp: say`消費電力 ${watts} W の電気ストーブを`,
      steps: [],
    }),
    'voltage-current': () => ({
      setUp: say`${volts} V で ${amps} A が流れる電熱器を，この電圧で`,
      steps: step('ohms'),
    }),
    'voltage-resistance': () => ({
      setUp: say`抵抗 ${ohms} Ω の電熱器を，${volts} V の電源で`,
      steps: step('amps'),
    }),
    'current-resistance': () => ({
      setUp: say`抵抗 ${ohms} Ω の電熱器を，電流 ${amps} A で`,
      steps: step('volts'),
    }),
  };
  return setUps[rating]();
}

const energy = defineTemplate({
  id: 'heater-heat',
  skill,
  givens: v.object({
    rating: v.picklist(RATINGS),
    asked: v.picklist(['heat', 'energy']),
    volts: v.optional(positive, 100),
    watts: positive,
    minutes: positive,
  }),
  roll(random) {
    const rating = random.pick(['power' as const, ...RATINGS]);
    const asked = random.pick(['heat', 'heat', 'energy'] as const);
    const volts = random.pick([100, 200]);
    return until(
      () => ({
        rating,
        asked,
        volts,
        watts: volts * random.pick([2, 3, 4, 5, 6, 8, 10]),
        minutes: random.pick([15, 20, 30, 40, 45, 70, 75, 80, 90, 100, 135, 150]),
      }),
      ({ watts, minutes }) =>
        (!rating.endsWith('resistance') || isNeat(volts ** 2 / watts, 2)) &&
        (asked === 'heat'
          ? isNeat(watts * minutes * 60)
          : minutes % 15 === 0 && isNeat((watts * minutes) / 60)),
    );
  },
  ask({ rating, asked, volts, watts, minutes }) {
    const seconds = 60 * minutes;
    const load = resistiveLoad({ volts, watts, seconds });
    const { setUp, steps } = rated(rating, load);
    const isHeat = asked === 'heat';
    const answer = load(isHeat ? 'kilojoules' : 'kilowattHours');
    const kilowatts = watts / 1000;
    const time = isHeat ? say`${seconds} 秒` : say`${minutes / 60} 時間`;
    return {
      stem: `${setUp} ${duration(minutes)}連続して運転した。この間${isHeat ? 'に発生する熱量［kJ］' : 'の消費電力量［kW・h］'}は。`,
      ...numberChoices(
        [answer, say`${kilowatts} kW に ${time}を掛けた値である。`],
        [
          ...misreadTimes(minutes).map(([wrong, why]): Outcome => [
            (answer * wrong) / minutes,
            why,
          ]),
          isHeat && [(watts * minutes) / 60, '電力量［W・h］を求めたまま，kJ に直していない。'],
          isHeat && [
            (watts * WATER_SPECIFIC_HEAT * minutes) / 60,
            say`水の比熱の数値と混同し，1 kW・h を ${1000 * WATER_SPECIFIC_HEAT} kJ としている。`,
          ],
          !isHeat && [
            (answer * KJ_PER_KWH) / 1000,
            '熱量を MJ（1 000 kJ）の単位で表した値である。',
          ],
          ...misfits(
            answer,
            (_, times) => say`電力が ${watts * times} W のときの値である。`,
            isHeat ? [0.5, 2] : [2, 3],
          ),
        ],
      ),
      point: isHeat
        ? '電熱器が消費した電力量は，すべて熱になる。熱量［kJ］は，電力［kW］×時間［秒］である。'
        : '電力量［kW・h］は，電力［kW］×時間［h］である。',
      working: [
        ...steps,
        say`電力を kW に直す：${watts} W = ${kilowatts} kW`,
        ...(isHeat
          ? [
              say`${minutes} 分を秒に直す：${minutes}×60 = ${time}`,
              say`Q = Pt = ${kilowatts}×${seconds} = ${answer} kJ`,
            ]
          : [
              say`${minutes} 分を時間に直す：{${minutes}}/{60} = ${time}`,
              say`W = Pt = ${kilowatts}×${minutes / 60} = ${answer} kW・h`,
            ]),
      ],
      remember: say`1 W で 1 秒間に出る熱が 1 J。kJ なら秒，kW・h なら時間を掛ける。1 kW・h = ${KJ_PER_KWH} kJ。`,
      source,
    };
  },
});

const fromEnergy = defineTemplate({
  id: 'heater-from-energy',
  skill,
  givens: v.object({
    asked: v.picklist(['amps', 'volts']),
    volts: positive,
    amps: positive,
    minutes: positive,
  }),
  roll: random =>
    until(
      () => ({
        asked: random.pick(['amps', 'amps', 'volts'] as const),
        volts: random.pick([100, 200]),
        amps: random.pick([4, 5, 6, 8, 10, 12, 15, 20]),
        minutes: random.pick([30, 45, 75, 90, 135, 150, 210]),
      }),
      ({ volts, amps, minutes }) => isNeat((volts * amps * minutes) / 60, 2),
    ),
  ask({ asked, volts, amps, minutes }) {
    const load = resistiveLoad({ volts, amps, seconds: 60 * minutes });
    const [answer, watts, energyUsed] = [load(asked), load('watts'), load('kilowattHours')];
    const other = asked === 'amps' ? 'volts' : 'amps';
    const [wanted, known] = [QUANTITIES[asked], QUANTITIES[other]];
    const hours = minutes / 60;
    return {
      stem: say`電熱器を一定の${known.name} ${load(other)} ${known.unit} で ${duration(minutes)}使用したところ，電力量計の指示が ${energyUsed} kW・h 増えた。この電熱器の${wanted.name}［${wanted.unit}］は。`,
      ...numberChoices(
        [answer, say`電力 ${watts} W を ${load(other)} ${known.unit} で割った値である。`],
        [
          [answer * hours, '電力量を時間で割らず，そのまま電力としている。'],
          [answer * hours ** 2, '電力量を時間で割るところで，掛けている。'],
          ...misreadTimes(minutes).map(([wrong, why]): Outcome => [
            (answer * minutes) / wrong,
            why,
          ]),
          ...misfits(
            answer,
            (_, times) => say`この値なら，電力量は ${energyUsed * times} kW・h になるはずである。`,
            [2, 0.5, 1.5],
          ),
        ],
      ),
      point: `電力量を時間で割って電力に戻し，P = VI から${wanted.name}を求める。`,
      working: [
        say`${minutes} 分を時間に直す：{${minutes}}/{60} = ${hours} 時間`,
        say`P = {${energyUsed}}/{${hours}} = ${watts / 1000} kW = ${watts} W`,
        say`${wanted.symbol} = {P}/{${known.symbol}} = {${watts}}/{${load(other)}} = ${answer} ${wanted.unit}`,
      ],
      remember: '電力量 = 電圧×電流×時間。30 分は 0.5 時間，15 分は 0.25 時間。',
      source,
    };
  },
});

export const heaters = [energy, fromEnergy];
