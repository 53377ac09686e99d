import { label, place } from '../../../src/modules/drawing';
import {
  extrude,
  gloss,
  lathe,
  matte,
  metal,
  move,
  oblong,
  portrait,
  print,
  STEEL,
  thread,
  tipped,
  turn,
} from '../solids';
import type { Solid, Vector } from '../solids';
import { BRASS, fromBelow, post, swell, WHITE_PAINT } from './parts';

const HALF_LENGTH = 310;
const LAMP_CAP = metal('darkSteel');

const lengthwise = (at: Vector, ...solid: Solid[]) => move(at, tipped(solid));

const lampHolder = (x: number, y: number) =>
  lengthwise([x, y, 48], extrude(oblong(40, 62, 18), 14, WHITE_PAINT, { bevel: 2 }));

const straightTube = (x: number) => [
  lampHolder(x, HALF_LENGTH - 4),
  lengthwise(
    [x, 0, 60],
    post(16, -292, -272, LAMP_CAP),
    post(16.5, -272, 266, gloss(['#8F979E', '#EDF0F1', '#FFFFFF'])),
    post(16, 266, 292, LAMP_CAP),
  ),
  lampHolder(x, 18 - HALF_LENGTH),
];

const batten = [
  lengthwise(
    [0, HALF_LENGTH, 0],
    extrude(
      [
        [-108, 0],
        [108, 0],
        [108, 8],
        [12, 54],
        [-12, 54],
        [-108, 8],
      ],
      HALF_LENGTH * 2,
      matte(['#5E666D', '#A9B0B6', '#F4F6F7']),
    ),
  ),
  [56, -56].map(straightTube),
];

const BATTEN_VIEW = { yaw: 60, pitch: 42, frame: { x: 12, y: 16, width: 294, height: 244 } };

export const fluorescentFixture = fromBelow(BATTEN_VIEW, batten);

export const fluorescentPullSwitch = fromBelow(
  BATTEN_VIEW,
  batten,
  post(9, 54, 66, BRASS),
  post(2.4, 66, 400, matte('darkSteel')),
  lathe([[3, 396], ...swell(13, 16, 446, -20)], gloss('orange'), 24),
);

const starterCan = (radius: number, height: number, type: string) => [
  lathe([[radius, 0], ...swell(radius, 3, height, 0)], WHITE_PAINT),
  turn(
    'x',
    -90,
    print(
      [0, -height / 2, radius],
      place([0, 0], label(0, 0, type, { size: 5.4, bold: true, fill: '#1554B0' }), { turn: 90 }),
    ),
  ),
];

export const glowStarter = portrait(
  { yaw: 52, pitch: 52 },
  move(
    [16, 0, 10],
    tipped(
      starterCan(10.5, 33, 'FG-4P'),
      post(9, 36, 36.3, matte('wood')),
      [6.3, -6.3].map(x =>
        move(
          [x, 0, 36],
          lathe(
            [
              [1.4, 0],
              [1.4, 4],
              [2.4, 4],
              [2.4, 6],
              [0, 6],
            ],
            BRASS,
            20,
          ),
        ),
      ),
    ),
  ),
  move(
    [-16, 0, 10],
    tipped(
      starterCan(9, 24, 'FG-1E'),
      lathe([...thread(8.2, 26, 37, 2.8), [5.5, 39], [0, 39]], STEEL),
      lathe(
        [
          [5.5, 39],
          [3, 42],
          [0, 42],
        ],
        gloss('black'),
      ),
      lathe(swell(2.6, 1.4, 42, 0), STEEL, 16),
    ),
  ),
);
