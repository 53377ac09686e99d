import { first } from '../lists';
import { perPart } from './memo';
import { branchOf, deviceOf, isA, isControlMark, letterOf, runsAbove } from './network';
import { targetOf } from './targets';
import type { Board, Branch, Breaker, Device, Plan, Supply } from './types';

export const SUPPLY_SYSTEMS = {
  '1p100': { volts: 100, voltsToEarth: 100, code: '1φ2W', rating: '100V', name: '単相100V' },
  '1p200': { volts: 200, voltsToEarth: 100, code: '1φ2W', rating: '200V', name: '単相200V' },
  '1p3w': {
    volts: 200,
    voltsToEarth: 100,
    code: '1φ3W',
    rating: '100/200V',
    name: '単相3線式100/200V',
  },
  '3p200': { volts: 200, voltsToEarth: 200, code: '3φ3W', rating: '200V', name: '三相200V' },
} as const;

/** What a point is part of. `appliance` is a plug, or an air conditioner's own wiring. */
type Line = 'service' | 'power' | 'bell' | 'control' | 'appliance' | 'earth';

export interface SupplyPoint {
  line: Line;
  board: Board;
  /** None on the service side, at a main breaker or at a board's own earth. */
  branch?: Branch;
  /** Of a bell, control or earth line, these three tell of the circuit that it belongs to. */
  supply: Supply;
  volts: number;
  voltsToEarth: number;
  /** A leakage breaker would cut off an earth fault here. */
  leakageBreaker: boolean;
}

export const tripsOnLeakage = ({ kind }: Pick<Breaker, 'kind'>) => kind.startsWith('leakage');

export function lineOf(plan: Plan, device: Device): Line {
  const runs = runsAbove(plan, device.id);
  const above = runs.map(run => deviceOf(plan, run.from));
  const letter = runs.at(-1)?.circuit;
  if (isA(device, 'earth')) return 'earth';
  if (!letter) return 'service';
  if (isControlMark(letter) || isA(device, 'control')) return 'control';
  if (above.some(({ kind }) => kind === 'transformer' || kind === 'bell_transformer'))
    return 'bell';
  const plugged = [device, ...above].some(one => isA(one, 'plug'));
  return plugged || above.some(({ kind }) => kind.startsWith('air_')) ? 'appliance' : 'power';
}

function protectedAhead(plan: Plan, board: Board): boolean {
  const feeder = letterOf(plan, board.id);
  return feeder !== undefined && protectedBehind(plan, branchOf(plan, feeder));
}

type Position = Pick<SupplyPoint, 'board' | 'branch'>;

function protectedBehind(plan: Plan, { board, branch }: Position): boolean {
  const breakers = [branch?.breaker, branch?.beforeMain ? undefined : board.main];
  return breakers.some(one => one && tripsOnLeakage(one)) || protectedAhead(plan, board);
}

function pointOf(line: Line, { board, branch }: Position, leakageBreaker: boolean): SupplyPoint {
  const { supply } = branch ?? board;
  const { volts, voltsToEarth } = SUPPLY_SYSTEMS[supply];
  return { line, board, branch, supply, volts, voltsToEarth, leakageBreaker };
}

/** The incoming wires can touch a metal case ahead of the board's own main breaker. */
function boardEarth(plan: Plan, board: Board): SupplyPoint {
  const metal = plan.building.boardCase === 'metal';
  const cutOff = metal ? protectedAhead(plan, board) : protectedBehind(plan, { board });
  return pointOf('earth', { board }, cutOff);
}

function serviceBoard(plan: Plan, id: string): Board {
  const fromAbove = (one: string) => runsAbove(plan, one).map(run => run.from);
  const board = plan.boards.find(
    one => one.id === id || fromAbove(id).includes(one.id) || fromAbove(one.id).includes(id),
  );
  if (!board) throw new Error(`${id} is not joined to any board`);
  return board;
}

function supplyOfDevice(plan: Plan, device: Device): SupplyPoint {
  const line = lineOf(plan, device);
  const [feed] = runsAbove(plan, device.id);
  const earthed = line === 'earth' && plan.boards.find(({ id }) => id === feed?.from);
  if (earthed) return boardEarth(plan, earthed);

  const letter = letterOf(plan, device.id);
  if (!letter) return pointOf(line, { board: serviceBoard(plan, device.id) }, false);
  const position = branchOf(plan, letter);
  return pointOf(line, position, protectedBehind(plan, position));
}

/** How a target is supplied. A breaker is taken at its load side. */
export const supplyAt = perPart((plan, id): SupplyPoint => {
  const target = targetOf(plan, id);
  if (target.type === 'device') return supplyOfDevice(plan, target.device);
  if (target.type === 'gang') return supplyOfDevice(plan, first(target.devices));
  if (target.type === 'run') return supplyOfDevice(plan, deviceOf(plan, target.run.to));
  if (target.type === 'apparatus' && !target.branch) {
    const { kind, board } = target;
    return kind === 'earth' ? boardEarth(plan, board) : pointOf('service', { board }, false);
  }
  const control = target.type === 'branch' && isControlMark(target.branch.letter);
  return pointOf(control ? 'control' : 'power', target, protectedBehind(plan, target));
});
