import { isPilot, isSwitch, membersOf } from './chains';
import type { Member } from './chains';
import { SUPPLY } from './types';
import type { DeviceType, Net, Wiring } from './types';

/** The pairs of poles that a switch bridges: at rest, then flipped. */
const CONTACTS: Partial<Record<DeviceType, readonly [string[], string[]]>> = {
  switch: [[], ['ab']],
  switch3way: [['01'], ['03']],
  switch4way: [
    ['12', '34'],
    ['14', '32'],
  ],
};

export const bridgedPoles = (type: DeviceType, flipped: boolean) =>
  (CONTACTS[type]?.[flipped ? 1 : 0] ?? []).map(pair => [...pair]);

/** The devices that have the supply's voltage across them while the `flipped` switches are over. */
export function poweredDevices({ circuit, nets }: Wiring, flipped: readonly number[]): number[] {
  const members = membersOf(circuit);
  const netsAt = (device: number, poles?: string[]) =>
    nets.filter(
      ({ role, terminals }) =>
        role !== 'earth' &&
        terminals.some(one => one.device === device && (poles?.includes(one.pole) ?? true)),
    );
  const bridges = members.flatMap(({ device, type }) =>
    bridgedPoles(type, flipped.includes(device)).map(poles => netsAt(device, poles)),
  );
  const loads = members.filter(({ type }) => type === 'load').map(({ device }) => netsAt(device));

  function spread(from: Net[], links: Net[][]): Set<Net> {
    const reached = new Set(from);
    for (const net of reached) {
      links.filter(link => link.includes(net)).forEach(link => link.forEach(n => reached.add(n)));
    }
    return reached;
  }
  const supply = netsAt(SUPPLY);
  const live = spread(supply.slice(1), bridges);
  const neutral = new Set(supply.slice(0, 1));
  // A pilot lamp draws so little that a load which is off carries its current and stays dark.
  const dark = loads.filter(ends => !ends.some(net => live.has(net)));
  const neutralThroughLoads = spread([...neutral], [...bridges, ...dark]);

  function isPowered(member: Member): boolean {
    const ends = netsAt(member.device);
    const back = isPilot(member) ? neutralThroughLoads : neutral;
    return ends.some(net => live.has(net)) && ends.some(net => back.has(net));
  }
  return members.filter(one => !isSwitch(one) && isPowered(one)).map(({ device }) => device);
}
