import {
  block,
  corrugation,
  lathe,
  lyingPortrait,
  move,
  onCrown,
  pipe,
  screwHead,
  SET_SCREW,
  STEEL,
  thread,
} from '../solids';
import type { Profile } from '../solids';
import { LOCKNUT } from './rings';

/** The coarse spiral that a flexible conduit screws into. */
const spiralMouth = (z: number): Profile => [
  [14.5, z - 0.6],
  [14, z],
  [13.2, z],
  ...corrugation(11.8, -1.3, z, z - 25.2, 4.2),
];

export const threadlessCoupling = lyingPortrait(
  lathe([[11.4, 0], [11.4, 28.5], [10.9, 29.5], [11.4, 30.5], ...pipe(11.4, 1.4, 31, 59)], STEEL),
  [11, 48].map(z => onCrown(11.2, z, SET_SCREW)),
);

export const threadedCoupling = lyingPortrait(
  lathe([[14.5, 0], [14.5, 37.5], [14.1, 38], ...thread(12, 38, 6, 1.8)], STEEL),
);

export const combinationCoupling = lyingPortrait(
  lathe([[13.2, 0], [13.2, 26], [12.7, 27], [14.5, 29.5], ...spiralMouth(56)], STEEL),
  onCrown(13, 11, SET_SCREW),
);

const earthScrew = [
  block([10, 9, 2.2], STEEL, 1),
  move(
    [0, 0, 2.2],
    lathe(
      [
        [1.8, 0],
        [1.8, 1.6],
        [4.8, 1.6],
        [4.8, 2.3],
        [0, 2.3],
      ],
      STEEL,
      24,
    ),
  ),
  move([0, 0, 4.5], screwHead(3.8)),
];

export const threadlessBoxConnector = lyingPortrait(
  lathe(
    [
      [14.5, 0],
      [14.5, 26],
      [13.5, 27.5],
      [12, 27.5],
      [12, 30],
    ],
    STEEL,
  ),
  onCrown(14.3, 6.5, SET_SCREW),
  onCrown(13.6, 19, earthScrew),
  move([0, 0, 30], LOCKNUT),
  lathe([...thread(12.7, 33.4, 41.4, 1.6), [10.8, 41.4], [10.8, 0]], STEEL),
);

export const flexibleBoxConnector = lyingPortrait(
  lathe(thread(12.7, -3, 9.8, 1.6), STEEL),
  move([0, 0, 9], LOCKNUT),
  lathe([...thread(12.7, 12.4, 17.2, 1.6), [13.5, 17.2], [14.5, 18.5], ...spiralMouth(40)], STEEL),
);
