import { join, place } from '../../../src/modules/drawing';
import { steps } from '../solids';
import {
  bar,
  diagonally,
  disc,
  domed,
  eased,
  facet,
  hexBolt,
  knurledBar,
  moulded,
  oblong,
  plate,
  recess,
  rivet,
  scribed,
  studio,
  teeth,
  threadedBar,
} from '../toolParts';

const YOKE =
  'M-76,62 L-76,-30 Q-76,-70 -36,-72 L-18,-73 L-16,-79 L16,-79 L18,-73 L36,-72 Q76,-70 76,-30 L76,62 L48,62 L48,-26 Q48,-44 30,-44 L-30,-44 Q-48,-44 -48,-26 L-48,62Z';

const vee = (y: number, dip: number) =>
  `${teeth([-30, y], [0, y + dip], 6, dip > 0 ? 3 : -3)} ${teeth([0, y + dip], [30, y], 6, dip > 0 ? 3 : -3)}`;

export const pipeVise = studio(
  place(
    [168, 138],
    [
      place([0, 0], threadedBar(-104, -6, 8.5, 'darkSteel', 4.4), { turn: 90 }),
      place(
        [0, -110],
        [bar(-88, 88, 4.6, 'darkSteel'), [-90, 90].map(x => domed(disc(x, 0, 8), 'darkSteel'))],
      ),
      place([0, -110], bar(-12, 13, 12, 'darkSteel'), { turn: -90 }),
      moulded(eased('-80,84 80,84 98,112 26,112 0,121 -26,112 -98,112', 7), 'red', 2.5, 8),
      [-72, 0, 72].map(x => recess(disc(x, x ? 104 : 110, 7, 3.4), 'black')),
      moulded(eased('-84,52 -46,52 -40,70 40,70 46,52 86,52 80,94 -78,94', 7), 'red', 4),
      plate(`M-39,80 L-39,50 ${vee(50, 19)} L39,50 L39,80Z`, 'darkSteel', 2),
      plate(`M-34,8 L-34,40 ${vee(40, -19)} L34,40 L34,8Z`, 'darkSteel', 1),
      moulded(eased('-54,-4 -16,-8 -14,-15 14,-15 16,-8 54,-4 54,20 0,15 -54,20', 4), 'red', 3, 2),
      [-24, 24].map(x => [hexBolt(x, 6, 5, 'blued'), rivet(x * 1.2, 72, 3.4, 'darkSteel')]),
      moulded(YOKE, 'red', 4.5, 3),
      [-1, 1].map(side =>
        recess(
          `M${side * 67},34 L${side * 67},-28 Q${side * 67},-62 ${side * 26},-63 L${side * 26},-54 Q${side * 57},-54 ${side * 57},-26 L${side * 57},34Z`,
          'red',
        ),
      ),
      moulded(disc(65, 58, 16), 'red', 3, 2),
      hexBolt(65, 58, 8, 'blued'),
      moulded('M-86,-2 C-80,-18 -56,-10 -62,8 L-88,80 C-98,100 -128,88 -119,66Z', 'red', 3.5, 3),
      recess('M-82,20 L-77,22 L-96,76 C-102,86 -115,80 -110,68Z', 'red'),
      rivet(-74, 2, 6, 'darkSteel'),
    ],
  ),
);

export const pipeWrench = studio(
  diagonally(
    [
      place([0, 22], threadedBar(22, 60, 9, 'darkSteel', 4.6)),
      moulded(
        'M56,12 L130,12 Q136,12 136,4 L138,-36 Q152,-38 157,-20 C164,10 160,33 132,33 L56,33Z',
        'darkSteel',
        3,
        4,
      ),
      recess(oblong(98, 19, 40, 8, 4), 'darkSteel'),
      plate(`M143,6 ${teeth([134, 6], [136, -37], 10, 3)} L145,-35Z`, 'steel', 1.5),
      moulded(
        `M-146,-15 L30,-18 C54,-19 68,-32 94,-33 L94,10 L44,11 L42,32 L32,32 Q30,12 10,11 L-146,11 C-166,11 -166,-15 -146,-15Z ${disc(-146, -2, 5.5)}`,
        'red',
        3,
        4,
      ),
      recess(eased('-132,-8 20,-10 20,3 -132,4', 6), 'red'),
      plate(`M91,-34 ${teeth([101, -34], [101, 4], 9, 3)} L91,4Z`, 'steel', 2),
      plate(eased('70,-16 88,-16 92,8 92,38 70,38', 7), 'steel', 3),
      place([0, 22], knurledBar(48, 67, 19, 'steel')),
      rivet(79, -6, 5),
    ],
    1.02,
    [152, 136],
  ),
);

const SLOT = `M66,-5 ${steps(66, 98, 5)
  .map(x => `Q${x + 4},-10 ${x + 8},-5`)
  .join(' ')} Q110,0 106,5 ${steps(98, 66, 5)
  .map(x => `Q${x + 4},10 ${x},5`)
  .join(' ')} Q62,0 66,-5Z`;

const pumpJaws = join(
  plate(
    `M-20,-30 L50,-20 Q70,-20 80,-32 L112,-62 L121,-59 ${teeth([121, -59], [109, -41], 5, 2)} Q98,-34 104,-22 L100,4 Q86,16 66,2 Q52,-6 -20,-17Z`,
    'iron',
    3,
  ),
  plate(
    `M-20,6 L40,4 Q62,0 84,-16 L114,-26 Q126,-26 124,-36 ${teeth([124, -36], [133, -55], 5, 2)} L141,-55 C156,-24 140,2 112,10 C84,22 56,22 -20,20Z`,
    'steel',
    3,
  ),
  place([88, 0], place([-86, 0], [facet(SLOT, 'blued', -0.2), scribed(SLOT, 'steel', 1, 0.6)]), {
    turn: -24,
    scale: 0.95,
  }),
  hexBolt(84, 2, 7.5),
);

export const pumpPliers = studio(
  place(
    [166, 156],
    [
      pumpJaws,
      moulded(
        'M-4,-30 C-60,-38 -110,-42 -156,-38 Q-166,-30 -156,-23 C-110,-26 -60,-21 -6,-12Z',
        'red',
        4,
        2,
      ),
      moulded('M-4,3 C-60,4 -110,4 -162,-1 Q-172,7 -163,15 C-110,22 -60,23 -4,22Z', 'red', 4, 2),
    ],
    { turn: -30, scale: 0.98 },
  ),
);
