import { circle, label, line, place, rect } from '../../../src/modules/drawing';
import type { LabelStyle, Point } from '../../../src/modules/drawing';
import { steps } from '../solids';
import { DARK_INK, VOID } from './finishes';

// Markings are flat artwork for `print`, so y runs down here.

export const words = (x: number, y: number, text: string, size: number, style: LabelStyle = {}) =>
  label(x, y, text, { size, bold: true, fill: DARK_INK, ...style });

/** A filled rectangle round its centre. */
export const patch = ([x, y]: Point, [width, height]: Point, fill: string, radius = 0.6) =>
  rect(x - width / 2, y - height / 2, width, height, { fill, rx: radius, stroke: 'none' });

export const rule = (from: Point, to: Point, width = 0.3, stroke = DARK_INK) =>
  line([from, to], { stroke, strokeWidth: width });

/** Lines of small print, running down from the first. */
export const smallPrint = ([x, y]: Point, lines: string[], size: number, fill = DARK_INK) =>
  lines.map((text, at) => label(x, y + at * size * 1.35, text, { size, fill }));

interface Graduation {
  radius: number;
  length: number;
  /** Clockwise from twelve o'clock, in degrees. */
  span: Point;
  count: number;
  ink?: string;
}

export const ticks = ({ radius, length, span, count, ink }: Graduation) =>
  steps(...span, count).map(turn =>
    place([0, 0], rule([0, -radius], [0, -radius - length], 0.35, ink), { turn }),
  );

/** Upright numerals round a dial. */
export const numerals = (radius: number, span: Point, values: number[], style: LabelStyle) =>
  steps(...span, values.length).map((turn, at) =>
    place([0, 0], place([0, -radius], words(0, 0, String(values[at]), 3, style), { turn: -turn }), {
      turn,
    }),
  );

/** A counterbored fixing hole. */
export const fixingHole = (x: number, y: number, radius: number) => [
  circle(x, y, radius * 1.5, { fill: '#00000040', stroke: '#FFFFFF40', strokeWidth: 0.3 }),
  circle(x, y, radius, { fill: VOID }),
];
