import * as v from 'valibot';
import { cordOfSize, CORDS, resistiveLoad, thinnestCordFor } from '../../../electrical';
import type { Cord } from '../../../electrical';
import { numericOptions } from '../../numeric';
import type { Outcome } from '../../numeric';
import { defineTemplate } from '../../template';
import { pickedBy } from '../shared/pickedBy';
import { say } from '../shared/wording';
import { barChart } from './figures';

const SKILL = 'cord-ampacity';
const HOUSE_VOLTS = 100;
const HOUSE_SIZES = [0.75, 1.25, 2];
const PROVISO = 'ただし，コードの絶縁物は天然ゴム混合物で，周囲温度は 30 ℃ 以下とする。';

export const cordSize = ({ mm2 }: Cord) => (Number.isInteger(mm2) ? mm2.toFixed(1) : `${mm2}`);
export const wattsAt100V = ({ amps }: Cord) => resistiveLoad({ volts: HOUSE_VOLTS, amps })('watts');

const ampsOf = (watts: number, volts = HOUSE_VOLTS) => resistiveLoad({ watts, volts })('amps');
const ampacity = (cord: Cord) => `${cordSize(cord)} mm² のコードの許容電流は ${cord.amps} A`;

const capacitySteps = (cord: Cord) => [
  `${ampacity(cord)}。`,
  say`電熱器の力率は 100 % なので，使える電力は ${HOUSE_VOLTS} × ${cord.amps} = ${wattsAt100V(cord)} W まで。`,
];

const teaching = (asked: Cord) => ({
  remember: '0.75，1.25，2.0 mm² の順に 7，12，17 A。5 A ずつ増える。',
  explanationFigure: barChart(
    'コードの許容電流',
    CORDS.map(cord => ({
      name: `${cordSize(cord)} mm²`,
      text: `${cord.amps} A`,
      value: cord.amps,
      stressed: cord === asked,
    })),
  ),
  source: '関東電気保安協会「コード類の許容電流」',
});

const thinnestCord = defineTemplate({
  id: 'thinnest-cord',
  skill: SKILL,
  givens: v.object({ volts: v.picklist([100, 200]), watts: v.number() }),
  roll(random) {
    const amps = random.int(3, 20);
    const volts = amps > 15 ? 200 : random.pick([100, 100, 200] as const);
    return { volts, watts: volts * amps };
  },
  ask({ volts, watts }) {
    const amps = ampsOf(watts, volts);
    const thinnest = thinnestCordFor(amps);
    const judged = (cord: Cord) => {
      if (cord === thinnest) return say`${amps} A を流せる最も細いコードである`;
      return cord.amps < amps ? say`${amps} A には足りない` : '使えるが最小ではない';
    };
    const { options } = pickedBy(
      CORDS,
      cord => cord === thinnest,
      cord => ({
        text: cordSize(cord),
        rank: cord.mm2,
        reason: `許容電流は ${cord.amps} A で，${judged(cord)}。`,
      }),
    );
    return {
      stem: say`単相 ${volts} V，定格消費電力 ${watts} W の電熱器のゴムコードを取り替える。この電熱器の電流を流せるコードの公称断面積の最小値［mm²］は。\n${PROVISO}`,
      ...options,
      point: '器具の電流を求め，許容電流がそれ以上になる最も細いコードを選ぶ。',
      working: [
        '電熱器の力率は 100 % なので，電流は消費電力を電圧で割って求める。',
        say`I = {P}/{V} = {${watts}}/{${volts}} = ${amps} A`,
        say`許容電流が ${amps} A 以上のコードのうち，最も細いのは ${cordSize(thinnest)} mm²（${thinnest.amps} A）である。`,
      ],
      ...teaching(thinnest),
    };
  },
});

