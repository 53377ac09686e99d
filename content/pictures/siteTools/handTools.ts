import { label, PAPER, place } from '../../../src/modules/drawing';
import { steps } from '../solids';
import {
  bar,
  diagonally,
  disc,
  domed,
  eased,
  facet,
  knurledBar,
  moulded,
  oblong,
  plate,
  recess,
  rings,
  rivet,
  screw,
  scribed,
  studio,
  tube,
  wooden,
} from '../toolParts';

export const hammer = studio(
  diagonally(
    [
      wooden(
        'M-160,-12 C-100,-17 -20,-8 60,-8 L142,-9 L142,9 L60,8 C-20,8 -100,17 -160,12 Q-169,0 -160,-12Z',
      ),
      place(
        [120, 0],
        [
          bar(-52, -47, 15, 'steel', 19),
          bar(-47, -28, 19, 'darkSteel'),
          bar(-28, 32, 13, 'blued', 10),
          domed('M30,-11 C36,-22 58,-17 58,0 C58,17 36,22 30,11Z', 'steel'),
          moulded(oblong(-21, -19, 42, 38, 11), 'blued', 5),
        ],
        { turn: -90 },
      ),
    ],
    0.98,
    [150, 146],
  ),
);

const DRILL_BODY =
  'M-118,-28 Q-116,-40 -100,-40 L10,-38 L10,26 L-40,28 Q-54,30 -56,46 L-68,116 Q-70,126 -82,126 L-108,124 Q-120,122 -117,108 L-102,40 Q-102,28 -114,22 Q-122,0 -118,-28Z';

export const electricDrill = studio(
  place(
    [134, 88],
    [
      tube('M-96,146 C-100,186 -40,180 10,166 S90,160 110,166', 'black', 6),
      place(
        [110, 166],
        [
          [-4.5, 4.5].map(y => plate(oblong(24, y - 1.2, 20, 2.6, 1), 'brass', 1)),
          moulded(eased('-2,-4 12,-10 28,-10 28,10 12,10 -2,4', 4), 'black', 3),
        ],
        { turn: 10 },
      ),
      place([-93, 122], [bar(0, 28, 8, 'black', 5), rings([8, 14, 20], 6.5, 'black')], {
        turn: 96,
      }),
      place(
        [0, -6],
        [
          bar(44, 64, 17, 'iron'),
          knurledBar(64, 88, 18, 'darkSteel'),
          bar(88, 106, 15, 'chrome', 12),
          facet(disc(96, -1, 2.4, 3), 'black'),
          bar(106, 116, 7, 'blued', 4),
          bar(116, 168, 3.4, 'iron'),
          bar(168, 172, 3.4, 'iron', 0.3),
          steps(128, 160, 5).map(x => scribed(`M${x},-2.6 L${x + 6},2.6`, 'black', 0, 2)),
        ],
      ),
      moulded('M-58,30 L-36,28 Q-44,44 -38,60 L-62,62Z', 'black', 3),
      moulded('M8,-38 Q36,-38 48,-24 L48,12 Q36,26 8,26Z', 'steel', 7),
      moulded(DRILL_BODY, 'teal', 9, 2),
      moulded('M-102,42 Q-88,44 -88,60 L-98,114 Q-108,122 -116,108Z', 'black', 3),
      steps(-24, 8, 5).map(y => recess(oblong(-106, y, 26, 3.6), 'black')),
      steps(-14, 0, 3).map(x => recess(oblong(x, -24, 3.4, 36), 'black')),
      plate(oblong(-68, -18, 44, 22), 'blued', 0),
      label(-46, -7, '100V', { size: 11, bold: true, fill: PAPER }),
      [
        screw(-78, 110, 3),
        screw(-70, 18, 3),
        screw(20, -26, 3),
        screw(20, 15, 3),
        rivet(-72, 44, 4.5, 'red'),
      ],
    ],
    { turn: -4, scale: 0.98 },
  ),
);
