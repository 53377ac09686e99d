import { along, bearing, distance } from '../geometry';
import { circle, group, join, PAPER, path, place, rect } from '../svg';
import type { Point, Svg } from '../svg';
import { caption, captionBeside } from './caption';
import type { Marking } from './caption';
import { wire } from './marks';

/** Draws a part midway between two points, at any angle, with a lead to each. */
export type Part = (from: Point, to: Point, marking?: Marking) => Svg;

interface Body {
  /** Along the wire, and across it. */
  length: number;
  width: number;
  /** Drawn round the origin along the x axis, and turned with the wire. */
  turned?: Svg;
  upright?: Svg;
  letter?: string;
}

function between(from: Point, to: Point, body: Body, marking: Marking = {}): Svg {
  const middle = along(from, to);
  const lead = (1 - body.length / distance(from, to)) / 2;
  return group(
    { stroke: marking.colour },
    wire(from, along(from, to, lead)),
    wire(along(to, from, lead), to),
    body.turned && place(middle, body.turned, { turn: bearing(from, to) }),
    body.upright && place(middle, body.upright),
    caption(middle, { label: body.letter, colour: marking.colour }),
    captionBeside(from, to, marking, body.width / 2 + 4),
  );
}

const part =
  (body: () => Body): Part =>
  (from, to, marking) =>
    between(from, to, body(), marking);

const ring = (radius: number, inside?: Svg): Body => ({
  length: 2 * radius,
  width: 2 * radius,
  upright: join(circle(0, 0, radius, { fill: PAPER }), inside),
});

const box = (length: number, width: number): Body => ({
  length,
  width,
  turned: rect(-length / 2, -width / 2, length, width, { fill: PAPER }),
});

export const resistor = part(() => box(28, 11));

/** A load is a resistor's rectangle, a little stouter. */
export const load = part(() => box(32, 14));

/** Its loops bulge to the left of the way from `from` to `to`. */
export const coil = part(() => ({
  length: 32,
  width: 11,
  turned: path(`M-16 0${'a4 5.5 0 0 1 8 0'.repeat(4)}`),
}));

export const capacitor = part(() => ({
  length: 6,
  width: 22,
  turned: path('M-3-11V11M3-11V11', { strokeWidth: 1.8 }),
}));

/** A DC source. `from` is its positive pole, the long plate. */
export const cell = part(() => ({
  length: 6,
  width: 24,
  turned: join(path('M-3-12V12'), path('M3-6V6', { strokeWidth: 2.6 })),
}));

export const acSource = part(() => ring(14, path('M-8 0q4-9 8 0t8 0')));

export const lamp = part(() => ring(10, path('M-7-7 7 7M-7 7 7-7')));

export const fuse = part(() => ({ ...box(26, 10), turned: path('M-13-5H13V5H-13ZM-13 0H13') }));

/** Hinged at the `from` end; the blade lifts to the left of the way to `to`. */
export const openSwitch = part(() => ({ length: 26, width: 18, turned: path('M-13 0 13-11') }));

export const closedSwitch = part(() => ({
  length: 26,
  width: 12,
  turned: path('M-13 0 17-5.2M13 0V-6'),
}));

/** A letter in a circle: A, V or W for a meter, M for a motor, H for a heater. */
export const meter = (from: Point, to: Point, letter: string, marking?: Marking) =>
  between(from, to, { ...ring(12), letter }, marking);

/** A letter in a square: B for a breaker. */
export const letterBox = (from: Point, to: Point, letter: string, marking?: Marking) =>
  between(from, to, { ...box(22, 22), letter }, marking);
