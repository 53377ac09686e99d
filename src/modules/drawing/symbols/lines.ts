import { along, distance } from '../geometry';
import { INK, path, polygon } from '../svg';
import type { Point, Svg } from '../svg';

/** How a run is laid, and the dashes that say so. */
const DASHES = {
  ceiling: undefined,
  floor: '13 5',
  exposed: '3.5 3',
  buried: '22 3.5 3.5 3.5',
  floor_exposed: '18 3 3 3 3 3',
};
export type LineStyle = keyof typeof DASHES;

const CORNER = 11;

/** The point `length` along the way from one point to another. */
export const towards = (from: Point, to: Point, length: number) =>
  along(from, to, length / (distance(from, to) || 1));

const spelt = ([x, y]: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;

function rounded(points: readonly Point[]): string {
  const steps = points.map((point, at) => {
    const [before, after] = [points[at - 1], points[at + 1]];
    if (!before || !after) return `${before ? 'L' : 'M'}${spelt(point)}`;
    const reach = Math.min(CORNER, distance(point, before) / 2, distance(point, after) / 2);
    const [start, end] = [before, after].map(next => spelt(towards(point, next, reach)));
    return `L${start}Q${spelt(point)} ${end}`;
  });
  return steps.join('');
}

/** A run in single line, with rounded corners. */
export const wireLine = (points: readonly Point[], style: LineStyle, strokeWidth = 1.7): Svg =>
  path(rounded(points), { strokeWidth, strokeDasharray: DASHES[style] });

/** The two rear corners of an arrowhead, `length` behind its tip. */
export function barbs(from: Point, tip: Point, length: number): [Point, Point] {
  const [x, y] = towards(tip, from, length);
  const [dx, dy] = [(tip[1] - y) * 0.32, (x - tip[0]) * 0.32];
  return [
    [x + dx, y + dy],
    [x - dx, y - dy],
  ];
}

export const arrowhead = (from: Point, tip: Point, length = 11): Svg =>
  polygon([tip, ...barbs(from, tip, length)], { fill: INK, stroke: 'none' });
