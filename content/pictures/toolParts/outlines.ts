import { along, distance, polar } from '../../../src/modules/drawing';
import type { Point } from '../../../src/modules/drawing';
import { steps } from '../solids';

/** Path data with absolute commands, each point written as x,y. Inner loops are holes. */
export type Outline = string;

const POINT = /(-?[\d.]+),(-?[\d.]+)/g;

export const xy = ([x, y]: Point) => `${x.toFixed(2)},${y.toFixed(2)}`;

export const disc = (x: number, y: number, rx: number, ry = rx): Outline =>
  `M${xy([x - rx, y])} A${rx} ${ry} 0 0 1 ${xy([x + rx, y])} A${rx} ${ry} 0 0 1 ${xy([x - rx, y])}Z`;

/** A polygon, given as "x,y x,y …", with its corners eased. */
export function eased(corners: string, radius: number): Outline {
  const points = [...corners.matchAll(POINT)].map(([, x, y]): Point => [Number(x), Number(y)]);
  const turns = points.map((corner, at) => {
    const towards = (other = corner) =>
      xy(along(corner, other, Math.min(0.5, radius / distance(corner, other))));
    return `${towards(points.at(at - 1))} Q${xy(corner)} ${towards(points[at + 1] ?? points[0])}`;
  });
  return `M${turns.join(' L')}Z`;
}

export const oblong = (x: number, y: number, width: number, height: number, radius = 2) =>
  eased(`${x},${y} ${x + width},${y} ${x + width},${y + height} ${x},${y + height}`, radius);

/** The other half of a tool that lies along the x axis. The outline must hold no arcs. */
export const mirrored = (outline: Outline): Outline =>
  outline.replace(POINT, (_, x, y) => `${x},${-y}`);

/** Continues an outline with teeth that stand `height` to the left of the way from `from` to `to`. */
export function teeth(from: Point, to: Point, count: number, height: number): Outline {
  const rise = height / distance(from, to);
  const [dx, dy] = [(to[1] - from[1]) * rise, (from[0] - to[0]) * rise];
  return steps(0, 1, count * 2 + 1)
    .map(share => along(from, to, share))
    .map(([x, y], at) => `L${xy(at % 2 ? [x + dx, y + dy] : [x, y])}`)
    .join(' ');
}

export const both = (outline: Outline) => [outline, mirrored(outline)];

/** A clockwise arc between two angles, as `polar` counts them. */
export const arcRound = (centre: Point, radius: number, from: number, to: number): Outline =>
  `M${xy(polar(centre, radius, from))} A${radius} ${radius} 0 ${to - from > 180 ? 1 : 0} 1 ${xy(polar(centre, radius, to))}`;
