import { along, distance } from '../geometry';
import { label } from '../label';
import { join } from '../svg';
import type { Point, Svg } from '../svg';

const TOWARDS = {
  above: [0, -1],
  below: [0, 1],
  left: [-1, 0],
  right: [1, 0],
  centre: [0, 0],
} as const;
export type Side = keyof typeof TOWARDS;

export interface Marking {
  /** `\n` starts a new line. */
  label?: string;
  side?: Side;
  /** Of the part and its label alike. */
  colour?: string;
  size?: number;
}

export const TEXT_SIZE = 14;
export const LINE_HEIGHT = 1.22;

function textBlock(at: Point, [dx, dy]: Point, gap: number, marking: Marking): Svg {
  const { size = TEXT_SIZE, colour } = marking;
  const lines = marking.label ? marking.label.split('\n') : [];
  const step = size * LINE_HEIGHT;
  const half = (step * lines.length) / 2;
  // Beside a slope it is a corner of the text that comes nearest.
  const reach = gap + half * (Math.abs(dy) - dy ** 2);
  const anchor = Math.abs(dx) < 0.2 ? 'middle' : dx > 0 ? 'start' : 'end';
  const top = at[1] + dy * (reach + half) - half;
  return join(
    lines.map((text, row) =>
      label(at[0] + dx * reach, top + step * (row + 0.5), text, { size, anchor, fill: colour }),
    ),
  );
}

/** Lines of text on a point, or `gap` to one side of it. */
export const caption = (at: Point, marking: Marking, gap = 7) =>
  textBlock(at, TOWARDS[marking.side ?? 'centre'], gap, marking);

/** Text square to the middle of a stretch: above it, or right of a steep one, unless told. */
export function captionBeside(from: Point, to: Point, marking: Marking, gap = 5): Svg {
  const length = distance(from, to);
  const [nx, ny] = [(to[1] - from[1]) / length, (from[0] - to[0]) / length];
  const [wantX, wantY] = TOWARDS[marking.side ?? (Math.abs(nx) > 0.7 ? 'right' : 'above')];
  const sign = nx * wantX + ny * wantY < 0 ? -1 : 1;
  return textBlock(along(from, to), [sign * nx, sign * ny], gap, marking);
}
