import type { Region } from '../../bank';
import { clamp } from '../../text';
import { along } from '../geometry';
import type { Point } from '../svg';
import type { Side } from '../symbols';

export type Segment = readonly [Point, Point];

const STEPS: Record<Side, Point> = { n: [0, -1], e: [1, 0], s: [0, 1], w: [-1, 0] };

export const moved = ([x, y]: Point, side: Side, length: number): Point => [
  x + STEPS[side][0] * length,
  y + STEPS[side][1] * length,
];

export const around = ([x, y]: Point, width: number, height = width): Region => ({
  x: x - width / 2,
  y: y - height / 2,
  width,
  height,
});

export const centreOf = ({ x, y, width, height }: Region): Point => [x + width / 2, y + height / 2];

export const grown = (box: Region, margin: number) =>
  around(centreOf(box), box.width + margin * 2, box.height + margin * 2);

export const cornersOf = ({ x, y, width, height }: Region): Point[] => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

export function boxOf(points: readonly Point[]): Region {
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export const unionOf = (boxes: readonly Region[]) => boxOf(boxes.flatMap(cornersOf));

export const overlaps = (a: Region, b: Region) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

export const holds = (outer: Region, inner: Region) =>
  inner.x >= outer.x &&
  inner.y >= outer.y &&
  inner.x + inner.width <= outer.x + outer.width &&
  inner.y + inner.height <= outer.y + outer.height;

export const closed = (outline: readonly Point[]) => [...outline, ...outline.slice(0, 1)];

/** Positive on one side of a segment's line, and negative on the other. */
const sideOf = ([[ax, ay], [bx, by]]: Segment, [x, y]: Point) =>
  (bx - ax) * (y - ay) - (by - ay) * (x - ax);

const divides = (segment: Segment, points: readonly Point[]) =>
  points.some(point => sideOf(segment, point) < 0) &&
  points.some(point => sideOf(segment, point) > 0);

export const cuts = (segment: Segment, box: Region) =>
  overlaps(boxOf(segment), box) && divides(segment, cornersOf(box));

export const crosses = (a: Segment, b: Segment) => divides(a, b) && divides(b, a);

export function nearestOn([from, to]: Segment, [x, y]: Point): Point {
  const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
  const share = ((x - from[0]) * dx + (y - from[1]) * dy) / (dx * dx + dy * dy || 1);
  return along(from, to, clamp(share, 0, 1));
}

export const encloses = (edges: readonly Segment[], [x, y]: Point) =>
  edges.filter(edge =>
    crosses(edge, [
      [x, y + 0.01],
      [-1, y + 0.01],
    ]),
  ).length %
    2 ===
  1;
