import {
  arc,
  disc,
  extrude,
  gloss,
  lathe,
  matte,
  move,
  portrait,
  ribs,
  seamless,
  STEEL,
  steps,
  thread,
  tipped,
  turn,
} from '../solids';
import type { Profile } from '../solids';

/** Six flats, with a lug at each corner for pliers to grip. */
const LUGGED = steps(0, 300, 6).flatMap(at => [
  ...arc(15.6, at - 11, 0, 1),
  ...arc(17.6, at - 7, at + 7, 2),
  ...arc(15.6, at + 11, 0, 1),
]);

export const LOCKNUT = seamless(
  extrude(LUGGED, 3.4, STEEL, { holes: [disc(12.7, [0, 0], 48)], bevel: 0.5 }),
  lathe(thread(12.2, 3.4, 0, 1.13), STEEL),
);

export const locknut = portrait({ yaw: 12, pitch: 46 }, LOCKNUT);

const GRIP = ribs(10, 0.08, 0.3);
const MAROON = gloss(['#2A080D', '#7A2230', '#E0929A']);

const bushingFront: Profile = [
  [14.4, 0, GRIP],
  [14.4, 8.5, GRIP],
  [14.4, 8.6],
  [14.2, 10.4],
  [13.2, 11.6],
  [11.4, 11.8],
  [10.4, 11.2],
  [10, 10],
  [10.2, 8.6],
  ...thread(12, 8.5, 0, 1.7),
];
const bushingBack: Profile = [
  [13.4, 0],
  [14.4, 1.5],
  [14.4, 3.2],
  [14.4, 3.3, GRIP],
  [14.4, 11.8, GRIP],
  ...thread(12, 11.8, 3.3, 1.7),
  [10, 3.2],
  [10, 0],
];

export const insulatingBushing = portrait(
  { yaw: 0, pitch: 36 },
  move([17, 22, 0], lathe(bushingBack, MAROON, 80)),
  move([-8, 0, 15], turn('z', -32, tipped(lathe(bushingFront, MAROON, 80)))),
);

const grommet = lathe(
  [
    [13.4, 0],
    [14, 0.7],
    [14, 1.7],
    [13.4, 2.2],
    [10.8, 2.2],
    [10.8, 4.8],
    [13.6, 4.8],
    [14, 5.4],
    [13.8, 6.4],
    [12.8, 7.1],
    [10.2, 7.2],
    [9.2, 6.6],
    [8.8, 4.4],
    [8, 4.2],
    [0, 4.2],
  ],
  matte(['#050607', '#26292D', '#787E86']),
);

export const rubberBushing = portrait(
  { yaw: 0, pitch: 30 },
  move([15, 16, 14], turn('z', -42, tipped(grommet))),
  move([-10, -8, 0], grommet),
);

const reducer = lathe(
  [
    [18, 0],
    [18, 0.8],
    [13.6, 0.8],
    [13.2, 1.8],
    [12.7, 2],
    [9.8, 2],
    [9.8, 1.1],
  ],
  STEEL,
  64,
);

export const ringReducer = portrait(
  { yaw: 0, pitch: 46 },
  move([12, 30, 0], reducer),
  move([-12, 0, 0], reducer),
);
