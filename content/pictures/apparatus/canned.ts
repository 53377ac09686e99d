import { group, path, place, rect } from '../../../src/modules/drawing';
import type { Children } from '../../../src/modules/drawing';
import {
  BLACK,
  boss,
  BRASS,
  DARK_INK,
  fixingHole,
  GREY,
  IVORY,
  lead,
  LIGHT_INK,
  MILKY,
  PALE_GREY,
  patch,
  rule,
  SHINY_BLACK,
  slab,
  smallPrint,
  terminal,
  terminalRow,
  WHITE,
  words,
  ZINC,
} from '../deviceParts';
import { gloss, lathe, move, portrait, print, tipped } from '../solids';
import type { Vector } from '../solids';

const onFront = (at: Vector, ...art: Children[]) => move(at, tipped(print([0, 0, 0], art)));

const capacitor = portrait(
  { yaw: -20, pitch: 22 },
  slab([0, 0, 0], [94, 30, 2], ZINC, 4, fixingHole(-42, 0, 2.2), fixingHole(42, 0, 2.2)),
  slab([0, 0, 1], [72, 42, 66], PALE_GREY, 6),
  slab([0, 0, 64], [76, 46, 8], PALE_GREY, 6),
  slab([0, 0, 72], [62, 26, 5], WHITE, 4),
  [-20, 0, 20].map(x => [boss([x, 0, 77], 7, 7, WHITE), terminal([x, 0, 84], 10.5)]),
  onFront(
    [0, -21, 33],
    patch([0, 0], [54, 46], '#FBFBF9', 2),
    patch([0, -16], [49, 9], '#F4C613'),
    words(0, -16, '危険 感電注意', 6),
    words(0, -1, '30μF', 14),
    smallPrint([0, 11.5], ['三相 200V', '放電抵抗内蔵'], 5),
  ),
);

const chimeTransformer = portrait(
  { yaw: -16, pitch: 56 },
  [WHITE, SHINY_BLACK].map((finish, at) =>
    lead(
      [
        [at * 12 - 6, 30, 10],
        [at * 12 - 6, 66 - at * 8, 10],
        [40, 74 - at * 14, 4],
        [62, 40 - at * 16, 2],
      ],
      1.6,
      finish,
    ),
  ),
  slab([0, 0, 0], [76, 18, 1.6], ZINC, 6, fixingHole(-32, 0, 2), fixingHole(32, 0, 2)),
  slab(
    [0, 0, 0],
    [52, 62, 30],
    IVORY,
    6,
    words(0, -19, '一次 100V', 7),
    rule([-20, -11], [20, -11]),
    smallPrint([0, -4], ['50/60Hz', '4VA'], 5.5),
    rule([-20, 10], [20, 10]),
    words(0, 19, '二次 8V', 8.5),
  ),
  terminalRow([0, -39, 0], {
    count: 2,
    pitch: 20,
    gap: 4,
    bay: [16, 10, 15],
    finish: IVORY,
    screws: [BRASS, BRASS],
  }),
);

const BUSHING = lathe(
  [
    [15, 0],
    [15, 6],
    [10, 9],
    [14, 13],
    [14, 16],
    [9, 19],
    [12.5, 23],
    [12.5, 26],
    [7, 30],
    [6, 36],
    [0, 36],
  ],
  MILKY,
  32,
);

const neonTransformer = portrait(
  { yaw: -14, pitch: 54 },
  slab([0, 82, 0], [60, 30, 3], BLACK, 6, fixingHole(-16, -4, 3.5), fixingHole(16, -4, 3.5)),
  slab([0, 66, 0], [110, 12, 64], GREY, 5),
  slab(
    [0, 0, 0],
    [104, 128, 60],
    GREY,
    14,
    patch([0, 2], [82, 100], LIGHT_INK, 2),
    smallPrint([0, -35], ['一次 100V', '二次'], 13),
    words(0, 8, '15kV', 25),
    patch([0, 38], [74, 19], '#C4211A'),
    words(0, 38, '高電圧注意', 13, { fill: LIGHT_INK }),
  ),
  [-1, 1].map(side => [
    move([side * 27, -64, 28], tipped(BUSHING)),
    lead(
      [
        [side * 27, -99, 28],
        [side * 27, -140, 20],
        [side * 120, -125, 4],
        [side * 88, 20, 4],
      ],
      3.6,
      PALE_GREY,
    ),
  ]),
);

const LAMP_CIRCUIT = group(
  { fill: 'none', stroke: DARK_INK, strokeWidth: 0.7 },
  rect(-11, -3, 26, 6, { rx: 3 }),
  rect(-20, 7, 10, 5),
  path(
    'M-25 9.5H-20M-10 9.5H19V1.5H13M-25 1.5H-9M-9 -1.5H-14V-9H-1M5 -9H19V-1.5H13M-1 -9a3 3 0 1 0 6 0a3 3 0 1 0 -6 0',
  ),
);

const ballast = portrait(
  { yaw: 22, pitch: 54 },
  slab([0, 0, 0], [150, 42, 1.6], ZINC, 4, fixingHole(-69, 12, 2.4), fixingHole(69, 0, 2.4)),
  slab(
    [0, 0, 1.6],
    [124, 44, 32],
    WHITE,
    5,
    patch([0, 0], [112, 35], '#E9DFA8', 1.5),
    words(-28, -7, 'FL40W×1', 9.5),
    smallPrint([-28, 4.5], ['100V 50Hz', '0.9A'], 6),
    place([31, -1], LAMP_CIRCUIT),
  ),
  [gloss('blue'), WHITE].map((finish, at) =>
    lead(
      [
        [-62, 8 - at * 8, 12],
        [-96 + at * 8, 4 - at * 8, 8],
        [-84 + at * 8, -70 + at * 12, 2],
        [10, -52 + at * 10, 2],
      ],
      1.7,
      finish,
    ),
  ),
);

export const cannedGear = {
  pic_capacitor: capacitor,
  pic_chime_transformer: chimeTransformer,
  pic_neon_transformer: neonTransformer,
  pic_ballast: ballast,
};
