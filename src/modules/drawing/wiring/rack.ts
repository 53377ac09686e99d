import { neighbours, unique } from '../../lists';
import { terminalId } from '../../wiring';
import type { DeviceType, Member, Net, Terminal, Wiring } from '../../wiring';
import type { Point } from '../svg';
import { COLUMN, FAR, NEAR, ROW } from './metrics';

// A rack is the devices of one place, stacked like the rungs of a ladder. Its x runs outwards from
// the side of the box. Like terminals share a rail, so most jumpers are straight.

interface Pin extends Terminal {
  net: Net;
  x: number;
  y: number;
  /** The row on which a wire from the box would come to it. */
  row: number;
}

interface Rung {
  member: Member;
  pins: Pin[];
}

export interface Wire {
  net: Net;
  /** Terminal ids, or the ids of junctions. */
  ends: readonly [string, string];
  points: Point[];
}

export interface Rack {
  height: number;
  rungs: Rung[];
  /** For each net that leaves the place, the terminal from which it does. */
  exits: Pin[];
  jumpers: Wire[];
}

/** From the top down, with each type's poles on the far rail. The others are on the near rail. */
const FAR_POLES: Record<DeviceType, string> = {
  switch4way: '24',
  switch3way: '0',
  pilotWhenOn: 'a',
  switch: 'a',
  pilotWhenOff: 'a',
  pilotAlways: 'a',
  outlet: 'LY',
  load: 'NX',
  unswitchedLoad: 'NX',
  onwardFeed: '',
};

const LANE = 9;

function inOrder(members: Member[]): Member[] {
  const types = Object.keys(FAR_POLES);
  const piloted = ({ group }: Member, type: DeviceType) =>
    Number(members.some(one => one.group === group && one.type === type));
  const towardsPilot = (one: Member) => piloted(one, 'pilotWhenOff') - piloted(one, 'pilotWhenOn');
  return [...members].sort(
    (a, b) =>
      types.indexOf(a.type) - types.indexOf(b.type) ||
      towardsPilot(a) - towardsPilot(b) ||
      Number((a.group ?? '') > (b.group ?? '')) - Number((a.group ?? '') < (b.group ?? '')),
  );
}

function stack(members: Member[], { nets }: Wiring, roomy: boolean) {
  const step = roomy ? 2 * ROW : ROW;
  const rungs: Rung[] = [];
  let top = 0;
  for (const member of inOrder(members)) {
    const wired = nets
      .flatMap(net => net.terminals.map(terminal => ({ ...terminal, net })))
      .filter(({ device }) => device === member.device)
      .sort((a, b) => Number(a.pole) - Number(b.pole) || 0);
    const far = wired.filter(({ pole }) => FAR_POLES[member.type].includes(pole));
    const near = wired.filter(one => !far.includes(one));
    const bridged = (rail: number, net?: Net) =>
      !roomy && rungs.some(({ pins }) => pins.some(pin => pin.x === rail && pin.net === net));
    // The lowest switch is fed from below where its feed would otherwise cross a jumper.
    const fromBelow =
      member.type === 'switch' &&
      rungs.length === members.length - 1 &&
      bridged(NEAR, near[0]?.net);
    const y = top + (far.length && !fromBelow && !bridged(FAR, far[0]?.net) ? ROW : 0);
    const farDrop = member.type === 'switch3way' ? step / 2 : 0;
    const pins = [
      ...far.map((one, at) => ({
        ...one,
        x: FAR,
        y: y + farDrop + at * step,
        row: at || fromBelow ? y + at * step + ROW : top,
      })),
      ...near.map((one, at) => ({ ...one, x: NEAR, y: y + at * step, row: y + at * step })),
    ];
    rungs.push({ member, pins });
    top = Math.max(...pins.map(pin => pin.y)) + 2 * ROW;
  }
  return { rungs, height: top };
}

/** From the terminal to its row, ready to run towards the box. */
export const leadOf = ({ x, y, row }: Pin): Point[] => [
  [x, y],
  [x, row],
];

/** A jumper that cannot run straight along its rail takes a lane of its own beside it. */
function jumpersOf(pins: Pin[]): Wire[] {
  const pairs = unique(pins.map(pin => pin.net)).flatMap(net => {
    const on = (rail: number) => pins.filter(pin => pin.net === net && pin.x === rail);
    const across = [...on(FAR).slice(0, 1), ...on(NEAR).slice(0, 1)];
    return [on(FAR), on(NEAR), across].flatMap(neighbours);
  });
  const bent = pairs.filter(
    ([from, to]) =>
      from.x !== to.x || pins.some(({ x, y }) => x === to.x && y > from.y && y < to.y),
  );

  function detour(pair: [Pin, Pin]): Point[] {
    const [from, to] = pair;
    const beside = bent.filter(([, other]) => other.x === to.x);
    const room = to.x === FAR ? COLUMN - 2 - FAR : NEAR;
    const offset = (beside.indexOf(pair) + 1) * Math.min(LANE, Math.floor(room / beside.length));
    const lane = to.x === FAR ? FAR + offset : NEAR - offset;
    const y = from.x === to.x ? from.y + LANE : from.row;
    const lead = from.x === to.x ? [] : leadOf(from);
    return [...lead, [lane, y], [lane, to.y + Math.sign(y - to.y) * LANE]];
  }
  return pairs.map(pair => {
    const [from, to] = pair;
    return {
      net: from.net,
      ends: [terminalId(from), terminalId(to)],
      points: [[from.x, from.y], ...(bent.includes(pair) ? detour(pair) : []), [to.x, to.y]],
    };
  });
}

/** `leaving` are the nets that go on beyond the place. A `roomy` rack is for tapping. */
export function rackOf(members: Member[], leaving: Net[], wiring: Wiring, roomy: boolean): Rack {
  const { rungs, height } = stack(members, wiring, roomy);
  const pins = rungs.flatMap(rung => rung.pins);
  const nearFirst = [...pins].sort((a, b) => a.x - b.x || a.y - b.y);
  return {
    height,
    rungs,
    exits: leaving.flatMap(net => nearFirst.find(pin => pin.net === net) ?? []),
    jumpers: jumpersOf(pins),
  };
}
