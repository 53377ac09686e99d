import {
  ellipse,
  group,
  INK,
  label,
  line,
  PAPER,
  path,
  place,
  rect,
} from '../../../src/modules/drawing';
import type { Children } from '../../../src/modules/drawing';
import { sumOf } from '../../../src/modules/lists';

export interface Row {
  height: number;
  /** Drawn round the middle of the row. */
  content: Children;
  shaded?: boolean;
}

export const heading = (text: string, size = 22): Row => ({
  height: 36,
  content: label(0, 0, text, { size, bold: true }),
  shaded: true,
});

export const current = (amps: number): Row => ({
  height: 46,
  content: label(0, 0, `${amps}A`, { size: 32, bold: true }),
});

export const entry = (name: string, value: string, size = 23): Row => ({
  height: 56,
  content: [label(0, -14, name, { size: 15 }), label(0, 11, value, { size, bold: true })],
});

export const SENSITIVITY = entry('定格感度電流', '30mA');

const CONTACT = 'M0 -34V-22M-12 -22L0 -4V4';
const ELEMENT = 'M0 4H11V18H0V36';

/** A two-pole breaker's inner circuit. The square kink in a pole is its overcurrent element. */
export function innerCircuit(elements: 1 | 2, sensesLeakage: boolean): Row {
  const content = group(
    { fill: 'none', stroke: INK, strokeWidth: 2.6, strokeLinejoin: 'round' },
    place([-20, 0], path(CONTACT + ELEMENT)),
    place([20, 0], path(CONTACT + (elements === 2 ? ELEMENT : 'V36'))),
    path(`M-26 -13H${sensesLeakage ? '52V-2' : 14}`, { strokeWidth: 1.6, strokeDasharray: '4 3' }),
    sensesLeakage &&
      group(
        { strokeWidth: 1.8 },
        ellipse(0, 27, 34, 5),
        path('M34 27H52V16'),
        rect(45, -2, 14, 18),
      ),
    elements === 1 && [label(-46, -28, 'L', { size: 19 }), label(35, -28, 'N', { size: 19 })],
  );
  return { height: 84, content };
}

/** The rating label, enlarged at the right of the picture as the paper prints it. */
export function ratingLabel(width: number, rows: Row[]): Children {
  const heightOf = (some: Row[]) => sumOf(some, row => row.height);
  const whole = heightOf(rows);
  return place(
    [312 - width, 140 - whole / 2],
    [
      rows.map(({ height, content, shaded }, at) =>
        place(
          [0, heightOf(rows.slice(0, at))],
          [
            rect(0, 0, width, height, { fill: shaded ? '#D5D9DE' : PAPER }),
            line(
              [
                [0, 0],
                [width, 0],
              ],
              { stroke: INK },
            ),
            place([width / 2, height / 2], content),
          ],
        ),
      ),
      rect(0, 0, width, whole, { fill: 'none', stroke: INK, strokeWidth: 1.6 }),
    ],
  );
}
