import { CURRENT_KINDS, METER_MOVEMENTS, METER_POSTURES } from '../../electrical';
import type { MeterMovement, MeterPosture } from '../../electrical';
import { label } from '../label';
import { circle, INK, join, lineArt, PAPER, path, place, rect, STRESS } from '../svg';
import type { Point, Svg } from '../svg';
import { CHOICE_WIDTH, STEM_WIDTH, tag } from './canvas';
import { evenMarks, sweep } from './scale';

export type DialSymbol = MeterMovement | MeterPosture;

/** Each is about 36 across, round the origin. */
const SYMBOLS: Record<DialSymbol, () => Svg> = {
  movingCoil: () =>
    path('M-15 17V-3a15 15 0 0 1 30 0V17H10V-3a10 10 0 0 0-20 0V17ZM-7 12H7V17H-7Z'),
  movingIron: () =>
    join(
      path('M0-19V19', { strokeWidth: 3.6 }),
      path('M13-14-9-9.5 9-5-9 0 9 5-9 9.5 13 14', { strokeWidth: 1.3 }),
      [-14, 14].map(y => circle(14, y, 2.3, { fill: PAPER, strokeWidth: 1.2 })),
    ),
  rectifier: () =>
    join(path('M-20 0H20M8-11V11', { strokeWidth: 2 }), path('M-9-10 7 0-9 10Z', { fill: INK })),
  induction: () =>
    join(circle(0, 0, 16, { strokeWidth: 1.8 }), circle(0, 0, 3.4, { strokeWidth: 1.8 })),
  upright: () => path('M0-15V15M-18 15H18', { strokeWidth: 2 }),
  flat: () => path('M-21 15V0H21V15', { strokeWidth: 2 }),
  inclined: () => join(path('M-5-16-23 15H23', { strokeWidth: 2 }), tag([9, 4], '60°')),
};

const CURRENT_MARKS = { ac: 'M-11 0q5.5-9 11 0t11 0', dc: 'M-12-2H12M-12 3h6m3 0h6m3 0h6' };

const symbolAt = (at: Point, symbol: DialSymbol, scale = 1) =>
  place(at, SYMBOLS[symbol](), { scale });

export const dialSymbolChoice = (symbol: DialSymbol) =>
  lineArt(CHOICE_WIDTH, 80, symbolAt([85, 40], symbol, 1.5));

export const dialSymbolPair = (movement: MeterMovement, posture: MeterPosture) =>
  lineArt(STEM_WIDTH, 76, symbolAt([120, 38], movement, 1.4), symbolAt([220, 38], posture, 1.4));

interface Dial {
  unit: 'V' | 'A';
  fullScale: number;
  movement: MeterMovement;
  posture: MeterPosture;
}

export function dialFace({ unit, fullScale, movement, posture }: Dial): Svg {
  const { arc, numerals, needle } = sweep([170, 232], 76);
  const marks = evenMarks(fullScale, 15, 5);
  return lineArt(
    STEM_WIDTH,
    176,
    rect(14, 4, 312, 168, { rx: 4, strokeWidth: 2.4 }),
    arc(186, marks, 10),
    numerals(207, marks),
    needle(0.8, 66, 194),
    label(170, 80, unit, { size: 26, bold: true }),
    place([170, 103], path(CURRENT_MARKS[METER_MOVEMENTS[movement].current])),
    symbolAt([50, 142], movement),
    symbolAt([108, 142], posture),
  );
}

/** Every symbol with its meaning; those in `stressed` are boxed. */
export function dialLegend(stressed: readonly DialSymbol[] = []): Svg {
  const cell = ([x, y]: Point, symbol: string, meaning: string, height: number) => [
    stressed.some(one => one === symbol) &&
      rect(x - 42, y - 25, 84, height, { rx: 5, stroke: STRESS }),
    symbolAt([x, y], symbol as DialSymbol),
    tag([x, y + 25], meaning, { side: 'below' }),
  ];
  return lineArt(
    STEM_WIDTH,
    186,
    Object.entries(METER_MOVEMENTS).map(([symbol, { name, current }], at) => {
      const meaning = `${name.replace('磁石', '磁石\n')}\n（${CURRENT_KINDS[current]}）`;
      return cell([44 + 84 * at, 28], symbol, meaning, 103);
    }),
    Object.entries(METER_POSTURES).map(([symbol, name], at) =>
      cell([74 + 96 * at, 137], symbol, name, 71),
    ),
  );
}
