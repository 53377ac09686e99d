import { neighbours, sum, unique } from '../../lists';
import { devicesAt, isA, placeOf, runText } from '../../plan';
import type { Device, LabelSide, Plan, Room, Run } from '../../plan';
import { along, distance } from '../geometry';
import type { Point } from '../svg';
import { deviceLabelMarks } from './devices';
import { roomNameMark } from './floor';
import { letterMark } from './letters';
import type { Mark } from './marks';
import { boxOf, centreOf, closed, encloses, grown } from './regions';
import { pathOf, runLabelMark } from './runs';
import { marksOf } from './sheet';
import { cheapest, costOfCovering, covers, obstaclesIn } from './space';

/** The lower right comes first, as on the real papers. */
const SIDES: LabelSide[] = ['es', 'e', 'en', 'ws', 'w', 'wn', 's', 'se', 'sw', 'n', 'ne', 'nw'];
const BEYOND_WALL = 14;

/** Covering costs most; standing close to another's symbol or label could still mislead. */
function costOf(label: Mark, marks: readonly Mark[], elbowRoom: number): number {
  const surroundings = grown(label.box, elbowRoom);
  const near = obstaclesIn(marks, grown(surroundings, 4));
  const crowding = near
    .filter(one => one.mark.owner !== label.owner && covers(surroundings, one))
    .map(({ mark }) => (mark.path ? 1.5 : 9));
  return costOfCovering(grown(label.box, 0.2), near) + sum(crowding);
}

/** The labels of a row of switches all stand on one side of it, each level with its own. */
function sidesFor(gang: Device[]): LabelSide[] {
  const { width, height } = boxOf(gang.map(device => device.at));
  if (gang.length === 1) return SIDES;
  return width > height ? ['s', 'n'] : ['e', 'w'];
}

function labelDevices(plan: Plan, marks: Mark[]): Device[] {
  const rows = unique(plan.devices.map(placeOf)).flatMap(place => {
    const gang = devicesAt(plan, place);
    return gang.every(one => isA(one, 'switch', 'pilot', 'control'))
      ? [gang]
      : gang.map(one => [one]);
  });
  const chosen = new Map<Device, LabelSide>();
  const walledFirst = (row: Device[]) => row.length * 2 + Number(row.some(({ wall }) => wall));
  for (const row of rows.sort((a, b) => walledFirst(b) - walledFirst(a))) {
    const open = row.filter(device => !device.labelSide);
    const labels = (side: LabelSide) => open.flatMap(device => deviceLabelMarks(device, side));
    const { best } = cheapest(
      sidesFor(row),
      side =>
        sum(labels(side).map(label => costOf(label, marks, 4))) +
        SIDES.indexOf(side) * 0.4 +
        (row.some(({ wall }) => wall === side[0]) ? BEYOND_WALL : 0),
    );
    marks.push(...labels(best));
    if (labels(best).length) open.forEach(device => chosen.set(device, best));
  }
  return plan.devices.map(one => (chosen.has(one) ? { ...one, labelSide: chosen.get(one) } : one));
}

interface Place {
  at: Point;
  cost: number;
}

/** Places on both sides of a path. The middle of a long, level stretch is best. */
function placesBeside(path: Point[], offsets: number[]): Place[] {
  return neighbours(path).flatMap(([from, to]) => {
    const length = distance(from, to);
    const [dx, dy] = [(to[1] - from[1]) / length, (from[0] - to[0]) / length];
    return Array.from({ length: 17 }, (_, step) => 0.1 + step * 0.05).flatMap(share => {
      const [x, y] = along(from, to, share);
      const cost = Math.abs(share - 0.5) * 10 + Math.abs(dx) * 4 + 400 / length;
      return offsets.flatMap(offset =>
        [offset, -offset].map((out): Place => ({
          at: [Math.round(x + dx * out), Math.round(y + dy * out)],
          cost: cost + offset * 2 + Math.sign((dx + dy) * out),
        })),
      );
    });
  });
}

function placesWithin({ outline }: Room): Place[] {
  const box = boxOf(outline);
  const steps = (start: number, length: number) =>
    Array.from({ length: 23 }, (_, step) => Math.round(start + (length * (step + 1)) / 24));
  return steps(box.x, box.width)
    .flatMap(x => steps(box.y, box.height).map((y): Point => [x, y]))
    .filter(at => encloses(neighbours(closed(outline)), at))
    .map(at => ({ at, cost: distance(at, centreOf(box)) * 0.05 }));
}

/** The plan with a free place found for every label that was not given one. */
export function labelled(plan: Plan): Plan {
  const marks = [...marksOf(plan)];
  function settle(places: Place[], markAt: (at: Point) => Mark, elbowRoom: number): Point {
    const { best } = cheapest(places, ({ at, cost }, toBeat) =>
      cost < toBeat ? cost + costOf(markAt(at), marks, elbowRoom) : Infinity,
    );
    marks.push(markAt(best.at));
    return best.at;
  }

  function withLabel(run: Run): Run {
    if (run.labelAt || !runText(plan, run)) return run;
    const places = placesBeside(pathOf(plan, run), [9, 18]);
    return { ...run, labelAt: settle(places, at => runLabelMark(plan, run, at), 4) };
  }
  function withLetter(run: Run): Run {
    const { id, circuit, arrowTo, letterAt } = run;
    if (!circuit || arrowTo || letterAt) return run;
    const places = placesBeside(pathOf(plan, run), [14, 24]);
    return { ...run, letterAt: settle(places, at => letterMark(plan, id, circuit, at), 4) };
  }
  function withName(room: Room): Room {
    const { name, nameAt } = room;
    if (!name || nameAt) return room;
    const places = placesWithin(room).sort((a, b) => a.cost - b.cost);
    return { ...room, nameAt: settle(places, at => roomNameMark(name, at), 9) };
  }

  const devices = labelDevices(plan, marks);
  const runs = plan.runs.map(withLabel).map(withLetter);
  const floors = plan.floors.map(floor => ({ ...floor, rooms: floor.rooms.map(withName) }));
  return { ...plan, devices, runs, floors };
}
