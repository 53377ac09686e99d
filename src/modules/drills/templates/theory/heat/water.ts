import * as v from 'valibot';
import { KJ_PER_KWH, resistiveLoad, WATER_SPECIFIC_HEAT } from '../../../../electrical/theory';
import type { Random } from '../../../../random';
import type { Draft } from '../../../draft';
import { defineTemplate } from '../../../template';
import { positive } from '../../shared/givens';
import { isNeat, say } from '../../shared/wording';
import { misfits, numberChoices } from '../choices';
import type { Slip } from '../choices';
import { until } from '../givens';

/** `kg` of water go from one temperature to another; `percent` of the heat reaches them. */
const tank = v.object({
  kg: positive,
  from: positive,
  to: positive,
  percent: v.pipe(positive, v.maxValue(100)),
  kilowatts: v.optional(positive, 1),
});
type Tank = v.InferOutput<typeof tank>;

function rollTank(random: Random) {
  const percent = random.pick([100, 100, 100, 70, 80, 84]);
  return until(
    () => {
      const from = random.pick([10, 15, 20]);
      return {
        percent,
        from,
        to: from + random.pick([20, 30, 40, 50, 60]),
        kg: random.pick([10, 15, 20, 30, 40, 50, 60, 100, 120, 150]),
        kilowatts: random.pick([1.4, 1.5, 2, 2.1, 3, 4.2]),
      };
    },
    ({ kg, from, to, kilowatts }) => {
      const energy = (kg * WATER_SPECIFIC_HEAT * (to - from) * 100) / percent / KJ_PER_KWH;
      const minutes = (60 * energy) / kilowatts;
      return isNeat(energy, 2) && isNeat(minutes, 2) && minutes >= 10 && minutes <= 180;
    },
  );
}

function warmed({ kg, from, to, percent, kilowatts }: Tank) {
  const [rise, efficiency] = [to - from, percent / 100];
  const load = resistiveLoad({ waterKg: kg, riseK: rise, efficiency, watts: 1000 * kilowatts });
  const [taken, supplied] = [load('waterKilojoules'), load('kilojoules')];
  const lossy = percent < 100;
  return {
    load,
    rise,
    efficiency,
    lossy,
    taken,
    supplied,
    conditions: say`\nただし，水の比熱は ${WATER_SPECIFIC_HEAT} kJ/(kg・K)，熱効率は ${percent} % とする。`,
    heatSteps: [
      say`温度の上昇：${to}−${from} = ${rise} K`,
      say`水に与える熱量：${kg}×${WATER_SPECIFIC_HEAT}×${rise} = ${taken} kJ`,
      ...(lossy ? [say`熱効率で割る：{${taken}}/{${efficiency}} = ${supplied} kJ`] : []),
    ],
    heatSlips: (answer: number): Slip[] => [
      lossy && [answer * efficiency, '熱効率を考えていない。'],
      lossy && [answer * efficiency ** 2, '熱効率で割るところで，掛けている。'],
      [(answer * to) / rise, say`温度の上昇分でなく，加熱後の ${to} ℃ を掛けている。`],
      [answer / WATER_SPECIFIC_HEAT, '水の比熱を掛け忘れている。'],
      [(answer * from) / rise, say`温度の上昇分でなく，加熱前の ${from} ℃ を掛けている。`],
      [(answer * (to + from)) / rise, '前後の温度を，引かずに足している。'],
      ...misfits(answer, (_, times) => say`水が ${kg * times} kg のときの値である。`, [2]),
    ],
  };
}

const taught = () => ({
  remember: say`熱量［kJ］= 質量×比熱×温度の上昇。温度の差は，K でも ℃ でも同じ値。1 kW・h = ${KJ_PER_KWH} kJ。`,
  source: 'ジュールの法則，比熱の定義',
});

