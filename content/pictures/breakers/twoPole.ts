import { picture } from '../../../src/modules/drawing';
import {
  BLACK,
  boss,
  fixingHole,
  frontView,
  LIGHT_INK,
  PALE_GREY,
  patch,
  SHINY_BLACK,
  slab,
  smallPrint,
  terminalRow,
  VOID,
  words,
} from '../deviceParts';
import { print } from '../solids';
import type { Solid } from '../solids';
import { current, heading, innerCircuit, ratingLabel, SENSITIVITY } from './ratings';

const FACE = 27;
const light = { fill: LIGHT_INK };

const terminals = (y: number): Solid => [
  terminalRow([0, y, 0], { count: 2, pitch: 19, gap: 8, bay: [13, 15, 20], finish: BLACK }),
  print([0, y, 20], fixingHole(0, 0, 2)),
];

const POLARITY = [-18.4, 18.4].map(y => [
  words(-10.5, y, 'L', 5.6, light),
  words(10.5, y, 'N', 5.6, light),
]);

const LEAKAGE_LABELS = [
  [-11, 11].map(x => patch([x, 0], [9, 27], '#6A352D')),
  smallPrint([11, -8], ['20A', '感度', '30mA', '高速形'], 2.6, LIGHT_INK),
  smallPrint([-11, -9.5], [...'月1回テスト'], 2.8, LIGHT_INK),
];

function twoPole(elements: 1 | 2, sensesLeakage: boolean) {
  const volts = elements === 1 ? ['100V'] : ['100/', '200V'];
  const body = [
    terminals(29),
    slab([0, 0, 0], [33.2, 46, FACE - 2], BLACK, 1.8, elements === 1 && POLARITY),
    slab(
      [0, 0, FACE - 2],
      [33, 30, 2],
      BLACK,
      1.6,
      sensesLeakage ? LEAKAGE_LABELS : smallPrint([11, -8], volts, 2.9, LIGHT_INK),
    ),
    slab(
      [0, 0, FACE],
      [11.5, 23, 1.5],
      BLACK,
      1.5,
      patch([0, 0], [8.6, 20], VOID),
      words(0, -5.5, '切', 6, light),
    ),
    slab([0, -5.5, FACE + 1.5], [7.6, 6.5, 8], SHINY_BLACK, 1.5, words(0, 0, '20', 3.6, light)),
    sensesLeakage ? boss([0, -19, FACE - 2], 3.3, 2.5, PALE_GREY, words(0, 0, 'T', 4.4)) : [],
    terminals(-29.5),
  ];
  return picture(
    frontView(body, { x: 10, y: 12, width: 140, height: 254 }),
    ratingLabel(148, [
      heading(`2P${elements}E`, 25),
      current(20),
      heading(volts.join('')),
      ...(sensesLeakage ? [SENSITIVITY] : []),
      innerCircuit(elements, sensesLeakage),
    ]),
  );
}

export const twoPoleBreakers = {
  pic_mccb_2p1e: twoPole(1, false),
  pic_mccb_2p2e: twoPole(2, false),
  pic_elcb_2p1e: twoPole(1, true),
  pic_elcb_2p: twoPole(2, true),
};
