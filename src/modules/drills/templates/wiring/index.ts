import type { Ask } from '../../../wiring';
import type { Template } from '../../template';
import { drawnTemplate } from './drawn';
import { planTemplate } from './onPlan';

export { drawnDraft } from './draft';
export { rollProblem } from './drawn';

/** The exam's five kinds of 複線図 question. */
export const KINDS: readonly { ask: Ask; skill: string }[] = [
  { ask: 'conductors', skill: 'minimum-conductors' },
  { ask: 'cables', skill: 'cable-for-run' },
  { ask: 'sleeves', skill: 'box-sleeve-count' },
  { ask: 'marks', skill: 'box-sleeve-marks' },
  { ask: 'connectors', skill: 'box-connector-count' },
];

/** A beginner meets the members in this order, so the circuit on its own comes before the plan. */
export const wiringTemplates: Template[] = KINDS.flatMap(({ ask, skill }) => [
  drawnTemplate(ask, skill),
  planTemplate(ask, skill),
]);
