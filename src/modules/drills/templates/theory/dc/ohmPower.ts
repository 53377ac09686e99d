import * as v from 'valibot';
import { resistiveLoad } from '../../../../electrical/theory';
import type { DcQuantity } from '../../../../electrical/theory';
import { keysOf } from '../../../../lists';
import type { Random } from '../../../../random';
import type { Outcome } from '../../../numeric';
import { defineTemplate } from '../../../template';
import { positive } from '../../shared/givens';
import { about, isNeat, QUANTITIES, say } from '../../shared/wording';
import { formulaChoices, misfits, numberChoices, startingAt } from '../choices';
import type { Formula } from '../choices';
import { firstSlip, until } from '../givens';
import { corruptions, formulaFor, othersThan, valueOf, written } from './ohmFormulas';

const skill = 'ohm-power-formulas';
const quantity = v.picklist(keysOf(QUANTITIES));

/** The law that links the other three quantities, by the one that it leaves out. */
const LAW_WITHOUT = {
  watts: 'オームの法則 V = IR',
  ohms: '電力の式 P = VI',
  volts: 'P = VI に V = IR を入れた P = I²R',
  amps: 'P = VI に I = {V}/{R} を入れた P = {V²}/{R}',
};

const TAUGHT = {
  remember: 'V = IR と P = VI の 2 つから，P = I²R も P = {V²}/{R} も作れる。',
  source: 'オームの法則，ジュールの法則',
};

function rollAsking(random: Random) {
  const asked = random.pick(keysOf(QUANTITIES));
  return { asked, without: random.pick(othersThan(asked)) };
}

const equation = (asked: DcQuantity, without: DcQuantity) =>
  `${QUANTITIES[asked].symbol} = ${written(formulaFor(asked, without))}`;

const fromTwoValues = defineTemplate({
  id: 'ohm-power-value',
  skill,
  givens: v.object({ asked: quantity, without: quantity, volts: positive, amps: positive }),
  roll: random =>
    until(
      () => ({
        ...rollAsking(random),
        volts: random.pick([12, 24, 40, 60, 100, 100, 200, 200]),
        amps: random.pick([2, 3, 4, 5, 8, 20]),
      }),
      ({ volts, amps }) => Number.isInteger(volts / amps) && volts / amps !== amps,
    ),
  ask({ asked, without, volts, amps }) {
    const load = resistiveLoad({ volts, amps });
    const formula = formulaFor(asked, without);
    const { name, unit } = QUANTITIES[asked];
    const inNumbers = (one: DcQuantity) => say`${load(one)}`;
    const givens = formula.map(
      ([one]) => say`${QUANTITIES[one].name}が ${load(one)} ${QUANTITIES[one].unit}`,
    );
    const result = say`${written(formula, inNumbers)} = ${load(asked)} ${unit}`;
    const slips = corruptions(formula).map((wrong): Outcome => [
      valueOf(wrong.formula, load),
      `${written(wrong.formula)} の値で，${wrong.fault}。`,
    ]);
    const [kept = without, upset = without] = formula.map(([one]) => one);
    const refute = (value: number) => {
      const found = resistiveLoad({ [asked]: value, [kept]: load(kept) })(upset);
      return `${givens[0]} でこの値なら，${QUANTITIES[upset].name}は${about(found)} ${QUANTITIES[upset].unit} になるはずである。`;
    };
    return {
      stem: `直流電源につないだ電熱線の${givens.join('，')} である。この電熱線の${name}［${unit}］は。`,
      ...numberChoices(
        [load(asked), `${equation(asked, without)} に数値を入れた値である。`],
        [...slips, ...misfits(load(asked), refute)],
      ),
      point: `わかっている 2 つの量と${name}を結ぶ式を選ぶ。`,
      working: [`${LAW_WITHOUT[without]} を使う。`, `${equation(asked, without)} = ${result}`],
      ...TAUGHT,
    };
  },
});

