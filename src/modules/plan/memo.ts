import { perKey, perObject } from '../memo';
import type { Plan } from './types';

/** Works something out once for each plan. Neither a plan nor a result is changed in place. */
export const perPlan = <T>(workOut: (plan: Plan) => T) => perObject(workOut);

/** The same, for each target or circuit of a plan. */
export function perPart<T>(workOut: (plan: Plan, id: string) => T) {
  const partsOf = perPlan(plan => perKey((id: string) => workOut(plan, id)));
  return (plan: Plan, id: string) => partsOf(plan)(id);
}
