import { unique } from '../lists';
import { conductorTotal, wiringsOf } from '../wiring';
import type { Circuit, DeviceType, Terminal, Wiring } from '../wiring';

export type Join = readonly [Terminal, Terminal];

const EITHER_WAY = ['ab', 'ba'];

/** The ways in which a device's poles can trade places and leave it working as before. */
const TRADES: Partial<Record<DeviceType, string[]>> = {
  switch: EITHER_WAY,
  pilotAlways: EITHER_WAY,
  pilotWhenOn: EITHER_WAY,
  pilotWhenOff: EITHER_WAY,
  switch3way: ['13', '31'],
  switch4way: ['1324', '3124', '1342', '3142', '2413', '4213', '2431', '4231'],
};

/** By device. One that is left out keeps its poles. */
type Trades = Record<number, string>;

function traded({ circuit, nets }: Wiring, trades: Trades): Wiring {
  function moved({ device, pole }: Terminal): Terminal {
    const type = circuit.devices[device]?.type;
    const at = type && TRADES[type]?.[0]?.indexOf(pole);
    return { device, pole: trades[device]?.[at ?? -1] ?? pole };
  }
  return { circuit, nets: nets.map(net => ({ ...net, terminals: net.terminals.map(moved) })) };
}

export const netAt = ({ nets }: Wiring, { device, pole }: Terminal) =>
  nets.find(net => net.terminals.some(one => one.device === device && one.pole === pole));

function search(wiring: Wiring, joins: Join[], open: number[], trades: Trades): Wiring | undefined {
  const tried = traded(wiring, trades);
  const decided = joins.filter(join => !join.some(({ device }) => open.includes(device)));
  if (decided.some(([a, b]) => netAt(tried, a) !== netAt(tried, b))) return undefined;

  const [device, ...rest] = open;
  if (device === undefined) return tried;
  const type = wiring.circuit.devices[device]?.type;
  for (const trade of (type && TRADES[type]) ?? []) {
    const found = search(wiring, joins, rest, { ...trades, [device]: trade });
    if (found) return found;
  }
  return undefined;
}

/** The working wiring with the fewest conductors that holds every join, if there is one. */
export function wiringWith(circuit: Circuit, joins: Join[]): Wiring | undefined {
  const tradable = circuit.devices.flatMap(({ type }, device) => (TRADES[type] ? [device] : []));
  // The newest join is the one that may fail, so its devices are settled first.
  const open = unique(
    joins
      .flat()
      .reverse()
      .map(({ device }) => device),
  ).filter(device => tradable.includes(device));
  const wirings = wiringsOf(circuit, { anyOrder: true });
  for (const wiring of wirings.sort((a, b) => conductorTotal(a) - conductorTotal(b))) {
    const found = search(wiring, joins, open, {});
    if (found) return found;
  }
  return undefined;
}
