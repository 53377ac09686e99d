import { first, leastBy, sum } from '../lists';
import { sleeveFor } from './sleeves';
import { conductorsIn, conductorTotal, jointsIn, wiringsOf } from './solve';
import { runBetween, touches } from './tree';
import type { BoxAsk, Joint, Problem, Wiring } from './types';

/** What one joint takes: a sleeve's size, its mark, or a connector's number of ports. */
export function partFor(ask: BoxAsk, { runs }: Joint): string | undefined {
  if (ask === 'connectors') return String(runs.length);
  const sleeve = sleeveFor(runs.map(run => run.size));
  return ask === 'sleeves' ? sleeve?.size : sleeve?.mark;
}

/** How many of each part the joints take, or undefined when no sleeve fits one of them. */
export function partsFor(ask: BoxAsk, joints: readonly Joint[]) {
  const counts: Record<string, number> = {};
  for (const part of joints.map(joint => partFor(ask, joint))) {
    if (!part) return undefined;
    counts[part] = (counts[part] ?? 0) + 1;
  }
  return counts;
}

function outcomeOf(problem: Problem, wiring: Wiring) {
  const { circuit } = wiring;
  const runs =
    'run' in problem
      ? [runBetween(circuit, problem.run)]
      : circuit.runs.filter(run => touches(run, problem.box));
  const counts = runs.map(run => conductorsIn(wiring, run).length);
  const parts =
    'box' in problem ? jointsIn(wiring, problem.box).map(one => partFor(problem.ask, one)) : [];
  const answer = ('box' in problem ? parts.sort() : counts).join();
  return { wiring, counts, joints: parts.length, answer };
}

interface Answer {
  /** Fewest conductors overall; among equals, the least at the asked place. */
  wiring: Wiring;
  /** Another wiring that is as good in both ways gives another answer. */
  tied: boolean;
  /** No reading of 最少, overall or at the asked place alone, gives another answer. */
  settled: boolean;
}

export function answerTo(problem: Problem): Answer {
  const outcomes = wiringsOf(problem.circuit).map(wiring => outcomeOf(problem, wiring));
  const fewest = leastBy(outcomes, one => conductorTotal(one.wiring));
  const equals = leastBy(
    leastBy(fewest, one => one.joints),
    one => sum(one.counts),
  );
  const best = first(equals);
  const plainlyWorse = (rival: typeof best) =>
    !fewest.includes(rival) &&
    rival.joints >= best.joints &&
    sum(rival.counts) > sum(best.counts) &&
    best.counts.every((count, at) => count <= (rival.counts[at] ?? 0));
  return {
    wiring: best.wiring,
    tied: equals.some(one => one.answer !== best.answer),
    settled: outcomes.every(one => one.answer === best.answer || plainlyWorse(one)),
  };
}
