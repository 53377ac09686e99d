import * as v from 'valibot';
import {
  BASE_AMPACITY,
  conductorName,
  deratedAmpacity,
  DERATING_BANDS,
  deratingBand,
  isStranded,
  sizeNumber,
} from '../../../electrical/distribution';
import type { ConductorSize } from '../../../electrical/distribution';
import type { Draft } from '../../draft';
import { numericOptions } from '../../numeric';
import type { Outcome } from '../../numeric';
import { defineTemplate } from '../../template';
import { positive } from '../shared/givens';
import { SOURCES } from '../shared/sources';
import { framed, gridSketch } from './figures/grid';
import { amps, conductorSize, wholeCount } from './quantities';
import {
  ampacityTable,
  bandName,
  factorText,
  sizeHeading,
  SOLID_SIZES,
  STRANDED_SIZES,
} from './tables';
import { thinnestAdequate } from './thinnest';

const skill = 'ampacity-derating';

const IV = '600 V ビニル絶縁電線（軟銅線）';
const CONDUITS = {
  steel: '金属管',
  pf: '合成樹脂製可とう電線管（PF 管）',
  ve: '硬質ポリ塩化ビニル電線管（VE 管）',
};
const CABLES = { vvf: '平形（VVF）', vvr: '丸形（VVR）' };
const ASKED_SIZES: ConductorSize[] = ['1.6mm', '2.0mm', '2.6mm', '3.5mm2', '5.5mm2', '8mm2'];
const MOST_WIRES = 8;

/** Nearer than this, two choices could pass for roundings of one value. */
const LEAST_GAP_A = 3;
/** The shares of the key between which a number still looks like some wire's allowable current. */
const [LEAST_SHARE, MOST_SHARE] = [0.55, 2.3];

const conduit = v.picklist(['steel', 'pf', 've']);

const familyOf = (size: ConductorSize) => (isStranded(size) ? STRANDED_SIZES : SOLID_SIZES);

const conditions = (factor: number) =>
  `ただし，電流減少係数は ${factorText(factor)}，周囲温度は 30 ℃以下とする。`;

const baseStep = (size: ConductorSize) =>
  `${conductorName(size)} のもとの許容電流は ${amps(BASE_AMPACITY[size])}`;

const product = (size: ConductorSize, factor: number) =>
  `${BASE_AMPACITY[size]} × ${factorText(factor)} = ${amps(BASE_AMPACITY[size] * factor)}`;

/** The other sizes, with the one most easily mistaken for this first. */
function mistakenFor(size: ConductorSize) {
  const gap = (other: ConductorSize) => Math.abs(BASE_AMPACITY[other] - BASE_AMPACITY[size]);
  return familyOf(size)
    .filter(other => other !== size)
    .sort((a, b) => gap(a) - gap(b));
}

function baseTable(size: ConductorSize) {
  const sizes = familyOf(size);
  const stressed = (_: number, column: number) => sizes[column - 1] === size;
  return {
    explanationFigure: framed(gridSketch({ ...ampacityTable(sizes), stressed })),
    source: SOURCES.ampacity,
  };
}

const spacedAround = (keyA: number, slips: Outcome[]) =>
  slips
    .filter(([slip]) => slip >= keyA * LEAST_SHARE && slip <= keyA * MOST_SHARE)
    .reduce<Outcome[]>((kept, slip) => {
      const taken = [keyA, ...kept.map(([other]) => other)];
      return taken.every(other => Math.abs(slip[0] - other) >= LEAST_GAP_A)
        ? [...kept, slip]
        : kept;
    }, []);

function askDerated(asked: string, size: ConductorSize, wires: number): Draft {
  const { factor } = deratingBand(wires);
  const [baseA, keyA] = [BASE_AMPACITY[size], deratedAmpacity(size, factor)];
  const slips: Outcome[] = [
    [baseA, '電流減少係数を掛ける前の許容電流である。'],
    ...mistakenFor(size).map((other): Outcome => [
      deratedAmpacity(other, factor),
      `${conductorName(other)} の ${amps(BASE_AMPACITY[other])} と取り違えて，係数を掛けた値である。`,
    ]),
    [deratedAmpacity(size, factor ** 2), '電流減少係数を 2 回掛けた値である。'],
    ...DERATING_BANDS.filter(({ least }) => least <= MOST_WIRES).map((band): Outcome => [
      deratedAmpacity(size, band.factor),
      `示された係数でなく，${bandName(band)}のときの ${factorText(band.factor)} を掛けた値である。`,
    ]),
  ];
  return {
    stem: `${asked}の許容電流［A］は。\n${conditions(factor)}`,
    ...numericOptions(
      [keyA, `${conductorName(size)} の ${amps(baseA)} に，電流減少係数を掛けた値である。`],
      spacedAround(keyA, slips),
    ),
    point: '電線をまとめて収めると熱がこもるので，もとの許容電流に電流減少係数を掛ける。',
    working: [
      baseStep(size),
      `係数を掛けて ${product(size, factor)}`,
      `小数第 1 位を 7 捨 8 入（7 以下は切捨て）して ${amps(keyA)}`,
    ],
    remember: '係数は問題に書かれるが，もとの許容電流は書かれない。太さごとの値を表で暗記する。',
    ...baseTable(size),
    source: SOURCES.derated,
  };
}

