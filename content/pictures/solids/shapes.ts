import { radians } from '../../../src/modules/drawing';
import type { Point } from '../../../src/modules/drawing';
import type { Finish } from './finish';
import { anticlockwise, disc, grown, oblong } from './outline';
import type { Outline } from './outline';
import type { Face, Part, Skin, Solid } from './solid';
import { around, cross, minus, plus, times, unit } from './vector';
import type { Vector } from './vector';

/** Scales a radius by its bearing in degrees, for flats, ribs and knurls. */
export type Relief = (bearing: number) => number;
export type Profile = readonly (readonly [radius: number, z: number, relief?: Relief])[];

const ring = (outline: Outline, z: number) => outline.map(([x, y]): Vector => [x, y, z]);

const skin = (loops: Vector[][], finish: Finish, dims?: number[]): Skin => ({
  kind: 'skin',
  loops,
  finish,
  dims,
});

const face = (loops: Vector[][], finish: Finish, dim?: number): Face => ({
  kind: 'face',
  loops,
  finish,
  dim,
});

/** A band is the darker, the deeper and narrower the groove that it lies in. */
const grooveDims = (profile: Profile) =>
  profile.slice(1).map(([radius], band) => {
    const before = profile.slice(Math.max(0, band - 2), band + 1);
    const after = profile.slice(band + 1, band + 4);
    const crest = Math.min(...[before, after].map(side => Math.max(...side.map(([r]) => r))));
    const depth = crest - (radius + around(profile, band)[0]) / 2;
    const width = Math.abs(around(after, -1)[1] - around(before, 0)[1]);
    return depth > 0 ? Math.min(0.45, (2.2 * depth) / width) : 0;
  });

/**
 * A solid of revolution round the z axis, to be seen from its top end. The profile climbs the
 * outside; whatever follows its highest point is a bore, which darkens with depth.
 */
export function lathe(profile: Profile, finish: Finish, sides = 48): Part {
  const rings = profile.map(([radius, z, relief]) =>
    Array.from({ length: sides }, (_, at): Vector => {
      const bearing = (at * 360) / sides;
      const reach = radius * (relief?.(bearing) ?? 1);
      return [reach * Math.cos(radians(bearing)), reach * Math.sin(radians(bearing)), z];
    }),
  );
  const heights = profile.map(([, z]) => z);
  const mouth = heights.lastIndexOf(Math.max(...heights));
  const [bore, top] = around(profile, mouth);
  const outside = skin(rings.slice(0, mouth + 1), finish, grooveDims(profile.slice(0, mouth + 1)));
  if (mouth === profile.length - 1) return { surfaces: [outside] };

  const dims = grooveDims(profile.slice(mouth).map(([radius, z]) => [-radius, z])).map(
    (dim, band) =>
      Math.min(
        0.85,
        dim + Math.min(0.5, (0.25 * (top - around(heights, mouth + band + 1))) / bore),
      ),
  );
  return { surfaces: [outside, { ...skin(rings.slice(mouth), finish, dims), bore: true }] };
}

/** Joins outlines of equal length, each at its height, and closes the last. */
export function loft(levels: readonly (readonly [Outline, number])[], finish: Finish): Part {
  const rings = levels.map(([outline, z]) => ring(anticlockwise(outline), z));
  return { surfaces: [skin(rings, finish), face(rings.slice(-1), finish)] };
}

interface Cutting {
  holes?: readonly Outline[];
  /** The width of the chamfer round the top, which catches the light. */
  bevel?: number;
}

/** An outline raised from z = 0 to `height`. */
export function extrude(
  outline: Outline,
  height: number,
  finish: Finish,
  cutting: Cutting = {},
): Part {
  const { holes = [], bevel = 0 } = cutting;
  const edge = anticlockwise(outline);
  const top = ring(grown(edge, -bevel), height);
  const bores = holes.map(hole => [...anticlockwise(hole)].reverse());
  const boresAt = (z: number) => bores.map(bore => ring(bore, z));
  return {
    surfaces: [
      ...bores.map(bore => skin([ring(bore, 0), ring(bore, height)], finish, [0.25])),
      skin([ring(edge, 0), ...(bevel ? [ring(edge, height - bevel)] : []), top], finish),
      face([ring(edge, 0).reverse(), ...boresAt(0)], finish),
      face([top, ...boresAt(height)], finish),
    ],
  };
}

/** A block standing on the origin, its upright edges rounded by `radius`. */
export const block = ([width, depth, height]: Vector, finish: Finish, radius = 0) =>
  extrude(oblong(width, depth, radius), height, finish, { bevel: Math.min(radius, height) / 3 });

interface Walls {
  outline: Outline;
  /** Up the outside and over the rim, as [distance inside the outline, z]. */
  profile: readonly Point[];
  thickness: number;
  finish: Finish;
}

/** An open box, with `contents` painted over its floor and far walls but behind its near ones. */
export function openBox(
  { outline, profile, thickness, finish }: Walls,
  ...contents: Solid[]
): Solid {
  const edge = anticlockwise(outline);
  const level = ([inset, z]: Point) => ring(grown(edge, -inset), z);
  const floor = level([thickness, thickness]);
  const lining = skin([level([thickness, around(profile, -1)[1]]), floor], finish, [0.16]);
  return [
    { surfaces: [face([floor], finish, 0.14)] },
    { surfaces: [lining] },
    contents,
    { surfaces: [skin(profile.map(level), finish)] },
  ];
}

/** A section, or a circle of that radius, carried along a route. Its y starts towards `up`. */
export function sweep(
  route: readonly Vector[],
  section: Outline | number,
  finish: Finish,
  up: Vector = [0.001, 0, 1],
): Part {
  const outline = typeof section === 'number' ? disc(section) : anticlockwise(section);
  let above = up;
  const rings = route.map((point, at) => {
    const heading = minus(route[at + 1] ?? point, route[at - 1] ?? point);
    const beside = unit(cross(above, heading));
    above = unit(cross(heading, beside));
    return outline.map(([x, y]) => plus(point, plus(times(beside, x), times(above, y))));
  });
  const ends = [[...around(rings, 0)].reverse(), around(rings, -1)];
  return { surfaces: [skin(rings, finish), ...ends.map(end => face([end], finish))] };
}
