import {
  arc,
  corrugation,
  extrude,
  flats,
  lathe,
  lyingPortrait,
  move,
  PF_IVORY,
  pipe,
  RESIN_BLACK,
  ribs,
  seamless,
  spiralled,
  steps,
  thread,
  VINYL_GREY,
} from '../solids';
import type { Finish, Solid } from '../solids';

export const tsCoupling = lyingPortrait(
  lathe([[13.5, 0], [13.5, 26], [11.6, 29], [11.6, 51], ...pipe(13.5, 2.3, 54, 80)], VINYL_GREY),
);

/** A ring with finger grips, from `z` upwards. */
function gripRing(
  radius: number,
  z: number,
  length: number,
  finish: Finish,
  grip = ribs(12, 0.07, 0.3),
) {
  const top = z + length;
  return lathe(
    [
      [radius, z, grip],
      [radius, top - 1.6, grip],
      [radius, top - 1.5],
      [radius - 0.8, top],
      [radius - 5, top],
    ],
    finish,
    96,
  );
}

/** Shown unscrewed: the flanged bush goes through the box wall from inside, into the socket. */
export const veBoxConnector = lyingPortrait(
  lathe(
    [[13.5, 0], [13.5, 30], [14.6, 30, flats(8)], [14.6, 38, flats(8)], ...thread(9.8, 38, 16, 2)],
    VINYL_GREY,
  ),
  lathe(
    [
      ...thread(10.5, 46, 62, 2),
      [13, 62, flats(8)],
      [13, 65.5, flats(8)],
      [9.4, 65.5],
      [8, 64.2],
      [8, 46],
    ],
    VINYL_GREY,
  ),
);

/** The sprung claws that catch in the ridges of a pliable conduit. */
const CLAWS = seamless(
  steps(0, 330, 12).map(at =>
    extrude([...arc(13.2, at, at + 24, 3), ...arc(10.2, at + 22, at + 2, 3)], 0.8, PF_IVORY),
  ),
);

const COLLAR_GRIP = ribs(16, 0.04, 0.6);

const clawedCollar = (z: number): Solid => [
  lathe(
    [
      [16, z, COLLAR_GRIP],
      [16, z + 15, COLLAR_GRIP],
      [16, z + 15.1],
      [15.8, z + 18],
      [14.8, z + 19],
      [13, z + 19],
      [13, z - 14],
    ],
    PF_IVORY,
    96,
  ),
  move([0, 0, z + 17.8], CLAWS),
];

export const pfCoupling = lyingPortrait(
  gripRing(16, 0, 19, PF_IVORY, COLLAR_GRIP),
  lathe(
    [
      [13.8, 19],
      [13.8, 28],
      [15, 28],
      [15, 30.5],
      [13.8, 30.5],
      [13.8, 42],
    ],
    PF_IVORY,
  ),
  clawedCollar(42),
);

export const pfBoxConnector = lyingPortrait(
  lathe(thread(10.8, -6, 8, 2), PF_IVORY),
  lathe(
    [
      [14.4, 7, flats(6)],
      [14.4, 12, flats(6)],
      [10, 12],
    ],
    PF_IVORY,
  ),
  lathe([...thread(10.8, 12, 22, 2), [15.4, 22], [15.4, 24.5], [13.8, 24.5], [13.8, 32]], PF_IVORY),
  clawedCollar(32),
);

export const fepConnector = lyingPortrait(
  spiralled(lathe([...corrugation(24, 3, 0, 36, 9), [20, 37]], RESIN_BLACK)),
  lathe(
    [
      [21, 35],
      [21, 46],
      [25, 46],
      [25, 49],
      [19, 49],
      [19, 54],
    ],
    RESIN_BLACK,
  ),
  gripRing(23.5, 54, 11, RESIN_BLACK, ribs(8, 0.13, 0.2)),
  lathe(
    [
      ...thread(20, 65, 70, 2.5),
      [21, 70],
      [21, 72],
      [19.5, 72.5],
      [17, 71],
      [15.4, 68],
      [15, 64],
      [15, 30],
    ],
    RESIN_BLACK,
  ),
);
