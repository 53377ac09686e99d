import { BELL_CIRCUIT } from '../../../electrical';
import { first } from '../../../lists';
import { deviceOf, isA, labelOf, supplyAt } from '../../../plan';
import { numericOptions } from '../../numeric';
import type { Outcome } from '../../numeric';
import { crossedBlanks } from '../shared/crossed';
import { inTenths } from './choices';
import { bellCircuitFigure } from './figures';
import type { Asking, Mix, Posed, Spot } from './onPlan';
import { ofRuns } from './runs';

const { mostV, leastWireMm, currents } = BELL_CIRCUIT;

const UNLICENSED = '36 V は，電気工事士でなくても二次側を配線できる電圧の上限である。';
const INDOOR_WIRE = '1.6 mm は，ふつうの低圧屋内配線の最小の太さである。';
const FIXED_WIRE = '\nただし，ケーブル以外の電線を，造営材に取り付けて施設するものとする。';
const VOLTAGE_RULE = `小勢力回路は，最大使用電圧が ${mostV} V 以下と決められている。`;
const WIRE_RULE = `電圧も電流も小さいので，電線は直径 ${leastWireMm} mm 以上の軟銅線でよい。`;

const volts = (): Posed => ({
  stem: '小勢力回路で，最大使用電圧として認められる上限［V］は。',
  ...numericOptions(
    [mostV, VOLTAGE_RULE],
    [
      [36, UNLICENSED],
      [24, 'リモコン回路などで実際に使う電圧で，上限ではない。'],
      [12, '小勢力回路に使える電圧の一つで，上限ではない。'],
      [100, '変圧器の一次側の電圧である。'],
      [150, '住宅の屋内電路の，対地電圧の上限である。'],
    ],
  ),
  working: [VOLTAGE_RULE, '電圧と電流を小さく抑えるかわりに，細い電線や簡単な工事が認められる。'],
});

const wire = (): Posed => ({
  stem: `小勢力回路の配線に使える軟銅線の，直径の下限［mm］は。${FIXED_WIRE}`,
  ...inTenths(
    [leastWireMm, WIRE_RULE],
    [
      [0.5, '細すぎる。ケーブルでなければ使えない。'],
      [1.6, INDOOR_WIRE],
      [1.2, '小勢力回路を架空で施設するときの，硬銅線の太さである。'],
      [2, '20 A のヒューズで保護する分岐回路の，最小の太さである。'],
    ],
  ),
  working: [WIRE_RULE, '直径 1.6 mm 以上が必要なのは，変圧器より電源側の 100 V の配線である。'],
});

const both = (): Posed => ({
  stem: `小勢力回路の最大使用電圧の上限と，軟銅線の直径の下限の組合せは。${FIXED_WIRE}`,
  ...crossedBlanks(
    { right: mostV, wrong: 36, slip: UNLICENSED },
    { right: leastWireMm, wrong: 1.6, slip: INDOOR_WIRE },
    '電圧も太さも，小勢力回路の限度である。',
    (most, least) => `${most} V，${least} mm`,
  ),
  working: [VOLTAGE_RULE, WIRE_RULE],
});

/** Gives the usual 12, 24 and 48 V from the tops of the three bands. */
const USUAL_SHARE = 0.8;

function current(mix: Mix): Posed {
  const band = first(mix(currents));
  const outcome = ({ upToV, mostA }: typeof band): Outcome => [
    mostA,
    `${upToV} V までの区分の上限である。`,
  ];
  return {
    stem: `小勢力回路の最大使用電圧を ${band.upToV * USUAL_SHARE} V とする。最大使用電流の上限［A］は。`,
    ...numericOptions(outcome(band), [
      ...currents.map(outcome),
      [1, 'どの区分の上限よりも小さい。'],
      [15, 'ふつうのコンセントの定格電流で，小勢力回路には大きすぎる。'],
    ]),
    working: [
      `電流の上限は，${currents.map(({ upToV, mostA }) => `${upToV} V までが ${mostA} A`).join('，')} である。`,
    ],
  };
}

const asking = (asks: string, form: (mix: Mix) => Posed): Asking => ({
  asks,
  pose(mix) {
    const posed = form(mix);
    return {
      ...posed,
      point: 'チャイム用の変圧器から先は小勢力回路で，屋内配線とは別の限度がある。',
      working: [
        '矢印の線を電源側へたどると，円に T の小形変圧器がある。この線はその二次側である。',
        ...posed.working,
      ],
      remember: `小勢力回路は，${mostV} V 以下，直径 ${leastWireMm} mm 以上。`,
      explanationFigure: bellCircuitFigure(),
      source: '電技解釈 第181条',
    };
  },
});

const ringsBell = ({ plan, target }: Spot, to: string) =>
  isA(deviceOf(plan, to), 'bell') && supplyAt(plan, target.id).line === 'bell';

export const bellSupply = ofRuns((spot, run) =>
  ringsBell(spot, run.to) ? [asking('volts', volts), asking('current', current)] : [],
);

export const bellWire = ofRuns((spot, run) => {
  if (!ringsBell(spot, run.to)) return [];
  const blank = /\d/.test(labelOf(spot.plan, run).wire) ? 'label' : undefined;
  return [asking('wire', wire), asking('both', both)].map(one => ({ ...one, blank }));
});
