import { radians } from '../../../src/modules/drawing';

/** x runs right, y away from the viewer and z up. Sizes are the real object's, in millimetres. */
export type Vector = readonly [x: number, y: number, z: number];
export type Axis = 'x' | 'y' | 'z';

export const ORIGIN: Vector = [0, 0, 0];

export const plus = (a: Vector, b: Vector): Vector => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
export const minus = (a: Vector, b: Vector): Vector => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const times = (a: Vector, by: number): Vector => [a[0] * by, a[1] * by, a[2] * by];
export const dot = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const unit = (a: Vector) => times(a, 1 / (Math.sqrt(dot(a, a)) || 1));
export const between = (a: Vector, b: Vector, share = 0.5) => plus(a, times(minus(b, a), share));

export const cross = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

/** Anticlockwise, seen from the axis's positive end. */
export function rotation(axis: Axis, degrees: number): (point: Vector) => Vector {
  const cos = Math.cos(radians(degrees));
  const sin = Math.sin(radians(degrees));
  if (axis === 'x') return p => [p[0], p[1] * cos - p[2] * sin, p[1] * sin + p[2] * cos];
  if (axis === 'y') return p => [p[0] * cos + p[2] * sin, p[1], p[2] * cos - p[0] * sin];
  return p => [p[0] * cos - p[1] * sin, p[0] * sin + p[1] * cos, p[2]];
}

/** `count` evenly spaced numbers, both ends included. */
export const steps = (from: number, to: number, count: number) =>
  Array.from({ length: count }, (_, at) => from + ((to - from) * at) / (count - 1 || 1));

/** An entry of a closed loop, which wraps round at both ends. */
export const around = <T>(loop: readonly T[], at: number) =>
  loop[(at + loop.length) % loop.length] as T;

/** Points along the Bézier curve of any number of control points. */
export function curve(controls: readonly Vector[], count = 24): Vector[] {
  const pointAt = (points: readonly Vector[], share: number): Vector =>
    points.length === 1
      ? around(points, 0)
      : pointAt(
          points.slice(1).map((next, at) => between(around(points, at), next, share)),
          share,
        );
  return steps(0, 1, count).map(share => pointAt(controls, share));
}
