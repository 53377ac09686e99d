import type { Finish } from './finish';
import { flats, screwHead, STEEL, thread } from './hardware';
import { portrait } from './scene';
import { lathe } from './shapes';
import type { Profile } from './shapes';
import { move, tipped, turn, warp } from './solid';
import type { Solid } from './solid';
import { steps } from './vector';

// Pipes and their fittings are built upright on the z axis, then laid down.

/** A picture of a pipe or fitting on its side, with its mouth to the lower left. */
export const lyingPortrait = (...solid: Solid[]) =>
  portrait({ yaw: -48, pitch: 28 }, tipped(solid));

/** Stands a part on the side of a pipe that will be uppermost. */
export const onCrown = (radius: number, z: number, ...solid: Solid[]) =>
  move([0, radius, z], turn('x', -90, solid));

/** The profile of a plain pipe. */
export const pipe = (radius: number, wall: number, from: number, to: number): Profile => [
  [radius, from],
  [radius, to],
  [radius - wall, to],
  [radius - wall, from],
];

/** Flat-topped ridges for a profile. A bore takes a negative depth. */
export const corrugation = (
  radius: number,
  depth: number,
  from: number,
  to: number,
  pitch: number,
): Profile =>
  steps(from, to, Math.round(Math.abs(to - from) / pitch) + 1)
    .slice(1)
    .flatMap((z): Profile => {
      const stride = Math.sign(to - from) * pitch;
      return [
        [radius - depth, z - stride * 0.88],
        [radius - depth, z - stride * 0.58],
        [radius, z - stride * 0.42],
        [radius, z],
      ];
    });

/** A picture of a pliable pipe that curves away from its mouth, which is at z = 0. */
export const curvedPortrait = (radius: number, ...solid: Solid[]) =>
  portrait(
    { yaw: -14, pitch: 42 },
    tipped(
      warp(solid, ([x, y, z]) => [
        radius - (radius - x) * Math.cos(z / radius),
        y,
        (radius - x) * Math.sin(z / radius),
      ]),
    ),
  );

/** Slants a pipe's ridges, which from one side then look like a spiral. */
export const spiralled = (...solid: Solid[]) => warp(solid, ([x, y, z]) => [x, y, z + y * 0.14]);

/** The screw of a threadless fitting, whose head shears off at the neck when it is tight. */
export const SET_SCREW: Solid = [
  lathe(
    [
      ...thread(2.6, 0, 4.2, 1.4),
      [1.3, 4.8],
      [1.3, 6],
      [3.4, 6.4, flats(6)],
      [3.4, 9, flats(6)],
      [0, 9],
    ],
    STEEL,
    18,
  ),
  move([0, 0, 9], screwHead(3.2)),
];

/** The socket by which a box or body takes a threadless conduit. */
export const threadlessHub = (length: number, finish: Finish): Solid => [
  lathe(
    [
      [13, 0],
      [13, length],
      [10.6, length],
      [10.6, -12],
    ],
    finish,
  ),
  onCrown(12.8, length - 9, SET_SCREW),
];
