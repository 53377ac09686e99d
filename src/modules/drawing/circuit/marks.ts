import { circle, group, INK, join, line, PAPER, path, place, rect } from '../svg';
import type { Point, Svg } from '../svg';
import { caption } from './caption';
import type { Marking } from './caption';

export const wire = (...points: Point[]) => line(points, { strokeLinecap: 'round' });

/** The dot where wires join. */
export const junction = (at: Point, marking: Marking = {}) =>
  join(
    circle(...at, 2.8, { fill: marking.colour ?? INK, stroke: 'none' }),
    caption(at, { side: 'above', ...marking }, 6),
  );

/** An open circle. Draw it after the wire that ends on it. */
export const terminal = (at: Point, marking: Marking = {}) =>
  join(
    circle(...at, 3.4, { fill: PAPER, stroke: marking.colour }),
    caption(at, { side: 'above', ...marking }),
  );

/** The × on a broken wire. */
export const breakMark = (at: Point, marking: Marking = {}) =>
  join(
    place(at, path('M-7-7 7 7M-7 7 7-7', { strokeWidth: 2.6, stroke: marking.colour })),
    caption(at, { side: 'above', ...marking }, 10),
  );

/** Hangs 18 below the point. */
export const earth = (at: Point, marking: Marking = {}) =>
  join(
    place(at, path('M0 0V10M-11 10H11M-7 14H7M-3 18H3', { stroke: marking.colour })),
    caption([at[0], at[1] + 12], { side: 'right', ...marking }, 15),
  );

export type Supply = '1φ2W' | '1φ3W' | '3φ3W';

/** The system over 電源, centred on the point and about 50 wide; `volts` goes between them. */
export const supplyMark = (at: Point, supply: Supply, volts?: string) =>
  caption(at, { label: [supply, volts, '電源'].filter(Boolean).join('\n'), size: 13 });

/** A tall box that wires run into, with its name written downwards. */
export function loadBox([x, y]: Point, height: number, name: string, width = 28): Svg {
  return join(
    rect(x, y, width, height, { fill: PAPER }),
    caption([x + width / 2, y + height / 2], { label: [...name].join('\n'), size: 13 }),
  );
}

/** The dashed outline round parts that make one load. */
export const enclosure = ([x, y]: Point, width: number, height: number, colour?: string) =>
  group({ stroke: colour, strokeWidth: 1, strokeDasharray: '4 3' }, rect(x, y, width, height));
