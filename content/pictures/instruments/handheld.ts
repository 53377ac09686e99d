import { INK, PAPER, path, place, polar } from '../../../src/modules/drawing';
import type { Point } from '../../../src/modules/drawing';
import { steps } from '../solids';
import {
  arcRound,
  bar,
  disc,
  domed,
  eased,
  facet,
  groove,
  moulded,
  oblong,
  plate,
  recess,
  rivet,
  scribed,
  studio,
  tube,
  xy,
} from '../toolParts';
import { crocodileClip, display, knob, legend } from './parts';

export const clampMeter = studio(
  place(
    [162, 130],
    [
      moulded(eased('-30,-44 -58,-26 -56,6 -30,22', 8), 'slate', 3, 3),
      moulded(`${disc(0, -88, 55)} ${disc(0, -88, 34)}`, 'blued', 4, 5),
      groove('M0,-143 L0,-122', 'black', 1.8),
      moulded(
        'M-44,-52 Q0,-34 44,-52 L40,-20 L40,132 Q40,144 28,144 L-28,144 Q-40,144 -40,132 L-40,-20Z',
        'slate',
        4,
        5,
      ),
      recess(oblong(-34, -26, 68, 162, 7), 'black', 1.5, 0),
      place([0, -4], display([0, 0], 72, '0.00', 'A'), { scale: 0.84 }),
      ['OFF', '20mA', '200mA', '20A', '200A'].map((range, at) =>
        legend([at % 4 ? -18 : -8, 30 + at * 14], range, 6.4),
      ),
      knob([14, 58], 18, -115),
      ['HOLD', 'FILTER'].map((button, at) => [
        moulded(oblong(-27 + at * 31, 114, 23, 12, 5), at ? 'slate' : 'yellow', 2, 1.5),
        legend([-15.5 + at * 31, 107], button, 6),
      ]),
    ],
    { turn: 44 },
  ),
);

const PHASES = [
  { mark: 'R', finish: 'red' },
  { mark: 'S', finish: 'white' },
  { mark: 'T', finish: 'blue' },
] as const;

export const phaseTester = studio(
  PHASES.map(({ finish }, at) => {
    const clip: Point = [286 - at * 42, 170 + at * 4];
    return [
      tube(
        `M${62 + at * 24},84 C${56 + at * 28},${at * 22 - 14} ${300 - at * 52},${at * 24 - 20} ${xy(clip)}`,
        finish,
        4.4,
      ),
      place(clip, crocodileClip(finish), { turn: 92, scale: 1.4 }),
    ];
  }),
  moulded(
    'M36,78 L136,78 Q150,80 152,96 Q160,168 152,242 Q150,258 136,258 L36,258 Q22,258 20,242 Q12,168 20,96 Q22,80 36,78Z',
    'blued',
    6,
    5,
  ),
  PHASES.map(({ mark }, at) => legend([62 + at * 24, 97], mark, 12)),
  place(
    [86, 174],
    [
      moulded(disc(0, 0, 55), 'slate', 4, 3),
      recess(disc(0, 0, 44), 'black', 4, 0),
      plate(disc(0, 0, 38), 'steel', 0),
      scribed(arcRound([0, 0], 25, -140, 70), 'red', 0, 6),
      place(polar([0, 0], 25, 70), facet('M-1,-10 L17,2 L-1,10Z', 'red'), { turn: 76 }),
      rivet(0, 0, 5, 'brass'),
      path('M-40,-10 A41 41 0 0 1 12,-39Z', { fill: PAPER, opacity: 0.25 }),
    ],
  ),
);

const neonPen = [
  bar(-146, -118, 1.8, 'chrome', 2.4),
  bar(-120, -76, 5, 'black', 11),
  bar(-76, 132, 11, 'black'),
  recess(oblong(-48, -5, 36, 10, 5), 'orange', 2, 0.3),
  bar(132, 143, 10, 'chrome', 8),
  tube('M132,-10 Q132,-17 124,-17 L62,-15 L56,-12', 'chrome', 4),
];

const buzzerPen = [
  moulded(oblong(-146, -6, 28, 12, 4), 'blued', 2.5, 2),
  moulded(
    'M-126,-10 L-104,-12 Q-92,-22 -70,-22 L130,-23 Q143,-23 143,-10 L143,10 Q143,23 130,23 L-70,22 Q-92,22 -104,12 L-126,10Z',
    'yellow',
    6,
    4,
  ),
  domed(oblong(-70, -9, 22, 18, 5), 'red'),
  steps(0, 300, 6).map(angle => facet(disc(...polar([-28, 0], 6, angle), 1.6), 'black')),
  moulded(disc(8, 0, 13), 'blued', 3, 1.5),
  moulded(oblong(38, -12, 102, 24, 6), 'slate', 2.5, 3),
  legend([89, 0], 'AC 80～600V', 11),
];

export const voltageDetector = studio(
  place([156, 92], neonPen, { turn: -20 }),
  place([160, 180], buzzerPen, { turn: -20 }),
);

export const luxMeter = studio(
  tube(
    'M92,240 C92,282 170,272 186,240 C200,210 160,206 172,236 C186,272 244,262 244,190',
    'black',
    4.4,
  ),
  moulded(oblong(24, 22, 136, 220, 16), 'grey', 5, 5),
  recess(oblong(33, 34, 118, 78, 8), 'blued', 1.5, 0),
  place([92, 73], display([0, 0], 68, '520', 'lx'), { scale: 1.6 }),
  ['OFF', '200', '2000', '20000'].map((range, at) =>
    legend(polar([90, 196], 44, at * 40 - 66), range, 8, INK),
  ),
  knob([90, 196], 27, 14),
  moulded(oblong(38, 121, 38, 15, 6), 'blue', 2, 1.5),
  legend([57, 128.5], 'HOLD'),
  moulded(
    'M194,92 C194,26 294,26 294,92 C294,124 272,134 270,180 Q268,196 244,196 Q220,196 218,180 C216,134 194,124 194,92Z',
    'blued',
    5,
    5,
  ),
  recess(disc(244, 91, 39), 'black'),
  domed(disc(244, 90, 33), 'white'),
);
