import { circle, picture, place } from '../../../src/modules/drawing';
import { fixingHole, onWalls, ZINC } from '../boxes/parts';
import {
  extrude,
  gloss,
  inset,
  matte,
  mirrored,
  move,
  oblong,
  portrait,
  print,
  rounded,
  scene,
  shifted,
  STEEL,
  steps,
  tipped,
} from '../solids';
import type { Corner, Finish, Outline } from '../solids';

const VIEW = { yaw: -38, pitch: 32 };

/** A length of one section, from `near` back to `far`. */
const run = (section: Outline, near: number, far: number, finish: Finish) =>
  move([0, far, 0], tipped(extrude(section, far - near, finish)));

const symmetric = (half: readonly Corner[]) => rounded(mirrored(half));

const rail = (side: number) =>
  run(
    rounded([
      [150, 0],
      [176, 0],
      [176, 5],
      [155, 5],
      [155, 65],
      [176, 65],
      [176, 70],
      [150, 70],
    ]).map(([x, z]) => [x * side, z]),
    0,
    820,
    STEEL,
  );

const rung = extrude(oblong(300, 42), 20, STEEL, {
  holes: steps(-105, 105, 4).map(x => shifted(oblong(34, 11), x, 0)),
  bevel: 3,
});

export const cableRack = portrait(
  { yaw: -33, pitch: 40 },
  rail(-1),
  steps(730, 90, 4).map(y => move([0, y, 4], rung)),
  rail(1),
);

const DUCT_SHELL = symmetric([
  [17, 0, 1.5],
  [17, 19, 1],
  [7, 19],
  [7, 17],
  [15, 17],
  [15, 2],
]);

const ductWall = (side: number, length: number) => [
  run(shifted(oblong(3.4, 15), 13.3 * side, 9.5), 0, length, matte('darkSteel')),
  run(shifted(oblong(2.4, 4.4), 10.5 * side, 9), -0.3, length, gloss('copper')),
];

const lightingTrack = (length: number) => [
  run(DUCT_SHELL, 0, length, gloss('grey')),
  ductWall(-1, length),
  ductWall(1, length).reverse(),
  run(shifted(oblong(10, 2), -12, 18), 0, length, gloss('white')),
  run(
    rounded([
      [15, 0],
      [17, 0, 1],
      [17, 19, 1],
      [7, 19],
      [7, 17],
      [15, 17],
    ]),
    0,
    length,
    gloss('white'),
  ),
  run(DUCT_SHELL, 0, 0.1, gloss('white')),
];

export const lightingDuct = picture(
  scene({ ...VIEW, frame: { x: 14, y: 12, width: 280, height: 200 } }, lightingTrack(190)),
  inset(
    { x: 174, y: 134, width: 136, height: 136 },
    [68, 196],
    scene(
      { yaw: -14, pitch: 16, shadow: false, frame: { x: 178, y: 116, width: 176, height: 122 } },
      lightingTrack(90),
    ),
  ),
);

const MOULDING_BASE = symmetric([
  [18.4, 0, 2],
  [18.4, 9],
  [17.4, 9],
  [17.4, 1, 1.5],
]);
const MOULDING_CAP = symmetric([
  [19, 18, 7],
  [19, 3],
  [20, 3],
  [20, 19, 8],
]);

export const metalRaceway = portrait(
  VIEW,
  run(MOULDING_BASE, 0, 200, ZINC),
  print([0, 0, 1], fixingHole([-3, -16]), fixingHole([-3, -46])),
  run(MOULDING_CAP, 62, 200, gloss('ivory')),
);

const LIPPED_CHANNEL = symmetric([
  [20, 0, 2.5],
  [20, 30, 2.5],
  [12, 30, 2],
  [12, 24],
  [13.6, 24],
  [13.6, 28.4],
  [18.4, 28.4],
  [18.4, 1.6],
]);

export const metalRacewayType2 = portrait(
  { yaw: -42, pitch: 46 },
  run(LIPPED_CHANNEL, 0, 190, STEEL),
  run(
    symmetric([
      [19.5, 30],
      [19.5, 32, 1.5],
    ]),
    120,
    190,
    STEEL,
  ),
);

const CONCRETE = matte(['#6E6E6A', '#BCBCB7', '#F1F1EC']);
const TROUGH = symmetric([
  [85, 0, 5],
  [88, 115],
  [62, 115],
  [58, 28, 22],
]);

/** The air holes of cast concrete, scattered by two irrational strides. */
const pits = (width: number, height: number) =>
  steps(1, 70, 70).map(n =>
    circle(
      (((n * n * Math.SQRT2) % 1) - 0.5) * width,
      (((n * Math.E) % 1) - 0.5) * height,
      1 + (n % 3) * 0.6,
      {
        fill: '#3E3D38',
        opacity: 0.35,
      },
    ),
  );

export const trough = portrait(
  { yaw: -36, pitch: 36 },
  run(TROUGH, 354, 700, CONCRETE),
  run(TROUGH, 0, 350, CONCRETE),
  run(
    symmetric([
      [89, 117],
      [88, 148, 16],
    ]),
    340,
    700,
    CONCRETE,
  ),
  print([0, 520, 148], pits(150, 330)),
  onWalls([90], 87, 58, place([350, 0], pits(680, 96))),
);
