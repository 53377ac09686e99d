import type { Point } from '../../src/modules/drawing';
import { boxOf, cornersOf, moved } from '../../src/modules/drawing/plan';
import type { Side } from '../../src/modules/drawing/symbols';
import type { Fixture, Opening, Room } from '../../src/modules/plan';

type Edges = readonly [left: number, top: number, right: number, bottom: number];

const areaOf = ([left, top, right, bottom]: Edges) =>
  boxOf([
    [left, top],
    [right, bottom],
  ]);

export const room = (name: string, edges: Edges, more?: Partial<Room>): Room => ({
  name,
  outline: cornersOf(areaOf(edges)),
  ...more,
});

/** From a point on a wall, `width` along it. */
export const opening = (
  kind: Opening['kind'],
  from: Point,
  along: Side,
  width: number,
): Opening => ({
  kind,
  from,
  to: moved(from, along, width),
});

export const door = (hinge: Point, along: Side, swing: Side, width = 46): Opening => ({
  ...opening('door', hinge, along, width),
  swing,
});

export const fixture = (kind: Fixture['kind'], edges: Edges, facing?: Side): Fixture => ({
  kind,
  area: areaOf(edges),
  facing,
});
