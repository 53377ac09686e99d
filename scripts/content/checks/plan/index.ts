import { drawPlan } from '../../../../src/modules/drawing/plan';
import type { Plan } from '../../../../src/modules/plan';
import { unique } from '../../../../src/modules/lists';
import { letteringOf } from '../../words';
import { glyphFaults, proseFaults } from '../rules';
import { layoutFaults } from './layout';
import { methodFaults } from './methods';
import { networkFaults } from './network';
import { ratingFaults } from './ratings';
import { switchingFaults } from './switching';

export function planFaults(plan: Plan): string[] {
  const unjoined = networkFaults(plan);
  return unique([
    // Until every device is fed, none has a circuit to be judged against.
    ...(unjoined.length
      ? unjoined
      : [switchingFaults, ratingFaults, methodFaults].flatMap(check => check(plan))),
    ...layoutFaults(plan),
    ...[plan.title, plan.description, ...plan.notes].flatMap(proseFaults),
    ...glyphFaults(letteringOf(drawPlan(plan))),
  ]);
}
