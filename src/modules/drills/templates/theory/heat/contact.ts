import * as v from 'valibot';
import { resistiveLoad } from '../../../../electrical/theory';
import type { Random } from '../../../../random';
import type { Draft } from '../../../draft';
import type { Outcome } from '../../../numeric';
import { defineTemplate } from '../../../template';
import { positive } from '../../shared/givens';
import { duration, isNeat, say } from '../../shared/wording';
import { misfits, numberChoices } from '../choices';
import { firstSlip, until } from '../givens';
import { rearrangements, solvedFor } from '../rearrange';

const skill = 'contact-resistance-heat';
const joint = v.object({ ohms: positive, amps: positive, minutes: positive });
type Joint = v.InferOutput<typeof joint>;

const STEADY = '\nただし，電流及び接触抵抗は一定とする。';
const TAUGHT = {
  remember: 'Q = I²Rt［J］の t は秒。電流が 2 倍になると，熱は 4 倍になる。',
  source: 'ジュールの法則',
};

const rollJoint = (random: Random) =>
  until(
    () => ({
      ohms: random.pick([0.05, 0.1, 0.2, 0.25, 0.3, 0.4, 0.5]),
      amps: random.pick([5, 10, 15, 20, 30]),
      minutes: random.pick([10, 20, 30, 30, 60, 60, 120, 180]),
    }),
    ({ ohms, amps, minutes }) =>
      isNeat(amps ** 2 * ohms, 2) &&
      [60, 1 / 60].every(unit => isNeat(amps ** 2 * ohms * minutes * unit)),
  );

function heated({ ohms, amps, minutes }: Joint) {
  const seconds = 60 * minutes;
  const load = resistiveLoad({ ohms, amps, seconds });
  const watts = load('watts');
  return {
    load,
    seconds,
    watts,
    setUp: say`端子のねじが緩んで，電線との間に ${ohms} Ω の接触抵抗が生じている。ここに ${amps} A の電流を ${duration(minutes)}流したとき，`,
    powerStep: say`接触部の電力：P = I²R = ${amps}²×${ohms} = ${watts} W`,
    timeStep: say`時間を秒に直す：${minutes}×60 = ${seconds} 秒`,
    powerSlips: (answer: number): Outcome[] => [
      [(answer * 60) / minutes, '流した時間を，1 時間として計算している。'],
      [answer * ohms, '電流だけでなく，抵抗まで 2 乗している。'],
      [answer / ohms, '接触抵抗を掛け忘れている。'],
      [answer * 2, '電線 2 本分の損失の式 2I²R を使っている。接触部は 1 か所である。'],
      [(answer * 2) / amps, '電流を 2 乗せず，2 倍している。'],
    ],
    otherTimes: (answer: number) =>
      misfits(
        answer,
        (_, times) => `${duration(minutes * times)}流したときの値である。`,
        [0.5, 1.5],
      ),
  };
}

function askHeat(givens: Joint): Draft {
  const { load, seconds, watts, setUp, powerStep, timeStep, powerSlips, otherTimes } =
    heated(givens);
  const heat = load('kilojoules');
  return {
    stem: `${setUp}この部分に生じる熱量［kJ］は。${STEADY}`,
    ...numberChoices(
      [heat, say`${watts} W の発熱が ${seconds} 秒続いたときの熱量である。`],
      [
        ...powerSlips(heat),
        [watts, '1 秒当たりの発熱［W］の値で，時間を掛けていない。'],
        [1000 * load('kilowattHours'), '秒でなく時間を掛けた，電力量［W・h］の値である。'],
        ...otherTimes(heat),
      ],
    ),
    point: '接触抵抗も抵抗なので，電流が流れると毎秒 I²R［J］の熱を出す。',
    working: [
      powerStep,
      timeStep,
      say`熱量：Q = Pt = ${watts}×${seconds} = ${heat * 1000} J`,
      say`kJ に直す：{${heat * 1000}}/{${1000}} = ${heat} kJ`,
    ],
    ...TAUGHT,
  };
}

