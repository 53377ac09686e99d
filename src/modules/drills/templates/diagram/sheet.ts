import type { Point } from '../../../drawing';
import { boxOf, marksOf } from '../../../drawing/plan';
import { closed, encloses } from '../../../drawing/plan/regions';
import { deviceOf, labelOf, SUPPLY_SYSTEMS } from '../../../plan';
import type { Blank, Plan, Run, Supply, Target } from '../../../plan';
import { first, leastBy, neighbours } from '../../../wiring';

/** Between two symbols, a shorter run shows too few dashes to be told from another kind. */
const LEAST_LEGIBLE_RUN = 70;

/** The floor and the innermost named room at a point, as far as the sheet names them. */
export function roomAt({ floors }: Plan, at: Point): string {
  const around = floors.flatMap(({ title, rooms }) =>
    rooms
      .filter(room => encloses(neighbours(closed(room.outline)), at))
      .map(room => ({ title, ...room })),
  );
  const [room] = leastBy(around, ({ outline }) => boxOf(outline).width * boxOf(outline).height);
  return [room?.title ?? '平面図', room?.name].filter(Boolean).join('の');
}

/** Where on the sheet to look, in words. */
export function whereIs(plan: Plan, target: Target): string {
  if ('board' in target) return target.board.title;
  if (target.type === 'run') return roomAt(plan, deviceOf(plan, target.run.to).at);
  return roomAt(plan, (target.type === 'gang' ? first(target.devices) : target.device).at);
}

export const showsItsDashes = (plan: Plan, { id }: Run) =>
  marksOf(plan).some(
    ({ owner, path, box }) => owner === id && path && box.width + box.height >= LEAST_LEGIBLE_RUN,
  );

export function printedBeside(plan: Plan, run: Run): string {
  const { wire, conduit } = labelOf(plan, run);
  return `${wire}${conduit}`;
}

/** Hides a run's label, if it has one. */
export const labelBlank = (plan: Plan, run: Run): Blank | undefined =>
  printedBeside(plan, run) ? 'label' : undefined;

export const supplyName = (supply: Supply) =>
  SUPPLY_SYSTEMS[supply].name.replace(/([\d/]+)V$/, ' $1 V');
