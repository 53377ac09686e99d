import { circle, place } from '../../../src/modules/drawing';
import {
  BEIGE,
  BLACK,
  boss,
  fixingHole,
  frontPortrait,
  LIGHT_INK,
  numerals,
  onFrame,
  patch,
  RED,
  SHINY_BLACK,
  slab,
  smallPrint,
  terminalRow,
  VOID,
  WHITE,
  withDetails,
  words,
} from '../deviceParts';
import { gloss, metal, move, STEEL, sweep } from '../solids';
import type { Finish, Solid } from '../solids';

const PITCH = 11;

const row = (y: number, count: number, floor: number) =>
  terminalRow([0, y, 0], { count, pitch: PITCH, bay: [11, floor, floor + 6], finish: BLACK });

const terminalNames = (y: number, names: string[]) =>
  names.map((name, at) => words((at - (names.length - 1) / 2) * PITCH, y, name, 2.5));

const CONTACTOR: Solid = [
  slab([0, 4, 0], [46, 62, 5], BLACK, 2, fixingHole(-18, -26, 2), fixingHole(18, -26, 2)),
  row(30, 2, 14),
  row(19.5, 4, 28),
  slab([0, 0, 0], [45.6, 28, 30], BLACK),
  slab(
    [0, 0, 30],
    [45.6, 28, 9],
    WHITE,
    1.4,
    terminalNames(-11.6, ['1/L1', '3/L2', '5/L3', '13']),
    terminalNames(11.6, ['2/T1', '4/T2', '6/T3', '14']),
    patch([-16.4, 0], [10, 15], '#B9D96A'),
    smallPrint([-16.4, -3.6], ['AC-3', '220V', '2.2kW'], 2.6),
    patch([16.4, 0], [10, 15], '#F3B443'),
    smallPrint([16.4, -3.6], ['コイル', 'AC', '200V'], 2.6),
    patch([0, 0], [20, 17], VOID, 1.5),
  ),
  slab([0, 0, 39], [17, 14, 1.5], BLACK),
  [-3.8, 3.8].map(x => slab([x, 0, 40.5], [5.6, 8.5, 3], SHINY_BLACK)),
  row(-19.5, 4, 28),
];

const CROSS_SLOT = [patch([0, 0], [5.4, 1], '#7A3205', 0), patch([0, 0], [1, 5.4], '#7A3205', 0)];

const THERMAL_RELAY: Solid = [
  [-1.5, -0.5, 0.5].map(at =>
    sweep(
      [
        [at * PITCH, 22, 27],
        [at * PITCH, 10, 27],
      ],
      1.2,
      metal('copper'),
    ),
  ),
  slab([0, 0, 0], [45.6, 22, 32], BLACK),
  slab(
    [0, 0, 32],
    [45, 21, 4],
    WHITE,
    1.4,
    place([-11, 1.5], numerals(8.6, [-70, 70], [7, 9, 11], { size: 3.4 })),
    words(-1.5, 7, 'A', 3.4),
    words(14.5, -7, 'RESET', 2.9),
    words(3.8, -7, 'TEST', 2.3),
  ),
  boss([-11, -1.5, 36], 5.6, 2, gloss('orange'), CROSS_SLOT, circle(0, -3.9, 0.6, { fill: VOID })),
  slab([4, -0.5, 36], [3.4, 6, 1], RED, 0.6),
  slab([14.5, -1.5, 36], [7.5, 7.5, 5], gloss('blue'), 1.5),
  row(-16.5, 4, 24),
  row(-27.5, 3, 12),
];

export const MAGNETIC_STARTER: Solid = [CONTACTOR, move([0, -42, 0], THERMAL_RELAY)];

const pushButton = (text: string, finish: Finish, ink: string): Solid => [
  slab([0, 0, 0], [22, 22, 1.4], STEEL, 2.5),
  slab(
    [0, 0, 1.4],
    [18.6, 18.6, 3],
    finish,
    1.5,
    circle(0, 0, 7.6, { fill: LIGHT_INK }),
    words(0, 0, text, 5.8, { fill: ink }),
  ),
];

const BUTTONS = [
  { y: 13, part: pushButton('ON', BLACK, VOID) },
  { y: -13, part: pushButton('OFF', RED, '#C4211A') },
];

export const starterGear = {
  pic_magnetic_starter: frontPortrait(MAGNETIC_STARTER),
  pic_magnetic_contactor: frontPortrait(CONTACTOR),
  pic_thermal_relay: frontPortrait(THERMAL_RELAY),
  pic_starter_push_button: withDetails(
    onFrame(
      3,
      BUTTONS.map(({ y, part }) => move([0, y, 0], part)),
      BEIGE,
    ),
    BUTTONS,
    BEIGE,
  ),
};
