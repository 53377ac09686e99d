import {
  block,
  curve,
  extrude,
  gloss,
  lathe,
  matte,
  metal,
  move,
  oblong,
  ribs,
  STEEL,
  sweep,
  tipped,
  turn,
} from '../solids';
import { suspended } from '../toolParts';
import {
  bellShade,
  BRASS,
  flowing,
  fromBelow,
  OPAL_GLASS,
  post,
  swell,
  WHITE_PAINT,
} from './parts';

export const pendant = fromBelow(
  { yaw: 0, pitch: 17, frame: { x: 20, y: 10, width: 280, height: 256 } },
  lathe([[50, 0], [50, 8], ...swell(48, 30, 8, 0)], WHITE_PAINT),
  post(4, 38, 290, gloss('black')),
  lathe(
    [
      [8, 270],
      [18, 280],
      [20, 312],
    ],
    BRASS,
  ),
  lathe(
    [...swell(175, 150, 455, -84, 0), [171, 455], ...swell(171, 146, 455, -5, -70)],
    OPAL_GLASS,
    64,
  ),
  lathe(swell(40, 42, 418, -8), gloss(['#F0D98C', '#FFFBE0', '#FFFFFF'])),
);

const arm = (bearing: number) =>
  turn(
    'z',
    bearing,
    sweep(
      curve([
        [20, 0, 170],
        [110, 0, 230],
        [90, 0, 30],
        [168, 0, 80],
        [184, 0, 136],
      ]),
      6,
      BRASS,
    ),
    move([184, 0, 142], turn('y', 20, bellShade)),
  );

export const chandelier = fromBelow(
  { yaw: 0, pitch: 30, frame: { x: 12, y: 16, width: 294, height: 244 } },
  arm(90),
  lathe([[62, -110], ...swell(62, 30, -102, 0)], BRASS),
  post(7, -74, 110, BRASS),
  [18, 162].map(arm),
  lathe(
    [
      ...flowing([7, 60], [40, 90], [0, 110], [16, 140]),
      ...swell(42, 34, 172, -65, 76),
      ...swell(9, 12, 216, -50),
    ],
    BRASS,
  ),
  [234, 306].map(arm),
);

export const ceilingLight = fromBelow(
  { yaw: 0, pitch: 22, frame: { x: 14, y: 20, width: 290, height: 234 } },
  post(235, -22, 26, WHITE_PAINT),
  lathe(
    [
      [272, 22],
      [280, 26],
      [280, 48],
      [276, 53],
      [0, 53],
    ],
    gloss('wood'),
    72,
  ),
  lathe(swell(264, 118, 53, 0), matte(['#8F8A7C', '#DEDACD', '#FFFFFF']), 72),
);

const leafSpring = (bearing: number) =>
  turn(
    'z',
    bearing,
    sweep(
      curve([
        [50, 0, 30],
        [58, 0, 90],
        [76, 0, 60],
        [102, 0, 34],
      ]),
      oblong(16, 1.4),
      STEEL,
    ),
  );

export const downlight = fromBelow(
  { yaw: -12, pitch: 38 },
  move([10, -22, -24], block([46, 34, 26], matte('black'), 2)),
  [0, 180].map(leafSpring),
  lathe(
    [
      [42, 0],
      [50, 5, ribs(24, 0.05)],
      [50, 40, ribs(24, 0.05)],
      [50, 41],
      [52, 92],
    ],
    metal(['#22282E', '#77818A', '#D5DBE0']),
    96,
  ),
  lathe(
    [
      [69, 92],
      [69, 94],
      [66, 96],
      [0, 96],
    ],
    WHITE_PAINT,
    64,
  ),
  lathe(
    [
      [54, 96],
      [53, 96],
      [48, 84],
      [38, 74],
      [0, 74],
    ],
    STEEL,
  ),
  lathe(swell(31, 10, 76, 0), OPAL_GLASS),
);

export const wallLight = suspended(
  { yaw: 52, pitch: 14 },
  tipped(
    extrude(oblong(92, 170, 14), 14, gloss('wood'), { bevel: 4 }),
    lathe([[30, 14], ...swell(30, 14, 17, 0)], BRASS),
  ),
  sweep(
    curve([
      [0, -28, 0],
      [0, -70, 6],
      [0, -64, -90],
      [0, -140, -90],
      [0, -136, -14],
    ]),
    6,
    BRASS,
    [1, 0, 0],
  ),
  move([0, -136, -4], bellShade),
);
