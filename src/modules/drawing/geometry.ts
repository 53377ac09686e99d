import type { Point } from './svg';

export const distance = (from: Point, to: Point) => Math.hypot(to[0] - from[0], to[1] - from[1]);

/** The point that lies `share` of the way from one point to the other. */
export const along = (from: Point, to: Point, share = 0.5): Point => [
  from[0] + (to[0] - from[0]) * share,
  from[1] + (to[1] - from[1]) * share,
];

/** Clockwise from the x axis, in degrees. */
export const bearing = (from: Point, to: Point) =>
  (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;

export const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** The point at `radius` from a centre, in degrees clockwise from twelve o'clock. */
export function polar([x, y]: Point, radius: number, degrees: number): Point {
  const angle = radians(degrees);
  return [x + radius * Math.sin(angle), y - radius * Math.cos(angle)];
}
