import { circle, place } from '../../../src/modules/drawing';
import {
  BEIGE,
  BLACK,
  boss,
  dome,
  frontPortrait,
  IVORY,
  knob,
  LIGHT_INK,
  PALE_GREY,
  patch,
  RED,
  slab,
  smallPrint,
  VOID,
  WHITE,
  words,
  ZINC,
} from '../deviceParts';
import {
  arc,
  extrude,
  lathe,
  loft,
  mirrored,
  move,
  portrait,
  print,
  rounded,
  screwHead,
  tipped,
  turn,
} from '../solids';
import { dish, holes, POLES } from './slots';

const arch = (half: number, height: number) =>
  rounded(
    mirrored([
      [half, 0, 0.1],
      [half - 3, height, Math.min(9, height / 2)],
    ]),
  );

/** Built along z, then tipped so that its mouth faces the viewer. */
const RAIN_HOOD = tipped(
  loft(
    [
      [arch(33, 6), -62],
      [arch(36, 20), -52],
      [arch(37, 32), -36],
      [arch(38, 40), -18],
      [arch(38, 44), 0],
    ],
    BEIGE,
  ),
  extrude(arch(35, 41), 0.4, WHITE),
  [-17, 14].map(x => print([x, 22, 0.4], holes(POLES.locking + POLES.lockingEarth))),
  extrude(arch(38, 44), 9, BEIGE, { holes: [arch(35, 41)] }),
);

const weatherproof = portrait(
  { yaw: -20, pitch: 30 },
  slab([0, 10, -2], [82, 112, 2], BLACK, 8),
  slab([0, 10, 0], [81, 111, 9], BEIGE, 8),
  move([0, 0, 9], RAIN_HOOD),
  move([0, -32, 9], screwHead(3.6)),
  knob([25, -33, 9], 6, 9, PALE_GREY),
);

const plainOutlet = (x: number, y: number, turned = 0) =>
  place([x, y], [dish(14), holes(POLES.plain)], { turn: turned });

const withLeakageBreaker = frontPortrait(
  slab([0, 0, 0], [76, 116, 6], IVORY, 5),
  [52, -52].map(y => move([0, y, 6], screwHead(2.6))),
  slab(
    [0, 0, 6],
    [64, 92, 12],
    WHITE,
    4,
    words(5, -37, '漏電表示', 5.5),
    words(-15, -26, 'テスト', 6.5),
    words(15, -26, 'リセット', 6.5),
    words(0, 3, '15mA', 8.5),
    smallPrint([0, 11], ['AC100V 15A 0.1秒以内'], 4),
    [-15, 15].map(x => place([x, 30], [dish(23), holes(POLES.earthed)])),
  ),
  dome([-12, 37, 18], 2.8, 2.4, RED),
  slab([-15, 14, 18], [20, 12, 3], RED, 2, words(0, 0, '切', 7, { fill: LIGHT_INK })),
  slab([15, 14, 18], [20, 12, 3], BLACK, 2, words(0, 0, '入', 7, { fill: LIGHT_INK })),
);

const LID_ANGLE = 36;

/** The pop-up unit is a sector, hinged at its far edge. */
const POP_UP = move(
  [0, 30, 4],
  turn(
    'z',
    -90,
    tipped(move([0, 0, -28], extrude([[0, 0], ...arc(58, 0, LID_ANGLE, 2)], 56, ZINC))),
  ),
  turn(
    'x',
    -LID_ANGLE / 2,
    move(
      [0, -55.2, 0],
      tipped(
        slab([0, 0, 0], [49, 29, 0.8], IVORY, 2, plainOutlet(-12, 0, 90), plainOutlet(12, 0, 90)),
      ),
    ),
  ),
  turn('x', -LID_ANGLE, slab([0, -30, 0], [60, 61, 2.5], ZINC, 3)),
);

const floor = portrait(
  { yaw: -22, pitch: 30 },
  boss([0, 0, -30], 41, 30, BLACK),
  lathe(
    [
      [64, 0],
      [64, 1],
      [57, 4],
      [0, 4],
    ],
    ZINC,
    72,
  ),
  print(
    [0, 0, 4],
    circle(0, 0, 54, { fill: 'none', stroke: '#7C868F', strokeWidth: 0.6 }),
    patch([0, 0], [62, 63], VOID, 3),
  ),
  move([-44, 0, 4], screwHead(3.4)),
  POP_UP,
  move([44, 0, 4], screwHead(3.4)),
  slab([0, -41, 4], [22, 9, 2], ZINC, 3),
);

export const housedReceptacles = {
  pic_receptacle_weatherproof: weatherproof,
  pic_receptacle_el: withLeakageBreaker,
  pic_receptacle_floor: floor,
};
