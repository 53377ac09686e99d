import * as v from 'valibot';
import { twoWireDrop, wireOhmOver } from '../../../electrical/distribution';
import { num, roundTo } from '../../../text';
import { numericOptions } from '../../numeric';
import { defineTemplate } from '../../template';
import { positive } from '../shared/givens';
import { SOURCES } from '../shared/sources';
import { framed, gridSketch } from './figures/grid';
import { twoWireSketch } from './figures/twoWire';
import { amps, metres, volts } from './quantities';
import { rollRoute } from './singleLoad';
import { thinnestAdequate } from './thinnest';
import { runCondition } from './wireRun';

const skill = 'drop-single-load';

/** Stranded copper, to two figures so that it multiplies by hand. The question prints it. */
const WIRES = [
  { areaMm2: 3.5, ohmPerKm: 5.2 },
  { areaMm2: 5.5, ohmPerKm: 3.3 },
  { areaMm2: 8, ohmPerKm: 2.3 },
  { areaMm2: 14, ohmPerKm: 1.3 },
  { areaMm2: 22, ohmPerKm: 0.82 },
  { areaMm2: 38, ohmPerKm: 0.49 },
];

const sizing = v.object({
  lengthM: positive,
  loadA: positive,
  mostDropV: positive,
  thinnestMm2: v.picklist([3.5, 5.5, 8]),
});

const offered = ({ lengthM, loadA, mostDropV, thinnestMm2 }: v.InferOutput<typeof sizing>) =>
  WIRES.filter(({ areaMm2 }) => areaMm2 >= thinnestMm2)
    .slice(0, 4)
    .map(({ areaMm2, ohmPerKm }) => {
      const drop = roundTo(twoWireDrop(wireOhmOver(lengthM, ohmPerKm), loadA), 6);
      const finding = `電圧降下は ${volts(drop)} で`;
      return { text: num(areaMm2), ohmPerKm, finding, adequate: drop <= mostDropV };
    });

export const dropLimitTemplates = [
  defineTemplate({
    id: 'route-thinnest-wire',
    skill,
    givens: sizing,
    roll(random) {
      const [lengthM, loadA] = random.pick([
        [25, 20],
        [50, 10],
        [50, 15],
        [50, 20],
        [40, 25],
        [60, 25],
        [75, 20],
        [80, 25],
      ] as const);
      const givens = {
        lengthM,
        loadA,
        mostDropV: random.int(2, 5),
        thinnestMm2: random.pick(sizing.entries.thinnestMm2.options),
      };
      return offered(givens).some(wire => wire.adequate) ? givens : undefined;
    },
    ask(givens) {
      const { lengthM, loadA, mostDropV } = givens;
      const wires = offered(givens);
      const { tried, options } = thinnestAdequate(wires);
      const dropPerOhm = twoWireDrop(wireOhmOver(lengthM, 1), loadA);
      const table = {
        head: ['断面積［mm²］', ...wires.map(wire => wire.text)],
        rows: [['抵抗［Ω/km］', ...wires.map(wire => num(wire.ohmPerKm))]],
      };
      const line = twoWireSketch([{ length: metres(lengthM), load: amps(loadA) }]);
      return {
        stem: `こう長 ${metres(lengthM)} の単相 2 線式の配線で，図の抵抗負荷に ${amps(loadA)} を流す。表の電線のうち，電圧降下を ${volts(mostDropV)} 以下に抑えられる最も細いものの断面積［mm²］は。\nただし，電線 1 線の抵抗は表の値とする。`,
        figure: framed(gridSketch(table, line)),
        ...options,
        point: '電圧降下 2rI が限度に収まる電線のうち，最も細いものを選ぶ。',
        working: [
          `電圧降下は 2 × 表の値 × ${num(lengthM / 1000)} km × ${amps(loadA)} = 表の値 × ${num(dropPerOhm)}`,
          ...tried.map(
            ({ text, ohmPerKm, adequate }) =>
              `${text} mm² は ${num(ohmPerKm)} × ${num(dropPerOhm)} = ${volts(ohmPerKm * dropPerOhm)} で，${volts(mostDropV)} ${adequate ? '以下に収まる' : 'を超える'}。`,
          ),
        ],
        remember: '電線は太いほど抵抗が小さく，電圧降下も小さい。',
        source: SOURCES.ohm,
      };
    },
  }),
  defineTemplate({
    id: 'route-longest',
    skill,
    givens: v.object({ ohmPerKm: positive, loadA: positive, mostDropV: positive }),
    roll(random) {
      const { ohmPerKm, loadA, drop } = rollRoute(random);
      return { ohmPerKm, loadA, mostDropV: Math.round(drop) };
    },
    ask({ ohmPerKm, loadA, mostDropV }) {
      const dropPerMetre = twoWireDrop(wireOhmOver(1, ohmPerKm), loadA);
      const lengthM = mostDropV / dropPerMetre;
      return {
        stem: `図の単相 2 線式の配線で，抵抗負荷に ${amps(loadA)} を流す。電圧降下を ${volts(mostDropV)} 以下に抑えられるこう長 L の最大値［m］は。\n${runCondition({ lengthM, ohmPerKm })}`,
        figure: framed(twoWireSketch([{ length: 'L［m］', load: amps(loadA) }])),
        ...numericOptions(
          [lengthM, `往復の電圧降下がちょうど ${volts(mostDropV)} になるこう長である。`],
          [
            [lengthM * 2, '往復の電線の全長である。こう長はその半分になる。'],
            [lengthM / 2, '往復の分として，2 で 2 回割った値である。'],
            [lengthM / 1.5, '電線 3 本分の 3rI で計算した値である。電線は 2 本である。'],
            [lengthM * 4, '往復の分の 2 で割るところを，2 を掛けた値である。'],
          ],
          0,
        ),
        point: 'こう長 1 m 当たりの電圧降下を求め，限度の電圧をそれで割る。',
        working: [
          `こう長 1 m 当たりの電圧降下は 2 × ${num(wireOhmOver(1, ohmPerKm))} Ω × ${amps(loadA)} = ${volts(dropPerMetre)}`,
          `L = ${num(mostDropV)} ÷ ${num(dropPerMetre)} = ${metres(lengthM)}`,
        ],
        remember: '電圧降下は，こう長にも電流にも比例する。',
        source: SOURCES.ohm,
      };
    },
  }),
];
