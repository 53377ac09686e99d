import { first, leastBy, sum, unique } from '../../lists';
import type { Net } from '../../wiring';
import { ROW } from './metrics';
import type { Side } from './metrics';
import type { Stop } from './stops';

// Inside a box, every wire of a net runs to one point, so that they can be counted there. A wire
// from the side runs level to an upright track of its own, and along it to the point.

/** Where a conductor of the run that feeds `stop` crosses the outline. */
export interface Port {
  net: Net;
  stop: Stop;
  side: Side | 'top' | 'bottom';
  /** Infinite at the top and bottom. */
  y: number;
}

export interface Star {
  net: Net;
  track: number;
  y: number;
  arms: { port: Port; track: number }[];
}

interface Shape extends Omit<Star, 'y'> {
  width: number;
  /** A net that only runs from top to bottom may have its point anywhere. */
  y?: number;
}

/** Left to right so that none crosses another: the nearest row keeps to the outside. */
function nested(ports: Port[], y: number): Port[] {
  const nearness = (port: Port) => 1 / Math.abs(port.y - y);
  const place = (port: Port) => (port.side === 'left' ? -nearness(port) : nearness(port));
  return [...ports].sort((a, b) => place(a) - place(b));
}

function shapeOf(net: Net, ports: Port[]): Shape {
  const split = (y: number) =>
    [ports.filter(port => port.y < y), ports.filter(port => port.y > y)].map(h => nested(h, y));
  const widthAt = (y: number) => Math.max(1, ...split(y).map(half => half.length));
  const [level] = leastBy(
    ports.filter(port => Number.isFinite(port.y)),
    port => widthAt(port.y),
  );
  const halves = split(level?.y ?? 0);
  const width = widthAt(level?.y ?? 0);
  const trunk = halves
    .filter(half => half.length === 2)
    .map(half => half.findIndex(port => !Number.isFinite(port.y)))
    .find(at => at >= 0);
  const middle = Math[level?.side === 'left' ? 'floor' : 'ceil']((width - 1) / 2);
  const track = width === 2 ? (trunk ?? middle) : middle;
  const arms = halves.flatMap(half => {
    const start = Math.min(track - Math.floor((half.length - 1) / 2), width - half.length);
    return half.map((port, at) => ({ port, track: start + at }));
  });
  return { net, width, track, y: level?.y, arms: level ? [...arms, { port: level, track }] : arms };
}

/** How often the level wires that `shape` sends to `side` cross the uprights of `other`. */
function crossings(shape: Shape, side: Side, other: Shape): number {
  const point = other.y ?? -1;
  const spans = (port: Port, y: number) => (y - port.y) * (y - point) < 0;
  return sum(
    shape.arms
      .filter(({ port }) => port.side === side)
      .map(({ port }) => other.arms.filter(arm => spans(arm.port, port.y)).length),
  );
}

/** Inserts each shape where it crosses least. Those that come from above keep their order. */
function untangled(shapes: Shape[], fromAbove: Net[]): Shape[] {
  const lean = ({ net }: Shape) => Number(net.role === 'live') - Number(net.role === 'neutral');
  const cost = (left: Shape, right: Shape) =>
    crossings(left, 'right', right) +
    crossings(right, 'left', left) +
    (lean(left) > lean(right) ? 0.01 : 0);
  const rank = ({ net }: Shape) => fromAbove.indexOf(net);
  const allowed = (left: Shape, right: Shape) => rank(right) < 0 || rank(left) < rank(right);
  const price = (left: Shape, right: Shape) => (allowed(left, right) ? cost(left, right) : 1000);

  return [...shapes, ...shapes].reduce<Shape[]>((order, shape) => {
    const others = order.filter(other => other !== shape);
    const slots = [...others.keys(), others.length];
    const slot = first(
      leastBy(slots, at =>
        sum(others.map((other, i) => (i < at ? price(other, shape) : price(shape, other)))),
      ),
    );
    return [...others.slice(0, slot), shape, ...others.slice(slot)];
  }, []);
}

/** The row nearest the middle on which a point at `track` touches no wire and no other point. */
function clearRow(track: number, height: number, stars: Star[]): number {
  const reaches = (arm: Star['arms'][number]) =>
    arm.port.side === 'left' ? arm.track > track : arm.track < track;
  const blocked = (y: number) =>
    stars.some(
      star =>
        (star.y === y && star.arms.some(arm => Math.abs(arm.track - track) < 2)) ||
        star.arms.some(arm => arm.port.y === y && reaches(arm)),
    );
  const rows = Array.from({ length: (2 * height) / ROW + 2 }, (_, at) => (at * ROW) / 2);
  const middle = (height - 2 * ROW) / 2;
  return first(leastBy(rows, y => Math.abs(y - middle) + (blocked(y) ? 1000 : 0)));
}

export function starsOf(ports: Port[], height: number) {
  const shapes = unique(ports.map(port => port.net)).map(net =>
    shapeOf(
      net,
      ports.filter(port => port.net === net),
    ),
  );
  const fromAbove = ports.filter(port => port.side === 'top').map(port => port.net);
  let tracks = 0;
  const placed = untangled(shapes, fromAbove).map(({ net, width, track, y, arms }) => {
    const start = tracks;
    tracks += width;
    const moved = arms.map(arm => ({ ...arm, track: start + arm.track }));
    return { net, y, track: start + track, arms: moved };
  });

  const stars = placed.filter((star): star is Star => star.y !== undefined);
  for (const star of placed.filter(one => one.y === undefined)) {
    stars.push({ ...star, y: clearRow(star.track, height, stars) });
  }
  return { stars, tracks };
}
