import type { Point } from '../../../drawing';
import { boxOf, closed, encloses } from '../../../drawing/plan/regions';
import { deviceOf, exactPictureOf, labelOf, perPlan } from '../../../plan';
import type { Plan, Run } from '../../../plan';
import { leastBy, neighbours, unique } from '../../../wiring';

export const roomsOf = perPlan(({ floors }) =>
  floors.flatMap(({ title, rooms }) =>
    rooms.map(({ name, edge, outline }) => {
      const storey = title.replace('平面図', '');
      const indoors = [storey, name].filter(Boolean).join('の') || '屋内';
      return {
        isNamed: !!name && !edge,
        place: edge && !name ? '屋外' : indoors,
        box: boxOf(outline),
        walls: neighbours(closed(outline)),
      };
    }),
  ),
);

/** The smallest of the rooms round a point, since a site holds its buildings. */
const roomAt = (plan: Plan, point: Point) =>
  leastBy(
    roomsOf(plan).filter(({ walls }) => encloses(walls, point)),
    ({ box }) => box.width * box.height,
  )[0];

const placeAt = (plan: Plan, point: Point) => roomAt(plan, point)?.place ?? '屋外';

/** Every device that a picture shows exactly, and where it is. */
export const picturedDevices = perPlan(plan =>
  plan.devices.flatMap(({ id, at }) => {
    const picture = exactPictureOf(plan, id);
    return picture ? { picture, room: roomAt(plan, at), place: placeAt(plan, at) } : [];
  }),
);

const PLACES_NAMED = 2;

/** 1階の台所，1階の便所など. Empty when the plan has none that is just like the picture. */
export function placesOf(plan: Plan, picture: string): string {
  const found = picturedDevices(plan).filter(one => one.picture === picture);
  const places = unique(found.map(({ place }) => place));
  return places.slice(0, PLACES_NAMED).join('，') + (places.length > PLACES_NAMED ? 'など' : '');
}

/** ポンプ室の (E19) の配線 */
export function runName(plan: Plan, run: Run): string {
  const place = run.laid === 'buried' ? '地中' : placeAt(plan, deviceOf(plan, run.to).at);
  return `${place}の ${labelOf(plan, run).conduit || run.wire} の配線`;
}
