import { circle, path, place } from '../../../src/modules/drawing';
import {
  BLACK,
  boss,
  BRASS,
  dome,
  fixingHole,
  frontPortrait,
  GREY,
  IVORY,
  knob,
  LIGHT_INK,
  MILKY,
  numerals,
  PALE_GREY,
  patch,
  RED,
  rule,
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
  matte,
  move,
  portrait,
  print,
  screwHead,
  steps,
  tipped,
  translucent,
  turn,
} from '../solids';

const DIAL_BLUE = matte(['#174C92', '#3F8BDB', '#A5CEF7']);

const timeSwitch = frontPortrait(
  slab(
    [0, 8, 0],
    [74, 102, 26],
    PALE_GREY,
    4,
    fixingHole(0, -45, 2.6),
    words(24, -45, '入 自動 切', 3.8),
    patch([24, -39], [15, 4], VOID),
    words(-17, 41, '電源', 5),
    words(17, 41, '負荷', 5),
    ['S1', 'S2', 'L2', 'L1'].map((name, at) => words((at - 1.5) * 17, 47, name, 4.4)),
  ),
  slab([24, 47, 26], [4.5, 3.4, 2.5], RED, 0.5),
  boss([0, 9, 26], 34.5, 1, BLACK),
  boss(
    [0, 9, 27],
    32,
    4,
    DIAL_BLUE,
    ticks({ radius: 27, length: 3.6, span: [0, 356.25], count: 96, ink: LIGHT_INK }),
    numerals(21.5, [30, 360], steps(2, 24, 12), { size: 5.6, fill: LIGHT_INK }),
  ),
  knob(
    [0, 9, 31],
    13,
    5,
    DIAL_BLUE,
    path('M-6 4A7 7 0 1 1 6 4l-.4 -3m.4 3l3 -1', {
      fill: 'none',
      stroke: LIGHT_INK,
      strokeWidth: 0.8,
    }),
  ),
  [RED, WHITE].map((finish, at) =>
    move([0, 9, 31], turn('z', 75 - at * 180, slab([0, 31, 0], [3.2, 10, 4], finish))),
  ),
  terminalRow([0, -51, 0], {
    count: 4,
    pitch: 18.4,
    gap: 3,
    bay: [16, 14, 20],
    finish: PALE_GREY,
    screws: [BRASS, BRASS, BRASS, BRASS],
  }),
);

const timer = portrait(
  { yaw: -24, pitch: 16 },
  tipped(
    slab([0, 0, -56], [44, 44, 56], GREY, 2),
    slab(
      [0, 0, 0],
      [48, 48, 7],
      IVORY,
      2.5,
      place(
        [0, 1],
        [
          circle(0, 0, 20.5, { fill: '#FFFFFF', stroke: '#B9B29B', strokeWidth: 0.4 }),
          ticks({ radius: 12.6, length: 1.8, span: [-135, 135], count: 31 }),
          numerals(17.3, [-135, 135], steps(0, 60, 7), { size: 3.6 }),
          words(0, 17, 'sec', 4.2),
        ],
      ),
      words(-13.5, -21, 'ON', 2.4),
      words(13.5, -21, 'UP', 2.4),
    ),
    dome([-19.5, 20.5, 7], 1.7, 1.4, gloss('green')),
    dome([19.5, 20.5, 7], 1.7, 1.4, RED),
    knob([0, -1, 7], 11, 4, MILKY, rule([0, 0], [-6.6, -6.6], 1, '#D22B22')),
  ),
);

const REGISTER = [...'03786'].map((digit, at) => [
  patch([(at - 2) * 13, -22], [11.5, 17], at === 4 ? '#B3261E' : VOID),
  words((at - 2) * 13, -22, digit, 12, { fill: LIGHT_INK }),
]);

const wattHourMeter = frontPortrait(
  slab([0, 70, 0], [22, 26, 2], ZINC, 9, fixingHole(0, -5, 3)),
  slab([0, 6, 0], [116, 116, 24], BLACK, 24),
  slab([0, 6, 24], [70, 70, 26], GREY, 4),
  slab(
    [0, 6, 50],
    [88, 88, 1.5],
    WHITE,
    14,
    REGISTER,
    words(0, -4, 'kWh', 12),
    patch([0, 11], [62, 7], VOID, 2),
    patch([0, 11], [56, 2.4], '#D7DDE2'),
    patch([8, 11], [7, 2.4], '#B3261E', 0),
    smallPrint([0, 24], ['単相3線式', '100V 30A'], 7.5),
  ),
  translucent(0.22, slab([0, 6, 24], [108, 108, 36], MILKY, 22)),
  print(
    [0, 6, 60],
    path('M-44 10V-28Q-44 -44 -28 -44H0', {
      fill: 'none',
      stroke: '#FFFFFFC0',
      strokeWidth: 2.4,
      strokeLinecap: 'round',
    }),
  ),
  slab([0, -72, 0], [100, 42, 30], GREY, 5),
  [-30, 30].map(x => move([x, -72, 30], screwHead(4.5, BRASS))),
);

export const dialledGear = {
  pic_time_switch: timeSwitch,
  pic_timer: timer,
  pic_watt_hour_meter: wattHourMeter,
};
