import { wholeOf } from '../../../../src/modules/bank';
import { covers, grown, holds, marksOf, obstaclesOf } from '../../../../src/modules/drawing/plan';
import type { Mark } from '../../../../src/modules/drawing/plan';
import { deviceOf, devicesAt, placeOf } from '../../../../src/modules/plan';
import type { Plan } from '../../../../src/modules/plan';
import { broken } from '../rules';

/** Marks that only touch do not cover each other. */
const TOUCH = 0.3;

const nameOf = ({ role, owner }: Mark) =>
  role === 'wall' ? owner : `the ${role === 'text' ? 'label' : role} of ${owner}`;

const positionOf = ({ box }: Mark) => `(${Math.round(box.x)}, ${Math.round(box.y)})`;

function relatedTo(plan: Plan, { owner }: Mark): string[] | undefined {
  const run = plan.runs.find(({ id }) => id === owner);
  const callout = plan.callouts.find(({ number }) => owner === `callout ${number}`);
  const ends = run && [run.from, run.to].map(id => placeOf(deviceOf(plan, id)));
  const places = ends ?? (callout && [callout.target]);
  return places?.flatMap(place => [place, ...devicesAt(plan, place).map(({ id }) => id)]);
}

/** A symbol may sit on a wall and on its own wires; a label may sit on nothing. */
function mayMeet(plan: Plan, mark: Mark, other: Mark): boolean {
  if (other.role === 'detail') return true;
  if (mark.role === 'text')
    return mark.owner === other.owner && !mark.part && !isDeviceLabel(plan, mark);
  if (other.role === 'wire') return relatedTo(plan, other)?.includes(mark.owner) ?? true;
  return other.role !== 'symbol' || mark.owner === other.owner;
}

const isDeviceLabel = ({ devices }: Plan, { owner }: Mark) =>
  devices.some(({ id }) => id === owner);

/** Nothing covers anything else, and all of it is on the sheet. */
export function layoutFaults(plan: Plan): string[] {
  const marks = marksOf(plan);
  const obstacles = obstaclesOf(marks);
  const clashes = marks
    .filter(({ role }) => role === 'text' || role === 'symbol')
    .flatMap(mark => {
      const box = grown(mark.box, -TOUCH);
      return obstacles
        .filter(one => one.mark !== mark && covers(box, one) && !mayMeet(plan, mark, one.mark))
        .map(one => `${nameOf(mark)} at ${positionOf(mark)} meets ${nameOf(one.mark)}`);
    });
  const walls = obstacles.filter(({ mark }) => mark.role === 'wall');
  const adrift = marks.filter(
    ({ role, owner, box }) =>
      role === 'symbol' &&
      plan.devices.some(({ id, wall }) => id === owner && wall) &&
      !walls.some(wall => covers(grown(box, 2), wall)),
  );
  return [
    ...clashes,
    ...adrift.map(({ owner }) => `${owner} is wall-mounted, but no wall is there`),
    ...marks
      .filter(({ box }) => !holds(wholeOf(plan), box))
      .map(mark => `${nameOf(mark)} is off the sheet`),
    ...broken(
      !holds(wholeOf(plan), plan.board) && 'a board diagram is too near the edge of the sheet',
    ),
  ];
}
