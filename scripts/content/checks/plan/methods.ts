import {
  isAllowedForServiceRun,
  LOW_TO_EARTH_V,
} from '../../../../src/modules/electrical/installation';
import { isA, isLaid, methodOf, supplyAt, WIRE_TYPES } from '../../../../src/modules/plan';
import type { Device, Plan, Run } from '../../../../src/modules/plan';
import { broken } from '../rules';

function runFaults(plan: Plan, run: Run): string[] {
  const { id, laid, wire, conduit } = run;
  const { line } = supplyAt(plan, id);
  const { sheathed } = WIRE_TYPES[wire];
  const timber = plan.building.structure === 'wood';
  const unlawfulService =
    line === 'service' && !isAllowedForServiceRun(methodOf(run), { timber, exposure: 'exposed' });
  return broken(
    (laid === 'buried' || conduit?.type === 'FEP') &&
      !sheathed &&
      `the buried run ${id} must be cable`,
    line === 'power' && !sheathed && !conduit && `the wires of ${id} need a conduit`,
    unlawfulService && `the method of ${id} is not allowed for a service run`,
  );
}

function deviceFaults(plan: Plan, device: Device): string[] {
  const { id } = device;
  const { line, voltsToEarth } = supplyAt(plan, id);
  const high = line === 'power' && voltsToEarth > LOW_TO_EARTH_V;
  const dwelling = plan.building.use === 'house' || plan.building.use === 'flat';
  const joinsUnseen = plan.runs.some(run => run.laid === 'unseen' && run.to === id);
  return broken(
    high &&
      dwelling &&
      isA(device, 'receptacle') &&
      `a dwelling may not have the three-phase ${id}`,
    isA(device, 'bell') && line !== 'bell' && `${id} is not behind a bell transformer`,
    joinsUnseen && !isA(device, 'riser', 'plug') && `the run to ${id} is not drawn`,
  );
}

/** Each run is laid, and each device supplied, in a way that the law allows. */
export const methodFaults = (plan: Plan) => [
  ...plan.runs.filter(isLaid).flatMap(run => runFaults(plan, run)),
  ...plan.devices.flatMap(device => deviceFaults(plan, device)),
];
