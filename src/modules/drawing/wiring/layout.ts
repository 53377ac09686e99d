import type { Region } from '../../bank';
import { clamp } from '../../text';
import { SUPPLY, terminalId } from '../../wiring';
import type { Member, Net, Run, Terminal, Wiring } from '../../wiring';
import type { Point } from '../svg';
import { framesOf, laneX, PAD, RUN, SUPPLY_Y } from './frames';
import type { Frame } from './frames';
import { hubsOf } from './hubs';
import type { Shelf } from './hubs';
import { COLUMN, FAR, NEAR } from './metrics';
import { leadOf } from './rack';
import type { Wire } from './rack';
import type { Port, Star } from './stars';
import type { Stop } from './stops';

interface PlacedTerminal extends Terminal {
  at: Point;
  isFar?: boolean;
}

export interface PlacedDevice {
  member: Member;
  terminals: PlacedTerminal[];
  centre: Point;
  /** 1 on the right of the boxes, −1 on their left. */
  outwards: number;
}

/** Where a run's conductors lie side by side, clear of everything else. */
interface Crossing {
  runs: Run[];
  upright: boolean;
  conductors: { net: Net; at: Point }[];
}

export interface Layout {
  wiring: Wiring;
  width: number;
  height: number;
  /** A joint box, or the mounting box of some devices. */
  outlines: (Region & { place: string; isBox: boolean })[];
  supply: PlacedTerminal[];
  devices: PlacedDevice[];
  junctions: { id: string; place: string; isBox: boolean; net: Net; at: Point }[];
  wires: Wire[];
  crossings: Crossing[];
}

/** A wire that has left a terminal or junction and awaits its other end. */
interface Loose {
  from: string;
  points: Point[];
}

const FAN_IN = 20;

