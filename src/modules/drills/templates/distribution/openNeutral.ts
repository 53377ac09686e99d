import * as v from 'valibot';
import { openNeutral } from '../../../electrical/distribution';
import type { BothSides } from '../../../electrical/distribution';
import type { Random } from '../../../random';
import { num } from '../../../text';
import type { Draft } from '../../draft';
import { numericOptions } from '../../numeric';
import { defineTemplate } from '../../template';
import { positive } from '../shared/givens';
import { SOURCES } from '../shared/sources';
import { framed } from './figures/grid';
import { LOAD_NAMES, threeWireSketch } from './figures/threeWire';
import { bothSides, isMultiple, ohms, volts, watts } from './quantities';

const skill = 'open-neutral-voltage';
const RATED_V = 100;

const load = v.picklist(['A', 'B']);

interface Circuit {
  halfSupplyV: number;
  loadsOhm: BothSides;
  /** Where the loads are given by their rated power. */
  loadsW?: BothSides;
}

const ratedOhm = (ratedW: number) => RATED_V ** 2 / ratedW;

const byRating = (loadsW: BothSides): Circuit => ({
  halfSupplyV: RATED_V,
  loadsOhm: [ratedOhm(loadsW[0]), ratedOhm(loadsW[1])],
  loadsW,
});

function asking({ halfSupplyV, loadsOhm, loadsW }: Circuit, wanted: string, sides: (0 | 1)[]) {
  const outerV = 2 * halfSupplyV;
  const shares = openNeutral(outerV, loadsOhm).volts;
  const seriesOhm = loadsOhm[0] + loadsOhm[1];
  const loads = loadsW ? loadsW.map(watts) : loadsOhm.map(ohms);
  const labels = { loads, halfSupply: volts(halfSupplyV), broken: true };
  const rated = loadsW ? `図の消費電力は ${volts(RATED_V)} での値で，` : '';
  const ohmSteps = (loadsW ?? []).map(
    (ratedW, at) =>
      `${LOAD_NAMES[at]} の抵抗は ${RATED_V}² ÷ ${num(ratedW)} = ${ohms(ratedOhm(ratedW))}`,
  );
  const shareStep = (side: 0 | 1) =>
    `${LOAD_NAMES[side]} の電圧は ${num(outerV)} × {${num(loadsOhm[side])}}/{${num(seriesOhm)}} ${isMultiple(shares[side], 1) ? '=' : '≒'} ${num(shares[side], 0)} V`;
  const foundVolts = shares.map(share => `${num(share, 0)} V`);
  return {
    stem: `抵抗負荷 A，B を使用中の単相 3 線式の配線で，図の×印の箇所で中性線が切れた。${wanted}は。\nただし，${rated}電源の電圧と負荷の抵抗は断線後も変わらず，電線の抵抗は無視できるものとする。`,
    figure: framed(threeWireSketch(labels)),
    point: `中性線が切れると 2 つの負荷は直列になり，${volts(outerV)} を抵抗の比で分け合う。`,
    working: [
      ...ohmSteps,
      `直列の合成抵抗は ${loadsOhm.map(one => num(one)).join(' + ')} = ${ohms(seriesOhm)}`,
      ...sides.map(shareStep),
    ],
    remember: '抵抗の大きい側，つまり消費電力の小さい側に，高い電圧が加わる。',
    explanationFigure: framed(
      threeWireSketch({ ...labels, loads: loadsOhm.map(ohms), foundVolts }),
    ),
    source: SOURCES.ohm,
  };
}

function askVoltage(circuit: Circuit, name: v.InferOutput<typeof load>): Draft {
  const { halfSupplyV, loadsOhm } = circuit;
  const [side, outerV] = [name === 'A' ? 0 : 1, 2 * halfSupplyV] as const;
  const share = openNeutral(outerV, loadsOhm).volts[side];
  return {
    ...asking(circuit, `このとき${LOAD_NAMES[side]} に加わる電圧［V］`, [side]),
    ...numericOptions(
      [share, `${volts(outerV)} を，抵抗に比例して分けた値である。`],
      [
        [outerV - share, 'もう一方の負荷の電圧である。電圧は抵抗の大きい側ほど高い。'],
        [halfSupplyV, '断線する前の電圧である。負荷が等しくなければ，断線で電圧は変わる。'],
        [outerV, '2 つの負荷の電圧の合計である。'],
        share > halfSupplyV
          ? [
              share / 2,
              `${volts(outerV)} ではなく，${volts(halfSupplyV)} を抵抗の比で分けた値である。`,
            ]
          : [0, '中性線が切れても，外側の 2 本を通って電流は流れ続ける。'],
      ],
      0,
    ),
  };
}

function unequalPair(random: Random, pairs: readonly BothSides[]): [number, number] {
  const [first, second] = random.pick(pairs);
  return random.chance(0.5) ? [first, second] : [second, first];
}

const rollRatings = (random: Random) =>
  unequalPair(random, [
    [100, 400],
    [200, 400],
    [200, 800],
    [200, 1000],
    [250, 500],
    [250, 1000],
    [500, 1000],
    [500, 2000],
  ]);

export const openNeutralTemplates = [
  defineTemplate({
    id: 'open-neutral-by-resistance',
    skill,
    givens: v.object({ halfSupplyV: positive, loadsOhm: bothSides, load }),
    roll(random) {
      const halfSupplyV = random.pick([100, 100, 105]);
      const sizes = [10, 15, 20, 25, 30, 40, 50, 60, 80];
      const pairs = sizes
        .flatMap((first, at) => sizes.slice(at + 1).map((second): BothSides => [first, second]))
        .filter(pair => isMultiple(openNeutral(2 * halfSupplyV, pair).volts[0], 5));
      return { halfSupplyV, loadsOhm: unequalPair(random, pairs), load: random.pick(load.options) };
    },
    ask: givens => askVoltage(givens, givens.load),
  }),
  defineTemplate({
    id: 'open-neutral-by-rating',
    skill,
    givens: v.object({ loadsW: bothSides, load }),
    roll: random => ({ loadsW: rollRatings(random), load: random.pick(load.options) }),
    ask: givens => askVoltage(byRating(givens.loadsW), givens.load),
  }),
  defineTemplate({
    id: 'open-neutral-effect',
    skill,
    givens: v.object({
      loadsW: v.pipe(
        bothSides,
        v.check(([first, second]) => first !== second, 'the loads must differ'),
      ),
    }),
    roll: random => ({ loadsW: rollRatings(random) }),
    ask({ loadsW }) {
      const circuit = byRating(loadsW);
      const [firstV] = openNeutral(2 * RATED_V, circuit.loadsOhm).volts;
      const [rises, falls] = firstV > RATED_V ? LOAD_NAMES : [...LOAD_NAMES].reverse();
      return {
        ...asking(circuit, '負荷に加わる電圧の変化として，正しいもの', [0, 1]),
        key: {
          text: `${rises} は上がり，${falls} は下がる。`,
          reason: `消費電力の小さい${rises} のほうが抵抗が大きく，高い電圧を受け持つ。`,
        },
        wrong: [
          {
            text: `${falls} は上がり，${rises} は下がる。`,
            reason: `消費電力の大きい${falls} は抵抗が小さいので，電圧は下がる。`,
          },
          {
            text: '負荷 A，負荷 B とも，0 V まで下がる。',
            reason: '外側の 2 本がつながっているので，電圧は加わり続ける。',
          },
          {
            text: '負荷 A，負荷 B とも，100 V のまま変わらない。',
            reason: '変わらないのは，2 つの負荷が等しいときだけである。',
          },
        ],
      };
    },
  }),
];
