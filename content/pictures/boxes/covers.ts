import { label } from '../../../src/modules/drawing';
import {
  disc,
  extrude,
  grown,
  metal,
  move,
  oblong,
  portrait,
  print,
  quartered,
  rounded,
  shifted,
} from '../solids';
import type { Corner, Outline } from '../solids';
import { ZINC } from './parts';

const QUADRANTS = quartered([[1, 1]]);

const inEachCorner = (outline: Outline) =>
  QUADRANTS.map(([right, up]): Outline => outline.map(([x, y]) => [x * right, y * up]));

const DIAGONAL_SLOT = rounded(
  [
    [39, 35],
    [49, 45],
    [45, 49],
    [35, 39],
  ],
  2.8,
);
const COLLAR = oblong(62, 100, 20);
const OPENING = rounded(
  quartered([
    [25, 45, 15],
    [7, 45, 2],
    [4.5, 36.5, 4.5],
  ]),
);

export const plasterCover = portrait(
  { yaw: -20, pitch: 50 },
  extrude(oblong(108, 108, 9), 1.6, ZINC, {
    holes: [grown(COLLAR, -1), ...inEachCorner(DIAGONAL_SLOT)],
    bevel: 0.4,
  }),
  move(
    [0, 0, 1.6],
    extrude(COLLAR, 11, ZINC, {
      holes: [OPENING, disc(1.9, [0, 41.5]), disc(1.9, [0, -41.5])],
      bevel: 2,
    }),
  ),
);

const CHROMATE = metal(['#4F4718', '#ABA05A', '#F6F1C8']);
const DEVICE_PLACES = [-23, 0, 23];

const FRAME_EDGE = rounded(
  quartered([
    [21, 40, 1],
    [17, 41],
    [17, 45],
    [22, 46, 1],
    [22, 51, 1],
    [18, 51],
    [18, 55, 1],
  ]),
);

/** A pair of claws grips a device at each of three places. */
const claws = (side: number) =>
  DEVICE_PLACES.flatMap((y): Corner[] => [
    [13.5, y - 6],
    [11.2, y - 4],
    [11.2, y - 1.6],
    [13, y - 1.6],
    [13, y + 1.6],
    [11.2, y + 1.6],
    [11.2, y + 4],
    [13.5, y + 6],
  ]).map(([x, y]): Corner => [x * side, y * side]);

const WINDOW = rounded([
  [13.5, -35],
  ...claws(1),
  [13.5, 35],
  [-13.5, 35],
  ...claws(-1),
  [-13.5, -35],
]);

export const mountingFrame = portrait(
  { yaw: -36, pitch: 52 },
  extrude(FRAME_EDGE, 1.6, CHROMATE, {
    holes: [
      WINDOW,
      ...[-41.5, 41.5].map(y => shifted(oblong(13, 4.8, 2.4), 0, y)),
      ...inEachCorner(disc(2.3, [11.5, 49])),
      ...DEVICE_PLACES.map(y => shifted(oblong(2, 8, 0.8), 16.6, y)),
    ],
  }),
  [-50, 50].map(y =>
    move([0, y, 1.6], extrude(oblong(11, 7, 2), 1.4, CHROMATE, { holes: [disc(1.8)], bevel: 0.8 })),
  ),
  print([12, 39.5, 1.6], label(0, 0, '上', { size: 5, fill: '#5D5420' })),
);
