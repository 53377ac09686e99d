import * as v from 'valibot';
import { neutralCurrent, threeWireDrops, twoWireDrop } from '../../../electrical/distribution';
import type { BothSides } from '../../../electrical/distribution';
import type { Random } from '../../../random';
import { num } from '../../../text';
import type { Draft } from '../../draft';
import { numericOptions } from '../../numeric';
import type { Outcome } from '../../numeric';
import { defineTemplate } from '../../template';
import { positive } from '../shared/givens';
import { SOURCES } from '../shared/sources';
import { framed } from './figures/grid';
import { LOAD_NAMES, threeWireSketch } from './figures/threeWire';
import { formulaTemplate } from './lineFormula';
import { amps, bothSides, ohms, volts } from './quantities';
import { runCondition } from './wireRun';

const skill = 'three-wire-drop';

export const neutralStep = (loadsA: BothSides) =>
  `中性線の電流は ${num(Math.max(...loadsA))} − ${num(Math.min(...loadsA))} = ${amps(neutralCurrent(loadsA))}`;

export function rollUnbalanced(random: Random): { wireOhm: number; loadsA: [number, number] } {
  const { wireOhm, currents } = random.pick([
    { wireOhm: 0.1, currents: [10, 20, 30] },
    { wireOhm: 0.1, currents: [20, 30, 40] },
    { wireOhm: 0.2, currents: [5, 10, 15, 20] },
  ]);
  const first = random.pick(currents);
  return { wireOhm, loadsA: [first, random.pick(currents.filter(one => one !== first))] };
}

function dropSlips(wireOhm: number, ownA: number, otherA: number): Outcome[] {
  const outer = wireOhm * ownA;
  const shared: Outcome[] = [
    [twoWireDrop(wireOhm, ownA), '単相 2 線式の式 2rI で計算した値である。'],
    [outer + wireOhm * (ownA + otherA), '中性線に，2 つの負荷の電流の和が流れるとした値である。'],
  ];
  if (ownA === otherA) {
    return [
      ...shared,
      [0, '中性線は 0 A でも，外側の電線には電流が流れて電圧が下がる。'],
      [outer / 2, '電線 1 本分の電圧降下を，2 つの負荷で半分ずつ分けた値である。'],
      [outer * 4, '2 つの負荷の電流の合計が，往復の電線に流れるとした値である。'],
    ];
  }
  return [
    [outer, '中性線の電圧降下を見落とした値である。'],
    [outer - wireOhm * (ownA - otherA), '中性線の電圧降下の足し引きを，逆にした値である。'],
    ...shared,
    [wireOhm * (ownA - otherA), '外側の電線の電圧降下を見落とした値である。'],
  ];
}

const loadVoltageGivens = v.object({
  halfSupplyV: positive,
  wireOhm: positive,
  loadsA: bothSides,
  load: v.picklist(['A', 'B']),
});

