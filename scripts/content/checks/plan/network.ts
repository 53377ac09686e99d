import type { Family } from '../../../../src/modules/drawing/symbols';
import { repeated } from '../../../../src/modules/lists';
import {
  branchesOf,
  deviceOf,
  isA,
  letterOf,
  placeOf,
  runsAbove,
  targetsOf,
} from '../../../../src/modules/plan';
import type { Device, Plan } from '../../../../src/modules/plan';
import { broken } from '../rules';

function feedFaults(plan: Plan, device: Device): string[] {
  const { id } = device;
  const feeds = plan.runs.filter(run => placeOf(deviceOf(plan, run.to)) === placeOf(device));
  const onward = plan.runs.filter(run => run.from === id);
  const onService = isA(deviceOf(plan, runsAbove(plan, id).at(-1)?.from ?? id), 'service');
  const onCircuit = letterOf(plan, id) !== undefined;
  const mayBeAhead = isA(device, 'service', 'switchgear', 'board', 'earth', 'box', 'riser');
  return broken(
    !onCircuit && !onService && `${id} is not fed`,
    !onCircuit && onService && !mayBeAhead && `${id} is on no branch circuit`,
    feeds.length > 1 && `${placeOf(device)} is fed by ${feeds.map(run => run.id).join(' and ')}`,
    isA(device, 'box') && !onward.length && `nothing leaves the box ${id}`,
    isA(device, 'riser') && onward.length !== 1 && `exactly one run must leave the riser ${id}`,
  );
}

/** Every device hangs from the service by one path, and the floors agree with the boards. */
export function networkFaults(plan: Plan): string[] {
  const { devices, runs, boards, callouts, building } = plan;
  const letters = branchesOf(plan).flatMap(({ branch }) =>
    [branch.letter, branch.control ?? []].flat(),
  );
  const has = (id: string, ...families: Family[]) =>
    devices.some(device => device.id === id && isA(device, ...families));
  const { entranceSwitch } = building.outbuilding ?? {};
  return [
    ...repeated(targetsOf(plan).map(({ id }) => id)).map(id => `two things are called ${id}`),
    ...repeated(callouts.map(({ number }) => number)).map(
      number => `two callouts are numbered ${number}`,
    ),
    ...devices.flatMap(device => feedFaults(plan, device)),
    ...letters
      .filter(letter => !runs.some(run => run.circuit === letter))
      .map(letter => `circuit ${letter} is on its board but on no floor`),
    ...boards.filter(({ id }) => !has(id, 'board')).map(({ id }) => `board ${id} is on no floor`),
    ...broken(
      entranceSwitch &&
        !has(entranceSwitch, 'breaker', 'switchgear') &&
        `the entrance switch ${entranceSwitch} is on no floor`,
    ),
  ];
}
