import { first, leastBy, sum, unique } from '../../lists';
import { isSwitch } from '../../wiring';
import type { Net, Wiring } from '../../wiring';
import { ROW } from './metrics';
import type { Side } from './metrics';
import { rackOf } from './rack';
import type { Rack } from './rack';
import { starsOf } from './stars';
import type { Port, Star } from './stars';
import { stopCount, stopsOf } from './stops';
import type { Stop } from './stops';

// A hub is a joint box, or a device's place that wires pass through. Hubs stand in one column, with
// their end places beside them. Where the route forks, the smallest branch hangs straight below
// and each other one goes round it, down lanes on the left.

export interface Shelf {
  stop: Stop;
  rack: Rack;
  side: Side;
  y: number;
}

export interface Hub {
  stop: Stop;
  shelves: Shelf[];
  stars: Star[];
  tracks: number;
  height: number;
  /** Of a hub that is fed round the left: the lane of each of its conductors. */
  lanes?: Map<Net, number>;
}

type Racked = Pick<Shelf, 'stop' | 'rack'>;

const heightOf = (racked: Racked[]) => sum(racked.map(({ rack }) => rack.height));

/** Keeps each place on its side of the plan, unless that leaves the sides far out of balance. */
function sidesOf(hub: Stop, ends: Racked[], { circuit: { positions } }: Wiring) {
  const offset = ({ stop }: Racked, axis: 'x' | 'y') => {
    const [there, here] = [positions?.[stop.id], positions?.[hub.id]];
    return there && here ? there[axis] - here[axis] : 0;
  };
  const switches = ({ stop }: Racked) => Number(stop.members.some(isSwitch));
  const sorted = [...ends].sort(
    (a, b) => offset(a, 'x') - offset(b, 'x') || switches(a) - switches(b),
  );
  const downwards = (side: Racked[]) => side.sort((a, b) => offset(a, 'y') - offset(b, 'y'));
  const splits = [...sorted.keys(), sorted.length].map(at => ({
    left: downwards(sorted.slice(0, at)),
    right: downwards(sorted.slice(at)),
  }));
  return first(
    leastBy(splits, ({ left, right }) => {
      const strays =
        left.filter(one => offset(one, 'x') > 0).length +
        right.filter(one => offset(one, 'x') < 0).length;
      return Math.max(heightOf(left), heightOf(right)) + strays * 4.5 * ROW;
    }),
  );
}

function shelve(racked: Racked[], side: Side, top: number): Shelf[] {
  return racked.map((one, at) => ({ ...one, side, y: top + heightOf(racked.slice(0, at)) }));
}

const portsOf = (stop: Stop, nets: Net[], side: Port['side'], top: number) =>
  nets.map((net, at): Port => ({ net, stop, side, y: top + at * ROW }));

/** The hubs from the top down. */
export function hubsOf(wiring: Wiring, roomy: boolean): Hub[] {
  const racked = (stop: Stop): Racked => {
    const leaving = unique([stop, ...stop.children].flatMap(({ nets }) => nets));
    return { stop, rack: rackOf(stop.members, leaving, wiring, roomy) };
  };

  function besides(stop: Stop, leftIsFree: boolean) {
    const ends = stop.children.filter(child => !child.isBox && !child.children.length).map(racked);
    if (stop.members.length) {
      const forks = leftIsFree && stop.children.length > 1;
      return { left: forks ? ends : [], right: [racked(stop)] };
    }
    return leftIsFree ? sidesOf(stop, ends, wiring) : { left: [], right: ends };
  }

  /** `arriving` is in order from the left, or from the top row if it comes `roundTheLeft`. */
  function plan(stop: Stop, arriving: Net[], lanesInUse: number, roundTheLeft = false): Hub[] {
    const { left, right } = besides(stop, !lanesInUse);
    const leftTop = roundTheLeft ? arriving.length * ROW : 0;
    const shelves = [...shelve(left, 'left', leftTop), ...shelve(right, 'right', ROW / 2)];
    const [next, ...branches] = stop.children
      .filter(child => !shelves.some(shelf => shelf.stop === child))
      .sort((a, b) => stopCount(a) - stopCount(b));

    // The branch that is drawn last leaves first, and takes the outermost lanes.
    const lanesOutside = (at: number) => sum(branches.slice(at + 1).map(({ nets }) => nets.length));
    const branchTop = leftTop + heightOf(left);
    const ports = [
      ...portsOf(stop, arriving, roundTheLeft ? 'left' : 'top', roundTheLeft ? 0 : -Infinity),
      ...shelves.flatMap(shelf =>
        shelf.rack.exits.flatMap(pin =>
          portsOf(shelf.stop, [pin.net], shelf.side, shelf.y + pin.row),
        ),
      ),
      ...branches.flatMap((branch, at) =>
        portsOf(branch, branch.nets, 'left', branchTop + lanesOutside(at) * ROW),
      ),
      ...(next ? portsOf(next, next.nets, 'bottom', Infinity) : []),
    ];
    const height = Math.max(branchTop + lanesOutside(-1) * ROW, ROW / 2 + heightOf(right));
    const { stars, tracks } = starsOf(ports, height);
    const leaving = [...stars]
      .sort((a, b) => a.track - b.track)
      .filter(({ arms }) => arms.some(({ port }) => port.side === 'bottom'))
      .map(({ net }) => net);
    const lanes = roundTheLeft
      ? new Map(arriving.map((net, at) => [net, lanesInUse + arriving.length - 1 - at]))
      : undefined;

    return [
      { stop, shelves, stars, tracks, height, lanes },
      ...(next ? plan(next, leaving, lanesInUse + lanesOutside(-1)) : []),
      ...branches.flatMap((branch, at) =>
        plan(branch, [...branch.nets].reverse(), lanesInUse + lanesOutside(at), true),
      ),
    ];
  }

  const root = stopsOf(wiring);
  return plan(root, root.nets, 0);
}
