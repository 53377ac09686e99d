import { path } from '../../../src/modules/drawing';
import {
  BEIGE,
  BLACK,
  boss,
  GREY,
  IVORY,
  LIGHT_INK,
  patch,
  slab,
  VOID,
  WHITE,
  words,
} from '../deviceParts';
import {
  curve,
  loft,
  move,
  oblong,
  portrait,
  print,
  screwHead,
  sweep,
  tipped,
  translucent,
  gloss,
  warp,
} from '../solids';

const CLEAR_RUBBER = gloss(['#6E8794', '#C4D8E2', '#FFFFFF']);

const GLEAM = path('M-19 14V-19Q-19 -27 -11 -27H8', {
  fill: 'none',
  stroke: '#FFFFFF',
  strokeWidth: 1.8,
  strokeLinecap: 'round',
});

const weatherproof = portrait(
  { yaw: -28, pitch: 46 },
  slab([0, 0, 0], [74, 112, 20], BEIGE, 8),
  move([0, -56, 11], tipped(boss([0, 0, 0], 10, 4, GREY), boss([0, 0, 4], 7.5, 7, BLACK))),
  slab([0, 0, 20], [77, 115, 2.5], BLACK, 9),
  slab([0, 0, 22.5], [78, 116, 7], BEIGE, 9, words(21, 46, 'IPX3', 8, { fill: '#6B6046' })),
  [48, -48].map(y => [boss([0, y, 29.5], 5.4, 0.8, BLACK), move([0, y, 30.3], screwHead(3.8))]),
  slab([0, 0, 29.5], [54, 70, 3], BLACK, 10, patch([0, 0], [33, 49], VOID, 3)),
  warp(
    slab([0, 0, 0], [30, 46, 5], WHITE, 3, words(0, -12, 'ON', 10), words(0, 12, 'OFF', 10)),
    ([x, y, z]) => [x, y, 32.5 + z * (1 + y / 36)],
  ),
  translucent(
    0.38,
    loft(
      [
        [oblong(49, 65, 9), 32.5],
        [oblong(47, 63, 9), 40],
        [oblong(43, 59, 9), 44],
        [oblong(36, 52, 8), 46],
      ],
      CLEAR_RUBBER,
    ),
  ),
  print([0, 0, 46], GLEAM),
);

const cord = (side: number) =>
  [1.4, -1.4].map(y =>
    sweep(
      curve([
        [side * 29, y, 7],
        [side * 38, y, 7],
        [side * 42, y, 3],
        [side * 48, y + side * 8, 2],
      ]),
      1.6,
      IVORY,
    ),
  );

const shell = (levels: [shrink: number, z: number][]) =>
  loft(
    levels.map(([shrink, z]) => [oblong(60 - shrink, 26 - shrink, 11), z]),
    IVORY,
  );

const cordSwitch = portrait(
  { yaw: 28, pitch: 48 },
  cord(1),
  shell([
    [5, 0],
    [1, 2],
    [0, 6.6],
  ]),
  cord(-1),
  shell([
    [0, 7.2],
    [0.8, 12],
    [3, 14.4],
    [7, 15.4],
  ]),
  [20, -20].map(x => move([x, 0, 15], screwHead(2))),
  print([0, 0, 15.4], patch([0, 0], [25, 13], VOID, 1.5)),
  warp(
    slab(
      [0, 0, 0],
      [23.4, 11.4, 3],
      BLACK,
      1.5,
      words(6, 0, '入', 6, { fill: LIGHT_INK }),
      words(-6, 0, '切', 6, { fill: LIGHT_INK }),
    ),
    ([x, y, z]) => [x, y, 15.4 + z * (1 + x / 16)],
  ),
);

export const casedSwitches = { pic_switch_weatherproof: weatherproof, pic_cord_switch: cordSwitch };
