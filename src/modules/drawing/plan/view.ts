import type { PlanView, Region } from '../../bank';
import { wholeOf } from '../../bank';
import { perKey } from '../../memo';
import { calloutOf, devicesOn, partId, perPart, runsOn, supplyAt } from '../../plan';
import type { Blank, Callout, Plan } from '../../plan';
import { clamp } from '../../text';
import { group, INK, svgDocument } from '../svg';
import { aimCallout } from './aim';
import { supplyLabelOf } from './board';
import { calloutMarks } from './callout';
import { around, centreOf, grown, unionOf } from './regions';
import { marksOf, sceneOf } from './sheet';

/** At 326 points wide, suffixes come out at 11 points in a near crop and 8 in the widest. */
const NEAR = { width: 304, height: 228 };
const WIDEST_READABLE = 440;
const TALLEST = 1.15;
const MARGIN = 12;

interface ViewRequest {
  /** The target of the printed callout, unless given. */
  target?: string;
  callout?: number;
  scope: 'near' | 'circuit' | 'sheet';
  blank?: Blank;
}

function cropRound(plan: Plan, boxes: Region[]): Region {
  const wanted = grown(unionOf(boxes), MARGIN);
  const side = (most: number, ...least: number[]) => Math.min(most, Math.ceil(Math.max(...least)));
  const width = side(plan.width, NEAR.width, wanted.width, wanted.height / TALLEST);
  const height = side(plan.height, NEAR.height, wanted.height);
  const { x, y } = around(centreOf(wanted), width, height);
  const within = (start: number, most: number) => Math.round(clamp(start, 0, most));
  return { x: within(x, plan.width - width), y: within(y, plan.height - height), width, height };
}

const boxesOwnedBy = (plan: Plan, owners: string[]) =>
  marksOf(plan).flatMap(({ owner, box }) => (owners.includes(owner) ? box : []));

function circuitBoxes(plan: Plan, target: string): Region[] {
  const { branch } = supplyAt(plan, target);
  if (!branch) throw new Error(`${target} is on no circuit`);
  const parts = [...devicesOn(plan, branch.letter), ...runsOn(plan, branch.letter)];
  const owners = parts.map(({ id }) => id);
  return boxesOwnedBy(plan, owners);
}

/** A board's earth is judged with its voltage and its main breaker in sight. */
function intakeBoxes(plan: Plan, target: string): Region[] {
  const board = plan.boards.find(({ id }) => partId(id, 'earth') === target);
  if (!board) return [];
  return boxesOwnedBy(plan, [supplyLabelOf(board), partId(board.id, 'main')]);
}

function printedCallout(plan: Plan, { callout, target, blank }: ViewRequest): Callout | undefined {
  const printed = calloutOf(plan, callout);
  if (printed && target && target !== printed.target) {
    throw new Error(`Callout ${callout} of ${plan.id} points at ${printed.target}, not ${target}`);
  }
  if (printed && blank && blank !== printed.blank) {
    throw new Error(`Callout ${callout} of ${plan.id} does not blank the ${blank}`);
  }
  return printed;
}

/** The search for free space is the costly part of a view, and is the same for every number. */
const placingsAt = perPart((plan, target) =>
  perKey((blank: Blank | '') =>
    aimCallout(sceneOf(plan, target), { target, blank: blank || undefined }),
  ),
);

function viewAndClarity(plan: Plan, request: ViewRequest): { view: PlanView; clear: boolean } {
  const { scope, blank, callout: number = 1 } = request;
  const printed = printedCallout(plan, request);
  const target = request.target ?? printed?.target;
  if (!target) {
    if (scope !== 'sheet') throw new Error(`Plan ${plan.id} prints no callout ${number}`);
    return { view: { sheet: plan.id, focus: wholeOf(plan) }, clear: true };
  }

  const scene = sceneOf(plan, target);
  const { clear, ...placed } = printed
    ? { ...printed, clear: true }
    : placingsAt(plan, target)(blank ?? '');
  const marks = calloutMarks({ number, target, blank, ...placed }, scene.own);
  const essentials = [...marks.map(mark => mark.box), ...intakeBoxes(plan, target)];
  const cropWith = (boxes: Region[]) => cropRound(plan, [...essentials, ...boxes]);
  const crops = {
    sheet: () => wholeOf(plan),
    circuit: () => cropWith(circuitBoxes(plan, target)),
    // Of a long run, only the label and the stretch that is pointed at.
    near() {
      const whole = cropWith(scene.own.map(({ box, path }) => (path ? grown(box, MARGIN) : box)));
      const fits = whole.width <= NEAR.width && whole.height <= NEAR.height;
      return fits ? whole : cropWith(scene.own.flatMap(({ part, box }) => (part ? box : [])));
    },
  };
  const focus = crops[scope]();
  if (printed) return { view: { sheet: plan.id, focus }, clear };

  const drawing = group(
    { fill: 'none', stroke: INK },
    marks.map(mark => mark.draw()),
  );
  return { view: { sheet: plan.id, focus, overlay: svgDocument(focus, drawing) }, clear };
}

/** The part of a plan that a question shows, with its callout if the sheet does not print it. */
export const planView = (plan: Plan, request: ViewRequest): PlanView =>
  viewAndClarity(plan, request).view;

/** Whether the callout finds free space, and the crop can be read on a phone without zooming. */
export function isReadable(plan: Plan, request: ViewRequest): boolean {
  const { view, clear } = viewAndClarity(plan, request);
  return clear && view.focus.width <= WIDEST_READABLE;
}
