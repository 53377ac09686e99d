import { picture } from '../../../src/modules/drawing';
import {
  boss,
  DARK_INK,
  fixingHole,
  frontView,
  GREY,
  LIGHT_INK,
  PALE_GREY,
  patch,
  RED,
  rule,
  SHINY_BLACK,
  slab,
  smallPrint,
  terminalRow,
  VOID,
  WHITE,
  words,
} from '../deviceParts';
import { arc, curve, gloss, move, print, screwHead, sweep } from '../solids';
import type { Finish, Solid, Vector } from '../solids';
import { current, entry, heading, ratingLabel, SENSITIVITY } from './ratings';
import type { Row } from './ratings';

const SHOULDER = 32;
const FACE = 37;
const light = { fill: LIGHT_INK };

const terminals = (y: number): Solid => [
  terminalRow([0, y, 0], { count: 3, pitch: 27, gap: 9, bay: [17, 22, 29], finish: GREY }),
  print([0, y, 29], fixingHole(-13.5, 0, 2.3), fixingHole(13.5, 0, 2.3)),
];

/** The button that pops out on a trip, and the test button below it. */
const testButtons = (indication: string, finish: Finish): Solid => [
  print([23, 0, FACE], words(0, -21.5, indication, 4.6), words(0, -4, 'テスト', 4.6)),
  boss([23, 13.5, FACE], 4.4, 2.5, finish),
  boss([23, -4, FACE], 4.4, 2.5, PALE_GREY),
];

const LEAKAGE_BUTTONS = testButtons('漏電表示', gloss('yellow'));

const ratingsOnFace = (...lines: string[]) => print([23, 20, FACE], smallPrint([0, 0], lines, 4.2));

const SENSING_LEAD = sweep(
  [
    ...curve(
      [
        [-13.5, -48, 14],
        [-13.5, -60, 12],
        [-12, -76, 6],
        [6, -76, 4],
      ],
      10,
    ).slice(0, -1),
    ...arc(1, -90, 660, 64).map(([x, y], at): Vector => [
      6 + x * 14 + at / 9,
      -65 + y * 11,
      4 + at / 12,
    ]),
  ],
  1.2,
  WHITE,
);

const NEUTRAL_LOSS: Solid = [
  [30, -29.5].map(y =>
    print([0, y, SHOULDER], patch([0, 0], [12, 6], DARK_INK), words(0, 0, 'N', 5.6, light)),
  ),
  SENSING_LEAD,
];

function threePole(amps: number, poles: string, rows: Row[], ...fitted: Solid[]) {
  const body = [
    terminals(41),
    slab([0, 0, 0], [75.4, 66, SHOULDER], GREY, 1.5),
    [-13.5, 13.5].map(x => [30, -29.5].map(y => move([x, y, SHOULDER], screwHead(2.3)))),
    slab(
      [0, 0, SHOULDER],
      [75, 51, FACE - SHOULDER],
      GREY,
      2.4,
      patch([-23, 3], [25, 34], LIGHT_INK),
      smallPrint([-23, -9.5], [poles], 4.4),
      words(-23, 1.5, `${amps}A`, 9),
      [-5.5, 8.5].map(y => rule([-35.5, y], [-10.5, y])),
      smallPrint([-23, 14], ['50/60Hz'], 4),
      patch([0, -5], [15, 28], VOID, 1),
      patch([0, -12.5], [12.4, 10.5], '#2FA874'),
      words(0, -12.5, 'OFF', 4.8, light),
      smallPrint([15, 19], ['トリップ'], 3.8),
    ),
    slab([0, -2.5, FACE], [13, 9.5, 11], SHINY_BLACK, 2, words(0, 0, String(amps), 5.4, light)),
    boss([28, -19, FACE], 2.5, 1, RED),
    terminals(-41.5),
    fitted,
  ];
  return picture(
    frontView(body, { x: 8, y: 9, width: 182, height: 260 }),
    ratingLabel(112, [heading(poles), current(amps), ...rows]),
  );
}

const BREAKING = entry('定格遮断電流', '5kA');
const THREE_WIRE = [heading('1φ3W'), entry('単3中性線', '欠相保護付', 20)];

export const threePoleBreakers = {
  pic_mccb_3p: threePole(
    50,
    '3P3E',
    [heading('220V'), BREAKING],
    ratingsOnFace('AC220V', 'Icu 5kA'),
  ),
  pic_motor_breaker: threePole(
    16,
    '3P3E',
    [heading('200V'), entry('適用容量', '3.7kW')],
    ratingsOnFace('AC200V', '3.7kW', '相当'),
  ),
  pic_elcb_3p: threePole(50, '3P3E', [heading('200V'), SENSITIVITY], LEAKAGE_BUTTONS),
  pic_elcb_3p_neutral_loss: threePole(
    50,
    '3P2E',
    [...THREE_WIRE, SENSITIVITY],
    LEAKAGE_BUTTONS,
    NEUTRAL_LOSS,
  ),
  pic_mccb_3p_neutral_loss: threePole(
    50,
    '3P2E',
    [...THREE_WIRE, BREAKING],
    testButtons('過電圧表示', WHITE),
    NEUTRAL_LOSS,
  ),
};
