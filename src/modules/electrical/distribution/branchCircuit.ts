import { BASE_AMPACITY } from './ampacity';
import type { ConductorSize } from './ampacity';

/** What protects a branch circuit: a 配線用遮断器, unless it is a fuse. */
export interface BranchProtection {
  ratingA: number;
  fuse?: boolean;
}

export interface BranchCircuit extends BranchProtection {
  wire: ConductorSize;
  /** Absent where the circuit has no receptacle. */
  receptacleA?: number;
}

/** A row holds for ratings up to its own, and for either device unless `fuse` says which. */
export interface BranchRule extends BranchProtection {
  leastWire: ConductorSize;
  leastReceptacleA: number;
  mostReceptacleA: number;
}

/** 電技解釈 149-1表 and 149-3表. A circuit that feeds only motors follows other rules. */
export const BRANCH_RULES: readonly BranchRule[] = [
  { ratingA: 15, leastWire: '1.6mm', leastReceptacleA: 0, mostReceptacleA: 15 },
  { ratingA: 20, fuse: false, leastWire: '1.6mm', leastReceptacleA: 0, mostReceptacleA: 20 },
  { ratingA: 20, fuse: true, leastWire: '2.0mm', leastReceptacleA: 20, mostReceptacleA: 20 },
  { ratingA: 30, leastWire: '2.6mm', leastReceptacleA: 20, mostReceptacleA: 30 },
  { ratingA: 40, leastWire: '8mm2', leastReceptacleA: 30, mostReceptacleA: 40 },
  { ratingA: 50, leastWire: '14mm2', leastReceptacleA: 40, mostReceptacleA: 50 },
];

export function branchRule({ ratingA, fuse = false }: BranchProtection): BranchRule {
  const rule = BRANCH_RULES.find(row => ratingA <= row.ratingA && (row.fuse ?? fuse) === fuse);
  if (!rule) throw new Error(`An ordinary branch circuit cannot be protected at ${ratingA} A`);
  return rule;
}

export type BranchFault = 'thin-wire' | 'small-receptacle' | 'large-receptacle';

/** None when the circuit is lawful. Any wire that carries as much as the table's will do. */
export function branchFaults(circuit: BranchCircuit): BranchFault[] {
  const { leastWire, leastReceptacleA, mostReceptacleA } = branchRule(circuit);
  const { wire, receptacleA = mostReceptacleA } = circuit;
  const faults: BranchFault[] = [];
  if (BASE_AMPACITY[wire] < BASE_AMPACITY[leastWire]) faults.push('thin-wire');
  if (receptacleA < leastReceptacleA) faults.push('small-receptacle');
  if (receptacleA > mostReceptacleA) faults.push('large-receptacle');
  return faults;
}