/** The automatic layout of a 複線図. A `roomy` one sets all terminals a thumb apart. */
export function layOut(wiring: Wiring, { roomy = false } = {}): Layout {
  const { frames, left, right, height } = framesOf(hubsOf(wiring, roomy), roomy);
  const layout: Layout = {
    wiring,
    width: right + COLUMN,
    height,
    outlines: [],
    supply: [],
    devices: [],
    junctions: [],
    wires: [],
    crossings: [],
  };
  const underway = new Map<string, Loose>();
  const keyOf = (stop: Stop, net: Net) => `${net.id}@${stop.id}`;

  const onPage =
    ({ side, y }: Shelf, { rowsTop }: Frame) =>
    ([out, down]: Point): Point => [side === 'left' ? left - out : right + out, rowsTop + y + down];

  function addShelf(shelf: Shelf, frame: Frame) {
    const { stop, rack, side } = shelf;
    const place = onPage(shelf, frame);
    layout.wires.push(...rack.jumpers.map(wire => ({ ...wire, points: wire.points.map(place) })));
    for (const { member, pins } of rack.rungs) {
      const ys = pins.filter(({ pole }) => pole !== 'E').map(({ y }) => y);
      layout.devices.push({
        member,
        terminals: pins.map(({ device, pole, x, y }) => ({
          device,
          pole,
          at: place([x, y]),
          isFar: x === FAR,
        })),
        centre: place([(NEAR + FAR) / 2, (Math.min(...ys) + Math.max(...ys)) / 2]),
        outwards: side === 'left' ? -1 : 1,
      });
    }

    const [x, y] = place([side === 'left' ? COLUMN - 1 : NEAR - 8, -8]);
    const plate = { x, y, width: COLUMN - NEAR + 7, height: rack.height - 10 };
    if (stop !== frame.hub.stop) {
      layout.outlines.push({ ...plate, place: stop.id, isBox: false });
      const conductors = rack.exits.map(({ net, row }) => ({ net, at: place([11, row]) }));
      layout.crossings.push({ runs: stop.runs, upright: false, conductors });
    }
  }

  function addOutline({ hub, top, bottom, trackX }: Frame) {
    const { id, isBox, members } = hub.stop;
    const x = isBox ? left : Math.min(left + 12, trackX(0) - 12);
    const width = (members.length ? right + COLUMN - 1 : right) - x;
    layout.outlines.push({ place: id, isBox, x, y: top, width, height: bottom - top });
  }

  function addFeed({ hub, arrivals, top, rowsTop }: Frame) {
    const level = hub.stars
      .flatMap(({ arms }) => arms.map(({ port }) => port))
      .filter(({ stop, side }) => stop === hub.stop && side === 'left');
    const conductors = [
      ...[...arrivals].map(([net, x]) => ({ net, at: [x, top - RUN / 2 + 3] as const })),
      ...level.map(({ net, y }) => ({ net, at: [left - 11, rowsTop + y] as const })),
    ];
    layout.crossings.push({ runs: hub.stop.runs, upright: !hub.lanes, conductors });
  }

  /** From outside the hub as far as the wire's own track. Undefined for a wire that leaves. */
  function approach(port: Port, x: number, frame: Frame): Loose | undefined {
    const { hub, arrivals, top, rowsTop } = frame;
    const shelf = hub.shelves.find(({ stop, side }) => stop === port.stop && side === port.side);
    const pin = shelf?.rack.exits.find(({ net }) => net === port.net);
    const y = rowsTop + port.y;
    if (shelf && pin) {
      return { from: terminalId(pin), points: [...leadOf(pin).map(onPage(shelf, frame)), [x, y]] };
    }
    const loose = port.stop === hub.stop ? underway.get(keyOf(port.stop, port.net)) : undefined;
    const lane = arrivals.get(port.net) ?? laneX(hub.lanes?.get(port.net) ?? 0);
    const [turn, join] = hub.lanes ? [y, y] : [top + PAD, rowsTop - PAD];
    return loose && { ...loose, points: [...loose.points, [lane, turn], [x, join]] };
  }

  /** From the wire's own track to the lane that leads to the next hub. */
  function departure(port: Port, x: number, { rowsTop, rowsBottom, bottom }: Frame): Point[] {
    const next = frames.find(({ hub }) => hub.stop === port.stop);
    const lane = next?.arrivals.get(port.net) ?? laneX(next?.hub.lanes?.get(port.net) ?? 0);
    const y = rowsTop + port.y;
    const [leave, turn] = port.side === 'left' ? [y, y] : [rowsBottom, bottom - PAD];
    return [
      [x, leave],
      [lane, turn],
    ];
  }

  function addStar({ net, track, y, arms }: Star, frame: Frame) {
    const { stop } = frame.hub;
    const id = keyOf(stop, net);
    const at: Point = [frame.trackX(track), frame.rowsTop + y];
    const bend = ([x, from]: Point = at): Point => [
      x,
      at[1] + clamp(from - at[1], -FAN_IN, FAN_IN),
    ];
    layout.junctions.push({ id, place: stop.id, isBox: stop.isBox, net, at });
    for (const arm of arms) {
      const x = frame.trackX(arm.track);
      const inward = approach(arm.port, x, frame);
      if (inward) {
        const points = [...inward.points, bend(inward.points.at(-1)), at];
        layout.wires.push({ net, ends: [inward.from, id], points });
      } else {
        const outward = departure(arm.port, x, frame);
        const points = [at, bend(outward[0]), ...outward];
        underway.set(keyOf(arm.port.stop, net), { from: id, points });
      }
    }
  }

  frames.forEach((frame, index) => {
    for (const [net, x] of index ? [] : frame.arrivals) {
      const terminal: PlacedTerminal = { device: SUPPLY, pole: net.id, at: [x, SUPPLY_Y] };
      layout.supply.push(terminal);
      underway.set(keyOf(frame.hub.stop, net), {
        from: terminalId(terminal),
        points: [terminal.at],
      });
    }
    addOutline(frame);
    addFeed(frame);
    frame.hub.shelves.forEach(shelf => addShelf(shelf, frame));
    frame.hub.stars.forEach(star => addStar(star, frame));
  });
  return layout;
}
