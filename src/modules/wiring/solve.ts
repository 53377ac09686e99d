import { first, leastBy, sum, unique } from '../lists';
import { chainChoices } from './chains';
import { isSwitched, netsOf } from './nets';
import { touches, treeOf } from './tree';
import type { Circuit, Joint, Run, Wiring } from './types';

/** A device mounted on a joint box hangs from its joints by short leads of 1.6 mm. */
function withLeads(circuit: Circuit): Circuit {
  const { boxes, runs, devices } = circuit;
  const mounted = unique(devices.map(({ at }) => at)).filter(at => boxes.includes(at));
  if (!mounted.length) return circuit;
  const cover = (box: string) => `${box}/cover`;
  return {
    ...circuit,
    runs: [...runs, ...mounted.map((from): Run => ({ from, to: cover(from), size: '1.6mm' }))],
    devices: devices.map(one => (mounted.includes(one.at) ? { ...one, at: cover(one.at) } : one)),
  };
}

/**
 * The circuit wired with each pair of 3-ways either way round, and its 4-ways in a shortest order
 * unless `anyOrder` is set. Throws if it cannot be wired.
 */
export function wiringsOf(given: Circuit, { anyOrder = false } = {}): Wiring[] {
  const circuit = withLeads(given);
  const tree = treeOf(circuit);
  return chainChoices(circuit, tree, anyOrder).map(chains => ({
    circuit,
    nets: netsOf(circuit, tree, chains),
  }));
}

export const conductorTotal = ({ nets }: Wiring) => sum(nets.map(net => net.runs.length));

/** A wiring with the fewest conductors over all runs. */
export const solve = (circuit: Circuit) => first(leastBy(wiringsOf(circuit), conductorTotal));

export const conductorsIn = ({ nets }: Wiring, run: Run) =>
  nets.filter(net => net.runs.includes(run));

/** No switch on one side of the run works a load on the other. */
export const holdsSupplyOnly = (wiring: Wiring, run: Run) =>
  !conductorsIn(wiring, run).some(isSwitched);

export function jointsIn({ circuit, nets }: Wiring, box: string): Joint[] {
  if (!circuit.boxes.includes(box)) throw new Error(`${box} is not a joint box`);
  if (box === circuit.source) throw new Error(`The run that feeds ${box} is not given`);
  return nets
    .map(net => ({ net, runs: net.runs.filter(run => touches(run, box)) }))
    .filter(joint => joint.runs.length);
}

/** The cores of the fewest 2-core and 3-core cables that hold exactly so many conductors. */
export function cablesFor(conductors: number): (2 | 3)[] {
  if (conductors < 2) throw new Error(`No cable has ${conductors} cores`);
  const cables = Math.ceil(conductors / 3);
  return Array.from({ length: cables }, (_, at) => (at < 3 * cables - conductors ? 2 : 3));
}
