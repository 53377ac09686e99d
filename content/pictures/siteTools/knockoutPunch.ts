import { place } from '../../../src/modules/drawing';
import {
  bar,
  disc,
  eased,
  facet,
  hexBolt,
  knurledBar,
  moulded,
  oblong,
  plate,
  recess,
  rivet,
  studio,
  threadedBar,
  tube,
  turned,
} from '../toolParts';

const spareDie = (radius: number) => [
  turned(
    `M0,${-radius} L-18,${-radius} A${radius * 0.6} ${radius} 0 0 0 -18,${radius} L0,${radius}Z`,
    'blued',
  ),
  plate(disc(0, 0, radius * 0.6, radius), 'iron', 0),
  recess(disc(0, 0, radius * 0.46, radius * 0.78), 'blued', 5, 0),
  facet(disc(-4, 0, 3.6, 6), 'black', -1),
];

export const knockoutPunch = studio(
  tube('M226,98 C316,88 326,176 250,176', 'black', 9),
  place(
    [126, 100],
    [
      [-92, 56].map(x =>
        plate(eased(`${x},8 ${x + 22},8 ${x + 28},28 ${x - 6},28`, 3), 'blued', 3),
      ),
      place([66, -30], [bar(-176, -116, 8, 'black'), bar(-116, -24, 5.5, 'chrome')], { turn: 14 }),
      place([46, -16], bar(0, 18, 4.5, 'chrome'), { turn: -90 }),
      turned(oblong(-106, -18, 146, 36, 9), 'orange'),
      bar(78, 104, 7, 'brass'),
      moulded(oblong(32, -21, 50, 42, 5), 'darkSteel', 3),
      plate(eased('32,-46 76,-36 78,-16 62,-16 60,-26 30,-32', 4), 'darkSteel'),
      [rivet(69, -28, 3.4), rivet(46, -35, 3), hexBolt(58, 2, 9, 'steel')],
    ],
  ),
  place(
    [150, 176],
    [
      threadedBar(-126, -40, 6, 'iron'),
      turned('M-112,-17 L-84,-17 Q-100,0 -84,17 L-112,17 Q-117,0 -112,-17Z', 'iron'),
      bar(-66, -36, 22, 'blued'),
      recess(oblong(-58, -7, 14, 12, 5), 'black'),
      bar(-36, -22, 15, 'chrome'),
      bar(-22, 56, 24, 'orange'),
      bar(56, 68, 24, 'darkSteel', 20),
      knurledBar(68, 90, 10, 'steel'),
      bar(90, 104, 7, 'brass'),
    ],
  ),
  [17, 21, 25, 29].map((radius, at) =>
    place([44 + at * 54 + at * at * 5, 236], spareDie(radius), { turn: -90, scale: 0.92 }),
  ),
);
