import { circle, path, place } from '../../../src/modules/drawing';
import {
  BEIGE,
  BLACK,
  boss,
  BRASS,
  dome,
  fixingHole,
  frontPortrait,
  GREY,
  IVORY,
  knob,
  lead,
  LIGHT_INK,
  numerals,
  PALE_GREY,
  patch,
  RED,
  rule,
  SHINY_BLACK,
  slab,
  smallPrint,
  terminalRow,
  ticks,
  VOID,
  WHITE,
  words,
  ZINC,
} from '../deviceParts';
import {
  gloss,
  lathe,
  matte,
  move,
  portrait,
  print,
  screwHead,
  STEEL,
  sweep,
  turn,
} from '../solids';
import type { Solid } from '../solids';

const light = { fill: LIGHT_INK };
const COPPER = matte('copper');
const BLADES = [-22, 0, 22];

const knifeTerminals = (y: number) =>
  terminalRow([0, y, 0], {
    count: 3,
    pitch: 24,
    gap: 7,
    bay: [18, 12, 17],
    finish: WHITE,
    screws: [BRASS, BRASS, BRASS],
  });

const knifeSwitch = portrait(
  { yaw: -48, pitch: 38 },
  knifeTerminals(62),
  slab([0, 0, 0], [74, 108, 14], WHITE, 3),
  slab(
    [0, 20, 14],
    [72, 66, 22],
    BLACK,
    6,
    BLADES.map(x => patch([x, 0], [4.5, 54], '#000000')),
  ),
  slab(
    [0, -33, 14],
    [72, 40, 17],
    BLACK,
    6,
    patch([0, 0], [54, 24], LIGHT_INK, 1.5),
    smallPrint([0, -5.5], ['3P 30A', '250V'], 8.5),
  ),
  knifeTerminals(-63),
  move(
    [0, 0, 36],
    turn(
      'x',
      38,
      BLADES.map(x => slab([x, 25, 0], [2.2, 50, 9], COPPER, 0.5)),
      slab([0, 74, 0], [20, 36, 9], SHINY_BLACK, 6),
      slab([0, 53, -2], [62, 12, 13], SHINY_BLACK, 3),
    ),
  ),
);

const AMMETER_DIAL = [
  circle(0, 0, 29, { fill: '#FBFAF4' }),
  place(
    [0, 13],
    [
      ticks({ radius: 11.5, length: 1.8, span: [-45, 45], count: 13 }),
      numerals(15.6, [-39, 39], [0, 10, 20, 30], { size: 3.2 }),
      rule([0, 0], [-8.6, -8.8], 0.5),
      rule([0, 0], [3, -12.5], 0.5, '#D22B22'),
    ],
    { scale: 2.1 },
  ),
  path('M-26 13H26A29 29 0 0 1-26 13Z', { fill: '#2B2E33' }),
  words(0, 20.5, 'A', 13, light),
];

const boxSwitch = frontPortrait(
  [94, -94].map(y =>
    slab([0, y, 0], [84, 18, 2], GREY, 4, fixingHole(-30, 0, 3), fixingHole(30, 0, 3)),
  ),
  slab([0, 0, 0], [118, 174, 52], PALE_GREY, 7),
  slab(
    [0, 0, 52],
    [123, 179, 16],
    PALE_GREY,
    10,
    words(42, -4, 'ON', 11, { fill: '#B3261E' }),
    words(41, 58, 'OFF', 11),
    patch([-14, 34], [66, 36], '#2B2E33', 2),
    smallPrint([-14, 27], ['3P 250V', '30A'], 11, LIGHT_INK),
  ),
  dome([42, 68, 68], 8, 8, RED),
  boss([-10, 42, 68], 36, 10, SHINY_BLACK, AMMETER_DIAL),
  slab([0, -84, 68], [20, 16, 3], ZINC, 3),
  move([59, -22, 32], turn('y', 90, boss([0, 0, 0], 13, 12, STEEL))),
  sweep(
    [
      [70, -18, 32],
      [84, -58, 62],
    ],
    4,
    STEEL,
  ),
  sweep(
    [
      [83, -55, 60],
      [95, -90, 86],
    ],
    8,
    SHINY_BLACK,
  ),
);

const RECEIVER: Solid = [
  slab([0, 0, 0], [84, 118, 30], BEIGE, 4),
  slab(
    [0, 0, 30],
    [80, 114, 4],
    IVORY,
    4,
    [-44, -39, -34, -29, -24].map(y => patch([-17, y], [30, 2.2], VOID, 1)),
    words(26, -42, '電源', 8),
    words(26, -26, '漏電', 8),
    place([0, 6], numerals(19, [-75, 75], [100, 200, 400, 800], { size: 5.4 })),
    words(26, 14, 'mA', 7.5),
    words(-18, 30, '試験', 8),
    words(18, 30, '復帰', 8),
  ),
  dome([10, 42, 34], 3.8, 3, gloss('green')),
  dome([10, 26, 34], 3.8, 3, RED),
  knob([0, -7, 34], 9, 8, BLACK, rule([0, 0], [-3, -7], 1.3, LIGHT_INK)),
  boss([-18, -44, 34], 6, 4, RED),
  boss([18, -44, 34], 6, 4, BLACK),
];

const ZERO_PHASE_TRANSFORMER: Solid = [
  [-7, 7].map(x => [
    slab([x, 31, 4], [11, 14, 12], BLACK),
    move([x, 33, 16], screwHead(3.6, BRASS)),
  ]),
  slab([0, -30, 0], [66, 10, 22], BLACK, 2),
  lathe(
    [
      [30, 0],
      [30, 20],
      [28, 23],
      [16, 23],
      [14, 20],
      [14, 0],
    ],
    SHINY_BLACK,
  ),
  print([0, -21.5, 23], words(0, 0, 'φ30', 6, light)),
];

const leakageFireAlarm = frontPortrait(
  move([-38, 0, 0], RECEIVER),
  [WHITE, RED].map((finish, at) =>
    lead(
      [
        [4, 26 + at * 8, 10],
        [30, 44 + at * 14, 10],
        [39 + at * 16, 40, 14],
        [39 + at * 14, 8, 14],
      ],
      1.4,
      finish,
    ),
  ),
  move([46, -26, 0], ZERO_PHASE_TRANSFORMER),
);

export const enclosedGear = {
  pic_knife_switch: knifeSwitch,
  pic_box_switch: boxSwitch,
  pic_leakage_fire_alarm: leakageFireAlarm,
};
