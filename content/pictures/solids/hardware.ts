import { path, radians } from '../../../src/modules/drawing';
import { metal } from './finish';
import type { Finish } from './finish';
import { lathe } from './shapes';
import type { Profile, Relief } from './shapes';
import { print, resize, seamless } from './solid';
import { steps } from './vector';

export const STEEL = metal(['#343E47', '#AEB7BE', '#FFFFFF']);

/** Thread for a profile, with its crests at `radius`: male going upwards, female downwards. */
export const thread = (radius: number, from: number, to: number, pitch: number): Profile =>
  steps(from, to, 3 * Math.round(Math.abs(to - from) / pitch) + 1).map((z, at) => [
    at % 3 ? radius : radius - Math.sign(to - from) * pitch * 0.45,
    z,
  ]);

/** Makes a ring a polygon, whose radius is then measured to the middle of a flat. */
export const flats =
  (count: number): Relief =>
  bearing =>
    1 / Math.cos(radians((bearing % (360 / count)) - 180 / count));

/** Raises `count` ribs by a share of the radius; each takes up `width` of its pitch. */
export const ribs =
  (count: number, rise: number, width = 0.5): Relief =>
  bearing =>
    ((bearing * count) / 360 + 1e-6) % 1 < width ? 1 + rise : 1;

const RECESS =
  'M-.55 -.11H-.2L-.11 -.2V-.55H.11V-.2L.2 -.11H.55V.11H.2L.11 .2V.55H-.11V.2L-.2 .11H-.55Z';

/** A cross-recessed pan head standing on the origin. */
export function screwHead(radius: number, finish: Finish = STEEL) {
  const dome: Profile = [
    [1, 0],
    [1, 0.3],
    [0.9, 0.5],
    [0.62, 0.66],
    [0, 0.72],
  ];
  const recess = print([0, 0, 0.68], path(RECESS, { fill: '#2A3036' }));
  return resize(radius, seamless(lathe(dome, finish, 24), recess));
}
