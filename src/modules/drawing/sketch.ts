import type { Figure } from '../course';
import { caption, voltageArrow } from './circuit';
import type { Side } from './circuit';
import { INK, join, line, lineArt, path, place, rect, STRESS } from './svg';
import type { Children, Point } from './svg';

export const TINTS = {
  steel: '#C9D1D8',
  resin: '#E9EBED',
  copper: '#E3A176',
  building: '#EADBC2',
  soil: '#F5EFE6',
  allowed: '#DDF3E2',
  limited: '#FFF3CC',
  barred: '#FBE1DE',
};

const SIZE = 13;

/** A figure for a stem, an explanation or a note. */
export const sketch = (alt: string, height: number, ...parts: Children[]): Figure => ({
  image: lineArt(340, height, parts),
  alt,
});

export const words = (at: Point, label: string, side?: Side, colour = INK) =>
  caption(at, { label, side, size: SIZE, colour }, 3);

/** A limit to be remembered. */
export const rule = (at: Point, label: string, side?: Side) => words(at, label, side, STRESS);

export const dimension = (from: Point, to: Point, label?: string, side?: Side) =>
  voltageArrow(from, to, { label, side, size: SIZE, colour: STRESS, ticks: true });

/** A name at `at`, with a thin line to the thing that it names. */
export const pointer = (thing: Point, at: Point, label: string, side: Side) =>
  join(line([thing, at], { strokeWidth: 0.8 }), words(at, label, side));

export const block = (x: number, y: number, width: number, height: number, fill: string) =>
  rect(x, y, width, height, { fill, strokeWidth: 1.2 });

export const tube = (d: string, width: number, fill: string) =>
  join(path(d, { strokeWidth: width + 2.4 }), path(d, { strokeWidth: width, stroke: fill }));

/** Across a level run; `turn` it by 90 for an upright one. */
export const saddle = (at: Point, turn = 0) =>
  place(at, rect(-3.5, -12, 7, 24, { rx: 2, fill: '#5D6872', strokeWidth: 1 }), { turn });
