import * as v from 'valibot';
import { neutralCurrent, threePhaseLoss, threeWireLoss } from '../../../electrical/distribution';
import type { Random } from '../../../random';
import { num } from '../../../text';
import type { Draft } from '../../draft';
import { numericOptions } from '../../numeric';
import { defineTemplate } from '../../template';
import { believable } from '../shared/believable';
import { positive } from '../shared/givens';
import { SOURCES } from '../shared/sources';
import { framed } from './figures/grid';
import { threeWireSketch } from './figures/threeWire';
import { formulaTemplate } from './lineFormula';
import { amps, bothSides, isMultiple, ohms, volts, watts } from './quantities';
import { neutralStep, rollUnbalanced } from './threeWireDrop';
import { runCondition } from './wireRun';

const skill = 'three-wire-loss';
const WANTED = '配線全体の電力損失［W］は。';

export const LOAD_V = 100;

export const balancedLine = v.object({ wireOhm: positive, loadA: positive });
export type BalancedLine = v.InferOutput<typeof balancedLine>;

/** Each outer wire loses a whole number of watts, and drops four volts at most. */
export function rollBalanced(random: Random): BalancedLine {
  const lines = [0.05, 0.1, 0.15, 0.2, 0.25, 0.3, 0.4].flatMap(wireOhm =>
    [5, 6, 8, 10, 12, 15, 20, 30].map(loadA => ({ wireOhm, loadA })),
  );
  return random.pick(
    lines.filter(
      ({ wireOhm, loadA }) => isMultiple(wireOhm * loadA ** 2, 1) && wireOhm * loadA <= 4,
    ),
  );
}

function askBalanced({ wireOhm, loadA }: BalancedLine, byPower: boolean): Draft {
  const loadsA = [loadA, loadA] as const;
  const loss = threeWireLoss(wireOhm, loadsA);
  const size = byPower ? watts(LOAD_V * loadA) : amps(loadA);
  const labels = { loads: [size, size], ohms: ohms(wireOhm) };
  const state = byPower
    ? `は，どちらも ${volts(LOAD_V)} で ${size} を消費している`
    : `に ${size} ずつ流れている`;
  const loadVolts = byPower ? [LOAD_V, LOAD_V].map(volts) : undefined;
  return {
    stem: `図の単相 3 線式の配線で，抵抗負荷 A，B ${state}。${WANTED}\n${runCondition({ wireOhm })}`,
    figure: framed(threeWireSketch({ ...labels, loadVolts })),
    ...numericOptions(
      [loss, '電流が流れる外側の 2 本分の損失 2rI² である。'],
      [
        [loss / 2, '外側の電線 1 本分の損失 rI² だけの値である。'],
        [
          threePhaseLoss(wireOhm, loadA),
          `中性線にも ${amps(loadA)} が流れるとして，3 本分を数えた値である。`,
        ],
        [
          loss / 4,
          byPower
            ? '消費電力を 200 V で割り，電流を半分に見積もった値である。'
            : '負荷の電流が，外側の 2 本に半分ずつ分かれるとした値である。',
        ],
        [loss * 2, '負荷ごとに往復 2 本，合わせて 4 本分を数えた値である。'],
        [loss * 3, `中性線に，和の ${amps(2 * loadA)} が流れるとした値である。`],
      ],
    ),
    point: '2 つの負荷が等しいと中性線には電流が流れず，損失は外側の 2 本だけで生じる。',
    working: [
      ...(byPower ? [`負荷の電流 I = ${size} ÷ ${volts(LOAD_V)} = ${amps(loadA)}`] : []),
      neutralStep(loadsA),
      `電力損失は 2rI² = 2 × ${num(wireOhm)} × ${num(loadA)}² = ${watts(loss)}`,
    ],
    remember:
      '電線 1 本の損失は rI²。平衡した単相 3 線式では，電線が 3 本あっても 2 本分の 2rI² になる。',
    explanationFigure: framed(threeWireSketch({ ...labels, flows: loadsA })),
    source: SOURCES.kirchhoff,
  };
}

export const threeWireLossTemplates = [
  defineTemplate({
    id: 'three-wire-loss-by-current',
    skill,
    givens: balancedLine,
    roll: rollBalanced,
    ask: line => askBalanced(line, false),
  }),
  defineTemplate({
    id: 'three-wire-loss-by-power',
    skill,
    givens: v.object({ wireOhm: positive, loadW: positive }),
    roll(random) {
      const { wireOhm, loadA } = rollBalanced(random);
      return { wireOhm, loadW: LOAD_V * loadA };
    },
    ask: ({ wireOhm, loadW }) => askBalanced({ wireOhm, loadA: loadW / LOAD_V }, true),
  }),
  defineTemplate({
    id: 'three-wire-loss-unbalanced',
    skill,
    givens: v.object({ wireOhm: positive, loadsA: bothSides }),
    roll: rollUnbalanced,
    ask({ wireOhm, loadsA }) {
      const [first, second] = loadsA;
      const loss = threeWireLoss(wireOhm, loadsA);
      const outers = loss - wireOhm * neutralCurrent(loadsA) ** 2;
      const squares = [first, neutralCurrent(loadsA), second].map(one => `${num(one)}²`);
      const labels = { loads: loadsA.map(amps), ohms: ohms(wireOhm) };
      return {
        stem: `図の単相 3 線式の配線で，抵抗負荷 A に ${amps(first)}，抵抗負荷 B に ${amps(second)} が流れている。${WANTED}\n${runCondition({ wireOhm })}`,
        figure: framed(threeWireSketch(labels)),
        ...numericOptions(
          [loss, '3 本の電線の損失を，それぞれの電流で求めた合計である。'],
          believable(loss, [
            [outers, '中性線の損失を見落とした値である。'],
            [outers * 2, '負荷ごとに往復 2 本分の損失を数えた値である。'],
            [outers + wireOhm * (first + second) ** 2, '中性線に電流の和が流れるとした値である。'],
            [wireOhm * Math.max(...loadsA) ** 2, '電流が最も大きい電線 1 本だけの損失である。'],
            [loss - outers, '中性線だけの損失である。'],
            [
              threePhaseLoss(wireOhm, Math.max(...loadsA)),
              '3 本とも，大きいほうの電流が流れるとした値である。',
            ],
            [2 * outers - loss, '中性線の損失を，足さずに引いた値である。'],
          ]),
        ),
        point: '負荷が等しくないときは，中性線にも電流の差が流れて損失が生じる。',
        working: [
          neutralStep(loadsA),
          `電力損失は ${num(wireOhm)} ×（${squares.join(' + ')}）= ${watts(loss)}`,
        ],
        remember: '電線ごとに rI² を求めて足せば，どの配線の損失も求められる。',
        explanationFigure: framed(threeWireSketch({ ...labels, flows: loadsA })),
        source: SOURCES.kirchhoff,
      };
    },
  }),
  formulaTemplate('three-wire-loss-formula', skill, '1φ3W', ['loss']),
];
