import type { Circuit, Device, Run } from './types';

/** A place, seen from the supply. */
export interface Place {
  id: string;
  /** The run that feeds it. The source has none. */
  feed?: Run;
  parent?: Place;
  children: Place[];
}

export interface Tree {
  root: Place;
  place(id: string): Place;
}

export const touches = (run: Run, place: string) => run.from === place || run.to === place;

export const farEnd = (run: Run, from: string) => (run.from === from ? run.to : run.from);

export function treeOf({ source, runs }: Pick<Circuit, 'source' | 'runs'>): Tree {
  const root: Place = { id: source, children: [] };
  const places = new Map([[source, root]]);
  for (const parent of places.values()) {
    for (const feed of runs.filter(run => run !== parent.feed && touches(run, parent.id))) {
      const child: Place = { id: farEnd(feed, parent.id), feed, parent, children: [] };
      if (places.has(child.id)) throw new Error(`The runs form a loop at ${child.id}`);
      places.set(child.id, child);
      parent.children.push(child);
    }
  }

  function place(id: string): Place {
    const found = places.get(id);
    if (!found) throw new Error(`No run leads from ${source} to ${id}`);
    return found;
  }
  runs.forEach(run => place(run.from));
  return { root, place };
}

/** The place and everything that it feeds. */
export const placesFrom = (place: Place): Place[] => [place, ...place.children.flatMap(placesFrom)];

/** The fewest runs that link the places. */
export function runsLinking(tree: Tree, ids: readonly string[]): Run[] {
  const beyond = new Map<Run, number>();
  for (const id of ids) {
    for (let at: Place | undefined = tree.place(id); at?.feed; at = at.parent) {
      beyond.set(at.feed, (beyond.get(at.feed) ?? 0) + 1);
    }
  }
  return [...beyond].filter(([, count]) => count < ids.length).map(([run]) => run);
}

export function runBetween({ runs }: Circuit, [a, b]: readonly [string, string]): Run {
  const run = runs.find(one => touches(one, a) && farEnd(one, a) === b);
  if (!run) throw new Error(`There is no run between ${a} and ${b}`);
  return run;
}

/** The devices that a run serves, on its side away from the supply. */
export function devicesFedBy(circuit: Circuit, run: Run): Device[] {
  const places = placesFrom(treeOf(circuit).root)
    .filter(place => place.feed === run)
    .flatMap(placesFrom);
  return circuit.devices.filter(({ at }) => places.some(({ id }) => id === at));
}
