import { place } from '../../../src/modules/drawing';
import { steps } from '../solids';
import {
  bar,
  diagonally,
  disc,
  domed,
  eased,
  facet,
  groove,
  moulded,
  plate,
  recess,
  rivet,
  screw,
  scribed,
  studio,
  teeth,
  threadedBar,
  toolHandle,
  tube,
  wooden,
} from '../toolParts';

export const hacksaw = studio(
  place(
    [164, 156],
    [
      plate(`M-62,-5 L128,-5 ${teeth([128, 5], [-62, 5], 56, 2.2)}Z`, 'darkSteel', 0.5),
      threadedBar(140, 166, 3, 'steel', 2.2),
      plate(
        'M-80,4 L-78,-34 Q-76,-70 -40,-70 L106,-70 Q142,-70 143,-34 L144,4 L132,4 L131,-32 Q130,-57 104,-57 L-38,-57 Q-64,-57 -66,-32 L-68,4Z',
        'steel',
        3,
      ),
      [-84, 118].map(x => bar(x, x + 30, 5.5, 'chrome')),
      [rivet(-58, 0, 2.4), rivet(123, 0, 2.4), rivet(-73, -14, 2.6), rivet(137.5, -14, 2.6)],
      moulded(
        'M151,-5 L156,-14 Q165,-19 166,-11 L159,-3 L159,3 L166,11 Q165,19 156,14 L151,5Z',
        'steel',
        1.6,
        1.5,
      ),
      place([-84, 0], toolHandle('red'), { scale: 0.8 }),
    ],
    { turn: -36, scale: 0.99 },
  ),
);

export const pipeCutter = studio(
  diagonally(
    [
      threadedBar(-122, 10, 6.5, 'iron', 4),
      place(
        [-128, 0],
        [bar(-40, 40, 5, 'darkSteel'), [-41, 41].map(x => domed(disc(x, 0, 7.5), 'darkSteel'))],
        { turn: -90 },
      ),
      bar(-138, -116, 10.5, 'darkSteel'),
      plate(disc(112, 0, 21), 'chrome', 0.5),
      groove(disc(112, 0, 14), 'steel', 0.7),
      moulded(
        'M-42,-14 L-10,-14 L-6,20 Q0,26 20,26 L84,28 C108,30 114,20 108,6 C104,-10 126,-16 136,-2 C156,30 134,60 92,58 L10,52 C-26,50 -40,34 -42,12Z',
        'red',
        4,
        5,
      ),
      recess(
        'M-22,26 Q-10,35 14,35 L88,38 Q120,40 128,18 Q134,48 90,49 L12,44 Q-16,42 -22,26Z',
        'red',
      ),
      [-13, 13].map(y => plate(disc(55, y, 12), 'steel', 3)),
      moulded(eased('6,-13 34,-14 50,-22 62,-16 54,0 62,16 54,29 6,28', 6), 'red', 3, 3),
      [rivet(54, -13, 3.6), rivet(54, 13, 3.6), rivet(115, 1, 4.6)],
    ],
    1.02,
    [158, 130],
  ),
);

export const resinPipeCutter = studio(
  diagonally(
    [
      plate(`M0,-26 L40,-26 L40,22 ${teeth([16, 22], [0, -26], 8, 3)}Z`, 'blued'),
      plate('M22,-40 L40,-62 Q46,-67 54,-64 L146,-30 L138,-12 L56,6Z', 'steel', 1.5),
      facet('M141.5,-20 L138,-12 L66,4 L66,-5Z', 'steel', 1),
      scribed('M141,-20 L66,-5', 'steel', -0.5, 0.6),
      moulded(
        'M-146,22 C-100,22 -40,22 4,14 Q26,8 34,-4 L66,-4 Q76,0 78,12 C84,36 124,36 132,8 L148,0 C156,30 128,58 92,58 C56,60 30,50 0,42 C-20,38 -34,38 -44,43 Q-54,36 -70,38 L-144,40 Q-154,31 -146,22Z',
        'red',
        5,
        4,
      ),
      moulded(
        'M-146,-40 C-90,-46 -30,-48 10,-54 C36,-58 58,-50 62,-34 Q64,-20 70,-8 L34,-4 Q26,-22 2,-24 C-50,-26 -100,-22 -144,-22 Q-154,-31 -146,-40Z',
        'red',
        5,
        4,
      ),
      [screw(40, -38, 7.5), screw(52, 14, 6.5), screw(62, 42, 6)],
      tube('M-138,32 L-143,-4 Q-141,-9 -137,-4 L-133,32', 'chrome', 2),
    ],
    0.96,
    [160, 136],
  ),
);

const SCALLOPS = steps(148, -32, 21)
  .map(x => `Q${x + 4.5},8 ${x},15`)
  .join(' ');

export const plicaKnife = studio(
  diagonally(
    [
      plate(
        `M-60,-12 L138,-12 Q160,-10 168,4 L157,15 ${SCALLOPS} L-42,15 Q-44,8 -60,8Z`,
        'steel',
        1,
      ),
      scribed('M-36,5 L163,5', 'steel', 1, 1.2),
      wooden('M-50,-14 L-156,-15 Q-168,-12 -167,4 Q-166,20 -152,19 C-130,12 -80,12 -50,14Z'),
      [-68, -104, -142].map(x => rivet(x, -0.5, 3.4, 'brass')),
    ],
    1.04,
  ),
);
