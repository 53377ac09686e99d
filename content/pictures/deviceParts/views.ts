import type { Region } from '../../../src/modules/bank';
import { picture } from '../../../src/modules/drawing';
import type { Svg } from '../../../src/modules/drawing';
import { inset, move, scene, turn } from '../solids';
import type { Solid } from '../solids';
import { IVORY } from './finishes';
import { slab } from './fittings';

const WHOLE: Region = { x: 18, y: 12, width: 280, height: 252 };

/** A device lying on its back, seen from just off square so that its right and lower sides show. */
export const frontView = (device: Solid, frame = WHOLE) =>
  scene({ yaw: 0, pitch: 79, frame }, turn('y', -11, device));

export const frontPortrait = (...device: Solid[]) => picture(frontView(device));

/** A part of a device's face, at its distance above the middle. */
export interface Detail {
  y: number;
  part: Solid;
}

const BESIDE: Region = { x: 10, y: 9, width: 136, height: 260 };
const POINTS_PER_MM = 2.33;

/** A tall flush device, with one or two details of its face magnified beside it. */
export function withDetails(device: Solid, details: Detail[], finish = IVORY): Svg {
  const size = details.length > 1 ? 128 : 158;
  const windows = details.map(({ y, part }, at) => {
    const middle = 140 + (at - (details.length - 1) / 2) * (size + 6);
    const frame = { x: 233 - size / 2, y: middle - size / 2, width: size, height: size };
    const face = [slab([0, 0, 0], [31, 31, 1], finish), move([0, 0, 1], part)];
    const close = scene({ yaw: 0, pitch: 88, frame, shadow: false }, face);
    return inset(frame, [112, 136 - y * POINTS_PER_MM], close);
  });
  return picture(frontView(device, BESIDE), windows);
}
