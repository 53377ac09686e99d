import { unique } from '../../../lists';
import { answerTo, conductorsIn, jointsIn, partFor, runBetween, sleeveFor } from '../../../wiring';
import type { Joint, Problem, Run, Wiring } from '../../../wiring';

export const PICTURED_CABLES = ['VVF', 'VVR', 'CV'] as const;

/** What a picture choice has room for. */
export const MOST_PARTS = 7;
export const MOST_PORTS = 6;
export const MOST_CORES = 9;

export const cableOf = ({ cable = 'VVF' }: Run) => cable;

/** The rows of the sleeve table that the exam expects: one size, or 1.6 with 2.0 up to 中. */
function takesFamiliarSleeve({ runs }: Joint): boolean {
  const sizes = runs.map(({ size }) => size);
  const sleeve = sleeveFor(sizes);
  const isCommonMix = sizes.every(size => size === '1.6mm' || size === '2.0mm');
  return !!sleeve && (unique(sizes).length === 1 || (isCommonMix && sleeve.size !== '大'));
}

const branches = (joints: Joint[]) => unique(joints.flatMap(({ runs }) => runs)).length >= 3;

/** The wiring behind the key, unless the problem could be answered in two ways or not pictured. */
export function fairWiring(problem: Problem): Wiring | undefined {
  const { wiring, settled } = answerTo(problem);
  if (!settled) return undefined;
  if ('run' in problem) {
    const run = runBetween(problem.circuit, problem.run);
    const count = conductorsIn(wiring, run).length;
    const pictured = PICTURED_CABLES.some(kind => kind === cableOf(run)) && count <= MOST_CORES;
    return count >= 2 && (problem.ask === 'conductors' || pictured) ? wiring : undefined;
  }
  const { circuit, box, ask } = problem;
  const joints = jointsIn(wiring, box);
  const fits = (joint: Joint) =>
    ask === 'connectors'
      ? joint.runs.length <= MOST_PORTS &&
        joint.runs.every(({ size }) => /^(1.6|2.0)mm$/.test(size))
      : takesFamiliarSleeve(joint);
  const bare = !circuit.devices.some(({ at }) => at === box);
  const hasChoices = ask !== 'connectors' || branches(joints);
  return bare &&
    hasChoices &&
    joints.length >= 2 &&
    joints.length <= MOST_PARTS &&
    joints.every(fits)
    ? wiring
    : undefined;
}

/** By the number of conductors. Most runs hold two, so few of those are asked. */
const RUN_INTEREST: Record<number, number> = { 2: 0.025, 3: 0.35, 4: 1, 5: 1, 6: 0.5 };

/** From 0 to 1: how readily a drill should ask it. */
export function interestOf(problem: Problem): number {
  const wiring = fairWiring(problem);
  if (!wiring) return 0;
  if ('run' in problem) {
    const count = conductorsIn(wiring, runBetween(problem.circuit, problem.run)).length;
    return problem.run.includes(problem.circuit.source) ? 0 : (RUN_INTEREST[count] ?? 0);
  }
  const joints = jointsIn(wiring, problem.box);
  const usual = joints.length < MOST_PARTS && joints.every(({ runs }) => runs.length < MOST_PORTS);
  // Most boxes take 小 alone, which would make the set without 中 a good guess.
  const allSmall =
    problem.ask === 'sleeves' && joints.every(one => partFor('sleeves', one) === '小');
  return Number(usual && branches(joints) && joints.length >= 3) / (allSmall ? 2 : 1);
}
