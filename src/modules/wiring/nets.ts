import { first, leastBy, neighbours } from '../lists';
import { isGrouped, membersOf } from './chains';
import type { Chain, Member } from './chains';
import { runsLinking } from './tree';
import type { Tree } from './tree';
import { ROLES, SUPPLY } from './types';
import type { Circuit, Net, Terminal } from './types';

type Loose = Omit<Net, 'runs'>;

export const terminalId = ({ device, pole }: Terminal) =>
  `${device === SUPPLY ? 'supply' : device}.${pole}`;

export const isSwitched = ({ role }: Net) => role === 'return' || role === 'traveller';

export const devicesOn = ({ devices }: Circuit, { terminals }: Net) =>
  devices.filter((_, at) => terminals.some(({ device }) => device === at));

const placeOf = (circuit: Circuit, { device }: Terminal) =>
  circuit.devices[device]?.at ?? circuit.source;

function supplyNets({ supply, volts }: Circuit): Loose[] {
  const fed = (id: string) => ({ id, terminals: [{ device: SUPPLY, pole: id }] });
  const phases = (...letters: string[]) =>
    letters.map((letter): Loose => ({ ...fed(letter), role: 'phase', letter }));
  if (supply === '3p3w') return phases('R', 'S', 'T');
  if (volts === 200) return phases('X', 'Y');
  return [
    { ...fed('N'), role: 'neutral' },
    { ...fed('L'), role: 'live' },
  ];
}

const attach = (net: Loose, { device }: Member, pole: string) =>
  net.terminals.push({ device, pole });

function travellersOf({ group, switches }: Chain) {
  return neighbours(switches).map(([from, to], leg) => {
    const traveller = (arrives: string, leaves: string): Loose => ({
      id: `${group}/${leg}/${arrives}`,
      role: 'traveller',
      letter: group,
      terminals: [
        { device: from.device, pole: from.type === 'switch4way' ? leaves : arrives },
        { device: to.device, pole: arrives },
      ],
    });
    return { ends: [from.at, to.at], pair: [traveller('1', '2'), traveller('3', '4')] as const };
  });
}

/** Wires one group. Its own nets are returned; the two of the supply gain terminals. */
function wireGroup(chain: Chain, members: Member[], tree: Tree, supply: Loose[]): Loose[] {
  const [neutral, live, third] = supply;
  if (!neutral || !live || third) throw new Error('Switches need a single-phase supply');
  const { group, switches } = chain;
  const switched: Loose = { id: `${group}/return`, role: 'return', letter: group, terminals: [] };
  const legs = travellersOf(chain);
  attach(live, first(switches), legs.length ? '0' : 'a');
  attach(switched, first(switches.slice(-1)), legs.length ? '0' : 'b');

  // With the load off, the full voltage stands across a single switch, or any pair of travellers.
  function openPair({ at }: Member, single: readonly [Loose, Loose]) {
    const detour = (ends: string[]) =>
      runsLinking(tree, [...ends, at]).length - runsLinking(tree, ends).length;
    return leastBy(legs, leg => detour(leg.ends))[0]?.pair ?? single;
  }

  for (const member of members.filter(one => one.group === group)) {
    if (member.type === 'load') {
      attach(neutral, member, neutral.id);
      attach(switched, member, live.id);
    } else if (member.type === 'pilotWhenOn' || member.type === 'pilotWhenOff') {
      const [a, b] =
        member.type === 'pilotWhenOn' ? [neutral, switched] : openPair(member, [live, switched]);
      attach(a, member, 'a');
      attach(b, member, 'b');
    }
  }
  return [switched, ...legs.flatMap(leg => leg.pair)];
}

/** The nets of the circuit when its switches are chained so, in drawing order. */
export function netsOf(circuit: Circuit, tree: Tree, chains: readonly Chain[]): Net[] {
  const members = membersOf(circuit);
  const supply = supplyNets(circuit);
  for (const member of members.filter(one => !isGrouped(one))) {
    if (member.type === 'pilotAlways') {
      supply.slice(0, 2).forEach((net, at) => attach(net, member, at ? 'a' : 'b'));
    } else {
      supply.forEach(net => attach(net, member, net.id));
    }
  }
  const switched = chains.flatMap(chain => wireGroup(chain, members, tree, supply));
  const earth: Loose = { id: 'E', role: 'earth', terminals: [{ device: SUPPLY, pole: 'E' }] };
  members.filter(one => one.earthWire).forEach(member => attach(earth, member, 'E'));

  const places = ({ terminals }: Loose) => terminals.map(terminal => placeOf(circuit, terminal));
  return [...supply, ...switched, earth]
    .filter(net => net.terminals.length > 1)
    .sort((a, b) => ROLES.indexOf(a.role) - ROLES.indexOf(b.role))
    .map(net => ({ ...net, runs: runsLinking(tree, places(net)) }));
}
