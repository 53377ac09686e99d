import { polar } from '../geometry';
import { circle, INK, line, lineArt, place, polygon, rect } from '../svg';
import type { Point, Svg } from '../svg';
import { CASE_GREY, STEM_WIDTH, tag } from './canvas';
import { evenMarks, sweep } from './scale';
import type { ScaleMark } from './scale';

/** Clockwise round the knob. `size` is the full scale, or for resistance the factor. */
export const MULTIMETER_RANGES = {
  'ACV 500': { measures: 'acVolts', size: 500 },
  'ACV 250': { measures: 'acVolts', size: 250 },
  'ACV 50': { measures: 'acVolts', size: 50 },
  'Ω ×1k': { measures: 'ohms', size: 1000 },
  'Ω ×100': { measures: 'ohms', size: 100 },
  'Ω ×10': { measures: 'ohms', size: 10 },
  'DCmA 250': { measures: 'dcMilliamps', size: 250 },
  'DCmA 25': { measures: 'dcMilliamps', size: 25 },
  'DCV 10': { measures: 'dcVolts', size: 10 },
  'DCV 50': { measures: 'dcVolts', size: 50 },
  'DCV 250': { measures: 'dcVolts', size: 250 },
  'DCV 500': { measures: 'dcVolts', size: 500 },
} as const;
export type MultimeterRange = keyof typeof MULTIMETER_RANGES;

/** The full scales of the rows of numerals under the even arc. */
export const SCALE_ROWS = [250, 50, 10] as const;
export const SCALE_DIVISIONS = 25;

const MID_SCALE_OHMS = 20;
const KNOB: Point = [170, 228];

/** The needle shows the current, which is halved by a resistance equal to the meter's own. */
export const shareOfOhms = (ohms: number) => MID_SCALE_OHMS / (MID_SCALE_OHMS + ohms);

function face(share: number): Svg[] {
  const { arc, numerals, needle } = sweep([170, 246], 76);
  const ohmMarks: ScaleMark[] = [
    [0, '∞'],
    ...[100, 50, 30, 20, 10, 5, 2, 0].map((ohms): ScaleMark => [shareOfOhms(ohms), `${ohms}`]),
    ...[500, 200, 40, 15, 4, 3, 1].map((ohms): ScaleMark => [shareOfOhms(ohms)]),
  ];
  return [
    rect(3, 3, 334, 152, { rx: 4, strokeWidth: 2 }),
    arc(206, ohmMarks, 9),
    numerals(225, ohmMarks),
    tag([322, 88], 'Ω'),
    arc(198, evenMarks(1, SCALE_DIVISIONS, 5), -9),
    ...SCALE_ROWS.map((full, row) => numerals(177 - 18 * row, evenMarks(full, SCALE_DIVISIONS, 5))),
    tag([312, 126], 'V・mA'),
    needle(share, 118, 215),
  ];
}

function knob(chosen: MultimeterRange): Svg[] {
  const ranges = Object.keys(MULTIMETER_RANGES);
  const turnOf = (range: string) => (360 * (ranges.indexOf(range) + 0.5)) / ranges.length;
  const pointer = polygon(
    [
      [0, -38],
      [8, -16],
      [6, 28],
      [-6, 28],
      [-8, -16],
    ],
    { fill: INK },
  );
  return [
    circle(...KNOB, 38, { fill: CASE_GREY }),
    place(KNOB, pointer, { turn: turnOf(chosen) }),
    ...ranges.flatMap(range => {
      const turn = turnOf(range);
      const [x, y] = polar(KNOB, 60, turn);
      const outwards = turn < 180 ? 1 : -1;
      return [
        line([polar(KNOB, 40, turn), [x, y], [KNOB[0] + outwards * 70, y]], { strokeWidth: 1 }),
        tag([KNOB[0] + outwards * 75, y], range, { side: outwards > 0 ? 'right' : 'left' }),
      ];
    }),
  ];
}

/** An analogue multimeter whose needle stands `share` of the way across. */
export const multimeter = (range: MultimeterRange, share: number) =>
  lineArt(STEM_WIDTH, 298, face(share), knob(range));
