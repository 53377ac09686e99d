import type { Point } from '../../../drawing';
import { marksOf, roomAt } from '../../../drawing/plan';
import { first } from '../../../lists';
import { deviceOf, runText, SUPPLY_SYSTEMS } from '../../../plan';
import type { Blank, Plan, Run, Supply, Target } from '../../../plan';

/** Between two symbols, a shorter run shows too few dashes to be told from another kind. */
const LEAST_LEGIBLE_RUN = 70;

/** The floor and the innermost named room at a point, as far as the sheet names them. */
export function roomNameAt(plan: Plan, at: Point): string {
  const room = roomAt(plan, at);
  return [room?.floorTitle ?? '平面図', room?.name].filter(Boolean).join('の');
}

/** Where on the sheet to look, in words. */
export function whereIs(plan: Plan, target: Target): string {
  if ('board' in target) return target.board.title;
  if (target.type === 'run') return roomNameAt(plan, deviceOf(plan, target.run.to).at);
  return roomNameAt(plan, (target.type === 'gang' ? first(target.devices) : target.device).at);
}

export const showsItsDashes = (plan: Plan, { id }: Run) =>
  marksOf(plan).some(
    ({ owner, path, box }) => owner === id && path && box.width + box.height >= LEAST_LEGIBLE_RUN,
  );

/** Hides a run's label, if it has one. */
export const labelBlank = (plan: Plan, run: Run): Blank | undefined =>
  runText(plan, run) ? 'label' : undefined;

export const supplyName = (supply: Supply) =>
  SUPPLY_SYSTEMS[supply].name.replace(/([\d/]+)V$/, ' $1 V');
