import { roomAt } from '../../../drawing/plan';
import type { SheetRoom } from '../../../drawing/plan';
import { unique } from '../../../lists';
import { deviceOf, exactPictureOf, labelOf, perPlan } from '../../../plan';
import type { Plan, Run } from '../../../plan';

/** 1階の台所 */
export function placeName(room: SheetRoom | undefined): string {
  if (!room || (room.edge && !room.name)) return '屋外';
  return [room.floorTitle.replace('平面図', ''), room.name].filter(Boolean).join('の') || '屋内';
}

/** Every device that a picture shows exactly, and where it is. */
export const picturedDevices = perPlan(plan =>
  plan.devices.flatMap(({ id, at }) => {
    const picture = exactPictureOf(plan, id);
    if (!picture) return [];
    const room = roomAt(plan, at);
    return { picture, room, place: placeName(room) };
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
  const place = run.laid === 'buried' ? '地中' : placeName(roomAt(plan, deviceOf(plan, run.to).at));
  return `${place}の ${labelOf(plan, run).conduit || run.wire} の配線`;
}
