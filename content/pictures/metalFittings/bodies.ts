import { groundShadow, picture } from '../../../src/modules/drawing';
import {
  arc,
  disc,
  extrude,
  gloss,
  grown,
  lathe,
  matte,
  metal,
  move,
  onCrown,
  portrait,
  rounded,
  scene,
  screwHead,
  threadlessHub,
  tipped,
  turn,
} from '../solids';
import type { Profile } from '../solids';

const CAST = metal(['#59636B', '#AAB2B8', '#EEF1F3']);

const ELBOW = rounded([
  [-42, 15, 2],
  [-42, -15, 2],
  [-15, -15, 9],
  [-15, -42, 2],
  [15, -42, 2],
  [15, 15, 28],
]);

export const universal = portrait(
  { yaw: 38, pitch: 42 },
  extrude(ELBOW, 29, CAST),
  move([-42, 0, 14], turn('z', -90, tipped(threadlessHub(24, CAST)))),
  move([0, -42, 14], tipped(threadlessHub(24, CAST))),
  move([0, 0, 29.6], extrude(grown(ELBOW, 0.5), 2, CAST, { bevel: 0.9 })),
  move([-34, 0, 31.6], screwHead(4)),
  move([0, -34, 31.6], screwHead(4)),
);

const HOOD: Profile = [
  ...arc(24, -90, 0, 16),
  [24, 22],
  [25.2, 22.5],
  [25.2, 26],
  [23, 26],
  [23, 20],
];

const wirePlate = [
  move([0, 0, 20], extrude(disc(21, [0, 0], 32), 1, matte(['#000000', '#030303', '#080808']))),
  move(
    [0, 0, 22],
    extrude(disc(22.6, [0, 0], 48), 4, gloss(['#170F0C', '#4A3830', '#94796C']), {
      holes: arc(11.5, 90, 330, 3).map(centre => disc(6.2, centre, 24)),
    }),
  ),
];

/** Seen from a little below, since its wire holes face down and away from the rain. */
export const entranceCap = picture(
  groundShadow(186, 250, 84, 15),
  scene(
    { yaw: -50, pitch: -10, shadow: false },
    move([0, 4, -14], turn('z', -80, turn('y', 180, threadlessHub(44, CAST)))),
    turn('x', 122, lathe(HOOD, CAST), wirePlate, turn('z', -90, onCrown(23.8, 13, screwHead(3.6)))),
  ),
);
