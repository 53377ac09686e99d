import { label, rect } from '../../../src/modules/drawing';
import {
  arc,
  block,
  curve,
  extrude,
  gloss,
  lathe,
  matte,
  metal,
  move,
  portrait,
  print,
  ribs,
  rounded,
  screwHead,
  STEEL,
  steps,
  sweep,
  thread,
  tipped,
  turn,
} from '../solids';
import type { Finish, Solid, Vector } from '../solids';
import { BRASS, fixingHoles, flowing, fromBelow, post, swell, WHITE_PAINT } from './parts';

const BLACK_RESIN = metal(['#08090B', '#24272C', '#666C75']);

/** The threaded shell of an E26 lamp holder, with its mouth at `z`. */
const screwShell = (z: number, finish: Finish, depth = 20) =>
  lathe([[14.4, z], ...thread(12.6, z, z - depth, 3.6), [0, z - depth]], finish);

const lead = (side: number, finish: Finish) =>
  sweep(
    curve([
      [side * 6, 0, -60],
      [side * 20, 0, -40],
      [side * 4, 4, -20],
      [side * 6, 0, 4],
    ]),
    1.9,
    finish,
    [0, 1, 0],
  );

export const waterproofSocket = fromBelow(
  { yaw: 0, pitch: 30, frame: { x: 20, y: 12, width: 280, height: 252 } },
  turn(
    'y',
    24,
    sweep(
      [[0, 0, -76], ...arc(9, 90, 350, 20).map(([x, z]): Vector => [x, 0, z - 100])],
      1.4,
      STEEL,
      [0, 1, 0],
    ),
    lathe([...swell(19, 12, -70, -80, 0), [19, -63], [20, -63], [20, -59], [0, -59]], BLACK_RESIN),
    lead(-1, gloss('white')),
    lead(1, BLACK_RESIN),
    turn(
      'x',
      14,
      lathe(
        [
          [10, 0],
          [19, 3],
          [21, 7],
          [21, 11],
          [18.5, 13],
          [18.5, 34],
          [21, 40],
          [25, 43],
          [25, 47],
          [23, 48],
          [0, 48],
        ],
        BLACK_RESIN,
      ),
      screwShell(48, metal('copper')),
    ),
  ),
);

const terminal = (x: number) =>
  move([x, -13, 9], block([12, 12, 1], BRASS, 2), move([0, 0, 1], screwHead(4.4)));

export const lampReceptacle = portrait(
  { yaw: -16, pitch: 58 },
  lathe(
    [
      [33, 0],
      [33, 5],
      [31, 6],
      [31, 8],
      [30, 9],
      [0, 9],
    ],
    WHITE_PAINT,
    64,
  ),
  print(
    [0, -22, 9],
    rect(-8, -4, 16, 8, { rx: 3, fill: '#2B3138' }),
    label(-25, -16.5, 'W', { size: 4, bold: true, fill: '#7C848B' }),
  ),
  move([0, 5, 0], fixingHoles(9, 25, 3.2)),
  [-18, 18].map(terminal),
  move(
    [0, 7, 0],
    post(17.5, 9, 27, WHITE_PAINT),
    screwShell(27, STEEL, 14.4),
    move([0, 2, 13], block([6, 9, 1], BRASS, 2)),
  ),
);

const hangingSocket = (...control: Solid[]) =>
  fromBelow(
    { yaw: 0, pitch: 27, frame: { x: 20, y: 12, width: 280, height: 252 } },
    post(3, -30, 0, matte('grey')),
    control,
    lathe(
      [
        [6, -8],
        ...flowing([6.5, 0], [8, 8], [20, 6], [20, 22]),
        [21.5, 22],
        [21.5, 23, ribs(32, 0.02)],
        [21.5, 28, ribs(32, 0.02)],
        [20, 29],
        [20, 42],
        [17.5, 47],
        [17.5, 64],
        [0, 64],
      ],
      BLACK_RESIN,
      128,
    ),
    screwShell(64, BRASS),
  );

export const keySocket = hangingSocket(
  move(
    [0, 2, 35],
    tipped(
      extrude(
        rounded([
          [16, -3],
          [28, -3],
          [33, -10, 4],
          [45, -10, 7],
          [45, 10, 7],
          [33, 10, 4],
          [28, 3],
          [16, 3],
        ]),
        5,
        BLACK_RESIN,
        { bevel: 1.2 },
      ),
    ),
  ),
);

export const pullSocket = hangingSocket(
  move(
    [17, 0, 35],
    turn(
      'y',
      90,
      lathe(
        [
          [2.5, 0],
          [2.5, 7],
          [4.2, 10],
        ],
        BRASS,
        20,
      ),
    ),
  ),
  [
    ...curve(
      [
        [28, 0, 35],
        [34, 0, 35],
        [34, 0, 44],
      ],
      5,
    ),
    ...steps(47, 77, 11).map((z): Vector => [34, 0, z]),
  ].map(at =>
    move(
      at,
      lathe(
        [
          [0, -1.5],
          [1.1, -1.1],
          [1.5, 0],
          [1.1, 1.1],
          [0, 1.5],
        ],
        BRASS,
        10,
      ),
    ),
  ),
  move([34, 0, 78], lathe([[1.2, 0], ...swell(4, 4, 12, -15)], gloss('ivory'), 20)),
);
