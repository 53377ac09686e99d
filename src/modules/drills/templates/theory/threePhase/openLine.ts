import * as v from 'valibot';
import { afterBreak, BY_HAND } from '../../../../electrical/theory';
import type { ThreePhaseConnection } from '../../../../electrical/theory';
import { keysOf } from '../../../../lists';
import type { Random } from '../../../../random';
import type { Outcome } from '../../../numeric';
import { defineTemplate } from '../../../template';
import { positive } from '../../shared/givens';
import { isNeat, QUANTITIES, say } from '../../shared/wording';
import { numberChoices } from '../choices';
import { firstSlip } from '../givens';
import { ladder } from '../schematic/ladder';
import { parallel, part, series } from '../schematic/net';
import { legend, stacked } from '../schematic/panel';
import { THREE_PHASE_SOURCE } from './balanced';
import { armOf, BREAK_QUESTIONS } from './breaks';
import type { BreakQuestion, Corners } from './breaks';
import { threePhaseFigure } from './figure';
import { multipleChoices, multipleText, ROOT_3 } from './multiples';

const CORNERS = {
  a: { live: 'b', other: 'c', far: 'a' },
  b: { live: 'a', other: 'c', far: 'b' },
  c: { live: 'a', other: 'b', far: 'c' },
};

const broken = v.object({
  asked: v.picklist(keysOf(BREAK_QUESTIONS)),
  at: v.picklist(keysOf(CORNERS)),
});

const rollBreak = (random: Random) => ({
  asked: random.pick(keysOf(BREAK_QUESTIONS)),
  at: random.pick(keysOf(CORNERS)),
});

/** The single-phase circuit that is left when the line to `far` breaks. */
export function remainder(connection: ThreePhaseConnection, corners: Corners, volts: string) {
  const { live, other, far } = corners;
  const arm = (from: string, to: string) => part('resistor', `${from}-${to} 間`);
  const net =
    connection === 'star'
      ? series(arm(live, 'o'), arm('o', other))
      : parallel(arm(live, other), series(arm(live, far), arm(far, other)));
  return ladder([{ along: net }], { source: { kind: 'ac', label: volts } });
}

function analyse({ asked, at }: v.InferOutput<typeof broken>, volts: string, resistance: string) {
  const question: BreakQuestion = BREAK_QUESTIONS[asked];
  const { connection, inArm, reading } = question;
  const corners = CORNERS[at];
  const { live, other, far } = corners;
  const cut = inArm ? armOf(live, other) : far;
  const multiple = question.read(afterBreak({ connection, cut, lineVolts: 1, ohms: 1 }), corners);
  const wanted = question.wanted(corners);
  const current = wanted.endsWith('I') ? 'I［A］' : undefined;
  const afterLineBreak = {
    star: `${far}-o 間の抵抗には電流が流れず，${live}-o-${other} の 2 個の直列が残る。`,
    delta: `${live}-${other} 間の 1 個と，${live}-${far}-${other} の 2 個の直列とが，並列になる。`,
  };
  return {
    question,
    key: [multiple, `${question.because}。`] as const,
    setUp: `図の三相 3 線式回路が，×印の箇所で断線した。このとき，${wanted}［${QUANTITIES[reading].unit}］`,
    firstStep: inArm ? `${live}-${other} 間の抵抗だけが働かなくなる。` : afterLineBreak[connection],
    shown: {
      figure: stacked(threePhaseFigure({ connection, volts, resistance, current, cut })),
      point: inArm
        ? '電線は 3 本とも生きているので，残った抵抗には線間電圧が加わり続ける。'
        : '1 線が切れると，残った 2 線の線間電圧だけが加わる単相回路になる。',
      remember: inArm
        ? 'Δ 結線の電力は，1 相が切れると 3 分の 2，電線 1 本が切れると半分になる。'
        : '1 線が断線したら，単相の回路に描き直す。√3 はもう使わない。全体の電力は，Y でも Δ でも半分になる。',
      explanationFigure: inArm
        ? undefined
        : stacked(
            remainder(connection, corners, volts),
            legend(`断線後の回路（抵抗はどれも ${resistance}）`),
          ),
      source: THREE_PHASE_SOURCE,
    },
  };
}

/** A multiple that holds √3 as a candidate works it out, with 1.73. */
function byHand(multiple: number): number {
  if (isNeat(multiple / ROOT_3)) return (multiple / ROOT_3) * BY_HAND.root3;
  return isNeat(multiple * ROOT_3) ? (multiple * ROOT_3) / BY_HAND.root3 : multiple;
}

const skill = 'three-phase-open-line';

const inNumbers = defineTemplate({
  id: 'open-line-value',
  skill,
  givens: v.object({ ...broken.entries, lineVolts: positive, ohms: positive }),
  roll(random) {
    const lineVolts = random.pick([200, 200, 210]);
    const ohms = random.pick(lineVolts === 200 ? [10, 20, 25, 40, 50] : [15, 21, 35]);
    return { ...rollBreak(random), lineVolts, ohms };
  },
  ask({ lineVolts, ohms, ...where }) {
    const { question, key, setUp, firstStep, shown } = analyse(
      where,
      say`${lineVolts} V`,
      say`${ohms} Ω`,
    );
    const { reading, because, slips } = question;
    const base = { volts: lineVolts, amps: lineVolts / ohms, watts: lineVolts ** 2 / ohms }[
      reading
    ];
    const scaled = ([multiple, reason]: Outcome): Outcome => [byHand(multiple) * base, reason];
    const sum = question.sum(say`${lineVolts}`, say`${ohms}`);
    return {
      stem: `${setUp}は。`,
      ...shown,
      ...numberChoices(scaled(key), slips.map(scaled)),
      working: [firstStep, say`${because}：${sum} = ${key[0] * base} ${QUANTITIES[reading].unit}`],
    };
  },
});

const inLetters = defineTemplate({
  id: 'open-line-formula',
  skill,
  givens: v.object({ ...broken.entries, firstSlip }),
  roll: random => ({ ...rollBreak(random), firstSlip: random.int(0, 2) }),
  ask({ firstSlip: first, ...where }) {
    const { question, key, setUp, firstStep, shown } = analyse(where, 'E［V］', 'R［Ω］');
    const { reading, because, slips } = question;
    const forms = new Set([question.sum('E', 'R'), multipleText(reading, key[0])]);
    return {
      stem: `${setUp}を表す式は。`,
      ...shown,
      ...multipleChoices(reading, key, slips, first),
      working: [firstStep, `${because}：${[...forms].join(' = ')}`],
    };
  },
});

export const openLines = [inNumbers, inLetters];
