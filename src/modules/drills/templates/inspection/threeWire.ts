import * as v from 'valibot';
import { threeWireLoads } from '../../../drawing/meters';
import { THREE_WIRE_HALF_V, threeWireVolts } from '../../../electrical';
import type { FaultyThreeWire, ThreeWireFault } from '../../../electrical';
import { keysOf } from '../../../lists';
import { num } from '../../../text';
import { defineTemplate } from '../../template';
import { crossed, lettered } from '../shared/crossed';
import { rowOf } from '../shared/givens';
import { NO_SETUP, oddOneOut } from '../shared/judged';
import { publishedPaper } from '../shared/sources';
import { threeWireFigure } from './figures';

const POINTS = { black: '黒線', white: '白線', red: '赤線', earth: '大地' };

const SPANS = {
  blackRed: { ends: ['black', 'red'], mistakenV: 100, why: '両外側の電線の間に当たる' },
  blackWhite: { ends: ['black', 'white'], mistakenV: 200, why: '外側の電線と中性線の間に当たる' },
  redWhite: { ends: ['red', 'white'], mistakenV: 200, why: '外側の電線と中性線の間に当たる' },
  blackEarth: { ends: ['black', 'earth'], mistakenV: 200, why: '黒線と中性線の間と等しい' },
  redEarth: { ends: ['red', 'earth'], mistakenV: 200, why: '赤線と中性線の間と等しい' },
  whiteEarth: { ends: ['white', 'earth'], mistakenV: 100, why: '接地でつながっている' },
} as const;
type Span = keyof typeof SPANS;

const nameOf = (span: Span) => `${SPANS[span].ends.map(end => POINTS[end]).join('と')}の間`;

function voltsOf(span: Span, faulty?: FaultyThreeWire): number {
  const [from, to] = SPANS[span].ends;
  return threeWireVolts(from, to, faulty);
}

const reasonOf = (span: Span) =>
  `${nameOf(span)}は，${SPANS[span].why}ので ${voltsOf(span)} V である。`;

const BOARD =
  '黒，白，赤の電線で配線した単相3線式 100/200 V の分電盤で，回路計を使って電圧を確かめた。';
const PROVISO = '中性線には白線を使っているものとする。';

const teaching = () => ({
  point: '中性線は接地されているので，大地と同じ 0 V と考える。',
  working: [
    '両外側の黒線と赤線は，どちらも中性線（白線）に対して 100 V である。',
    '大地は白線とつながっているので，黒線も赤線も大地に対して 100 V になる。',
    '黒線と赤線の間は 100 + 100 = 200 V になる。',
  ],
  remember: '200 V が出るのは黒と赤の間だけ。0 V は白と大地の間だけ。',
  explanationFigure: threeWireFigure(),
  source: publishedPaper('2022年上期'),
});

const threeReadings = defineTemplate({
  id: 'three-wire-readings',
  skill: 'three-wire-voltages',
  givens: v.object({ spans: v.pipe(v.array(rowOf(SPANS)), v.length(3)) }),
  roll: random => ({ spans: random.sample(keysOf(SPANS), 3) }),
  ask: ({ spans }) => ({
    stem: [
      `${BOARD}配線が正常なとき，次の A～C の電圧［V］の組合せとして，正しいものは。`,
      `ただし，${PROVISO}`,
      lettered(spans.map(nameOf), '\n'),
    ].join('\n'),
    ...crossed(
      spans.map(span => ({
        right: `${voltsOf(span)}`,
        wrong: `${SPANS[span].mistakenV}`,
        slip: reasonOf(span),
      })),
      lettered,
      '白線と大地を 0 V，黒線と赤線をその両側の 100 V とした値に合う。',
    ),
    ...teaching(),
  }),
});

