import type { Random } from '../../../random';
import { first, leastBy, partFor, sum, unique } from '../../../wiring';
import type { BoxAsk, Joint } from '../../../wiring';
import type { Slip } from './boxSlips';
import { MOST_PARTS, MOST_PORTS } from './fairness';

/** The parts that a candidate arrives at through some slips: one entry for each joint, sorted. */
export interface PartSet {
  parts: string[];
  slips: Slip[];
}

const MOST_KINDS = 4;
const POOL = 16;
const TRIALS = 40;

const oddity = ({ rare }: Slip) => (rare ? 2.5 : 1);

export function partSet(ask: BoxAsk, joints: Joint[], slips: Slip[]): PartSet {
  const drawn = slips.reduce((so, slip) => slip.redraw?.(so) ?? so, joints);
  const judged = (joint: Joint) =>
    slips.map(slip => slip.misjudge?.(joint)).find(Boolean) ?? partFor(ask, joint) ?? '';
  return { parts: drawn.map(judged).sort(), slips };
}

const nameOf = ({ parts }: PartSet) => parts.join();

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

/**
 * Three wrong sets. If each were one slip from the key, the key would be the set most like the
 * others, so some hold two slips, and chance says how typical the key is to look, in kind and number.
 */
export function wrongSets(ask: BoxAsk, joints: Joint[], slips: Slip[], random: Random): PartSet[] {
  const key = partSet(ask, joints, []);
  const farFetched = (set: PartSet) => sum(set.slips.map(oddity));
  const pool = random
    .shuffle(outcomes(ask, joints, slips))
    .sort((a, b) => farFetched(a) - farFetched(b))
    .slice(0, POOL);
  // Few boxes let the key have the most extreme count, so that is tried for more often.
  const [centrality, middling] = [random.int(0, 3), random.pick([0, 1, 2, 3, 3, 3])];

  const trials = Array.from({ length: TRIALS }, () => random.sample(pool, 3));
  return first(
    leastBy(trials, wrong => {
      const all = [key, ...wrong];
      const spreads = all.map(set => sum(all.map(other => distance(set, other))));
      const totals = all.map(({ parts }) => parts.length);
      return (
        Math.abs(standing(spreads) - centrality) +
        Math.abs(standing(totals.map(total => Math.abs(4 * total - sum(totals)))) - middling) +
        sum(wrong.map(farFetched)) / 3
      );
    }),
  );
}