function askEnergy(givens: Joint): Draft {
  const { load, watts, setUp, powerStep, powerSlips, otherTimes } = heated(givens);
  const wattHours = 1000 * load('kilowattHours');
  return {
    stem: `${setUp}この部分で熱として失われる電力量［W・h］は。${STEADY}`,
    ...numberChoices(
      [wattHours, say`${watts} W の損失が ${duration(givens.minutes)}続いたときの電力量である。`],
      [
        [load('kilojoules'), '熱量を kJ で表した値である。'],
        ...powerSlips(wattHours),
        ...otherTimes(wattHours),
      ],
    ),
    point: '電力量［W・h］は，接触部の電力 I²R［W］に時間［h］を掛けて求める。',
    working: [powerStep, say`W = Pt = ${watts}×{${givens.minutes}}/{60} = ${wattHours} W・h`],
    ...TAUGHT,
    remember: 'J なら秒，W・h なら時間を掛ける。',
  };
}

function askResistance(givens: Joint): Draft {
  const { ohms, amps, minutes } = givens;
  const { load, seconds, watts, timeStep } = heated(givens);
  const heat = load('kilojoules');
  return {
    stem: say`${amps} A の電流が流れている電線の接続部から，${duration(minutes)}で ${heat} kJ の熱が出た。この接続部の接触抵抗［Ω］は。${STEADY}`,
    ...numberChoices(
      [ohms, say`1 秒当たりの発熱 ${watts} W を，電流の 2 乗で割った値である。`],
      [
        [heat / amps ** 2, '熱量［kJ］の値を，そのまま電力［W］としている。'],
        [(ohms * minutes) / 60, '流した時間を，1 時間として計算している。'],
        [ohms / 2, '電線 2 本分の損失の式 2I²R を使っている。接続部は 1 か所である。'],
        [(ohms * amps) / 2, '電流を 2 乗せず，2 倍して割っている。'],
        ...misfits(
          ohms,
          (_, times) => say`この抵抗なら，熱量は ${heat * times} kJ になるはずである。`,
          [2, 3, 0.4],
        ),
      ],
    ),
    point: '熱量を秒数で割って電力に戻し，P = I²R から抵抗を求める。',
    working: [
      timeStep,
      say`P = {Q}/{t} = {${heat * 1000}}/{${seconds}} = ${watts} W`,
      say`R = {P}/{I²} = {${watts}}/{${amps}²} = ${ohms} Ω`,
    ],
    ...TAUGHT,
  };
}

const SECONDS_IN = { 秒: 1, 分: 60, 時間: 3600 };
const TIME_UNITS = ['秒', '分', '時間'] as const;

const formula = defineTemplate({
  id: 'contact-heat-formula',
  skill,
  givens: v.object({ time: v.picklist(TIME_UNITS), kilo: v.boolean(), firstSlip }),
  roll: random => ({
    time: random.pick(TIME_UNITS),
    kilo: random.chance(0.6),
    firstSlip: random.int(0, 4),
  }),
  ask({ time, kilo, firstSlip: first }) {
    const factorOf = (unit: typeof time) => (unit === '秒' ? '' : say`${SECONDS_IN[unit]}`);
    const factor = factorOf(time);
    const equation = { left: ['Q'], right: [factor, 'I²', 'r', 't'], tens: kilo ? -3 : 0 };
    const flaws = [
      { written: { 'I²': 'I' }, reason: '電流を 2 乗していない。' },
      ...TIME_UNITS.filter(unit => unit !== time).map(unit => ({
        written: { [factor]: factorOf(unit) },
        reason: `t の単位が「${unit}」のときの式である。`,
      })),
      { written: { 'I²': 'I', r: 'r²' }, reason: '2 乗するのは，抵抗でなく電流である。' },
      { crossed: ['r'], reason: '抵抗を掛けるところで，割っている。' },
    ];
    const reason = '電力 I²r［W］に，秒で表した時間を掛けた式である。';
    return {
      stem: `接触抵抗 r［Ω］の接続部に，I［A］の電流を t［${time}］だけ流した。この接続部に生じる熱量［${kilo ? 'kJ' : 'J'}］を表す式は。`,
      ...rearrangements('Q', { ...equation, reason }, flaws, first),
      point: '熱量［J］は，電力［W］×時間［秒］である。',
      working: [
        `接続部の電力は I²r［W］，時間は ${factor}t 秒。`,
        `${kilo ? '掛けてから kJ に直すと' : '掛けると'} Q = ${solvedFor('Q', equation)}`,
      ],
      ...TAUGHT,
    };
  },
});

export const contacts = [
  ...[
    { id: 'contact-heat', ask: askHeat },
    { id: 'contact-energy', ask: askEnergy },
    { id: 'contact-resistance', ask: askResistance },
  ].map(template => defineTemplate({ ...template, skill, givens: joint, roll: rollJoint })),
  formula,
];