function askLoadVoltage(givens: v.InferOutput<typeof loadVoltageGivens>): Draft {
  const { halfSupplyV, wireOhm, loadsA } = givens;
  const [side, otherSide] = givens.load === 'A' ? ([0, 1] as const) : ([1, 0] as const);
  const [name, ownA, otherA] = [LOAD_NAMES[side], loadsA[side], loadsA[otherSide]];
  const drops = threeWireDrops(wireOhm, loadsA);
  const loadV = halfSupplyV - drops[side];
  const [outer, neutral] = [wireOhm * ownA, wireOhm * neutralCurrent(loadsA)];
  const [effect, operator] =
    ownA > otherA
      ? ['大きい側なので中性線の分も引き', '−']
      : ['小さい側なので中性線の分は足し', '+'];
  const afterOuter = `${num(halfSupplyV)} − ${num(outer)}`;
  const labels = { loads: loadsA.map(amps), ohms: ohms(wireOhm), halfSupply: volts(halfSupplyV) };
  return {
    stem: `図の単相 3 線式の配線で，抵抗負荷 A に ${amps(loadsA[0])}，抵抗負荷 B に ${amps(loadsA[1])} が流れている。${name} に加わる電圧［V］は。\n${runCondition(givens)}`,
    figure: framed(threeWireSketch(labels)),
    ...numericOptions(
      [loadV, '外側の電線と中性線を，それぞれに流れる電流で計算した値である。'],
      dropSlips(wireOhm, ownA, otherA).map(([drop, reason]) => [halfSupplyV - drop, reason]),
    ),
    point: '中性線には，2 つの負荷の電流の差が流れる。',
    working: [
      neutralStep(loadsA),
      `外側の電線の電圧降下は ${num(wireOhm)} × ${num(ownA)} = ${volts(outer)}`,
      ...(neutral
        ? [
            `中性線の電圧降下は ${num(wireOhm)} × ${num(neutralCurrent(loadsA))} = ${volts(neutral)}`,
            `${name} は電流の${effect}，${afterOuter} ${operator} ${num(neutral)} = ${volts(loadV)}`,
          ]
        : [`${name} の電圧は ${afterOuter} = ${volts(loadV)}`]),
    ],
    remember: '中性線の電圧降下は，電流の大きい側では引き，小さい側では足す。平衡なら 0 V。',
    explanationFigure: framed(
      threeWireSketch({
        ...labels,
        flows: loadsA,
        foundVolts: drops.map(drop => volts(halfSupplyV - drop)),
      }),
    ),
    source: SOURCES.kirchhoff,
  };
}

function rollLoadVoltage(random: Random, balanced: boolean) {
  const { wireOhm, loadsA } = rollUnbalanced(random);
  if (balanced) loadsA[1] = loadsA[0];
  const load = random.pick(loadVoltageGivens.entries.load.options);
  return { halfSupplyV: random.int(103, 106), wireOhm, loadsA, load };
}

export const threeWireDropTemplates = [
  defineTemplate({
    id: 'three-wire-unbalanced-voltage',
    skill,
    givens: loadVoltageGivens,
    roll: random => rollLoadVoltage(random, false),
    ask: askLoadVoltage,
  }),
  defineTemplate({
    id: 'three-wire-balanced-voltage',
    skill,
    givens: loadVoltageGivens,
    roll: random => rollLoadVoltage(random, true),
    ask: askLoadVoltage,
  }),
  defineTemplate({
    id: 'three-wire-balanced-drop',
    skill,
    givens: v.object({ wireOhm: positive, loadA: positive }),
    roll: random => ({
      wireOhm: random.pick([0.05, 0.1, 0.15, 0.2]),
      loadA: random.pick([8, 12, 16, 20]),
    }),
    ask({ wireOhm, loadA }) {
      const loadsA = [loadA, loadA] as const;
      const [drop] = threeWireDrops(wireOhm, loadsA);
      const labels = { loads: loadsA.map(amps), ohms: ohms(wireOhm) };
      return {
        stem: `図の単相 3 線式の配線で，抵抗負荷 A，B に ${amps(loadA)} ずつ流れている。外側の電線と中性線の間で見た，電源から負荷までの電圧降下［V］は。\n${runCondition({ wireOhm })}`,
        figure: framed(threeWireSketch(labels)),
        ...numericOptions(
          [drop, '外側の電線 1 本分の電圧降下 rI である。'],
          dropSlips(wireOhm, ...loadsA),
        ),
        point: '負荷が平衡していれば，電圧が下がるのは外側の電線 1 本だけである。',
        working: [
          neutralStep(loadsA),
          `電圧降下は rI = ${num(wireOhm)} × ${num(loadA)} = ${volts(drop)}`,
        ],
        remember: '平衡した単相 3 線式は rI，単相 2 線式は 2rI。',
        explanationFigure: framed(threeWireSketch({ ...labels, flows: loadsA })),
        source: SOURCES.kirchhoff,
      };
    },
  }),
  formulaTemplate('three-wire-drop-formula', skill, '1φ3W', ['drop']),
];
