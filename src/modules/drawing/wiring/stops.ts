import { conductorsIn, membersOf, SUPPLY, treeOf } from '../../wiring';
import type { Member, Net, Place, Run, Wiring } from '../../wiring';

/** A place that the drawing shows. A bare bend in a route is part of the feed of the next stop. */
export interface Stop {
  id: string;
  isBox: boolean;
  runs: Run[];
  /** The conductors that arrive from the supply side. */
  nets: Net[];
  members: Member[];
  children: Stop[];
}

/** The first stop after the supply, with all the others below it. */
export function stopsOf(wiring: Wiring): Stop {
  const { circuit } = wiring;
  const everyMember = membersOf(circuit);

  function stopAt({ id, children }: Place, runs: Run[], nets: Net[]): Stop {
    const members = everyMember.filter(({ at }) => at === id);
    const isBox = circuit.boxes.includes(id);
    const below = children
      .flatMap(child =>
        child.feed ? [stopAt(child, [child.feed], conductorsIn(wiring, child.feed))] : [],
      )
      .filter(stop => stop.nets.length);
    const [only, other] = below;
    if (only && !other && !isBox && !members.length) {
      return { ...only, runs: [...runs, ...only.runs] };
    }
    return { id, isBox, runs, nets, members, children: below };
  }

  const supplied = wiring.nets.filter(net => net.terminals.some(one => one.device === SUPPLY));
  return stopAt(treeOf(circuit).root, [], supplied);
}

export const stopCount = (stop: Stop): number =>
  stop.children.reduce((count, child) => count + stopCount(child), 1);
