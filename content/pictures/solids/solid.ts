import type { Children } from '../../../src/modules/drawing';
import type { Finish } from './finish';
import { plus, rotation, times } from './vector';
import type { Axis, Vector } from './vector';

type Loops = readonly (readonly Vector[])[];

/** Bands stretched between rings of equal length; `dims` darkens each band. */
export interface Skin {
  kind: 'skin';
  loops: Loops;
  finish: Finish;
  dims?: readonly number[];
  /** Seen only through its first ring. */
  bore?: boolean;
}

/** A flat face: its edge, anticlockwise from outside, then its holes. */
export interface Face {
  kind: 'face';
  loops: Loops;
  finish: Finish;
  dim?: number;
}

/** Flat artwork; its one loop is its origin, a step to its right and a step up it. */
export interface Print {
  kind: 'print';
  loops: Loops;
  artwork: Children;
}

export type Surface = Skin | Face | Print;

export interface Part {
  surfaces: readonly Surface[];
  entwined?: boolean;
  opacity?: number;
}

/** Parts are painted in the order given, so list the far ones first. */
export type Solid = Part | readonly Solid[];

const partsOf = (solid: Solid): Part[] => ('surfaces' in solid ? [solid] : solid.flatMap(partsOf));

export const warp = (solid: Solid, to: (point: Vector) => Vector): Part[] =>
  partsOf(solid).map(part => ({
    ...part,
    surfaces: part.surfaces.map(surface => ({
      ...surface,
      loops: surface.loops.map(loop => loop.map(to)),
    })),
  }));

export const move = (by: Vector, ...solid: Solid[]) => warp(solid, point => plus(point, by));

export const turn = (axis: Axis, degrees: number, ...solid: Solid[]) =>
  warp(solid, rotation(axis, degrees));

export const resize = (by: number, ...solid: Solid[]) => warp(solid, point => times(point, by));

/** Tips an upright solid forwards: its top faces the viewer, and its +y side comes uppermost. */
export const tipped = (...solid: Solid[]) => turn('x', 90, solid);

/** Makes one part of several, so that they cast no shadow on one another. */
export const seamless = (...solid: Solid[]): Part => ({
  surfaces: partsOf(solid).flatMap(part => part.surfaces),
});

/** For parts that have no far and near, such as twisted wires: they are painted facet by facet. */
export const entwined = (...solid: Solid[]): Part => ({ ...seamless(solid), entwined: true });

export const translucent = (opacity: number, ...solid: Solid[]) =>
  partsOf(solid).map(part => ({ ...part, opacity }));

/** Lays SVG flat, face up, with its origin at `at`. Tip or turn it onto any other face. */
export const print = (at: Vector, ...artwork: Children[]): Part => ({
  surfaces: [{ kind: 'print', loops: [[at, plus(at, [1, 0, 0]), plus(at, [0, 1, 0])]], artwork }],
});
