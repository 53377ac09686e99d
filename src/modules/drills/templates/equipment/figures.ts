import type { Figure } from '../../../course';
import { circle, HINT, line, PAPER, path, rect, STRESS } from '../../../drawing';
import type { Point } from '../../../drawing';
import { caption, currentArrow, junction } from '../../../drawing/circuit';
import { sketch, TINTS } from '../../../drawing/sketch';

const SIZE = 13;
const FILLS = {
  plain: TINTS.resin,
  stressed: TINTS.barred,
  copper: TINTS.copper,
  sheath: '#B4BDC4',
};

const words = (at: Point, label: string, colour?: string) =>
  caption(at, { label, size: SIZE, colour });

interface Entry {
  name: string;
  text: string;
  stressed: boolean;
}

const colourOf = ({ stressed }: Entry) => (stressed ? STRESS : undefined);

const spoken = (title: string, entries: Entry[]) =>
  `${title}。${entries.map(({ name, text }) => `${name.replace('\n', ' ')}：${text}`).join('。')}`;

/** Bars from zero, each named at its left and lettered inside. */
export function barChart(title: string, bars: (Entry & { value: number })[]): Figure {
  const longest = Math.max(...bars.map(({ value }) => value));
  const rows = bars.map((bar, at) => {
    const y = 46 + at * 32;
    const marking = { size: SIZE, colour: colourOf(bar) };
    const fill = bar.stressed ? FILLS.stressed : FILLS.plain;
    return [
      rect(82, y - 12, (248 * bar.value) / longest, 24, { fill, stroke: marking.colour }),
      caption([82, y], { ...marking, label: bar.name, side: 'left' }),
      caption([82, y], { ...marking, label: bar.text, side: 'right' }),
    ];
  });
  return sketch(spoken(title, bars), 36 + bars.length * 32, words([170, 16], title), rows);
}

/** Three points on a rising line, each named below it and explained above. */
export function risingScale(title: string, points: Entry[]): Figure {
  return sketch(
    spoken(title, points),
    114,
    words([170, 16], title),
    currentArrow([10, 64], [332, 64]),
    points.map((point, at) => {
      const x = 58 + at * 110;
      return [
        words([x, 46], point.text, colourOf(point)),
        junction([x, 64], { colour: colourOf(point) }),
        words([x, 90], point.name, colourOf(point)),
      ];
    }),
  );
}

const core = (x: number) => [
  circle(x, 50, 19, { fill: PAPER }),
  circle(x, 50, 9, { fill: FILLS.copper }),
];

export const wireAndCableFigure = () =>
  sketch(
    '断面の比較。絶縁電線は導体と絶縁物だけで，ケーブルはその外側にシースがある',
    136,
    core(58),
    rect(212, 20, 100, 60, { rx: 30, fill: FILLS.sheath }),
    core(243),
    core(281),
    path('M60 50H128M166 50H241M65 63 122 76M172 76 236 63', { strokeWidth: 0.8 }),
    path('M172 20 231 28', { strokeWidth: 0.8, stroke: STRESS }),
    words([147, 20], 'シース', STRESS),
    words([147, 50], '導体'),
    words([147, 77], '絶縁物'),
    words([68, 110], '絶縁電線\n地中に使えない'),
    words([262, 110], 'ケーブル\n地中に使える', STRESS),
  );

/** A stator, with the pair of poles that the field passes in one cycle. */
export function polesFigure(poles: number): Figure {
  const onRing = (pole: number, radius: number): Point => {
    const angle = (2 * Math.PI * pole) / poles;
    return [76 + radius * Math.sin(angle), 76 - radius * Math.cos(angle)];
  };
  const sweep = Array.from({ length: 40 }, (_, step) => onRing(step / 20, 67));
  const tip = 1.97;
  return sketch(
    `${poles} 極の電動機。磁界は，交流の ${poles / 2} 周期で 1 回転する`,
    152,
    circle(76, 76, 57, { fill: FILLS.plain }),
    circle(76, 76, 25, { fill: PAPER }),
    words([76, 76], '回転子'),
    Array.from({ length: poles }, (_, pole) => [
      circle(...onRing(pole, 41), 11, { fill: PAPER }),
      words(onRing(pole, 41), pole % 2 ? 'S' : 'N', pole % 2 ? HINT : STRESS),
    ]),
    line(sweep, { stroke: STRESS, strokeWidth: 1.1 }),
    currentArrow(onRing(tip - poles / 50, 67), onRing(tip, 67), { colour: STRESS }),
    words([246, 50], '磁界は，交流の 1 周期で\nN から次の N まで進む', STRESS),
    words([246, 102], `${poles} 極なら\n${poles / 2} 周期で 1 回転`),
  );
}
