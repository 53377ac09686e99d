import { familyOf } from '../drawing/symbols';
import type { Family } from '../drawing/symbols';
import { perPart, perPlan } from './memo';
import type { Device, Plan, Run } from './types';

/** Devices at one place are bridged there, so one run feeds them all. */
export const placeOf = (device: Device) => device.gang ?? device.id;

export const isA = (device: Device, ...families: Family[]) =>
  families.includes(familyOf(device.kind));

const devicesById = perPlan(({ devices }) => new Map(devices.map(one => [one.id, one])));

export function deviceOf(plan: Plan, id: string): Device {
  const device = devicesById(plan).get(id);
  if (!device) throw new Error(`There is no device called ${id}`);
  return device;
}

export const devicesAt = (plan: Plan, place: string) =>
  plan.devices.filter(device => placeOf(device) === place);

export const isPulledTube = (plan: Plan, device: Device) =>
  device.kind.startsWith('fluorescent') &&
  devicesAt(plan, placeOf(device)).some(({ kind }) => kind === 'switch_pull');

const feedsByPlace = perPlan(
  plan => new Map(plan.runs.map(run => [placeOf(deviceOf(plan, run.to)), run])),
);

/** The run that brings the supply to a device. */
export const feedOf = (plan: Plan, id: string) =>
  feedsByPlace(plan).get(placeOf(deviceOf(plan, id)));

/** The runs back from a device, nearest first, as far as its circuit's board or the service. */
export function runsAbove(plan: Plan, id: string): Run[] {
  const runs: Run[] = [];
  let run = feedOf(plan, id);
  while (run && !runs.includes(run)) {
    runs.push(run);
    run = run.circuit ? undefined : feedOf(plan, run.from);
  }
  return runs;
}

/** The letter or control mark of the circuit that a device is on. */
export const letterOf = perPart((plan, id) => runsAbove(plan, id).at(-1)?.circuit);

export const runsOn = (plan: Plan, letter: string) =>
  plan.runs.filter(run => letterOf(plan, run.to) === letter);

export const devicesOn = (plan: Plan, letter: string) =>
  plan.devices.filter(device => letterOf(plan, device.id) === letter);

export const branchesOf = perPlan(({ boards }) =>
  boards.flatMap(board => board.branches.map(branch => ({ board, branch }))),
);

/** A circuit and its board, by its letter or the mark of its control wiring. */
export function branchOf(plan: Plan, letter: string) {
  const found = branchesOf(plan).find(({ branch }) =>
    [branch.letter, branch.control].includes(letter),
  );
  if (!found) throw new Error(`No board has a circuit ${letter}`);
  return found;
}

/** A feeder supplies another board that has a diagram. */
export const isFeeder = (plan: Plan, letter: string) =>
  plan.boards.some(board => letterOf(plan, board.id) === letter);

export const isControlMark = (letter: string) => letter.startsWith('※');
