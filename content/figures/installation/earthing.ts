import { circle, PAPER, path } from '../../../src/modules/drawing';
import { earth, enclosure, letterBox, supplyMark } from '../../../src/modules/drawing/circuit';
import {
  block,
  dimension,
  pointer,
  rule,
  sketch,
  TINTS,
  tube,
  words,
} from '../../../src/modules/drawing/sketch';
import {
  CLASS_D_MOST_V,
  DWELLING_APPLIANCE_LEAST_KW,
  EARTHING_CLASSES,
  EARTHING_EXEMPTIONS,
  LEAKAGE_BREAKER_EXEMPTIONS,
  leakageBreakerExemptionOf,
  LEAST_EARTH_WIRE,
  longestUnearthedM,
  MOISTURES,
  QUICK_TRIP_EARTHING,
} from '../../../src/modules/electrical';
import type { Enclosure, Exemption } from '../../../src/modules/electrical';

const TO_EARTH_HEADS = ['対地電圧 150 V 以下', '対地電圧 150 V 超'];
const TO_EARTH_VOLTS = [100, 200];

const conditions = (head: string, exemptions: readonly Exemption[]) => ({
  head: [head],
  rows: exemptions.map(({ condition }) => [condition]),
});

const lengthsRow = (name: string, run: Omit<Enclosure, 'toEarthV'>) => [
  name,
  ...TO_EARTH_VOLTS.map(toEarthV => longestUnearthedM({ ...run, toEarthV })).map(metres =>
    metres ? `${metres} m 以下` : '省略不可',
  ),
];

function unearthedPipe(y: number, toEarthV: number, name: string) {
  const metres = longestUnearthedM({ method: 'metalConduit', toEarthV, moisture: 'dry' });
  const end = 14 + metres * 39;
  return [
    words([10, y], name, 'right'),
    tube(`M14 ${y + 20}H${end}`, 10, TINTS.steel),
    dimension([14, y + 38], [end, y + 38], `${metres} m 以下`),
  ];
}

const { C, D } = EARTHING_CLASSES;
const QUICK = QUICK_TRIP_EARTHING;

export const tables = {
  earthing_work_limits: {
    head: ['項目', D.name, C.name],
    rows: [
      ['使用電圧', `${CLASS_D_MOST_V} V 以下`, `${CLASS_D_MOST_V} V を超える低圧`],
      ['接地抵抗値', `${D.mostOhms} Ω 以下`, `${C.mostOhms} Ω 以下`],
      [`${QUICK.withinSeconds} 秒以内に遮断`, ...Array(2).fill(`${QUICK.mostOhms} Ω 以下`)],
      ['接地線（軟銅線）', ...Array(2).fill(`直径 ${LEAST_EARTH_WIRE.fixedMm} mm 以上`)],
    ],
  },
  earthing_exemptions: conditions('機器の接地を省略できる場合（どれか一つ）', EARTHING_EXEMPTIONS),
  unearthed_lengths: {
    head: ['接地を省略できる長さ', ...TO_EARTH_HEADS],
    rows: [
      lengthsRow('金属管（乾燥した場所）', { method: 'metalConduit', moisture: 'dry' }),
      lengthsRow('金属管（湿気や水気があり，簡易接触防護措置あり）', {
        method: 'metalConduit',
        moisture: 'damp',
        guarded: true,
      }),
      lengthsRow('金属線ぴ', { method: 'metalRaceway', moisture: 'dry' }),
      lengthsRow('金属可とう電線管', { method: 'flexibleConduit2', moisture: 'dry' }),
      lengthsRow('ライティングダクト（金属部分が露出）', {
        method: 'lightingDuct',
        moisture: 'dry',
      }),
      lengthsRow('金属ダクト', { method: 'metalDuct', moisture: 'dry' }),
    ],
  },
  leakage_breaker_exemptions: conditions(
    '省略できる場合（どれか一つ）',
    LEAKAGE_BREAKER_EXEMPTIONS,
  ),
  leakage_breaker_by_place: {
    head: ['ほかに措置がないとき', ...TO_EARTH_HEADS],
    rows: (['dry', 'damp', 'wet'] as const).map(moisture => [
      MOISTURES[moisture],
      ...TO_EARTH_VOLTS.map(toEarthV =>
        leakageBreakerExemptionOf({ toEarthV, moisture }) ? '省略できる' : '必要',
      ),
    ]),
  },
};

export const figures = {
  fig_unearthed_conduit: sketch(
    '乾燥した場所で接地を省略できる金属管の長さ。対地電圧 150 V 以下は 8 m，それを超えると 4 m',
    166,
    words([170, 14], '乾燥した場所で，D種接地工事を省略できる金属管'),
    unearthedPipe(44, 100, '対地電圧 150 V 以下（単相 100/200 V）'),
    unearthedPipe(112, 200, '対地電圧 150 V 超（三相 200 V）'),
  ),
  fig_class_d_earthing: sketch(
    '電動機の鉄台に施したD種接地工事。接地線の太さと接地抵抗値の限度を示す',
    168,
    block(8, 88, 324, 72, TINTS.soil),
    block(18, 76, 64, 12, TINTS.steel),
    circle(50, 53, 23, { fill: PAPER }),
    words([50, 53], 'M'),
    words([6, 16], `使用電圧 ${CLASS_D_MOST_V} V 以下`, 'right'),
    path('M82 81H104V116', { strokeWidth: 2.4, stroke: '#218347' }),
    earth([104, 116]),
    path('M104 80 116 62', { strokeWidth: 0.8 }),
    rule(
      [116, 54],
      `接地線：直径 ${LEAST_EARTH_WIRE.fixedMm} mm 以上\n移動する機器のコードなどの\n1心なら ${LEAST_EARTH_WIRE.cordCoreMm2} mm² 以上`,
      'right',
    ),
    rule(
      [122, 124],
      `接地抵抗値：${D.mostOhms} Ω 以下\n${QUICK.withinSeconds} 秒以内に遮断する装置が\nあれば ${QUICK.mostOhms} Ω 以下`,
      'right',
    ),
  ),
  fig_dwelling_appliance: sketch(
    '住宅の三相 200 V 機器の専用回路。配線用遮断器と漏電遮断器を経て，機器に直接接続する',
    156,
    supplyMark([30, 72], '3φ3W', '200 V'),
    letterBox([58, 72], [112, 72], 'B'),
    letterBox([112, 72], [170, 72], 'E'),
    path('M170 72H252'),
    block(252, 48, 76, 48, TINTS.resin),
    words([290, 63], '機器'),
    rule([290, 81], `${DWELLING_APPLIANCE_LEAST_KW} kW 以上`),
    pointer([85, 83], [74, 108], '専用の開閉器と\n過電流遮断器', 'below'),
    pointer([141, 61], [124, 36], '漏電遮断器', 'above'),
    enclosure([172, 38], 163, 68),
    words([254, 36], '簡易接触防護措置', 'above'),
    rule([212, 69], '専用の配線', 'above'),
    path('M251 73 238 114', { strokeWidth: 0.8 }),
    rule([238, 114], '直接接続する\n（コンセントは使えない）', 'below'),
  ),
};
