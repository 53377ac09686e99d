import { radians } from '../../../src/modules/drawing';
import type { Point } from '../../../src/modules/drawing';
import { around, steps } from './vector';

/** A closed flat shape, seen from above with y running up. */
export type Outline = readonly Point[];
/** A corner, with a radius of its own if it has one. */
export type Corner = readonly [x: number, y: number, radius?: number];

export const arc = (radius: number, from: number, to: number, count: number): Point[] =>
  steps(radians(from), radians(to), count).map(at => [
    radius * Math.cos(at),
    radius * Math.sin(at),
  ]);

export const shifted = (outline: Outline, dx: number, dy: number): Outline =>
  outline.map(([x, y]) => [x + dx, y + dy]);

export const disc = (radius: number, [x, y]: Point = [0, 0], sides = 16) =>
  shifted(arc(radius, 0, 360, sides + 1).slice(1), x, y);

/** A polygon whose corners are rounded off from `radius` before each to `radius` after it. */
export const rounded = (corners: readonly Corner[], radius = 0): Outline =>
  corners.flatMap(([x, y, reach = radius], at): Point[] => {
    if (!reach) return [[x, y]];
    const leg = ([toX, toY]: Corner): Point => {
      const share = Math.min(0.499, reach / Math.hypot(toX - x, toY - y));
      return [(toX - x) * share, (toY - y) * share];
    };
    const [back, on] = [leg(around(corners, at - 1)), leg(around(corners, at + 1))];
    return arc(1, 0, 90, 6).map(([cos, sin]) => [
      x + back[0] * (1 - sin) + on[0] * (1 - cos),
      y + back[1] * (1 - sin) + on[1] * (1 - cos),
    ]);
  });

/** A whole shape from its right half. */
export const mirrored = (half: readonly Corner[]): Corner[] => [
  ...half,
  ...half.map(([x, y, radius]): Corner => [-x, y, radius]).reverse(),
];

/** A whole shape from its upper right quarter, given anticlockwise. */
export const quartered = (quarter: readonly Corner[]) =>
  mirrored([...quarter.map(([x, y, radius]): Corner => [x, -y, radius]).reverse(), ...quarter]);

/** A rectangle round the origin. */
export const oblong = (width: number, depth: number, radius = 0) =>
  rounded(quartered([[width / 2, depth / 2]]), radius);

export function anticlockwise(outline: Outline): Outline {
  const area = outline.reduce((sum, [x, y], at) => {
    const [nextX, nextY] = around(outline, at + 1);
    return sum + x * nextY - nextX * y;
  }, 0);
  return area < 0 ? [...outline].reverse() : outline;
}

/** An anticlockwise outline with every edge moved outwards; a negative distance shrinks it. */
export const grown = (outline: Outline, distance: number): Outline =>
  outline.map(([x, y], at) => {
    const [lastX, lastY] = around(outline, at - 1);
    const [nextX, nextY] = around(outline, at + 1);
    const before = Math.atan2(y - lastY, x - lastX);
    const after = Math.atan2(nextY - y, nextX - x);
    const mitre = distance / Math.max(0.4, 1 + Math.cos(after - before));
    return [
      x + (Math.sin(before) + Math.sin(after)) * mitre,
      y - (Math.cos(before) + Math.cos(after)) * mitre,
    ];
  });
