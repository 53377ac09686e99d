import type { Region } from '../../bank';
import { neighbours } from '../../lists';
import { WALL_THICKNESS } from './marks';
import type { Mark } from './marks';
import { boxOf, cuts, grown, overlaps } from './regions';
import type { Segment } from './regions';

/** A mark's box, or one straight piece of its path. */
export interface Obstacle {
  mark: Mark;
  box: Region;
  segment?: Segment;
}

const halfWidthOf = ({ role }: Mark) => (role === 'wall' ? WALL_THICKNESS / 2 : 0.8);

export const obstaclesOf = (marks: readonly Mark[]): Obstacle[] =>
  marks.flatMap((mark): Obstacle[] =>
    mark.path
      ? neighbours(mark.path).map(segment => ({
          mark,
          segment,
          box: grown(boxOf(segment), halfWidthOf(mark)),
        }))
      : [{ mark, box: mark.box }],
  );

export const obstaclesIn = (marks: readonly Mark[], area: Region) =>
  obstaclesOf(marks.filter(({ box }) => overlaps(box, area))).filter(({ box }) =>
    overlaps(box, area),
  );

export const covers = (box: Region, { mark, segment, box: extent }: Obstacle) =>
  overlaps(extent, box) && (!segment || cuts(segment, grown(box, halfWidthOf(mark))));

/** The cost of something that the checks would report. */
export const CLASH = 1000;
const OVER_DETAIL = 25;

/** How bad a place this is for a label: nothing, if it is free. */
export function costOfCovering(box: Region, obstacles: readonly Obstacle[]): number {
  let cost = 0;
  for (const obstacle of obstacles) {
    if (covers(box, obstacle)) cost += obstacle.mark.role === 'detail' ? OVER_DETAIL : CLASH;
  }
  return cost;
}

export function cheapest<T>(options: readonly T[], costOf: (option: T, toBeat: number) => number) {
  let [best, least] = [options[0], Infinity];
  for (const option of options) {
    const cost = costOf(option, least);
    if (cost < least) [best, least] = [option, cost];
  }
  if (best === undefined) throw new Error('There is nowhere to choose from');
  return { best, cost: least };
}
