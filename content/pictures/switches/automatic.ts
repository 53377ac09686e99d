import { path } from '../../../src/modules/drawing';
import {
  BEIGE,
  boss,
  dome,
  frontPortrait,
  IVORY,
  knob,
  lead,
  LIGHT_INK,
  MILKY,
  onFrame,
  patch,
  RED,
  rule,
  SHINY_BLACK,
  slab,
  smallPrint,
  ticks,
  VOID,
  WHITE,
  withDetails,
  words,
  ZINC,
} from '../deviceParts';
import {
  disc,
  extrude,
  lathe,
  move,
  oblong,
  print,
  screwHead,
  shifted,
  steps,
  turn,
} from '../solids';
import type { Solid } from '../solids';

const DIMMER_KNOB: Solid = [
  print(
    [0, 0, 0],
    ticks({ radius: 11, length: 1.6, span: [-110, 110], count: 12 }),
    words(-9.4, 8, '暗', 3.6),
    words(9.4, 8, '明', 3.6),
  ),
  knob([0, 0, 0], 8.8, 7, IVORY, patch([0, -5], [1.1, 4.6], '#B3261E')),
];

const dimmer = withDetails(
  onFrame(3, [
    move([0, 6, 0], DIMMER_KNOB),
    print([0, -21, 0], smallPrint([0, 0], ['AC100V', '500W'], 4.2)),
  ]),
  [{ y: 6, part: DIMMER_KNOB }],
);

const LENS_FACETS = path(
  [3.5, 7.2].map(bow => `M0 -10A${bow} 10 0 0 0 0 10A${bow} 10 0 0 0 0 -10`).join('') +
    'M-10 0H10M-8.6 -5Q0 -6.5 8.6 -5M-8.6 5Q0 6.5 8.6 5',
  { fill: 'none', stroke: '#8E9CA870', strokeWidth: 0.25 },
);

const LENS: Solid = [
  boss([0, 0, 0], 12.2, 1.2, IVORY),
  dome([0, 0, 1.2], 10.6, 7, MILKY),
  print([0, 0, 3], LENS_FACETS),
];

const MODE_SLIDE: Solid = [
  print(
    [0, 0, 0],
    words(-10.6, -4, '切', 3.6),
    words(-2.8, -4, '自動', 3.6),
    words(7.8, -4, '連続入', 3.6),
    [-9, -2.5, 7].map(x => rule([x, -1.4], [x, 0])),
    patch([-1, 3], [20, 4.6], VOID),
  ),
  slab(
    [-2.5, -3, 0],
    [6, 4, 2],
    WHITE,
    0.6,
    steps(-1.5, 1.5, 3).map(x => rule([x, -1.4], [x, 1.4], 0.3, '#8A8F94')),
  ),
];

const motionSwitch = withDetails(
  onFrame(3, [move([0, 15, 0], LENS), move([0, -19, 0], MODE_SLIDE)]),
  [
    { y: 15, part: LENS },
    { y: -19, part: MODE_SLIDE },
  ],
);

/** Turns a solid of revolution so that its axis runs down the picture. */
const hanging = (...solid: Solid[]) => turn('x', 90, solid);

const BRACKET_HOLES = [
  disc(2.6, [0, -6]),
  disc(2.6, [0, -22]),
  ...[-5.5, 5.5].map(x => shifted(oblong(2.4, 14, 1.1), x, -14)),
];

const POLE_TYPE: Solid = [
  move([0, -32, 4], extrude(oblong(18, 60, 2), 1.6, ZINC, { holes: BRACKET_HOLES })),
  move(
    [0, 60, 20],
    hanging(
      lathe(
        [
          [0, 0],
          [8, 0.6],
          [13, 3],
          [15.5, 8],
          [16.5, 34],
          [20.5, 37],
          [20.5, 47],
          [0, 47],
        ],
        MILKY,
      ),
      boss([0, 0, 47], 19.5, 15, SHINY_BLACK),
    ),
  ),
  [SHINY_BLACK, WHITE, RED].map((finish, at) =>
    lead(
      [
        [at * 5 - 9, -2, 26],
        [at * 5 - 9, -22, 26],
        [at * 6 - 28, -22, 10],
        [at * 7 - 30, -58, 2],
      ],
      1.6,
      finish,
    ),
  ),
];

const WALL_TYPE: Solid = [
  slab([0, 0, 0], [74, 118, 7], BEIGE, 6),
  [52, -52].map(y => move([0, y, 7], screwHead(3.4))),
  slab(
    [0, 18, 7],
    [60, 54, 22],
    BEIGE,
    7,
    patch([0, 0], [42, 24], LIGHT_INK, 1.5),
    smallPrint([0, -5], ['AC100V', '3A'], 7.5),
  ),
  slab([0, -26, 7], [58, 35, 21], MILKY, 10),
];

export const automaticSwitches = {
  pic_dimmer: dimmer,
  pic_switch_motion: motionSwitch,
  pic_photo_switch: frontPortrait(move([-42, 0, 0], POLE_TYPE), move([26, 0, 0], WALL_TYPE)),
};
