import { wholeOf } from '../../bank';
import { perPart, perPlan } from '../../plan';
import type { Plan } from '../../plan';
import { lineArt } from '../svg';
import type { Svg } from '../svg';
import { boardMarks } from './board';
import { calloutMarks, marksOfTarget } from './callout';
import { deviceMarks } from './devices';
import { floorMarks } from './floor';
import { legendMarks } from './legend';
import type { Mark } from './marks';
import { runMarks } from './runs';

/** A symbol's white ground hides the wires that run to its centre. */
const LAYERS = { detail: 0, wall: 0, wire: 1, symbol: 2, text: 3 };

/** Everything on the sheet that has a place so far. */
export const marksOf = perPlan((plan): readonly Mark[] => {
  const marks = [
    ...plan.floors.flatMap(floorMarks),
    ...plan.runs.flatMap(run => runMarks(plan, run)),
    ...plan.devices.flatMap(deviceMarks),
    ...plan.boards.flatMap(board => boardMarks(plan, board)),
    ...(plan.legendAt ? legendMarks(plan, plan.legendAt) : []),
  ];
  const callouts = plan.callouts.flatMap(callout =>
    calloutMarks(callout, marksOfTarget(plan, marks, callout.target)),
  );
  return [...marks, ...callouts];
});

export const sceneOf = perPart((plan, target) => {
  const marks = marksOf(plan);
  return { sheet: wholeOf(plan), marks, own: marksOfTarget(plan, marks, target) };
});

export function drawPlan(plan: Plan): Svg {
  const layered = [...marksOf(plan)].sort((a, b) => LAYERS[a.role] - LAYERS[b.role]);
  return lineArt(
    plan.width,
    plan.height,
    layered.map(mark => mark.draw()),
  );
}
