import { devicesAt, isA, letterOf, placeOf, supplyAt } from '../../../../src/modules/plan';
import type { Device, Plan } from '../../../../src/modules/plan';
import { unique } from '../../../../src/modules/lists';
import { broken } from '../rules';

function groupFaults(plan: Plan, group: string): string[] {
  const members = plan.devices.filter(device => device.group === group);
  const switches = members.filter(device => isA(device, 'switch'));
  const count = (wanted: Device['kind']) => switches.filter(({ kind }) => kind === wanted).length;
  const [threeWays, fourWays] = [count('switch_three_way'), count('switch_four_way')];
  const singles = switches.length - threeWays - fourWays;
  const workable = singles ? switches.length === 1 : threeWays === 2;
  return broken(
    members.every(device => isA(device, 'switch', 'pilot')) && `group ${group} has no load`,
    !switches.length && `group ${group} has no switch`,
    switches.length &&
      !workable &&
      `group ${group} needs one switch, or two 3-ways with any 4-ways`,
    unique(members.map(({ id }) => letterOf(plan, id))).length > 1 &&
      `group ${group} is on more than one circuit`,
  );
}

function ungroupedFaults(plan: Plan, device: Device): string[] {
  const { id, kind, lit } = device;
  const beside = devicesAt(plan, placeOf(device));
  const switched = beside.some(one => isA(one, 'switch')) || supplyAt(plan, id).branch?.apparatus;
  const alwaysOn = kind === 'exit_sign' || kind === 'emergency_light' || lit === 'always';
  return broken(
    isA(device, 'switch') && !beside.some(one => isA(one, 'light', 'fan')) && `${id} works nothing`,
    isA(device, 'light', 'fan', 'pilot') &&
      !alwaysOn &&
      (!switched || isA(device, 'pilot')) &&
      `nothing switches ${id}`,
  );
}

/** Every switch has its loads, and every load its switch. */
export const switchingFaults = (plan: Plan) => [
  ...unique(plan.devices.flatMap(({ group }) => group ?? [])).flatMap(group =>
    groupFaults(plan, group),
  ),
  ...plan.devices.filter(({ group }) => !group).flatMap(device => ungroupedFaults(plan, device)),
];
