import { path } from '../../../src/modules/drawing';
import { disc, extrude, move, oblong, print, quartered, rounded, shifted, turn } from '../solids';
import type { Solid } from '../solids';
import { BODY_GREEN, IVORY, ZINC } from './finishes';
import { slab } from './fittings';
import { words } from './markings';

// Flush devices come in modules of 28 × 23 mm, three to a frame. The frame's face is z = 0.

const MODULE = 23;
const FACE_HEIGHT = 8;
const STAMPED = '#69737C';

const FRAME_EDGE = rounded(
  quartered([
    [21.5, 41],
    [18.5, 41],
    [18.5, 47],
    [23, 49.5],
    [23, 54.5],
  ]),
  0.9,
);

const FRAME_HOLES = [
  oblong(29, 69, 1),
  ...[-1, 1].flatMap(end => [
    shifted(oblong(13, 5.4, 2.6), 0, end * 41.5),
    disc(1.6, [0, end * 50.5]),
    ...[-1, 1].flatMap(side => [
      disc(2.3, [side * 11, end * 49.5]),
      shifted(oblong(3, 5, 0.5), side * 12, end * 39.5),
    ]),
    ...[-MODULE, 0, MODULE].map(y => shifted(oblong(2, 10, 0.8), end * 17, y)),
  ]),
];

const FRAME: Solid = [
  move([0, 0, -1.4], extrude(FRAME_EDGE, 1.4, ZINC, { holes: FRAME_HOLES, bevel: 0.35 })),
  [-20.3, 20.3].map(x => slab([x, 0, 0], [1.8, 78, 1.1], ZINC)),
  [-50.5, 50.5].map(y =>
    move([0, y, 0], extrude(oblong(10, 7, 1.5), 1.2, ZINC, { holes: [disc(1.6)], bevel: 0.8 })),
  ),
  print(
    [16, 43, 0],
    words(0, 3.5, '上', 3.4, { fill: STAMPED }),
    path('M0 1V-3M-1.3 -1.5L0 -3L1.3 -1.5', { fill: 'none', stroke: STAMPED, strokeWidth: 0.45 }),
  ),
];

/** A device of one module or three on its steel frame; `fitted` stands on its face. */
export function onFrame(modules: 1 | 3, fitted: Solid, finish = IVORY): Solid {
  const length = modules * MODULE - 0.6;
  return [
    slab([0, 0, -13], [modules === 1 ? 42 : 36, length, 11.5], BODY_GREEN),
    FRAME,
    slab([0, 0, 0], [28.4, length, FACE_HEIGHT], finish, 1.8),
    move([0, 0, FACE_HEIGHT], fitted),
  ];
}

const CLAW = rounded(
  [
    [15, -10],
    [20, -10],
    [20, -8],
    [22.6, -8],
    [22.6, -4.5],
    [19.4, -3.5],
    [19.4, 3.5],
    [22.6, 4.5],
    [22.6, 8],
    [20, 8],
    [20, 10],
    [15, 10],
  ],
  0.6,
);

/** One module off its frame, with the steel claws that would hold it there. */
export const looseModule = (...fitted: Solid[]): Solid => [
  slab([0, 0, -13], [40, 20, 9], BODY_GREEN),
  [-16, 0, 16].map(x => slab([x, 0, -13], [x ? 10.5 : 14, 22, 9], BODY_GREEN)),
  slab([0, 0, -4], [42.5, 22.4, 3.2], IVORY),
  [-17.5, 17.5].map(x => slab([x, -11, -8], [3.6, 1.2, 8], ZINC, 0.4)),
  [180, 0].map(side => move([0, 0, -0.8], turn('z', side, extrude(CLAW, 1, ZINC, { bevel: 0.3 })))),
  slab([0, 0, -0.8], [28.4, 22.4, FACE_HEIGHT + 0.8], IVORY, 1.6),
  move([0, 0, FACE_HEIGHT], fitted),
];