const HEATERS = [
  { watts: 300, name: '電気こたつ' },
  { watts: 500, name: '電気炊飯器' },
  { watts: 650, name: '電気こんろ' },
  { watts: 800, name: '電気ストーブ' },
  { watts: 950, name: 'トースタ' },
  { watts: 1100, name: '電気アイロン' },
  { watts: 1300, name: 'ホットプレート' },
  { watts: 1450, name: '電気ケトル' },
  { watts: 1800, name: '業務用オーブン' },
  { watts: 1900, name: '業務用湯沸器' },
];

const largestHeater = defineTemplate({
  id: 'largest-heater-on-cord',
  skill: SKILL,
  givens: v.object({
    mm2: v.number(),
    heaters: v.pipe(v.array(v.object({ watts: v.number(), name: v.string() })), v.length(4)),
  }),
  roll(random) {
    const mm2 = random.pick(HOUSE_SIZES);
    const firstOver = HEATERS.findIndex(({ watts }) => watts > wattsAt100V(cordOfSize(mm2)));
    const nearest = HEATERS.slice(firstOver - 1, firstOver + 1);
    const others = HEATERS.filter(heater => !nearest.includes(heater));
    return { mm2, heaters: [...nearest, ...random.sample(others, 2)] };
  },
  ask({ mm2, heaters }) {
    const cord = cordOfSize(mm2);
    const most = wattsAt100V(cord);
    const largest = Math.max(...heaters.map(({ watts }) => watts).filter(watts => watts <= most));
    const judged = (watts: number) => {
      if (watts > most) return `許容電流 ${cord.amps} A を超える`;
      return watts === largest ? '使えるもののうち最も大きい' : '使えるが最大ではない';
    };
    const { options } = pickedBy(
      heaters,
      ({ watts }) => watts === largest,
      ({ watts, name }) => ({
        text: say`${name}（${watts} W）`,
        rank: watts,
        reason: say`電流は ${ampsOf(watts)} A で，${judged(watts)}。`,
      }),
    );
    return {
      stem: `次の 100 V 用の電熱器のうち，公称断面積 ${cordSize(cord)} mm² のゴムコードの許容電流を超えない範囲で，消費電力が最大のものは。\n${PROVISO}`,
      ...options,
      point: say`このコードで使えるのは，${most} W までの電熱器である。`,
      working: capacitySteps(cord),
      ...teaching(cord),
    };
  },
});

const sparePower = defineTemplate({
  id: 'spare-power-on-cord',
  skill: SKILL,
  givens: v.object({ mm2: v.number(), usedWatts: v.number() }),
  roll(random) {
    const mm2 = random.pick(HOUSE_SIZES);
    return { mm2, usedWatts: 100 * random.int(2, cordOfSize(mm2).amps - 2) };
  },
  ask({ mm2, usedWatts }) {
    const cord = cordOfSize(mm2);
    const spareOn = (one: Cord) => wattsAt100V(one) - usedWatts;
    const slips: Outcome[] = [
      [wattsAt100V(cord), '使用中の電熱器の分を引いていない。'],
      ...CORDS.map((one): Outcome => [spareOn(one), `許容電流を ${one.amps} A としている。`]),
      [usedWatts, '追加できる分ではなく，使用中の電熱器の電力である。'],
      [spareOn(cord) / 2, '心線が 2 本でも，使える電力は半分にならない。'],
    ];
    return {
      stem: say`公称断面積 ${cordSize(cord)} mm² のゴムコードを通して，100 V，${usedWatts} W の電熱器を使っている。コードの許容電流だけから判断して，同じコードに追加できる電熱器の消費電力の最大値［W］は。\n${PROVISO}`,
      ...numericOptions(
        [spareOn(cord), `合計の電流が，ちょうど許容電流の ${cord.amps} A になる。`],
        slips.filter(([watts]) => watts > 0),
      ),
      point: 'コードには，つないだ器具の電流の合計が流れる。',
      working: [
        ...capacitySteps(cord),
        say`残りは ${wattsAt100V(cord)} − ${usedWatts} = ${spareOn(cord)} W。`,
      ],
      ...teaching(cord),
    };
  },
});

export const cordTemplates = [thinnestCord, largestHeater, sparePower];
