import type { Children } from '../../../src/modules/drawing';
import {
  block,
  curve,
  lathe,
  metal,
  move,
  print,
  ribs,
  screwHead,
  STEEL,
  steps,
  sweep,
} from '../solids';
import type { Finish, Solid, Vector } from '../solids';

/** A rounded block standing on `at`, with artwork centred on its top. */
export const slab = (at: Vector, size: Vector, finish: Finish, radius = 1, ...art: Children[]) =>
  move(at, block(size, finish, radius), art.length ? print([0, 0, size[2]], art) : []);

/** A round boss with a chamfered top, and artwork centred on it. */
export function boss(
  at: Vector,
  radius: number,
  height: number,
  finish: Finish,
  ...art: Children[]
) {
  const chamfer = Math.min(radius / 6, height / 2, 1.2);
  const turned = lathe(
    [
      [radius, 0],
      [radius, height - chamfer],
      [radius - chamfer, height],
      [0, height],
    ],
    finish,
    radius > 6 ? 48 : 20,
  );
  return move(at, turned, print([0, 0, height], art));
}

/** A fluted knob. */
export function knob(
  at: Vector,
  radius: number,
  height: number,
  finish: Finish,
  ...art: Children[]
) {
  const flutes = ribs(24, 0.05);
  const turned = lathe(
    [
      [radius, 0, flutes],
      [radius * 0.94, height * 0.9, flutes],
      [radius * 0.86, height],
      [0, height],
    ],
    finish,
    96,
  );
  return move(at, turned, print([0, 0, height], art));
}

export function dome(at: Vector, radius: number, height: number, finish: Finish) {
  const profile = steps(0, Math.PI / 2, radius > 4 ? 10 : 5).map(
    angle => [radius * Math.cos(angle), height * Math.sin(angle)] as const,
  );
  return move(at, lathe(profile, finish, radius > 4 ? 40 : 16));
}

/** A screw on its square clamping plate. */
export function terminal(at: Vector, width: number, finish: Finish = STEEL) {
  const plate = block([width, width, 1], normal => finish(normal, 0.42), 0.8);
  return move(at, plate, move([0, 0, 1], screwHead(width * 0.4, finish)));
}

interface TerminalRow {
  count: number;
  pitch: number;
  /** The length of each bay, and how high its floor and its barriers stand. */
  bay: readonly [length: number, floor: number, barrier: number];
  finish: Finish;
  /** The width of a barrier between two bays. */
  gap?: number;
  screws?: readonly Finish[];
}

/** Screw terminals side by side, between insulating barriers. */
export function terminalRow(at: Vector, row: TerminalRow): Solid {
  const { count, pitch, bay, finish, gap = 1.6, screws = [] } = row;
  const [length, floor, barrier] = bay;
  const clear = pitch - gap;
  const reach = (pitch * (count - 1)) / 2;
  const wall = (x: number, width: number) =>
    slab([x, 0, floor], [width, length, barrier - floor], finish, 0.6);
  const end = reach + clear / 2 + 0.8;
  return move(
    at,
    slab([0, 0, 0], [2 * end + 1.6, length, floor], finish, 0.6),
    wall(-end, 1.6),
    steps(-reach, reach, count).map((x, place) => [
      terminal([x, 0, floor], Math.min(clear, length) * 0.86, screws[place]),
      place < count - 1 ? wall(x + pitch / 2, gap) : wall(end, 1.6),
    ]),
  );
}

/** An insulated lead along a Bézier curve, with its far end stripped. */
export function lead(controls: readonly Vector[], radius: number, finish: Finish): Solid {
  const route = curve(controls, 30);
  return [
    sweep(route.slice(-3), radius * 0.55, metal('copper')),
    sweep(route.slice(0, -2), radius, finish),
  ];
}
