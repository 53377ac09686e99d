import { circle, group, INK, label, PAPER, path, place, rect } from '../../../src/modules/drawing';
import type { Children, Point } from '../../../src/modules/drawing';

const pole = ([x, y]: Point) => circle(x, y, 5.5, { fill: PAPER });
const lamp = (x: number, y: number) => circle(x, y, 11, { fill: PAPER });
const dashed = (d: string) => path(d, { strokeDasharray: '7 6', strokeLinecap: 'butt' });
const numeral = (x: number, y: number, value: number) => label(x, y, String(value), { size: 24 });

const CORNERS: Point[] = [
  [-62, -32],
  [-62, 28],
  [62, -32],
  [62, 28],
];

/** An open contact from one side to the other; its blade drops, or rises if `lift` is negative. */
const contact = (y: number, lift = 22) => path(`M-62 ${y}H-26M-26 ${y + lift}L16 ${y}H62`);
const PAIRED = path('M-62 -32V28M62 -32V28');

/** The white strip below a switch, on which the paper prints its contacts. */
const diagram = (...parts: Children[]) => [
  rect(0, 172, 320, 108, { fill: PAPER }),
  place(
    [160, 226],
    group(
      { fill: 'none', stroke: INK, strokeWidth: 3, strokeLinecap: 'round' },
      parts,
      CORNERS.map(pole),
    ),
  ),
];

export const CONTACTS = {
  singlePole: diagram(PAIRED, contact(-32)),
  twoPole: diagram(contact(-32, 18), contact(28, 18), dashed('M-5 -23V37')),
  threeWay: diagram(
    path('M-62 -32V28M-62 -2H-20L20 28H62M20 -32H62'),
    dashed('M-20 -2L20 -32'),
    numeral(-84, -2, 0),
    numeral(84, -32, 3),
    numeral(84, 28, 1),
  ),
  fourWay: diagram(
    path('M-62 -32H62M-62 28H62'),
    dashed('M-32 -32L32 28M-32 28L32 -32'),
    numeral(-84, -32, 1),
    numeral(84, -32, 2),
    numeral(-84, 28, 3),
    numeral(84, 28, 4),
  ),
  locatorLamp: diagram(PAIRED, path('M-62 -32H62'), lamp(0, -32), contact(28, 19)),
  pilotLamp: diagram(
    path('M-62 -32V28M34 -32V28H62'),
    contact(-32),
    lamp(34, -2),
    numeral(-84, -2, 0),
    numeral(84, -32, 1),
    numeral(84, 28, 3),
  ),
  delay: diagram(
    PAIRED,
    contact(-32, 18),
    dashed('M-5 -23V4'),
    rect(-50, 4, 100, 34, { strokeWidth: 2.2 }),
    label(0, 21, '遅れ機構', { size: 22 }),
  ),
};
