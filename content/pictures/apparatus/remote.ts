import { circle, group, path, picture, place } from '../../../src/modules/drawing';
import {
  BLACK,
  DARK_INK,
  frontPortrait,
  frontView,
  LIGHT_INK,
  patch,
  slab,
  smallPrint,
  terminalRow,
  VOID,
  words,
} from '../deviceParts';
import { gloss, inset, metal, STEEL } from '../solids';
import type { Finish, Solid } from '../solids';

const BLUE_SCREW = metal('blue');
const RED_SCREW = metal(['#7C1240', '#DB4C8E', '#FFC4DE']);

const pair = (y: number, floor: number, screws?: Finish[]) =>
  terminalRow([0, y, 0], {
    count: 2,
    pitch: 11.7,
    bay: [12, floor, floor + 6],
    finish: BLACK,
    screws,
  });

const CONTACT_MARK = group(
  { fill: 'none', stroke: DARK_INK, strokeWidth: 0.4 },
  circle(-3, 0, 0.7),
  circle(3, 0, 0.7),
  path('M-2.4 -.3L2.6 -2'),
);

function relay(poles: 1 | 2) {
  const mainTerminals: Solid = poles === 1 ? pair(-35, 22) : [pair(-35, 24), pair(-46.5, 16)];
  const body = [
    slab([0, 44, 0], [25, 8, 14], BLACK),
    pair(35, 24, [BLUE_SCREW, RED_SCREW]),
    slab(
      [0, 0, 0],
      [25, 58, 34],
      BLACK,
      1.5,
      patch([0, 0], [21.5, 54], '#DDE0E4', 1),
      words(-5.5, -24, 'アオ', 3.2),
      words(5.5, -24, 'アカ', 3.2),
      smallPrint([0, -18], ['操作側', 'AC24V'], 3.8),
      smallPrint([0, -6.5], ['20A 300V'], 3.3),
      patch([0, 5], [14, 15], VOID),
      words(0, 17, '主回路側', 3.8),
      (poles === 1 ? [0] : [-5, 5]).map(x => place([x, 23.6], CONTACT_MARK)),
    ),
    slab(
      [0, -4.6, 34],
      [12, 11, 2.5],
      gloss(['#A85B00', '#F7A21B', '#FFD98A']),
      1,
      words(0, 0, 'OFF', 4.2),
    ),
    mainTerminals,
  ];
  return picture(
    frontView(body, { x: 16, y: 9, width: 116, height: 260 }),
    inset(
      { x: 146, y: 84, width: 164, height: 164 },
      [114, 236],
      frontView(mainTerminals, { x: 168, y: 106, width: 120, height: 120 }),
    ),
  );
}

const transformerTerminals = (y: number, screws?: Finish[]) =>
  terminalRow([0, y, 0], { count: 2, pitch: 19, gap: 7, bay: [14, 22, 28], finish: BLACK, screws });

const transformer = frontPortrait(
  slab([0, 0, 0], [50, 95, 16], BLACK, 2),
  transformerTerminals(40),
  slab(
    [0, 0, 0],
    [50, 66, 36],
    BLACK,
    2.5,
    patch([0, 0], [44, 60], '#CBD3DE', 1),
    words(0, -23.5, '100V', 8),
    patch([0, 0], [41, 33], '#17191C'),
    smallPrint([0, -10], ['一次 AC100V', '二次 AC24V', '1.5A 36VA', '分電盤用'], 5, LIGHT_INK),
    words(0, 23.5, '24V', 9),
  ),
  transformerTerminals(-40.5, [BLUE_SCREW, STEEL]),
);

export const remoteControlGear = {
  pic_remote_relay_single: relay(1),
  pic_remote_relay_double: relay(2),
  pic_remote_transformer: transformer,
};
