import type { Callout, Plan } from '../../plan';
import type { Point } from '../svg';
import { aimCallout } from './aim';
import { boardFrame } from './board';
import { labelled } from './labelling';
import { grown, unionOf } from './regions';
import { sceneOf } from './sheet';

/** Takes in the earth electrode below a diagram's frame. */
const BOARD_MARGIN = 30;

/** A plan as it is written: labels and callouts need no positions yet. */
export interface PlanSource extends Omit<Plan, 'board' | 'callouts'> {
  callouts?: (Omit<Callout, 'at' | 'tip'> & { at?: Point })[];
}

/** Finds a place for every label and callout, so that a phone has only its own callout to place. */
export function layOut({ callouts = [], ...source }: PlanSource): Plan {
  const bare = { ...source, callouts: [], board: { x: 0, y: 0, width: 0, height: 0 } };
  const frames = source.boards.map(board => boardFrame(bare, board));
  return callouts.reduce(
    (plan, callout) => {
      const { at, tip } = aimCallout(sceneOf(plan, callout.target), callout);
      return { ...plan, callouts: [...plan.callouts, { ...callout, at, tip }] };
    },
    labelled({ ...bare, board: grown(unionOf(frames), BOARD_MARGIN) }),
  );
}
