import { label, rect } from '../../../src/modules/drawing';
import {
  arc,
  curve,
  extrude,
  flats,
  gloss,
  lathe,
  matte,
  metal,
  move,
  oblong,
  pipe,
  portrait,
  print,
  screwHead,
  STEEL,
  sweep,
  thread,
  tipped,
  turn,
} from '../solids';
import type { Profile, Vector } from '../solids';

const SHEET = ['#B4540E', '#F79238', '#FFCB94'] as const;
const WARNING = { fill: '#A8120E', bold: true };

export const burialMarkerSheet = portrait(
  { yaw: 14, pitch: 58 },
  move([168, 85, 30], tipped(lathe(pipe(30, 19, 0, 170), gloss(SHEET)))),
  move([-8, 0, 0], extrude(oblong(316, 170), 0.8, matte(SHEET))),
  print(
    [-14, 0, 1],
    [-72, 68].map(y => rect(-152, y, 312, 4, { fill: WARNING.fill })),
    label(0, -26, '危険　注意', { size: 46, ...WARNING }),
    label(0, 32, 'この下に電力ケーブルあり', { size: 24, ...WARNING }),
  ),
);

const PORCELAIN = gloss(['#868B8C', '#E6E7E2', '#FFFFFF']);

/** A rounded flange of porcelain, centred on `z`. */
const flange = (radius: number, z: number, half: number): Profile =>
  arc(half, -80, 80, 6).map(([out, up]) => [radius - half + out, z + up]);

/** The hollow in which a wire is bound. */
const groove = (radius: number, z: number, half: number): Profile =>
  arc(half, 255, 105, 9).map(([out, up]) => [radius + half + out, z + up]);

const strap = (route: Vector[]) => sweep(route, oblong(3, 24), STEEL, [0, 1, 0]);
const strapBow = arc(35, -90, 90, 20).map(([x, z]): Vector => [58 + x, 0, 33 + z]);

export const deadEndInsulator = portrait(
  { yaw: 22, pitch: 20 },
  lathe(thread(5, -20, -4, 2.2), STEEL, 20),
  strap([[-14, 0, -2], ...strapBow]),
  lathe(
    [
      [22, 0],
      ...flange(36, 9, 7),
      ...groove(22, 22, 5),
      ...flange(36, 33, 5),
      ...groove(22, 44, 5),
      ...flange(36, 57, 7),
      [20, 66],
      [0, 66],
    ],
    PORCELAIN,
    40,
  ),
  strap([
    [59, 0, 68],
    [-14, 0, 68],
  ]),
  lathe(
    [
      [8.5, 69.5, flats(6)],
      [8.5, 76, flats(6)],
      [8, 77],
      [0, 77],
    ],
    STEEL,
    24,
  ),
);

const knob = lathe(
  [
    [16, 0],
    [17, 1],
    [17, 24],
    [16.4, 26],
    ...groove(11.5, 31.5, 4.5),
    ...flange(16.5, 42, 5),
    [7, 47.5],
    [5.5, 47.5],
    [4, 45],
    [3.4, 30],
  ],
  PORCELAIN,
);

const woodScrew = [
  lathe([[0, 0], ...thread(2.8, 6, 38, 2.6), [2.6, 39], [2.6, 62]], STEEL, 16),
  move([0, 0, 62], screwHead(5.4)),
];

export const knobInsulator = portrait(
  { yaw: 0, pitch: 26 },
  knob,
  move([48, 14, 4], turn('z', -32, tipped(woodScrew))),
);

const COPPER = metal('copper');

export const earthRod = portrait(
  { yaw: -48, pitch: 44 },
  tipped(
    lathe(
      [
        [7, -400],
        [7, -385],
        [9.5, -384],
        [9.5, -350],
        [7, -348],
      ],
      COPPER,
      32,
    ),
    lathe(
      [
        [7, -349],
        [7, -26],
        [0, 0],
      ],
      COPPER,
      32,
    ),
  ),
  sweep(
    curve(
      [
        [10, 356, 0],
        [16, 270, 0],
        [70, 250, 0],
        [130, 370, 0],
        [170, 290, 0],
        [160, 220, 0],
      ],
      36,
    ),
    3.8,
    gloss('green'),
  ),
  sweep(
    [
      [160, 220, 0],
      [156.5, 194, 0],
    ],
    2.4,
    COPPER,
  ),
);
