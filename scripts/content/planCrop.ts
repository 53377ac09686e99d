import type { PlanView } from '../../src/modules/bank';
import type { DrawnPlan } from './load/plans';
import type { Print } from './png';

/** Three pixels to each point of a phone's width. */
const CROP_PIXELS = 1020;

export function planCrop({ sheet, focus, overlay }: PlanView, plans: DrawnPlan[]): Print {
  const drawn = plans.find(({ plan }) => plan.id === sheet);
  if (!drawn) throw new Error(`There is no plan called ${sheet}`);
  return { svg: drawn.svg, view: focus, overlay, width: CROP_PIXELS };
}