function askEnergy(givens: Tank): Draft {
  const { kg, from, to } = givens;
  const { load, supplied, conditions, heatSteps, heatSlips } = warmed(givens);
  const energy = load('kilowattHours');
  return {
    stem: say`電気温水器で，${from} ℃ の水 ${kg} kg を ${to} ℃ まで温める。このとき消費する電力量［kW・h］は。${conditions}`,
    ...numberChoices(
      [energy, say`必要な熱量 ${supplied} kJ を ${KJ_PER_KWH} で割った値である。`],
      [
        [supplied / 1000, say`kJ を kW・h に直すのに，${1000} で割っている。`],
        ...heatSlips(energy),
      ],
    ),
    point: '水を温めるのに要る熱量［kJ］を求めてから，電力量［kW・h］に換算する。',
    working: [...heatSteps, say`電力量に直す：{${supplied}}/{${KJ_PER_KWH}} = ${energy} kW・h`],
    ...taught(),
  };
}

function askTime(givens: Tank): Draft {
  const { kg, from, to, kilowatts } = givens;
  const { load, supplied, conditions, heatSteps, heatSlips } = warmed(givens);
  const seconds = load('seconds');
  const minutes = seconds / 60;
  return {
    stem: say`消費電力 ${kilowatts} kW の電気温水器で，${from} ℃ の水 ${kg} kg を ${to} ℃ まで温めるのにかかる時間［分］は。${conditions}`,
    ...numberChoices(
      [minutes, say`${supplied} kJ を毎秒 ${kilowatts} kJ ずつ出すのにかかる時間である。`],
      [[minutes * kilowatts, '熱量を消費電力で割っていない。'], ...heatSlips(minutes)],
    ),
    point: '必要な熱量［kJ］を電力［kW］で割ると，かかる秒数になる。',
    working: [
      ...heatSteps,
      say`かかる時間：{${supplied}}/{${kilowatts}} = ${seconds} 秒`,
      say`分に直す：{${seconds}}/{60} = ${minutes} 分`,
    ],
    ...taught(),
  };
}

function askTemperature(givens: Tank): Draft {
  const { kg, from, to, kilowatts } = givens;
  const { load, rise, efficiency, lossy, taken, supplied, conditions } = warmed(givens);
  const minutes = load('seconds') / 60;
  const slips: Slip[] = [
    [rise, '温度の上昇分で，もとの水温を足していない。'],
    lossy && [from + rise / efficiency, '熱効率を考えていない。'],
    lossy && [from + rise / efficiency ** 2, '熱効率を掛けるところで，割っている。'],
    [from + rise / kilowatts, '消費電力を掛け忘れ，1 kW として計算している。'],
    [to + from, 'もとの水温を 2 回足している。'],
    [from + rise * WATER_SPECIFIC_HEAT, '水の比熱で割っていない。'],
    [rise - from, 'もとの水温を，足さずに引いている。'],
    ...misfits(
      rise,
      (_, times) => say`${minutes * times} 分間温めたときの水温である。`,
      [1.5, 0.5, 2],
    ).map(([other, why]): Slip => [from + other, why]),
  ];
  return {
    stem: say`消費電力 ${kilowatts} kW の電気温水器で，${from} ℃ の水 ${kg} kg を ${minutes} 分間温めた。加熱後の水温［℃］は。${conditions}`,
    ...numberChoices(
      [to, say`${from} ℃ から ${rise} K 上がった温度である。`],
      slips.filter(slip => slip && slip[0] > from && slip[0] < 100),
    ),
    point: '水が受け取る熱量を「質量×比熱」で割ると，温度の上昇になる。',
    working: [
      say`発生する熱量：${kilowatts}×${minutes}×60 = ${supplied} kJ`,
      ...(lossy ? [say`水が受け取る熱量：${supplied}×${efficiency} = ${taken} kJ`] : []),
      say`温度の上昇：{${taken}}/{${kg}×${WATER_SPECIFIC_HEAT}} = ${rise} K`,
      say`加熱後の水温：${from}+${rise} = ${to} ℃`,
    ],
    ...taught(),
  };
}

export const waterHeating = [
  { id: 'water-energy', ask: askEnergy },
  { id: 'water-time', ask: askTime },
  { id: 'water-temperature', ask: askTemperature },
].map(template =>
  defineTemplate({ ...template, skill: 'water-heating', givens: tank, roll: rollTank }),
);
