import { label, labelWidth } from '../label';
import type { LabelStyle } from '../label';
import { circle, group, INK, PAPER, path, rect } from '../svg';
import type { Children, Svg } from '../svg';

/** A compass point of the sheet, north being its top. */
export type Side = 'n' | 'e' | 's' | 'w';
export type Bounds = readonly [left: number, top: number, right: number, bottom: number];

/** A symbol round its own origin, with its wall to the north or facing east. */
export interface Glyph {
  bounds: Bounds;
  draw(): Children;
  /** It turns to its wall, or the way it faces. One with letters in it stays upright. */
  turns?: boolean;
  /** The letters that stand beside it (傍記). */
  suffix?: string;
}

const RADIUS = 10;
export const SOLID = { fill: INK };
export const OPEN = { fill: PAPER };

/** The face's Latin letters are too wide for a drawing. */
const squeezeOf = (text: string) => (/[\u3000-\u9fff]/.test(text) ? 1 : 0.86);

export const lettering = (x: number, y: number, text: string, style: LabelStyle): Svg =>
  group(
    { transform: `translate(${x.toFixed(1)} ${y.toFixed(1)}) scale(${squeezeOf(text)} 1)` },
    label(0, 0, text, style),
  );

export const letteringWidth = (text: string, size: number) =>
  labelWidth(text, size) * squeezeOf(text);

export const centred = (halfWidth: number, halfHeight = halfWidth): Bounds => [
  -halfWidth,
  -halfHeight,
  halfWidth,
  halfHeight,
];

export const frame = (halfWidth: number, halfHeight = halfWidth) =>
  rect(-halfWidth, -halfHeight, halfWidth * 2, halfHeight * 2, OPEN);

type Inside = () => Children;
const empty: Inside = () => undefined;

export const round = (inside = empty, radius = RADIUS): Glyph => ({
  bounds: centred(radius),
  draw: () => [circle(0, 0, radius, OPEN), inside()],
});

export const boxed = (inside = empty, halfWidth = RADIUS, halfHeight = halfWidth): Glyph => ({
  bounds: centred(halfWidth, halfHeight),
  draw: () => [frame(halfWidth, halfHeight), inside()],
});

export const letters = (text: string) => () =>
  lettering(0, 0, text, { size: text.length > 1 ? 11 : 14 });

export const turning = (glyph: Glyph): Glyph => ({ ...glyph, turns: true });

export const marked = (glyph: Glyph, suffix: string): Glyph => ({ ...glyph, suffix });

/** Half the length of a circle's chord, `offset` from its centre. */
export const halfChord = (offset: number, radius = RADIUS) =>
  Math.round(Math.sqrt(radius ** 2 - offset ** 2) * 100) / 100;

/** The blackened side of a circle, which says that it is on a wall. */
export function wallSide(radius = RADIUS): Svg {
  const half = halfChord(radius / 2, radius);
  return path(`M${-half} ${-radius / 2}a${radius} ${radius} 0 0 1 ${half * 2} 0z`, SOLID);
}