const soundReading = oddOneOut({
  id: 'three-wire-sound-reading',
  skill: 'three-wire-voltages',
  ...NO_SETUP,
  work: v.object({ span: rowOf(SPANS), volts: v.number() }),
  candidates: () =>
    keysOf(SPANS).flatMap(span =>
      [0, 1, 2].map(halves => ({ span, volts: halves * THREE_WIRE_HALF_V })),
    ),
  judge: ({ span, volts }) => ({
    holds: volts === voltsOf(span),
    text: `${nameOf(span)}が ${volts} V`,
    reason: reasonOf(span),
  }),
  frame: () => ({
    lead: `${BOARD}正常な配線での測定値として，`,
    words: ['正しい', '誤っている'],
    proviso: PROVISO,
    ...teaching(),
  }),
});

const FAULTS: Record<ThreeWireFault, { text: string; effect: string }> = {
  whiteOpen: {
    text: '中性線（白線）が断線している',
    effect: '二つの機器が直列になり，200 V を抵抗の比で分け合う',
  },
  blackOpen: {
    text: '外側の電線（黒線）が断線している',
    effect: '機器 A にだけ電気が届かなくなる',
  },
  redOpen: { text: '外側の電線（赤線）が断線している', effect: '機器 B にだけ電気が届かなくなる' },
  blackSwapped: {
    text: '電源側で黒線と白線が逆になっている',
    effect: '機器 B が電源の両外側の間につながる',
  },
  redSwapped: {
    text: '電源側で赤線と白線が逆になっている',
    effect: '機器 A が電源の両外側の間につながる',
  },
};

const faultGivens = v.object({
  fault: rowOf(FAULTS),
  loadsOhm: v.tuple([v.number(), v.number()]),
  decoys: v.array(rowOf(FAULTS)),
});

const symptomOf = (faulty: FaultyThreeWire) =>
  `機器 A に ${num(voltsOf('blackWhite', faulty), 0)} V，機器 B に ${num(voltsOf('redWhite', faulty), 0)} V`;

const SUPPLY =
  '単相3線式 100/200 V の黒線と白線の間に機器 A を，赤線と白線の間に機器 B をつないで使っている。';

const diagnosis = defineTemplate({
  id: 'three-wire-diagnosis',
  skill: 'open-neutral-diagnosis',
  givens: faultGivens,
  roll(random) {
    const firstOhm = random.pick([10, 15, 20, 25, 30, 35, 65, 70, 75, 80, 85, 90]);
    const fault = random.chance(0.5) ? 'whiteOpen' : random.pick(keysOf(FAULTS));
    const loadsOhm: [number, number] = [firstOhm, 100 - firstOhm];
    return { fault, loadsOhm, decoys: ['whiteOpen' as const, ...random.shuffle(keysOf(FAULTS))] };
  },
  ask({ decoys, ...faulty }) {
    const option = (fault: ThreeWireFault) => ({
      text: `${FAULTS[fault].text}。`,
      reason:
        fault === 'whiteOpen'
          ? 'この場合は，二つの機器の電圧の合計が 200 V になる。'
          : `この場合は，${symptomOf({ ...faulty, fault })} が加わる。`,
    });
    const { text, effect } = FAULTS[faulty.fault];
    const alt = `単相3線式の回路。${symptomOf(faulty)} が加わっている`;
    return {
      stem: `${SUPPLY}機器の調子がおかしいので電圧を測ると，図の値であった。原因として，最も適切なものは。\nただし，故障は1か所で，図には示していないものとする。`,
      figure: { image: threeWireLoads(faulty, false), alt },
      key: option(faulty.fault),
      wrong: decoys.map(option),
      point: '二つの機器の電圧の組合せから，故障した電線が分かる。',
      working: [
        '正常なら，どちらの機器にも 100 V が加わる。',
        `${text}と，${effect}。`,
        `その結果，${symptomOf(faulty)} が加わる。`,
      ],
      remember: '片方が高く片方が低く，合計が 200 V なら，中性線の断線。',
      explanationFigure: { image: threeWireLoads(faulty, true), alt: `${alt}。${text}` },
      source: 'オームの法則',
    };
  },
});

export const threeWireTemplates = [threeReadings, soundReading, diagnosis];
