import type { Kind } from '../drawing/symbols';
import { unique } from '../lists';
import { perPart, perPlan } from './memo';
import { devicesAt, letterOf } from './network';
import type { Board, Branch, Breaker, Device, Plan, Run } from './types';

/** Anything that a callout can point at. The last three are in a board's diagram. */
export type Target = { id: string } & (
  | { type: 'device'; device: Device }
  | { type: 'gang'; devices: Device[] }
  | { type: 'run'; run: Run }
  | { type: 'breaker'; board: Board; branch?: Branch; breaker: Breaker }
  | { type: 'apparatus'; board: Board; branch?: Branch; kind: Kind }
  | { type: 'branch'; board: Board; branch: Branch }
);

/** The id of something in a board's diagram: L1.main, L1.earth, a.breaker, a.time_switch. */
export const partId = (boardOrLetter: string, part: Kind | 'main' | 'line') =>
  `${boardOrLetter}.${part}`;

function branchTargets(board: Board, branch: Branch): Target[] {
  const { letter, breaker, apparatus = [] } = branch;
  return [
    { id: partId(letter, 'line'), type: 'branch', board, branch },
    { id: partId(letter, 'breaker'), type: 'breaker', board, branch, breaker },
    ...apparatus.map((kind): Target => ({
      id: partId(letter, kind),
      type: 'apparatus',
      board,
      branch,
      kind,
    })),
  ];
}

function boardTargets(plan: Plan, board: Board): Target[] {
  const kinds: Kind[] = letterOf(plan, board.id) ? ['earth'] : ['meter', 'earth'];
  return [
    { id: partId(board.id, 'main'), type: 'breaker', board, breaker: board.main },
    ...kinds.map((kind): Target => ({
      id: partId(board.id, kind),
      type: 'apparatus',
      board,
      kind,
    })),
    ...board.branches.flatMap(branch => branchTargets(board, branch)),
  ];
}

export const targetsOf = perPlan((plan): Target[] => [
  ...plan.devices.map((device): Target => ({ id: device.id, type: 'device', device })),
  ...unique(plan.devices.flatMap(device => device.gang ?? [])).map((id): Target => ({
    id,
    type: 'gang',
    devices: devicesAt(plan, id),
  })),
  ...plan.runs
    .filter(run => run.laid !== 'unseen')
    .map((run): Target => ({ id: run.id, type: 'run', run })),
  ...plan.boards.flatMap(board => boardTargets(plan, board)),
]);

export const targetOf = perPart((plan, id): Target => {
  const target = targetsOf(plan).find(one => one.id === id);
  if (!target) throw new Error(`Plan ${plan.id} has nothing called ${id}`);
  return target;
});

/** The callout that the sheet prints under this number. */
export const calloutOf = (plan: Plan, number: number | undefined) =>
  plan.callouts.find(callout => callout.number === number);
