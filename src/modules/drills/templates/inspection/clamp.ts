import * as v from 'valibot';
import type { Option } from '../../../course';
import { clampChoice } from '../../../drawing/meters';
import type { ClampedWire } from '../../../drawing/meters';
import { clampReading } from '../../../electrical';
import type { ClampReading } from '../../../electrical';
import { keysOf } from '../../../lists';
import { defineTemplate } from '../../template';
import { rowOf } from '../shared/givens';
import { publishedPaper } from '../shared/sources';
import { leakageFigure } from './figures';

const SYSTEMS = {
  単相2線式: ['黒線', '白線'],
  単相3線式: ['黒線', '中性線', '赤線'],
  三相3線式: ['R相', 'S相', 'T相'],
};
const EARTH = '接地線';
const COLOURS: Record<string, ClampedWire['colour']> = {
  白線: 'white',
  中性線: 'white',
  赤線: 'red',
  [EARTH]: 'green',
};

const givens = v.object({
  system: rowOf(SYSTEMS),
  earthed: v.boolean(),
  /** The wire whose load current is wanted. Without one, the leakage is. */
  wire: v.optional(v.string()),
  decoys: v.array(v.array(v.string())),
});
type Givens = v.InferOutput<typeof givens>;

const subsetsOf = (names: string[]) =>
  names.reduce<string[][]>((sets, name) => [...sets, ...sets.map(set => [...set, name])], [[]]);

const readingOf = (enclosed: string[], { system }: Givens) =>
  clampReading({
    wires: SYSTEMS[system].map(name => enclosed.includes(name)),
    earthWire: enclosed.includes(EARTH),
  });

/** The earth wire alone shows a leak too, and both wires of a pair carry the same current. */
function couldServe(reading: ClampReading, { system, wire }: Givens): boolean {
  if (!wire) return reading === 'leakage' || reading === 'earthReturn';
  const wires = SYSTEMS[system];
  return typeof reading === 'number' && (wires.length === 2 || wires[reading] === wire);
}

function reasonOf(enclosed: string[], asked: Givens): string {
  const reading = readingOf(enclosed, asked);
  if (typeof reading === 'number') {
    const wire = SYSTEMS[asked.system][reading];
    return enclosed.length === 1
      ? `${wire}に流れる負荷電流が，そのまま表示される。`
      : `挟んでいない${wire}の負荷電流と，同じ大きさの値が表示される。`;
  }
  return {
    leakage: '負荷電流は打ち消し合い，漏れ電流だけが表示される。',
    cancelled: '負荷電流だけでなく，接地線を通って帰る漏れ電流まで打ち消される。',
    earthReturn: '接地線には，負荷電流は流れない。',
  }[reading];
}

function optionOf(enclosed: string[], asked: Givens): Option {
  const wires = [...SYSTEMS[asked.system], ...(asked.earthed ? [EARTH] : [])];
  const name = `${enclosed.join('，')}を挟む`;
  const image = clampChoice(
    wires.map(one => ({
      name: one,
      colour: COLOURS[one] ?? 'black',
      inside: enclosed.includes(one),
    })),
  );
  return { figure: { image, alt: name }, name, reason: reasonOf(enclosed, asked) };
}

const aboutLeakage = ({ system }: Givens) => ({
  stem: `使用中の${system}の回路から大地へ漏れている電流の全体を，クランプ形漏れ電流計で調べたい。電線の挟み方として，正しいものは。`,
  point: '漏れ電流は，回路の電線を全てまとめて挟んで測る。',
  working: [
    'クランプは，輪の中を通る電流の合計を表示する。',
    `回路の${SYSTEMS[system].length}本を全て挟むと，行きと帰りの負荷電流が打ち消し合い，大地へ漏れて帰らない分だけが残る。`,
    '接地線も一緒に挟むと，そこを通る漏れ電流まで打ち消されてしまう。',
  ],
  explanationFigure: leakageFigure(SYSTEMS[system].length),
  source: publishedPaper('2024年下期'),
});

const aboutLoad = ({ system, wire }: Givens) => ({
  stem: `使用中の${system}の回路で，${wire}に流れる負荷電流をクランプ形電流計で調べたい。電線の挟み方として，正しいものは。`,
  point: '負荷電流は，測りたい電線を1本だけ挟んで測る。',
  working: [
    'クランプは，輪の中を通る電流の合計を表示する。',
    'ほかの電線も一緒に挟むと，向きの違う電流が打ち消し合って別の値になる。',
  ],
  source: 'キルヒホッフの電流則',
});

export const clampTemplate = defineTemplate({
  id: 'clamp-position',
  skill: 'clamp-meter',
  givens,
  roll(random) {
    const system = random.pick(keysOf(SYSTEMS));
    const wires = SYSTEMS[system];
    const earthed = wires.length === 2 || random.chance(0.5);
    const others = [...subsetsOf(wires).slice(1), ...(earthed ? [[EARTH]] : [])];
    return {
      system,
      earthed,
      wire: random.chance(0.35) ? random.pick(wires) : undefined,
      decoys: [...(earthed ? [[...wires, EARTH]] : []), ...random.shuffle(others)],
    };
  },
  ask: asked => ({
    ...(asked.wire ? aboutLoad(asked) : aboutLeakage(asked)),
    key: optionOf(asked.wire ? [asked.wire] : SYSTEMS[asked.system], asked),
    wrong: asked.decoys
      .filter(enclosed => !couldServe(readingOf(enclosed, asked), asked))
      .map(enclosed => optionOf(enclosed, asked)),
    remember: '負荷電流は1本。漏れ電流は中性線も含めて全部，ただし接地線は入れない。',
  }),
});
