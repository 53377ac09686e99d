import { radians } from '../../../src/modules/drawing';
import {
  arc,
  entwined,
  extrude,
  flats,
  lathe,
  loft,
  metal,
  move,
  seamless,
  STEEL,
  steps,
  tipped,
  turn,
  warp,
} from '../solids';
import type { Outline, Profile } from '../solids';
import { suspended } from '../toolParts';

const DARK_STEEL = metal(['#14181C', '#59636C', '#D0D7DC']);

const TWO_FLUTES: Outline = arc(1, 0, 352.5, 48).map(([x, y]) => {
  const reach = 3 * Math.min(1, 0.5 + x ** 2);
  return [x * reach, y * reach];
});

const pilotDrill = [
  entwined(
    warp(
      loft(
        steps(11, 42, 54).map(z => [TWO_FLUTES, z]),
        DARK_STEEL,
      ),
      ([x, y, z]) => {
        const [cos, sin] = [Math.cos(radians(z * 14)), Math.sin(radians(z * 14))];
        return [x * cos - y * sin, x * sin + y * cos, z];
      },
    ),
  ),
  lathe(
    [
      [2.6, 42],
      [0, 44.5],
    ],
    DARK_STEEL,
  ),
];

const CUP = 17;
const RIM = 19;

const tooth = (bearing: number) =>
  turn(
    'z',
    bearing,
    move(
      [0, 1.5 - CUP, RIM],
      tipped(
        extrude(
          [
            [-3, -0.5],
            [2.2, -0.5],
            [2.7, 3.2],
            [1, 2.9],
          ],
          1.5,
          STEEL,
        ),
      ),
    ),
  );

export const holeSaw = suspended(
  { yaw: 52, pitch: 28 },
  tipped(
    lathe(
      [
        [4.6, -34, flats(6)],
        [4.6, -16, flats(6)],
        [5.6, -16],
        [5.6, -10],
      ],
      STEEL,
    ),
    lathe(
      [
        [9, -14],
        [10, -13],
        [10, 0],
      ],
      DARK_STEEL,
    ),
    lathe(
      [
        [CUP + 2.5, 0],
        [CUP + 2.5, 3],
        [CUP, 3],
        [CUP, RIM],
        [CUP - 1.5, RIM],
        [CUP - 1.5, 3],
        [0, 3],
      ],
      STEEL,
    ),
    seamless(steps(40, 200, 9).map(tooth)),
    pilotDrill,
    seamless(steps(220, 380, 9).map(tooth)),
  ),
);

const PITCH = 22;

/** One turn of an auger: a deep round flute, then a narrow land. */
const augerTurn = (z: number): Profile => [
  ...arc(1, 180, 0, 14).map(([along, depth]) => [9.5 - depth * 6, z + 9 + along * 9] as const),
  [9.5, z + PITCH - 0.1],
];

/** Rings, sheared into a right-hand spiral. The seam lies underneath, out of sight. */
const auger = warp(
  lathe(
    [[4.6, -9], [9.5, -4], ...steps(0, PITCH * 3, 4).flatMap(augerTurn), [0, PITCH * 4]],
    STEEL,
  ),
  ([x, y, z]) => [x, y, z + (PITCH * Math.atan2(-x, y)) / (2 * Math.PI)],
);

export const woodBit = suspended(
  { yaw: 130, pitch: 90 },
  turn(
    'x',
    86,
    lathe(
      [
        [4, -54, flats(6)],
        [4, -48, flats(6)],
        [3, -47],
        [3, -44],
        [4, -43, flats(6)],
        [4, -28, flats(6)],
        [4.6, -27],
        [4.6, 0],
      ],
      STEEL,
    ),
    auger,
    move(
      [-8, 0, 92],
      lathe(
        [
          [1.6, 0],
          [0, 7],
        ],
        DARK_STEEL,
        12,
      ),
    ),
    lathe(
      steps(0, 1, 15).map((share, at) => [(1 - share) * (at % 2 ? 3 : 4.8), 88 + share * 20]),
      DARK_STEEL,
      24,
    ),
  ),
);
