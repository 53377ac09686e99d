import { join, place, polar } from '../../../src/modules/drawing';
import type { Point } from '../../../src/modules/drawing';
import { steps } from '../solids';
import {
  arcRound,
  bar,
  disc,
  eased,
  hexBolt,
  moulded,
  oblong,
  plate,
  rivet,
  scribed,
  studio,
  teeth,
  threadedBar,
  tube,
  xy,
} from '../toolParts';
import type { Finish, Outline } from '../toolParts';

const rope = (d: Outline, finish: Finish, width: number) =>
  tube(d, finish, width) +
  scribed(d, finish, -1, width * 0.8, {
    strokeDasharray: '1.2 2.6',
    strokeLinecap: 'butt',
    opacity: 0.7,
  });

const COIL: Point = [176, 142];

export const fishTape = studio(
  steps(100, 114, 5).map((radius, at) =>
    rope(arcRound([COIL[0] - (at % 2) * 3, COIL[1]], radius, 220, 345), 'blued', 4.6),
  ),
  rope(`M${xy(polar(COIL, 113, 345))} Q104,32 68,50`, 'blued', 4.6),
  place(
    [68, 50],
    [
      threadedBar(8, 36, 2.8, 'steel', 2),
      bar(-2, 10, 3.4, 'brass'),
      bar(36, 46, 3.4, 'brass'),
      tube(disc(53, 0, 7.5, 4.5), 'iron', 2.4),
    ],
    { turn: 148 },
  ),
  tube(arcRound(COIL, 107, -12, 217), 'yellow', 22),
  [-16, 221].map(angle =>
    place(polar(COIL, 107, angle), moulded(oblong(-5, -13.5, 10, 27, 3), 'yellow', 2.5), {
      turn: angle,
    }),
  ),
);

const RATCHET = `M${steps(0, 340, 18)
  .flatMap(angle => [polar([0, 0], 24, angle), polar([0, 0], 30, angle + 2)])
  .map(xy)
  .join(' L')}Z`;

const winch = join(
  tube(
    'M-62,0 L-78,0 C-86,0 -88,-15 -101,-15 C-120,-15 -121,15 -101,16 Q-92,16 -89,11',
    'steel',
    7,
  ),
  bar(-72, -58, 7, 'iron'),
  place(
    [0, 0],
    [
      plate(eased('-12,-11 50,-9 128,-6 128,6 50,9 -12,11', 6), 'steel'),
      moulded(oblong(92, -9, 68, 18, 7), 'red'),
      plate(eased('26,-3 46,-7 52,0 46,6', 2), 'blued'),
      rivet(45, 0, 3),
    ],
    { turn: -21 },
  ),
  plate(RATCHET, 'darkSteel', 6),
  [18, 14].map(radius => rope(disc(0, 0, radius), 'steel', 3.6)),
  rope('M0,18 L80,8', 'steel', 3.6),
  plate(eased('-62,-8 -20,-10 14,-10 70,2 70,15 14,10 -20,10 -62,8', 6), 'steel', 3),
  plate(eased('-48,-6 -42,-18 -24,-17 -36,-9 -40,0', 3), 'blued'),
  [rivet(-44, -2, 3.4), rivet(62, 8, 3.4), hexBolt(0, 0, 8)],
);

/** Pulling its eye swings the links, which close the jaws on the wire. */
const wireGrip = join(
  plate(
    `${eased('-6,-30 62,-12 70,-20 96,-18 98,8 70,10 60,0 -8,-18', 8)} ${disc(82, -5, 7.5)}`,
    'steel',
    3,
  ),
  plate(eased('-66,-4 -20,-8 30,-2 40,-20 54,-16 46,14 -6,18 -14,36 -66,36', 7), 'iron', 4),
  plate(oblong(-69, 14, 58, 12), 'black', 0),
  plate(`M-70,34 L-70,26 ${teeth([-70, 26], [-10, 26], 14, 2)} L-10,34Z`, 'steel', 4),
  plate(`M-12,15 ${teeth([-12, 15], [-68, 15], 13, 2)} L-64,6 L-40,0 L-16,6Z`, 'steel', 1),
  plate(eased('-50,2 -10,-36 6,-26 -14,4 -40,14', 8), 'steel', 2.5),
  [rivet(-39, 4, 4.2), rivet(-20, -3, 4.2), rivet(-5, -25, 4.2)],
);

export const wireTensioner = studio(
  rope('M208,106 C290,96 318,150 280,184 Q256,204 214,203', 'steel', 3.8),
  place([132, 98], winch),
  place([100, 208], wireGrip, { scale: 1.08 }),
  rope('M218,203 Q200,194 190,202 Q200,212 218,203', 'steel', 3.4),
  place([222, 203], bar(-6, 10, 4.6, 'steel'), { turn: -3 }),
);
