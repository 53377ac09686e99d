import type { Plan } from './types';

/** Works something out once for each plan. A plan is never changed in place. */
export function perPlan<T>(workOut: (plan: Plan) => T): (plan: Plan) => T {
  const known = new WeakMap<Plan, T>();
  return plan => {
    const value = known.get(plan) ?? workOut(plan);
    known.set(plan, value);
    return value;
  };
}
