import * as v from 'valibot';
import type { WiringPlace } from '../../../plan';
import type { Random } from '../../../random';
import { circuitSchema, generateCircuit, RUN_ASKS } from '../../../wiring';
import type { Ask, Problem, Recipe, RunAsk } from '../../../wiring';
import { defineTemplate } from '../../template';
import { drawnDraft } from './draft';
import { interestOf } from './fairness';

export const isRunAsk = (ask: Ask): ask is RunAsk => RUN_ASKS.some(one => one === ask);

/** Undefined when the spot is a run and the question is about a box, or the reverse. */
export function problemAt(ask: Ask, spot: WiringPlace): Problem | undefined {
  if (isRunAsk(ask)) return 'run' in spot ? { ask, ...spot } : undefined;
  return 'box' in spot ? { ask, ...spot } : undefined;
}

/** A fair problem on a fresh circuit. A dull circuit often gives none. */
export function rollProblem(ask: Ask, recipe: Recipe, random: Random): Problem | undefined {
  const circuit = generateCircuit(recipe, random);
  const spots: WiringPlace[] = [
    ...circuit.boxes.map(box => ({ circuit, box })),
    ...circuit.runs.map(({ from, to }): WiringPlace => ({ circuit, run: [from, to] })),
  ];
  const problems = spots.flatMap(spot => problemAt(ask, spot) ?? []);
  return random.shuffle(problems).find(problem => random.chance(interestOf(problem)));
}

/** About as hard as the corner of a plan that a real question asks about. */
const AS_IN_THE_EXAM: Recipe = {
  boxes: [1, 2],
  singles: [1, 2],
  threeWays: [0, 1],
  secondLamps: [0, 1],
  outlets: [0, 2],
  pilot: 0.1,
  feed: 0.4,
  through: 0.25,
  thick: 0.45,
  earth: 0.05,
};

const spotSchema = v.union([
  v.object({ circuit: circuitSchema, box: v.string() }),
  v.object({ circuit: circuitSchema, run: v.tuple([v.string(), v.string()]) }),
]);

/** Asks on a circuit of its own, which needs no plan. */
export const drawnTemplate = (ask: Ask, skill: string) =>
  defineTemplate<WiringPlace>({
    id: `${skill}-drawn`,
    skill,
    offPlan: true,
    givens: spotSchema,
    roll: random => rollProblem(ask, AS_IN_THE_EXAM, random),
    ask(givens) {
      const problem = problemAt(ask, givens);
      if (!problem) throw new Error(`${skill} is not asked of that kind of place`);
      return drawnDraft(problem);
    },
  });
