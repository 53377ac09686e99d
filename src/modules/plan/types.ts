import type { PlanSheet } from '../bank';

export interface Plan extends Omit<PlanSheet, 'overview' | 'tiles'> {
  /** The mock exam that it belongs to. A practice plan has none. */
  examNo?: number;
}
