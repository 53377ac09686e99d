import { circle, group, PICTURE_SIZE } from '../../../src/modules/drawing';
import type { Point } from '../../../src/modules/drawing';
import { arc, curve, lathe, matte, metal, print, scene } from '../solids';
import type { Finish, Profile, Solid, View } from '../solids';
import { studio } from '../toolParts';

export const BRASS = metal('brass');
export const OPAL_GLASS = matte(['#BDB59F', '#FAF5E6', '#FFFFFF']);
export const WHITE_PAINT = matte(['#8E959B', '#E9ECEE', '#FFFFFF']);
export const CREAM_RESIN = matte(['#9C947C', '#EDE7D4', '#FFFEF6']);

/** A ceiling fitting is built standing on its head, with z = 0 at the ceiling, and turned over. */
export const fromBelow = (view: View, ...solid: Solid[]) =>
  studio(
    group(
      { transform: `translate(0 ${PICTURE_SIZE.height - 6}) scale(1 -1)` },
      scene({ ...view, shadow: false }, solid),
    ),
  );

/** Part of an ellipse as a profile, between two latitudes, with its equator at height `z`. */
export const swell = (radius: number, rise: number, z: number, from = -90, to = 90): Profile =>
  arc(1, from, to, 22).map(([across, up]) => [across * radius, z + up * rise]);

/** A smooth profile drawn towards its control points. */
export const flowing = (...controls: Point[]): Profile =>
  curve(
    controls.map(([radius, z]) => [radius, 0, z]),
    18,
  ).map(([radius, , z]) => [radius, z]);

export const post = (radius: number, from: number, to: number, finish: Finish) =>
  lathe(
    [
      [radius, from],
      [radius, to],
      [0, to],
    ],
    finish,
    radius < 10 ? 20 : 48,
  );

/** A bell of opal glass in a brass cup. */
export const bellShade = [
  lathe(
    [
      [0, -14],
      [14, -12],
      [19, 4],
    ],
    BRASS,
    24,
  ),
  lathe(
    [
      ...flowing([18, 0], [62, 10], [30, 66], [58, 100]),
      [55, 100],
      [46, 82],
      [41, 64],
      [36, 30],
      [0, 10],
    ],
    OPAL_GLASS,
    40,
  ),
];

export const fixingHoles = (z: number, reach: number, radius: number) =>
  print(
    [0, 0, z],
    [-reach, reach].map(x => [
      circle(x, 0, radius, { fill: '#BDB59E' }),
      circle(x + 0.2, 0.2, radius * 0.58, { fill: '#2B2822' }),
    ]),
  );
