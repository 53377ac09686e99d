import { circle, label, path, picture, place } from '../../../src/modules/drawing';
import { pushInConnector as connector } from '../../../src/modules/drawing/objects';
import {
  arc,
  curve,
  disc,
  extrude,
  gloss,
  lathe,
  matte,
  metal,
  move,
  oblong,
  pipe,
  portrait,
  print,
  shifted,
  sweep,
  tipped,
} from '../solids';

const TINNED = metal(['#4A545C', '#B3BABE', '#FBFCFC']);

const sleeve = (radius: number) =>
  lathe(
    [
      [radius + 0.85, 0],
      [radius + 0.9, 0.3],
      [radius + 0.4, 0.7],
      [radius + 0.1, 1.25],
      ...pipe(radius, 0.45, 1.9, 10),
    ],
    TINNED,
  );

export const ringSleeve = portrait(
  { yaw: 0, pitch: 24 },
  move([8.3, 9, 0], sleeve(3.6)),
  move([0, 0, 0], sleeve(3.1)),
  move([-7, -9, 0], sleeve(2.4)),
);

export const pushInConnector = picture(
  place([82, 76], connector(2), { scale: 1.2 }),
  place([228, 76], connector(3), { scale: 1.2 }),
  place([160, 200], connector(4), { scale: 1.45 }),
);

export const pSleeve = portrait(
  { yaw: -42, pitch: 30, frame: { x: 56, y: 44, width: 204, height: 186 } },
  tipped(
    lathe(
      [
        [4.2, 0],
        [4.5, 0.3],
        [4.5, 10.7],
        [4.2, 11],
        [3.4, 11],
        [2.9, 10.4],
        [2.9, 0],
      ],
      TINNED,
    ),
  ),
);

const TONGUE = [
  ...shifted(arc(4.8, -48, 228, 28), 0, 8.5),
  [-2.3, 1.5],
  [-2.3, -1],
  [2.3, -1],
  [2.3, 1.5],
] as const;

export const crimpTerminal = portrait(
  { yaw: -42, pitch: 46 },
  extrude(TONGUE, 1, TINNED, { holes: [disc(2.65, [0, 8.5], 36)], bevel: 0.12 }),
  print([0, 4.6, 1], label(0, 0, '5.5-5', { size: 1.4, fill: '#566068' })),
  move(
    [0, 0, 2.8],
    tipped(
      lathe(
        [
          [2.8, 0],
          [2.8, 6.6],
          [2.6, 6.8],
          [2.05, 6.8],
          [1.75, 6.4],
          [1.75, 0],
        ],
        TINNED,
      ),
    ),
  ),
  print([0, 0, 5.6], path('M0 0V6.7', { stroke: '#566068', strokeWidth: 0.12 })),
);

const VINYL_TAPE = gloss('black');

export const insulatingTape = portrait(
  { yaw: 0, pitch: 40 },
  lathe(
    [
      [30, 0],
      [30, 18.5],
      [29.5, 19],
      [17.6, 19],
    ],
    VINYL_TAPE,
    64,
  ),
  print(
    [0, 0, 19],
    [20, 22.5, 25, 27.5].map(radius =>
      circle(0, 0, radius, { fill: 'none', stroke: '#00000040', strokeWidth: 0.25 }),
    ),
  ),
  lathe(
    [
      [17.6, 19],
      [16, 19],
      [16, 0],
    ],
    matte('white'),
    64,
  ),
  sweep(
    curve(
      [
        [-5, -29.7, 9.4],
        [14, -33, 9.4],
        [26, -25, 9.4],
        [42, -34, 9.4],
      ],
      16,
    ),
    oblong(0.4, 18.8),
    VINYL_TAPE,
  ),
);
