import * as v from 'valibot';
import {
  threePhaseDrop,
  threePhaseLoss,
  twoWireDrop,
  twoWireLoss,
} from '../../../electrical/distribution';
import { BY_HAND } from '../../../electrical/theory';
import type { Random } from '../../../random';
import { num } from '../../../text';
import type { Draft } from '../../draft';
import { numericOptions } from '../../numeric';
import type { Outcome } from '../../numeric';
import { defineTemplate } from '../../template';
import { positive } from '../shared/givens';
import { SOURCES } from '../shared/sources';
import { framed } from './figures/grid';
import { threePhaseSketch } from './figures/threePhase';
import { formulaTemplate } from './lineFormula';
import { amps, isMultiple, metres, ohms, volts, watts } from './quantities';
import { ohmOf, resistanceSteps, runCondition, runLabels, wireRun } from './wireRun';
import type { WireRun } from './wireRun';

const skill = 'three-phase-line-loss';

const givens = v.intersect([wireRun, v.object({ lineA: positive })]);
type Givens = v.InferOutput<typeof givens>;

const RUNS: WireRun[] = [
  { wireOhm: 0.05 },
  { wireOhm: 0.1 },
  { wireOhm: 0.15 },
  { wireOhm: 0.2 },
  { wireOhm: 0.25 },
  { wireOhm: 0.3 },
  { lengthM: 40, ohmPerKm: 2 },
  { lengthM: 30, ohmPerKm: 4 },
  { lengthM: 50, ohmPerKm: 4 },
  { lengthM: 20, ohmPerKm: 5 },
  { lengthM: 40, ohmPerKm: 2.5 },
  { lengthM: 25, ohmPerKm: 2 },
];

/** Each wire drops a whole number of volts, four at most. */
function roll(random: Random): Givens {
  const lines = RUNS.flatMap(run =>
    [5, 8, 10, 12, 15, 20, 25, 30].map(lineA => ({ ...run, lineA })),
  );
  const perWire = (line: Givens) => ohmOf(line) * line.lineA;
  return random.pick(lines.filter(line => isMultiple(perWire(line), 1) && perWire(line) <= 4));
}

function asking(line: Givens, wanted: string, effect: string, loadV?: number) {
  const current = amps(line.lineA);
  const length = 'lengthM' in line ? `は，こう長が ${metres(line.lengthM)} ` : '';
  const loadVolts = loadV ? volts(loadV) : undefined;
  return {
    stem: `図の三相 3 線式の配線${length}で，抵抗負荷へ向かう各線に ${current} が流れている。${wanted}は。\n${runCondition(line)}`,
    figure: framed(threePhaseSketch({ ...runLabels(line), current, loadVolts })),
    remember:
      '三相 3 線式は，電力損失が 3rI²，線間の電圧降下が √3 rI である。こう長は片道のまま使い，往復の 2 倍はしない。',
    explanationFigure: framed(threePhaseSketch({ ohms: ohms(ohmOf(line)), current, effect })),
    source: SOURCES.ohm,
  };
}

function askLoss(line: Givens): Draft {
  const [wireOhm, { lineA }] = [ohmOf(line), line];
  const loss = threePhaseLoss(wireOhm, lineA);
  const perWire = loss / 3;
  return {
    ...asking(line, '配線全体の電力損失［W］', `損失 ${watts(perWire)}`),
    ...numericOptions(
      [loss, '電線 3 本分の電力損失 3rI² である。'],
      [
        [twoWireLoss(wireOhm, lineA), '単相 2 線式の式 2rI² で計算した値である。'],
        [
          Math.round(perWire * Math.sqrt(3)),
          '電圧降下と同じように √3 倍した値である。損失は 3 倍する。',
        ],
        [perWire, '電線 1 本分の損失 rI² だけの値である。'],
        [loss * 2, '3 本分を，さらに往復として 2 倍した値である。'],
        [loss * 3, '3 本の電流を足してから 2 乗した値である。'],
      ],
    ),
    point: '3 本の電線が同じだけ発熱するので，電力損失は 1 本分 rI² の 3 倍になる。',
    working: [
      ...resistanceSteps(line),
      `1 本の損失は rI² = ${num(wireOhm)} × ${num(lineA)}² = ${watts(perWire)}`,
      `3 本で 3 × ${num(perWire)} = ${watts(loss)}`,
    ],
  };
}

/** The drop itself, or the supply voltage where the load's is given. */
function askDrop(line: Givens, loadV = 0): Draft {
  const [wireOhm, { lineA }] = [ohmOf(line), line];
  const [perWire, drop] = [wireOhm * lineA, threePhaseDrop(wireOhm, lineA)];
  const wanted = loadV
    ? `負荷の線間電圧が ${volts(loadV)} であるとき，電源の線間電圧［V］`
    : '電源から負荷までの線間の電圧降下［V］';
  const slips: Outcome[] = [
    [perWire, '√3 を掛け忘れ，電線 1 本分の rI で計算した値である。'],
    [twoWireDrop(wireOhm, lineA), '単相 2 線式の式 2rI で計算した値である。'],
    [3 * perWire, '電力損失と同じように 3 倍して計算した値である。'],
    [drop / 3, '√3 を掛けるところを，√3 で割って計算した値である。'],
    [drop * 2, '√3 rI を，さらに往復として 2 倍して計算した値である。'],
  ];
  // Told apart as drops: beside 200 V, every slip would count as too near the key.
  const { key, wrong } = numericOptions([drop, '線間の電圧降下 √3 rI で計算した値である。'], slips);
  const raised = (option: typeof key) => ({ ...option, text: num(loadV + option.rank) });
  return {
    ...asking(line, wanted, `降下 ${volts(perWire)}`, loadV),
    key: raised(key),
    wrong: wrong.map(raised),
    point: '三相 3 線式の線間の電圧降下は，電線 1 本分 rI の √3 倍になる。',
    working: [
      ...resistanceSteps(line),
      `1 本の電圧降下は rI = ${num(wireOhm)} × ${num(lineA)} = ${volts(perWire)}`,
      `線間では ${BY_HAND.root3} × ${num(perWire)} ≒ ${volts(key.rank)}`,
      ...(loadV ? [`電源は ${num(loadV)} + ${key.text} = ${volts(loadV + key.rank)}`] : []),
    ],
  };
}

export const threePhaseLineTemplates = [
  defineTemplate({ id: 'three-phase-line-loss', skill, givens, roll, ask: askLoss }),
  defineTemplate({ id: 'three-phase-line-drop', skill, givens, roll, ask: line => askDrop(line) }),
  defineTemplate({
    id: 'three-phase-line-supply',
    skill,
    givens: v.intersect([givens, v.object({ loadV: positive })]),
    roll: random => ({ ...roll(random), loadV: 200 }),
    ask: line => askDrop(line, line.loadV),
  }),
  formulaTemplate('three-phase-line-formula', skill, '3φ3W'),
];
