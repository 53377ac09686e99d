import type { Region } from '../../bank';
import { neighbours } from '../../lists';
import { along, bearing, distance } from '../geometry';
import type { Point } from '../svg';
import { towards } from '../symbols';
import { blankBox, CALLOUT_RADIUS } from './callout';
import type { Aim } from './callout';
import type { Mark } from './marks';
import { around, boxOf, centreOf, crosses, cuts, grown, holds, overlaps, unionOf } from './regions';
import type { Segment } from './regions';
import { cheapest, CLASH, costOfCovering, covers, obstaclesIn } from './space';
import type { Obstacle } from './space';

const ARROW_LENGTHS = [24, 36, 50, 68, 90];
const DIRECTIONS = 24;
const REACH = 140;
const MOST_SPOTS = 4;
/** For each unit by which an arrow to a label falls short of its symbol. */
const STOPPING_SHORT = 4;
const GRAZING_TEXT = 30;
const CROSSING = { detail: 4, wall: 6, wire: 45, symbol: CLASH, text: CLASH };

/** Something to point at: a box, or a spot on a wire that lies at `angle`. */
interface Spot {
  box: Region;
  cost: number;
  angle?: number;
  /** Of a label: the symbol that an arrow to it stops short of. */
  symbol?: Region;
}

/** The clearest stretches of a run, near its label if it has one. */
function spotsOnWire(wire: Mark, own: readonly Mark[], marks: readonly Mark[]): Spot[] {
  const others = obstaclesIn(marks, grown(wire.box, 20)).filter(({ mark }) => mark !== wire);
  const label = own.find(({ part }) => part === 'label');
  const spots = neighbours(wire.path ?? []).flatMap(([from, to]) => {
    const count = Math.min(9, Math.ceil(distance(from, to) / 12));
    return Array.from({ length: count }, (_, step) => {
      const at = along(from, to, (step + 0.5) / count);
      const crowding = [8, 22, 36].filter(size => {
        const surroundings = around(at, size);
        return others.some(one => one.mark !== label && covers(surroundings, one));
      });
      const astray = distance(at, centreOf((label ?? wire).box)) * 0.15;
      return {
        box: around(at, 0),
        angle: bearing(from, to),
        cost: crowding.length ** 3 * 8 + astray,
      };
    });
  });
  return spots.sort((a, b) => a.cost - b.cost).slice(0, MOST_SPOTS);
}

function spotsOf(own: readonly Mark[], aim: Aim, marks: readonly Mark[]): Spot[] {
  if (aim.blank) return [{ box: blankBox(own, aim), cost: 0 }];
  const wire = own.find(mark => mark.path);
  if (wire) return spotsOnWire(wire, own, marks);
  const [symbols = [], texts = []] = ['symbol', 'text'].map(role =>
    own.flatMap(mark => (mark.role === role ? (mark.heart ?? mark.box) : [])),
  );
  const symbol = unionOf(symbols);
  // A switch in a gang may be reached only by way of its label.
  const label =
    symbols.length === 1 && texts.length ? [{ box: unionOf(texts), cost: 0, symbol }] : [];
  return [{ box: symbol, cost: 0 }, ...label];
}

function arrowsTo(
  { box, cost, angle, symbol }: Spot,
  direction: number,
  lengths: readonly number[],
) {
  const [x, y] = centreOf(box);
  const [dx, dy] = [Math.cos(direction), Math.sin(direction)];
  const toEdge = Math.min(
    box.width / 2 / Math.abs(dx || 1e-9),
    box.height / 2 / Math.abs(dy || 1e-9),
  );
  const gap = Math.min(toEdge, Math.max(box.width, box.height) * 0.58) + 1.6;
  const out = (length: number): Point => [x + dx * length, y + dy * length];
  // An arrow that is square to the sheet, or lies along its wire, reads as more wiring.
  const square = Math.abs(dx * dy) < 0.1 ? 14 : 0;
  const glancing =
    angle === undefined ? 0 : Math.cos(direction - (angle * Math.PI) / 180) ** 4 * 90;
  const short = symbol ? distance(out(gap), centreOf(symbol)) * STOPPING_SHORT : 0;
  return lengths.map(length => ({
    onto: box,
    tip: out(gap),
    at: out(gap + length + CALLOUT_RADIUS),
    cost: cost + square + glancing + short + length * 0.7,
  }));
}

type Arrow = ReturnType<typeof arrowsTo>[number];

function costOfArrow(
  { at, tip, onto }: Arrow,
  own: readonly Mark[],
  obstacles: Obstacle[],
): number {
  const aimedAt = (mark: Mark) => own.includes(mark) && overlaps(grown(mark.box, 1), onto);
  const shaft: Segment = [towards(at, tip, CALLOUT_RADIUS), tip];
  const extent = grown(boxOf(shaft), 6);
  const head = around(towards(tip, at, 7), 8);
  const point = around(tip, 9);
  let cost = 0;
  for (const obstacle of obstacles) {
    const { mark, box, segment } = obstacle;
    if (!overlaps(box, extent) || (!segment && aimedAt(mark))) continue;
    if (segment ? crosses(shaft, segment) : cuts(shaft, box)) cost += CROSSING[mark.role];
    const astray = covers(head, obstacle) || (mark.role === 'symbol' && overlaps(point, box));
    if (astray && !aimedAt(mark)) cost += Math.min(CROSSING[mark.role] * 2, 60);
    if (mark.role === 'text' && overlaps(grown(head, 2), box)) cost += GRAZING_TEXT;
  }
  return cost;
}

interface Scene {
  sheet: Region;
  /** All that is on the sheet, and the target's own part of it. */
  marks: readonly Mark[];
  own: readonly Mark[];
}

/** Free space for a callout close to its target, unless `at` is given, and its arrow's tip. */
export function aimCallout({ sheet, marks, own }: Scene, aim: Aim & { at?: Point }) {
  const spots = spotsOf(own, aim, marks);
  const obstacles = obstaclesIn(marks, grown(unionOf(spots.map(spot => spot.box)), REACH));
  const { at: given } = aim;
  const arrows = spots.flatMap(spot => {
    if (given) {
      const direction = (bearing(centreOf(spot.box), given) * Math.PI) / 180;
      const length = distance(centreOf(spot.box), given);
      return arrowsTo(spot, direction, [length]).map(arrow => ({ ...arrow, at: given }));
    }
    return Array.from({ length: DIRECTIONS }, (_, step) =>
      arrowsTo(spot, (step * 2 * Math.PI) / DIRECTIONS, ARROW_LENGTHS),
    ).flat();
  });

  const { best, cost } = cheapest(
    arrows.sort((a, b) => a.cost - b.cost),
    (arrow, toBeat) => {
      if (arrow.cost >= toBeat) return Infinity;
      const disc = around(arrow.at, CALLOUT_RADIUS * 2 + 2);
      const placed = arrow.cost + (holds(sheet, disc) ? costOfCovering(disc, obstacles) : CLASH);
      if (placed >= toBeat) return Infinity;
      const tight = costOfCovering(grown(disc, 5), obstacles) ? 12 : 0;
      return placed + tight + costOfArrow(arrow, own, obstacles);
    },
  );
  return { at: best.at, tip: best.tip, clear: cost < CLASH };
}
