import { along, bearing, distance } from '../geometry';
import { labelWidth } from '../label';
import { group, line, path, place } from '../svg';
import type { Point, Svg } from '../svg';
import { caption, captionBeside, LINE_HEIGHT, TEXT_SIZE } from './caption';
import type { Marking } from './caption';

const arrow = (from: Point, to: Point, tick = false) => [
  line([from, to]),
  place(to, path(`M-8-3.2 0 0-8 3.2${tick ? 'M0-8V8' : ''}`), { turn: bearing(from, to) }),
];

const thin = ({ colour }: Marking) => ({ stroke: colour, strokeWidth: 1.1 });

/** A short arrow to set beside a wire, pointing at `to`. */
export const currentArrow = (from: Point, to: Point, marking: Marking = {}) =>
  group(thin(marking), arrow(from, to), captionBeside(from, to, marking));

/** How much of the stretch the label would cover. */
function labelShare(from: Point, to: Point, { label, size = TEXT_SIZE }: Marking): number {
  if (!label) return 0;
  const lines = label.split('\n');
  const upright = Math.abs(to[1] - from[1]) > Math.abs(to[0] - from[0]);
  const extent = upright
    ? lines.length * size * LINE_HEIGHT
    : Math.max(...lines.map(text => labelWidth(text, size)));
  return (extent + 5) / distance(from, to);
}

/**
 * A double arrow, for a voltage or a length. Its label breaks the line, unless it is given a
 * side. `ticks` adds a bar at each end, for an arrow that does not end on wires.
 */
export function voltageArrow(
  from: Point,
  to: Point,
  marking: Marking & { ticks?: boolean } = {},
): Svg {
  const start = (1 - (marking.side ? 0 : labelShare(from, to, marking))) / 2;
  return group(
    thin(marking),
    arrow(along(from, to, start), from, marking.ticks),
    arrow(along(to, from, start), to, marking.ticks),
    marking.side ? captionBeside(from, to, marking) : caption(along(from, to), marking),
  );
}
