import { unique } from '../../lists';
import { solveLinear } from './linear';

/** 0 Ω is a wire or a closed switch, and Infinity an open one. A source's `from` is its + pole. */
export interface NetworkBranch {
  from: string;
  to: string;
  ohms: number;
  sourceVolts?: number;
}

type Terms = [unknown: string | NetworkBranch, weight: number][];

const across = (from: string, to: string): Terms => [
  [from, 1],
  [to, -1],
];

/**
 * Nodal analysis with each branch's current as an unknown too, so that wires need no merging and
 * no node need be earthed. A reading throws where the network leaves it open: the voltage to a
 * floating part, or the current in one of two parallel wires.
 */
export function solveNetwork(branches: readonly NetworkBranch[]) {
  const nodes = unique(branches.flatMap(({ from, to }) => [from, to]));
  const unknowns = [...nodes, ...branches];

  function weightsOf(terms: Terms): number[] {
    const weights = unknowns.map(() => 0);
    for (const [unknown, weight] of terms) {
      const at = unknowns.indexOf(unknown);
      if (at < 0) throw new Error(`The network has no ${JSON.stringify(unknown)}`);
      weights[at] = (weights[at] ?? 0) + weight;
    }
    return weights;
  }

  const currentLaw = (node: string) => [
    ...weightsOf(branches.map(one => [one, Number(one.from === node) - Number(one.to === node)])),
    0,
  ];
  const ohmsLaw = (one: NetworkBranch) =>
    one.ohms === Infinity
      ? [...weightsOf([[one, 1]]), 0]
      : [...weightsOf([...across(one.from, one.to), [one, -one.ohms]]), one.sourceVolts ?? 0];

  const evaluate = solveLinear([...nodes.map(currentLaw), ...branches.map(ohmsLaw)]);
  if (!evaluate) throw new Error('A source is short-circuited');

  const read = (terms: Terms) => {
    const value = evaluate(weightsOf(terms));
    if (value === undefined) throw new Error('The network does not settle that reading');
    return value;
  };
  /** Positive from `from` to `to` inside the branch. */
  const amps = (branch: NetworkBranch) => read([[branch, 1]]);
  return {
    amps,
    /** How far `from` stands above `to`. */
    volts: (from: string, to: string) => read(across(from, to)),
    watts: (branch: NetworkBranch) =>
      branch.ohms > 0 && branch.ohms < Infinity ? amps(branch) ** 2 * branch.ohms : 0,
  };
}

/** Seen from two nodes, with every source at rest. Infinity when nothing joins them. */
export function resistanceBetween(branches: readonly NetworkBranch[], from: string, to: string) {
  const probe = { from, to, ohms: 1, sourceVolts: 1 };
  const network = solveNetwork([...branches.map(one => ({ ...one, sourceVolts: 0 })), probe]);
  return network.volts(from, to) / Math.abs(network.amps(probe));
}
