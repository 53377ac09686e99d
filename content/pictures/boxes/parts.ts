import { circle, group, place } from '../../../src/modules/drawing';
import type { Children, Point } from '../../../src/modules/drawing';
import { disc, extrude, metal, print, rounded, tipped, turn } from '../solids';
import type { Outline } from '../solids';

export const ZINC = metal(['#66737D', '#BAC4CB', '#FAFCFD']);

/** The half-punched disc that is knocked out to admit a conduit. */
export const knockout = (centre: Point, radius: number) =>
  place(
    centre,
    group(
      { fill: '#FFFFFF', fillOpacity: 0.1, strokeWidth: 0.75 },
      circle(0.45, 0.6, radius, { stroke: '#FFFFFF', strokeOpacity: 0.7 }),
      circle(0, 0, radius, { stroke: '#39434B' }),
    ),
  );

/** A hole with the shaded ground showing through it. */
export const SEE_THROUGH = { fill: '#6FA6C4', stroke: '#2C353C', strokeWidth: 0.6 };

export const fixingHole = ([x, y]: Point) => circle(x, y, 2.8, SEE_THROUGH);

/** Prints the walls that face `bearings`: from outside, or from inside if `distance` is negative. */
export const onWalls = (bearings: number[], distance: number, z: number, ...artwork: Children[]) =>
  bearings.map(bearing => turn('z', bearing, tipped(print([0, z, distance], artwork))));

/** A tapped lug for a cover screw, pointing along +x. */
export const ear = (length: number) =>
  extrude(
    rounded([
      [0, -7],
      [length, -5, 5],
      [length, 5, 5],
      [0, 7],
    ]),
    1.6,
    ZINC,
    {
      holes: [disc(2.1, [length - 5, 0])],
    },
  );

/** The walls of a box pressed from one sheet, which curve into its floor. */
export const pressedWalls = (outline: Outline, height: number) => ({
  outline,
  profile: [
    [1.8, 0],
    [0.4, 1.4],
    [0, 4],
    [0, height],
    [1.8, height],
  ] as const,
  thickness: 1.8,
  finish: ZINC,
});
