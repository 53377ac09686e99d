import * as v from 'valibot';
import { BY_HAND, RESISTIVITY } from '../../../../electrical/theory';
import { keysOf } from '../../../../lists';
import { defineTemplate } from '../../../template';
import { positive } from '../../shared/givens';
import { comesTo, say } from '../../shared/wording';
import { misfits, numberChoices } from '../choices';
import { firstSlip } from '../givens';
import { rearrangements, solvedFor } from '../rearrange';
import type { Flaw } from '../rearrange';
import { measure, sizeDigits, solveWire, WIRE_LAW, wireText } from './sizes';

const skill = 'resistivity-formula';

const SYMBOLS = { resistance: 'R', resistivity: 'ρ', length: 'L' };

/** The units of resistivity and of size, and the power of ten that reconciles them. */
const UNITS = {
  mixed: { rho: 'Ω・m', size: 'mm', tens: 6 },
  metres: { rho: 'Ω・m', size: 'm', tens: 0 },
  millimetres: { rho: 'Ω・mm²/m', size: 'mm', tens: 0 },
};

export const resistanceEquation = (round: boolean, tens: number) =>
  round
    ? { left: ['π', 'D²', 'R'], right: ['4', 'ρ', 'L'], tens }
    : { left: ['A', 'R'], right: ['ρ', 'L'], tens };

function flawsOf(round: boolean, tens: number, unknown: string): (Flaw | false)[] {
  const section = round ? ['π', 'D²', '4'] : ['A'];
  return [
    round
      ? {
          written: { 'D²': 'D' },
          tens: tens / 2,
          reason: '断面積を求めるときに，直径を 2 乗していない。',
        }
      : { written: { A: 'A²' }, reason: '断面積を，直径のように 2 乗している。' },
    round && {
      written: { 4: '' },
      reason: '直径を半径と取り違えて，断面積の式の 4 が抜けている。',
    },
    tens
      ? { tens: 3, reason: '1 mm² を 10^{−3} m² としている。正しくは 10^{−6} m² である。' }
      : { tens: 6, reason: '単位はそろっているので，10^{6} の換算は要らない。' },
    { crossed: ['R', 'ρ'], reason: '抵抗 R と抵抗率 ρ の位置が入れ替わっている。' },
    { crossed: section, reason: '抵抗が断面積に比例する形になっている。' },
    unknown !== 'L' && {
      written: { L: 'L²' },
      reason: '長さを 2 乗している。抵抗は長さに比例する。',
    },
  ];
}

const formula = defineTemplate({
  id: 'resistivity-rearranged',
  skill,
  givens: v.object({
    asked: v.picklist(keysOf(SYMBOLS)),
    by: measure,
    units: v.picklist(keysOf(UNITS)),
    firstSlip,
  }),
  roll: random => ({
    asked: random.pick(keysOf(SYMBOLS)),
    by: random.pick(['diameter', 'diameter', 'area'] as const),
    units: random.pick(['mixed' as const, ...keysOf(UNITS)]),
    firstSlip: random.int(0, 5),
  }),
  ask({ asked, by, units, firstSlip: first }) {
    const { rho, size, tens } = UNITS[units];
    const round = by === 'diameter';
    const named = {
      resistivity: `抵抗率 ρ［${rho}］`,
      length: '長さ L［m］',
      resistance: '電気抵抗 R［Ω］',
    };
    const givens = keysOf(named)
      .filter(one => one !== asked)
      .map(one => named[one]);
    const equation = resistanceEquation(round, tens);
    const unknown = SYMBOLS[asked];
    const area = round ? '{πD²}/{4}' : 'A';
    const reason = `抵抗 = 抵抗率×長さ÷断面積の関係を，単位をそろえて ${unknown} について解いた式である。`;
    return {
      stem: `${round ? `直径 D［${size}］の円形断面をもつ` : `断面積 A［${size}²］の`}導線がある。その${givens.join('と')}から，${named[asked]}を求める式は。`,
      ...rearrangements(unknown, { ...equation, reason }, flawsOf(round, tens, unknown), first),
      point: '「抵抗 = 抵抗率×長さ÷断面積」に，単位をそろえて入れる。',
      working: [
        tens
          ? `抵抗率が［${rho}］なので，断面積を m² に直す：${area}×10^{−6}［m²］`
          : `断面積は ${area}［${size}²］。抵抗率が［${rho}］なので，換算は要らない。`,
        `ρL をこの断面積で割る：R = ${solvedFor('R', equation)}`,
        ...(unknown === 'R'
          ? []
          : [`${unknown} について解く：${unknown} = ${solvedFor(unknown, equation)}`]),
      ],
      ...WIRE_LAW,
      remember: '直径は 2 乗，長さは 1 乗。面積の換算は，1 mm² = 10^{−6} m²。',
    };
  },
});

const value = defineTemplate({
  id: 'wire-resistance-value',
  skill,
  givens: v.object({ by: measure, size: positive, length: positive }),
  roll(random) {
    const metresPerArea = random.pick([10, 20, 40, 50, 100, 200]);
    if (metresPerArea >= 50 && random.chance(0.5)) {
      return { by: 'diameter' as const, size: 2, length: Math.round(BY_HAND.pi * metresPerArea) };
    }
    const size = random.pick([2, 3.5, 5.5, 8, 14]);
    return size * metresPerArea > 1000
      ? undefined
      : { by: 'area' as const, size, length: size * metresPerArea };
  },
  ask(wire) {
    const { by, size, length } = wire;
    const rho = RESISTIVITY.copper;
    const solved = solveWire(wire, rho);
    const [ohms, area] = [solved('ohms'), solved('areaMm2')];
    const round = by === 'diameter';
    return {
      stem: say`${wireText(wire)} の軟銅線 1 本の電気抵抗［Ω］は。\nただし，軟銅線の抵抗率は ${rho} Ω・mm²/m とする。`,
      ...numberChoices(
        [ohms, say`抵抗率に長さを掛け，断面積 ${area} mm² で割った値である。`],
        [
          round && [ohms / 4, '直径を半径と取り違えて，断面積を求めている。'],
          round && [(rho * length) / size, '断面積でなく，直径で割っている。'],
          [ohms / area, '断面積を 2 乗して割っている。'],
          [rho * length, '断面積で割っていない。'],
          [ohms * 2, '往復 2 本分の抵抗である。'],
          ...misfits(
            ohms,
            (_, times) => say`同じ太さで，長さが ${length * times} m のときの抵抗である。`,
            [0.5, 1.5, 3],
          ),
        ],
      ),
      point: '抵抗率が［Ω・mm²/m］なら，断面積は mm²，長さは m のまま使える。',
      working: [
        ...(round
          ? [say`A = {πD²}/{4} = {${BY_HAND.pi}×${sizeDigits(by, size)}²}/{4} = ${area} mm²`]
          : []),
        say`R = {ρL}/{A} = {${rho}×${length}}/{${area}} ${comesTo(ohms)} Ω`,
      ],
      ...WIRE_LAW,
    };
  },
});

export const resistivity = [formula, value];
