import type { Point } from '../../src/modules/drawing';
import { moved, WALL_THICKNESS } from '../../src/modules/drawing/plan';
import { symbolBox } from '../../src/modules/drawing/symbols';
import type { Kind, Outlet, Side, Sign } from '../../src/modules/drawing/symbols';
import { sum } from '../../src/modules/lists';
import type { Device } from '../../src/modules/plan';

/** A symbol's centre; or a point on a wall's centre line, and the side of the symbol that it is on. */
type Spot = readonly [x: number, y: number, wall?: Side];

/** A kana alone, or any further fields. */
type More = string | Partial<Device>;
type Member = readonly [kind: Kind, more?: More];

const SPACING = 1;

const fieldsOf = (more: More = {}) => (typeof more === 'string' ? { group: more } : more);

/** How far a symbol reaches from its centre on one side. */
function reach(sign: Sign, side: Side): number {
  const { x, y, width, height } = symbolBox(sign);
  return { n: -y, e: x + width, s: y + height, w: -x }[side] + SPACING / 2;
}

export function device(id: string, kind: Kind, [x, y, wall]: Spot, more?: More): Device {
  const sign = { kind, wall, ...fieldsOf(more) };
  const at: Point = wall ? moved([x, y], wall, -WALL_THICKNESS / 2 - reach(sign, wall)) : [x, y];
  return { id, at, ...sign };
}

const SUFFIXES: Record<string, Outlet> = {
  '2': { outlets: 2 },
  '3': { outlets: 3 },
  '3P': { poles: 3 },
  '20A': { amps: 20 },
  '30A': { amps: 30 },
  '50A': { amps: 50 },
  '250V': { volts: 250 },
  LK: { lock: 'LK' },
  T: { lock: 'T' },
  E: { earthing: 'E' },
  ET: { earthing: 'ET' },
  EET: { earthing: 'EET' },
  EL: { leakageBreaker: true },
  WP: { weatherproof: true },
};

/** A receptacle's fields from its suffixes, as in '20A 250V E'. */
export function rated(suffixes: string): { outlet: Outlet } {
  const parts = (suffixes.match(/\S+/g) ?? []).map(word => {
    if (!SUFFIXES[word]) throw new Error(`${word} is not a receptacle's suffix`);
    return SUFFIXES[word];
  });
  return { outlet: Object.assign({}, ...parts) };
}

export const outlet = (id: string, spot: Spot, suffixes = '', more?: Partial<Device>) =>
  device(id, spot[2] ? 'receptacle' : 'receptacle_ceiling', spot, { ...rated(suffixes), ...more });

/** Devices in one mounting box, centred on a point of a wall. They are id.1, id.2 and so on. */
export function gang(id: string, [x, y, wall]: Required<Spot>, ...members: Member[]): Device[] {
  const along = wall === 'n' || wall === 's' ? 'e' : 's';
  const halves = members.map(([kind]) => reach({ kind, wall }, along));
  return members.map(([kind, more], at) => {
    const offset = sum(halves.slice(0, at)) - sum(halves.slice(at + 1));
    const spot = [...moved([x, y], along, offset), wall] as const;
    return device(`${id}.${at + 1}`, kind, spot, { ...fieldsOf(more), gang: id });
  });
}

/** A fitting with a switch of its own touching it. The switch is id.switch. */
export function withSwitch(fitting: Device, kind: Kind, side: Side, more?: More): Device[] {
  const at = moved(fitting.at, side, reach(fitting, side) + reach({ kind }, side));
  const own = device(`${fitting.id}.switch`, kind, at, more);
  return [fitting, own].map(one => ({ ...one, gang: `${fitting.id}.unit` }));
}
