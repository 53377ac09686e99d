import { leastBy, neighbours } from '../../lists';
import { perPlan } from '../../plan';
import type { Plan } from '../../plan';
import type { Point } from '../svg';
import { boxOf, closed, encloses } from './regions';

export const roomsOf = perPlan(({ floors }) =>
  floors.flatMap(({ title, rooms }) =>
    rooms.map(({ name, edge, outline }) => ({
      floorTitle: title,
      name,
      edge,
      isNamed: !!name && !edge,
      box: boxOf(outline),
      walls: neighbours(closed(outline)),
    })),
  ),
);

export type SheetRoom = ReturnType<typeof roomsOf>[number];

/** The smallest of the rooms round a point, since a site holds its buildings. */
export const roomAt = (plan: Plan, point: Point) =>
  leastBy(
    roomsOf(plan).filter(({ walls }) => encloses(walls, point)),
    ({ box }) => box.width * box.height,
  )[0];
