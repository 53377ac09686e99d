import type { PlanView } from '../../src/modules/bank';
import { cropped } from '../../src/modules/drawing';
import type { DrawnPlan } from './load/plans';
import { toPng } from './png';

/** Three pixels to each point of a phone's width. */
const CROP_PIXELS = 1020;

export function cropPrint({ sheet, focus, overlay = '' }: PlanView, plans: DrawnPlan[]) {
  const drawn = plans.find(({ plan }) => plan.id === sheet);
  if (!drawn) throw new Error(`There is no plan called ${sheet}`);
  const marks = overlay.replace(/^<svg[^>]*>|<\/svg>$/g, '');
  return {
    svg: cropped(drawn.svg, focus).replace(/<\/svg>$/, `${marks}</svg>`),
    width: CROP_PIXELS,
  };
}

export const planCrop = (view: PlanView, plans: DrawnPlan[]) =>
  toPng(cropPrint(view, plans).svg, CROP_PIXELS);
