import { leastBy, sumOf } from '../lists';
import type { Random } from '../random';
import { fittingsFor } from './fittings';
import type { Fitting, Recipe } from './fittings';
import { holdsSupplyOnly, solve } from './solve';
import { treeOf } from './tree';
import type { Place } from './tree';
import type { Circuit, Run } from './types';

const MOST_BESIDE_A_BOX = 4;

/** Deals the fittings out: near their group where there is room, and two or more to each box. */
function dealOut(fittings: Fitting[], boxCount: number, random: Random): Fitting[][] {
  const hands = Array.from({ length: boxCount }, (): Fitting[] => []);
  const related = (a: Fitting, b: Fitting) =>
    a.some(one => one.group && b.some(other => other.group === one.group));
  random.shuffle(fittings).forEach((fitting, dealt) => {
    const open = hands.filter(hand => hand.length < MOST_BESIDE_A_BOX);
    const homes = open.filter(hand => hand.some(other => related(fitting, other)));
    const owed = sumOf(hands, hand => Math.max(0, 2 - hand.length));
    const goesHome = homes.length && fittings.length - dealt > owed && random.chance(0.45);
    random.pick(goesHome ? homes : leastBy(open, hand => hand.length)).push(fitting);
  });
  return hands;
}

/** Lamps on one side and switches on the other, as far as two a side allows. */
function sidesOf(hand: Fitting[], lampSide: number) {
  const isLamp = (fitting: Fitting) => Number(fitting.some(({ type }) => type === 'load'));
  const lamps = hand.filter(isLamp).length;
  const sorted = [...hand].sort((a, b) => isLamp(b) - isLamp(a));
  const split = (lamps > hand.length / 2 ? Math.ceil : Math.floor)(hand.length / 2);
  return [
    { x: lampSide, fittings: sorted.slice(0, split) },
    { x: -lampSide, fittings: sorted.slice(split) },
  ];
}

/** 2.0 mm for the feed, and for some of the runs that carry nothing but the supply on from it. */
function thickened(circuit: Circuit, random: Random): Circuit {
  const wiring = solve(circuit);
  const goesOn = ({ id, feed }: Place) =>
    !!feed &&
    holdsSupplyOnly(wiring, feed) &&
    !circuit.devices.some(({ at, group }) => at === id && group) &&
    random.chance(0.5);
  const from = (place: Place): Place[] => [place, ...place.children.filter(goesOn).flatMap(from)];
  const thick = treeOf(circuit).root.children.flatMap(from);
  const resized = (run: Run): Run =>
    thick.some(({ feed }) => feed === run) ? { ...run, size: '2.0mm' } : run;
  return { ...circuit, runs: circuit.runs.map(resized) };
}

/**
 * A 100 V lighting circuit along one trunk. Its positions are on a grid: the trunk runs down
 * x = 0, with a box's fittings at x = ±1 and one unit of y between neighbours.
 */
export function generateCircuit(recipe: Recipe, random: Random): Circuit {
  const boxCount = random.int(...recipe.boxes);
  const passesThrough = random.chance(recipe.through ?? 0);
  const room = boxCount * MOST_BESIDE_A_BOX + 1;
  const fittings = random.shuffle(fittingsFor(recipe, room, random));

  /** Takes a fitting for the trunk itself, while the boxes can spare one. */
  function spare(suits: (fitting: Fitting) => boolean) {
    const at = fittings.length > boxCount + 1 ? fittings.findIndex(suits) : -1;
    return at < 0 ? undefined : fittings.splice(at, 1)[0];
  }
  const isFeed = (fitting: Fitting) => fitting.some(({ type }) => type === 'onwardFeed');
  const passed = passesThrough ? spare(fitting => !isFeed(fitting)) : undefined;
  const last =
    spare(isFeed) ?? (passed || fittings.length === room ? spare(() => true) : undefined);
  const passedAfter = last ? random.int(1, boxCount) : random.int(0, boxCount - 1);

  const positions: Circuit['positions'] = { source: { x: 0, y: 0 } };
  const circuit: Circuit = {
    supply: '1p2w',
    source: 'source',
    boxes: [],
    runs: [],
    devices: [],
    positions,
  };
  let trunk = { id: circuit.source, y: 0.6 };

  const add = (x: number, y: number, fitting?: Fitting) => {
    const id = fitting ? `p${circuit.runs.length}` : `box${circuit.boxes.length + 1}`;
    circuit.runs.push({ from: trunk.id, to: id, size: '1.6mm' });
    circuit.devices.push(...(fitting ?? []).map(device => ({ at: id, ...device })));
    positions[id] = { x, y };
    return id;
  };
  const extend = (height: number, fitting?: Fitting) => {
    const y = trunk.y + height / 2;
    trunk = { id: add(0, y, fitting), y: trunk.y + height };
    return y;
  };

  dealOut(fittings, boxCount, random).forEach((hand, at) => {
    if (passed && passedAfter === at) extend(1.4, passed);
    const y = extend(hand.length > 2 ? 2.4 : 1.4);
    circuit.boxes.push(trunk.id);
    for (const side of sidesOf(hand, random.chance(0.7) ? -1 : 1)) {
      const top = y - (side.fittings.length - 1) / 2;
      side.fittings.forEach((fitting, row) => add(side.x, top + row, fitting));
    }
  });
  if (passed && passedAfter === boxCount) extend(1.4, passed);
  if (last) extend(1.4, last);
  return random.chance(recipe.thick ?? 0) ? thickened(circuit, random) : circuit;
}
