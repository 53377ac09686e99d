import { combinations, permutations, unique } from '../lists';
import { placesFrom, runsLinking, treeOf } from './tree';
import type { Place, Tree } from './tree';
import type { Circuit, Device, DeviceType } from './types';

/** A device with its index in the circuit. */
export type Member = Device & { device: number };

/** The switches of one group, in order from the live to the load. */
export interface Chain {
  group: string;
  switches: Member[];
}

const GROUPED: readonly DeviceType[] = [
  'load',
  'switch',
  'switch3way',
  'switch4way',
  'pilotWhenOn',
  'pilotWhenOff',
];

export const isGrouped = ({ type }: Device) => GROUPED.includes(type);

export const isSwitch = ({ type }: Device) => type.startsWith('switch');

export const isPilot = ({ type }: Device) => type.startsWith('pilot');

export const membersOf = ({ devices }: Circuit): Member[] =>
  devices.map((one, device) => ({ ...one, device }));

/**
 * The shortest orders of the 4-ways between two 3-ways: each side branch is finished before the
 * travellers move on. Branches of one wire size can swap without changing any joint, so only
 * unlike ones are tried in every order.
 */
function fourWayOrders({ runs }: Circuit, from: Member, to: Member, fourWays: Member[]) {
  const reaches = (place: Place, { at }: Member) => placesFrom(place).some(({ id }) => id === at);

  function orders(place: Place): Member[][] {
    const onward = place.children.filter(child => reaches(child, to));
    const aside = place.children.filter(
      child => !onward.includes(child) && fourWays.some(one => reaches(child, one)),
    );
    const alike = unique(aside.map(child => child.feed?.size)).length < 2;
    const here = fourWays.filter(({ at }) => at === place.id);
    return (alike ? [aside] : permutations(aside))
      .flatMap(branches => combinations([...branches, ...onward].map(orders)))
      .map(parts => [...here, ...parts.flat()]);
  }
  return fourWays.length ? orders(treeOf({ source: from.at, runs }).root) : [[]];
}

function chainsOfGroup(circuit: Circuit, tree: Tree, group: string, anyOrder: boolean): Chain[] {
  const ofType = (type: DeviceType) =>
    membersOf(circuit).filter(one => one.group === group && one.type === type);
  const [singles, fourWays] = [ofType('switch'), ofType('switch4way')];
  const distance = ({ at }: Member) => runsLinking(tree, [circuit.source, at]).length;
  const [near, far, ...extra] = ofType('switch3way').sort((a, b) => distance(a) - distance(b));

  if (!ofType('load').length) throw new Error(`Group ${group} has no load`);
  if (singles.length === 1 && !near && !fourWays.length) return [{ group, switches: singles }];
  if (!near || !far || extra.length || singles.length) {
    throw new Error(`Group ${group} needs one switch, or two 3-ways with any 4-ways`);
  }
  const between = (from: Member, to: Member) =>
    (anyOrder ? permutations(fourWays) : fourWayOrders(circuit, from, to, fourWays)).map(order => ({
      group,
      switches: [from, ...order, to],
    }));
  return [...between(near, far), ...between(far, near)];
}

/** Every way to chain every group's switches. The nearer 3-way takes the live first. */
export function chainChoices(circuit: Circuit, tree: Tree, anyOrder: boolean): Chain[][] {
  const groups = circuit.devices.filter(isGrouped).map(({ group, type, at }) => {
    if (group === undefined) throw new Error(`The ${type} at ${at} has no group`);
    return group;
  });
  return combinations(unique(groups).map(group => chainsOfGroup(circuit, tree, group, anyOrder)));
}
