import { PLAIN_OUTLET_AMPS } from '../../../../src/modules/drawing/symbols';
import {
  BASE_AMPACITY,
  BRANCH_RULES,
  branchFaults,
} from '../../../../src/modules/electrical/distribution';
import {
  devicesOn,
  isA,
  isFeeder,
  isLaid,
  picturesOf,
  supplyAt,
  targetsOf,
} from '../../../../src/modules/plan';
import type { Breaker, Device, Plan, Run, Supply } from '../../../../src/modules/plan';
import { broken } from '../rules';

const POLES_AND_ELEMENTS: Record<Supply, string[]> = {
  '1p100': ['2P1E', '2P2E'],
  '1p200': ['2P2E'],
  '1p3w': ['3P2E'],
  '3p200': ['3P3E'],
};

/** A motor circuit's breaker may be this many times its wire's allowable current (電技解釈 第149条). */
const MOTOR_ALLOWANCE = 2.5;

const isOrdinary = (ratingA: number) => BRANCH_RULES.some(rule => ratingA <= rule.ratingA);

function breakerFaults(plan: Plan, id: string, { poles, elements }: Breaker): string[] {
  const lawful = POLES_AND_ELEMENTS[supplyAt(plan, id).supply];
  return broken(
    !lawful.includes(`${poles}P${elements}E`) && `${id} must be ${lawful.join(' or ')}`,
  );
}

function wireFaults(plan: Plan, run: Run): string[] {
  const { id, size } = run;
  const { line, board, branch } = supplyAt(plan, id);
  if (line !== 'power' && line !== 'service') return [];
  if (!size) return [`${id} has no wire size`];

  const ratingA = (branch?.breaker ?? board.main).amps;
  const loads = branch ? devicesOn(plan, branch.letter) : [];
  const forMotors =
    branch?.supply === '3p200' &&
    loads.some(device => isA(device, 'machine', 'fan')) &&
    !loads.some(device => isA(device, 'receptacle') || device.kind === 'heater');
  const byTable = branch && !forMotors && !isFeeder(plan, branch.letter) && isOrdinary(ratingA);
  const thin = byTable
    ? branchFaults({ ratingA, wire: size }).length
    : BASE_AMPACITY[size] * (forMotors ? MOTOR_ALLOWANCE : 1) < ratingA;
  return broken(thin && `${id} is too thin for its ${ratingA} A breaker`);
}

function receptacleFaults(plan: Plan, { id, outlet = {} }: Device): string[] {
  const { branch, supply, volts } = supplyAt(plan, id);
  const ratingA = branch?.breaker.amps ?? Infinity;
  const receptacleA = outlet.amps ?? PLAIN_OUTLET_AMPS;
  const unsuited =
    !isOrdinary(ratingA) || branchFaults({ ratingA, receptacleA, wire: '14mm2' }).length;
  return broken(
    unsuited && `${id} is rated ${receptacleA} A on a ${ratingA} A circuit`,
    volts > 125 !== (outlet.volts === 250) && `the voltage of ${id} is not its circuit's`,
    (supply === '3p200') !== (outlet.poles === 3) && `the poles of ${id} do not suit its circuit`,
    !outlet.lock &&
      !picturesOf(plan, id).length &&
      `no picture shows ${id}, so a survey could not count it`,
  );
}

/** Breakers, wires and receptacles suit their circuits. */
export const ratingFaults = (plan: Plan) => [
  ...targetsOf(plan).flatMap(target =>
    target.type === 'breaker' ? breakerFaults(plan, target.id, target.breaker) : [],
  ),
  ...plan.runs.filter(isLaid).flatMap(run => wireFaults(plan, run)),
  ...plan.devices.filter(one => isA(one, 'receptacle')).flatMap(one => receptacleFaults(plan, one)),
];