const amongFormulas = defineTemplate({
  id: 'ohm-power-formula',
  skill,
  givens: v.object({ asked: quantity, without: quantity, negative: v.boolean(), firstSlip }),
  roll: random => ({
    ...rollAsking(random),
    negative: random.chance(0.5),
    firstSlip: random.int(0, 4),
  }),
  ask({ asked, without, negative, firstSlip: first }) {
    const right = (left: DcQuantity): Formula => [
      written(formulaFor(asked, left)),
      `${LAW_WITHOUT[left]} のとおりで，成り立つ。`,
    ];
    const wrong = (left: DcQuantity, offset = 0) =>
      startingAt(first + offset, corruptions(formulaFor(asked, left)))
        .slice(0, 1)
        .map((one): Formula => [
          written(one.formula),
          `${one.fault}。正しくは ${equation(asked, left)} である。`,
        ]);
    const others = othersThan(asked);
    const [flawed] = wrong(without);
    const { name, symbol, unit } = QUANTITIES[asked];
    return {
      stem: `R［Ω］の抵抗に V［V］の電圧を加えたところ，I［A］の電流が流れて P［W］の電力を消費した。${name} ${symbol}［${unit}］を表す式として，${negative ? '誤っている' : '正しい'}ものは。`,
      ...(negative && flawed
        ? formulaChoices(flawed, others.map(right))
        : formulaChoices(right(without), others.flatMap(wrong))),
      point: `${name}を表す式は，使う 2 つの量の組合せごとに 3 通りある。`,
      working: others.map(
        left => `${QUANTITIES[left].symbol} を使わない式：${equation(asked, left)}`,
      ),
      ...TAUGHT,
    };
  },
});

const offRating = defineTemplate({
  id: 'heater-off-rating',
  skill,
  givens: v.object({ ratedVolts: positive, ratedWatts: positive, volts: positive }),
  roll(random) {
    const ratedVolts = random.pick([100, 200]);
    const volts = (ratedVolts * random.pick([50, 80, 90])) / 100;
    return until(
      () => ({ ratedVolts, volts, ratedWatts: random.pick([200, 400, 500, 800, 1000, 2000]) }),
      ({ ratedWatts }) => isNeat(ratedVolts ** 2 / ratedWatts, 2),
    );
  },
  ask({ ratedVolts, ratedWatts, volts }) {
    const ohms = resistiveLoad({ volts: ratedVolts, watts: ratedWatts })('ohms');
    const watts = resistiveLoad({ volts, ohms })('watts');
    const ratio = volts / ratedVolts;
    return {
      stem: say`定格電圧 ${ratedVolts} V，定格消費電力 ${ratedWatts} W の電熱器を ${volts} V で使用したときの消費電力［W］は。\nただし，電熱器の抵抗は一定とする。`,
      ...numberChoices(
        [watts, say`電圧が ${ratio} 倍なので，電力はその 2 乗の ${ratio ** 2} 倍になる。`],
        [
          [ratedWatts * ratio, '電力が電圧に比例するとした値である。電流も一緒に減る。'],
          [ratedWatts, '定格消費電力は，定格電圧を加えたときだけの値である。'],
          ratio < 0.9 && [ratedWatts - watts, '定格のときから減った分の電力である。'],
          [watts * ratio, '電圧の比を 3 回掛けている。'],
          [ratedWatts / ratio, '電力が電圧に反比例するとした値である。'],
        ],
      ),
      point: '電圧が変わっても変わらないのは抵抗なので，まず定格から抵抗を求める。',
      working: [
        say`R = {V²}/{P} = {${ratedVolts}²}/{${ratedWatts}} = ${ohms} Ω`,
        say`P = {V²}/{R} = {${volts}²}/{${ohms}} = ${watts} W`,
      ],
      ...TAUGHT,
      remember: '抵抗が同じなら，電力は電圧の 2 乗に比例する。',
    };
  },
});

export const ohmPower = [fromTwoValues, amongFormulas, offRating];
