import * as v from 'valibot';
import { isReadable, planView } from '../../../drawing/plan';
import { perKey } from '../../../memo';
import { calloutOf, perPart, targetsOf, wiringAt } from '../../../plan';
import type { Plan } from '../../../plan';
import { excerptOf } from '../../../wiring';
import type { Ask } from '../../../wiring';
import { defineTemplate } from '../../template';
import { draftOf } from './draft';
import { isRunAsk, problemAt } from './drawn';
import { interestOf } from './fairness';

function problemOn(plan: Plan, target: string, ask: Ask) {
  const spot = wiringAt(plan, target);
  return spot && problemAt(ask, spot);
}

/** Undefined where there is no such problem. */
const interestsAt = perPart((plan, target) =>
  perKey((ask: Ask) => {
    const problem = problemOn(plan, target, ask);
    return problem && interestOf(problem);
  }),
);

/** Asks about a run or box of the plan: `target`, or else whatever the printed callout marks. */
export const planTemplate = (ask: Ask, skill: string) =>
  defineTemplate({
    id: skill,
    skill,
    givens: v.object({ target: v.optional(v.string()) }),
    roll(random, { plan, callout }) {
      if (!plan) return undefined;
      const suits = (target: string) => {
        const interest = interestsAt(plan, target)(ask);
        const isWanted = interest !== undefined && random.chance(interest);
        return isWanted && isReadable(plan, { target, callout, scope: 'circuit' });
      };
      // A run whose label states its cores would give the answer away.
      const targets = targetsOf(plan).filter(one =>
        isRunAsk(ask) ? one.type === 'run' && !one.run.cores : one.type === 'device',
      );
      const target = random.shuffle(targets.map(({ id }) => id)).find(suits);
      return target ? { target } : undefined;
    },
    ask(givens, { plan, callout = 1 }) {
      const target = givens.target ?? (plan && calloutOf(plan, callout)?.target);
      if (!plan || !target) throw new Error(`${skill} needs a plan and a target on it`);
      const problem = problemOn(plan, target, ask);
      if (!problem) throw new Error(`${target} does not suit ${skill}, or its wires are in doubt`);
      return {
        ...draftOf(excerptOf(problem), callout),
        plan: planView(plan, { target, callout, scope: 'circuit' }),
      };
    },
  });
