import { first, leastBy, sum, unique } from '../../../lists';
import type { Random } from '../../../random';
import { CRIMP_MARKS, partFor } from '../../../wiring';
import type { BoxAsk, Joint } from '../../../wiring';
import type { Slip } from './boxSlips';
import { MOST_PARTS, MOST_PORTS } from './fairness';

/** The parts that a candidate arrives at through some slips: one entry for each joint, sorted. */
export interface PartSet {
  parts: string[];
  slips: Slip[];
}

const MOST_KINDS = 4;
const POOL = 10;
const TRIALS = 40;
const ALL_LEVEL = 0.2;

const oddity = ({ rare }: Slip) => (rare ? 2.5 : 1);

export function partSet(ask: BoxAsk, joints: Joint[], slips: Slip[]): PartSet {
  const drawn = slips.reduce((so, slip) => slip.redraw?.(so) ?? so, joints);
  const judged = (joint: Joint) =>
    slips.map(slip => slip.misjudge?.(joint)).find(Boolean) ?? partFor(ask, joint) ?? '';
  return { parts: drawn.map(judged).sort(), slips };
}

const nameOf = ({ parts }: PartSet) => parts.join();

/** A connector's ports, or a sleeve's place in the order of sizes. */
const bulk = (part: string) => Number(part) || CRIMP_MARKS.findIndex(mark => mark === part);

/** How many parts one set has that the other lacks, both ways. */
function distance(a: PartSet, b: PartSet): number {
  const count = ({ parts }: PartSet, part: string) => parts.filter(one => one === part).length;
  return sum(
    unique([...a.parts, ...b.parts]).map(part => Math.abs(count(a, part) - count(b, part))),
  );
}

/** From 0, when the first score is the lowest of the four, to 3. A tie counts a half. */
const standing = ([own = 0, ...others]: number[]) =>
  sum(others.map(other => (Math.sign(own - other) + 1) / 2));

function outcomes(ask: BoxAsk, joints: Joint[], slips: Slip[]): PartSet[] {
  const seen = new Set([nameOf(partSet(ask, joints, []))]);
  const isNew = (set: PartSet) => !seen.has(nameOf(set)) && seen.add(nameOf(set));
  const canBeShown = ({ parts }: PartSet) =>
    parts.length >= 2 &&
    parts.length <= MOST_PARTS &&
    unique(parts).length <= MOST_KINDS &&
    parts.every(part => part && !(Number(part) > MOST_PORTS));
  const fresh = (lists: Slip[][]) =>
    lists.map(list => partSet(ask, joints, list)).filter(set => canBeShown(set) && isNew(set));

  const singles = fresh([...slips].sort((a, b) => oddity(a) - oddity(b)).map(slip => [slip]));
  const telling = singles.flatMap(set => set.slips);
  const pairs = telling.flatMap((a, at) =>
    telling.slice(at + 1).flatMap(b => (a.about === b.about ? [] : [[a, b]])),
  );
  return [...singles, ...fresh(pairs)];
}

/** What can be told of a set without looking at the circuit. */
const LOOKS: ((set: PartSet, all: PartSet[]) => number)[] = [
  (set, all) => sum(all.map(other => distance(set, other))),
  ({ parts }) => unique(parts).length,
  ({ parts }) => sum(parts.map(bulk)) / parts.length,
];

/**
 * Draws three sets: one with as many parts as the key, so that counting the joints is not enough,
 * and two that both have one more, one fewer or as many, so that no count stands out.
 */
function dealer(key: PartSet, likeliestFirst: PartSet[], random: Random): () => PartSet[] {
  const withMore = (more: number) =>
    likeliestFirst.filter(({ parts }) => parts.length === key.parts.length + more).slice(0, POOL);
  const level = withMore(0);
  const beside = random.shuffle([withMore(-1), withMore(1)]).find(sets => sets.length >= 2);
  if (level.length >= 3 && (!beside || random.chance(ALL_LEVEL))) {
    return () => random.sample(level, 3);
  }
  return beside && level.length
    ? () => random.shuffle([random.pick(level), ...random.sample(beside, 2)])
    : () => random.sample(likeliestFirst.slice(0, POOL), 3);
}

/**
 * Three wrong sets. If each were one slip from the key, the key would be the set most like the
 * others, so some hold two slips, and chance says where the key is to stand in each of its looks.
 */
export function wrongSets(ask: BoxAsk, joints: Joint[], slips: Slip[], random: Random): PartSet[] {
  const key = partSet(ask, joints, []);
  const farFetched = (set: PartSet) => sum(set.slips.map(oddity));
  const likeliestFirst = random
    .shuffle(outcomes(ask, joints, slips))
    .sort((a, b) => farFetched(a) - farFetched(b));
  const aims = LOOKS.map(look => ({ look, wanted: random.int(0, 3) }));

  const trials = Array.from({ length: TRIALS }, dealer(key, likeliestFirst, random));
  return first(
    leastBy(trials, wrong => {
      const all = [key, ...wrong];
      const misses = aims.map(({ look, wanted }) =>
        Math.abs(standing(all.map(set => look(set, all))) - wanted),
      );
      return sum(misses) + sum(wrong.map(farFetched)) / 3;
    }),
  );
}
