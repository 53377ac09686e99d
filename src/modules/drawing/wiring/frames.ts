import { first, leastBy } from '../../lists';
import type { Net } from '../../wiring';
import type { Hub } from './hubs';
import { COLUMN, ROW, WIDTH } from './metrics';

/** A hub, placed on the page. */
export interface Frame {
  hub: Hub;
  trackX(track: number): number;
  /** Where the conductors that come from above run, evenly spaced. */
  arrivals: Map<Net, number>;
  /** The outline. */
  top: number;
  bottom: number;
  /** Where the first row lies, and where the wires may close up again after the last. */
  rowsTop: number;
  rowsBottom: number;
}

/** The length of a run between two hubs, and the clearance inside an outline. */
export const RUN = 36;
export const PAD = 11;
export const SUPPLY_Y = 28;

const LANE = 12;
const PITCH = { least: 12, most: 22 };
const MARGIN = 12;
const WIDEST_BUNDLE = 66;
const FAN_SLOPE = 0.7;
/** A drawing for tapping keeps its terminals still, however its wires are rearranged. */
const ROOMY_FAN = 30;

export const laneX = (lane: number) => LANE * (lane + 1);

const tracksAt = (hub: Hub, side: 'top' | 'bottom') =>
  hub.stars
    .flatMap(({ arms }) => arms.filter(({ port }) => port.side === side))
    .sort((a, b) => a.track - b.track);

const sidesteps = (xs: number[], lanes: number[]) =>
  xs.map((x, at) => Math.abs(x - (lanes[at] ?? x)));

/** The evenly spaced bundle that the wires above and below reach with the least sidestep. */
function bundleBetween(above: number[], below: number[], pitch: number) {
  const options = [pitch, 2 * pitch, 3 * pitch]
    .filter(step => step === pitch || step * (below.length - 1) <= WIDEST_BUNDLE)
    .flatMap(step =>
      [above, below]
        .flatMap(xs => xs.map((x, at) => x - at * step))
        .map(start => below.map((_, at) => start + at * step)),
    )
    .map(lanes => {
      const [out, into] = [sidesteps(above, lanes), sidesteps(below, lanes)];
      const fan = (steps: number[]) => Math.round(FAN_SLOPE * Math.max(...steps));
      const bends = [...out, ...into].filter(Boolean).length;
      return { lanes, fanOut: fan(out), fanIn: fan(into), cost: fan(out) + fan(into) + 3 * bends };
    });
  return first(leastBy(options, ({ cost }) => cost));
}

/** The sides that all hubs share, and the grid of tracks between them. */
function columnOf(hubs: Hub[]) {
  const gaps = Math.max(1, ...hubs.map(hub => hub.tracks - 1));
  const lanes = hubs.flatMap(hub => [...(hub.lanes?.values() ?? [])]);
  const left = Math.max(COLUMN, laneX(Math.max(0, ...lanes)) + 2 * LANE + 8);
  const right = Math.max(WIDTH - COLUMN, left + gaps * PITCH.least + 2 * MARGIN);
  const room = right - left - 2 * MARGIN;
  const pitch = Math.min(PITCH.most, Math.floor(room / gaps));
  const start = left + MARGIN + Math.floor((room % pitch) / 2);
  return { left, right, pitch, start, slots: Math.floor(room / pitch) + 1 };
}

export function framesOf(hubs: Hub[], roomy: boolean) {
  const { left, right, pitch, start, slots } = columnOf(hubs);

  /** Slides the hub's tracks along the grid, to keep them central and its feed straight. */
  function settle(hub: Hub, above: number[]) {
    const spare = slots - hub.tracks;
    const options = Array.from({ length: spare + 1 }, (_, shift) => {
      const trackX = (track: number) => start + (shift + track) * pitch;
      const below = tracksAt(hub, 'top').map(({ track }) => trackX(track));
      const apart = below.map((__, at) => left + MARGIN + (3 * at + 3 - below.length) * PITCH.most);
      const feed = above.length
        ? bundleBetween(above, below, pitch)
        : { lanes: roomy ? apart : below, fanOut: 0, fanIn: 0, cost: 0 };
      return { ...feed, trackX, cost: feed.cost + 8 * (shift - spare / 2) ** 2 };
    });
    const best = first(leastBy(options, ({ cost }) => cost));
    return roomy ? { ...best, fanOut: ROOMY_FAN, fanIn: ROOMY_FAN } : best;
  }

  const frames: Frame[] = [];
  let floor = 0;
  for (const hub of hubs) {
    const previous = frames.at(-1);
    const above = previous
      ? tracksAt(previous.hub, 'bottom').map(one => previous.trackX(one.track))
      : [];
    const { trackX, lanes, fanOut, fanIn } = settle(hub, above);
    if (previous && above.length) previous.bottom += fanOut;

    const lead = fanIn + 2 * PAD;
    const top = Math.max((previous?.bottom ?? SUPPLY_Y) + RUN, floor + PAD - lead);
    const rows = hub.stars.flatMap(({ y, arms }) => [y, ...arms.map(({ port }) => port.y)]);
    const lastRow = Math.max(0, ...rows.filter(Number.isFinite));
    const enclosesRacks = roomy || hub.stop.members.length > 0;
    const rowsBottom = top + lead + Math.max(lastRow, enclosesRacks ? hub.height - ROW : 0) + PAD;
    frames.push({
      hub,
      trackX,
      arrivals: new Map(tracksAt(hub, 'top').map(({ port }, at) => [port.net, lanes[at] ?? 0])),
      top,
      bottom: rowsBottom + PAD,
      rowsTop: top + lead,
      rowsBottom,
    });
    floor = top + lead + hub.height;
  }
  return { frames, left, right, height: Math.max(floor - PAD, (frames.at(-1)?.bottom ?? 0) + PAD) };
}