export const ampacityTemplates = [
  defineTemplate({
    id: 'conduit-ampacity',
    skill,
    givens: v.object({ conduit, size: conductorSize, wires: wholeCount }),
    roll: random => ({
      conduit: random.pick(conduit.options),
      size: random.pick(ASKED_SIZES),
      wires: random.pick([2, 3, 4, 4, 5, 6, 7, MOST_WIRES]),
    }),
    ask: ({ size, wires, ...run }) =>
      askDerated(
        `屋内の${CONDUITS[run.conduit]}に，${conductorName(size)} の ${IV}を ${wires} 本まとめて通した。それぞれの電線`,
        size,
        wires,
      ),
  }),
  defineTemplate({
    id: 'cable-ampacity',
    skill,
    givens: v.object({
      cable: v.picklist(['vvf', 'vvr']),
      size: conductorSize,
      cores: v.picklist([2, 3]),
    }),
    roll(random) {
      const size = random.pick(ASKED_SIZES);
      const cable = isStranded(size) ? 'vvr' : random.pick(['vvf', 'vvr'] as const);
      return { cable, size, cores: random.pick([2, 3] as const) };
    },
    ask: ({ cable, size, cores }) =>
      askDerated(
        `屋内配線に，600 V ビニル絶縁ビニルシースケーブル${CABLES[cable]}を使う。心線は${conductorName(size)} の軟銅線で，${cores} 心である。心線 1 本`,
        size,
        cores,
      ),
  }),
  defineTemplate({
    id: 'conduit-thinnest-wire',
    skill,
    givens: v.object({ conduit, wires: wholeCount, leastA: positive, stranded: v.boolean() }),
    roll(random) {
      const [size, wires] = [random.pick([...ASKED_SIZES, '14mm2'] as const), random.int(2, 7)];
      const leastA = deratedAmpacity(size, deratingBand(wires).factor) - random.int(1, 2);
      return { conduit: random.pick(conduit.options), wires, leastA, stranded: isStranded(size) };
    },
    ask({ wires, leastA, stranded, ...run }) {
      const { factor } = deratingBand(wires);
      const sizes = (stranded ? STRANDED_SIZES : SOLID_SIZES).slice(-4);
      const { thinnest, tried, options } = thinnestAdequate(
        sizes.map(size => ({
          size,
          text: sizeNumber(size),
          finding: `管内では ${product(size, factor)} で`,
          adequate: deratedAmpacity(size, factor) >= leastA,
        })),
      );
      return {
        stem: `同じ太さの ${IV}${wires} 本を，1 本の${CONDUITS[run.conduit]}に通す。各電線の許容電流を ${amps(leastA)} 以上にできる，最も細い電線の${sizeHeading(sizes)}は。\n${conditions(factor)}`,
        ...options,
        point: 'もとの許容電流に電流減少係数を掛けてから，必要な電流と比べる。',
        working: tried.flatMap(({ size, adequate }) => [
          baseStep(size),
          `管内では ${product(size, factor)} で，${amps(leastA)} ${adequate ? '以上になる' : 'に足りない'}。`,
        ]),
        remember: '管に収めると熱がこもり，流せる電流は減る。表の値のまま選ばない。',
        ...baseTable(thinnest.size),
      };
    },
  }),
  defineTemplate({
    id: 'base-ampacity',
    skill,
    givens: v.object({ size: conductorSize }),
    roll: random => ({ size: random.pick(ASKED_SIZES) }),
    ask({ size }) {
      const outcome = (one: ConductorSize): Outcome => [
        BASE_AMPACITY[one],
        `${conductorName(one)} の許容電流である。`,
      ];
      return {
        stem: `${conductorName(size)} の ${IV}を，管に収めず，がいし引き工事で施設する。この電線の許容電流［A］は。\nただし，周囲温度は 30 ℃以下とする。`,
        ...numericOptions(outcome(size), mistakenFor(size).map(outcome)),
        point: '管に収めない電線には，電流減少係数を掛けない。',
        working: [`${conductorName(size)} の許容電流は，表の値のまま ${amps(BASE_AMPACITY[size])}`],
        remember: 'この表が，許容電流の計算の出発点になる。',
        ...baseTable(size),
      };
    },
  }),
];
