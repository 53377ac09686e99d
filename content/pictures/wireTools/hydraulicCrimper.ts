import { join, place } from '../../../src/modules/drawing';
import { steps } from '../solids';
import {
  bar,
  besideLens,
  eased,
  groove,
  hexBolt,
  magnified,
  moulded,
  oblong,
  plate,
  rings,
  rivet,
  screw,
  studio,
  turned,
} from '../toolParts';

const ribbedGrip = join(
  turned(
    'M-160,-8 C-140,-12 -118,-12 -98,-8 L-98,8 C-118,12 -140,12 -160,8 Q-163,0 -160,-8Z',
    'black',
  ),
  steps(-6, 6, 4).map(y => groove(`M-154,${y * 0.9} Q-129,${y * 1.5} -103,${y * 0.9}`, 'black')),
  bar(-99, -95, 12, 'black'),
);

/** The female die is a wheel with a nest of a different size on each of its four sides. */
const DIE_WHEEL =
  'M-18,-8 Q-14,-17 -5,-19 C-6,-9 6,-9 5,-19 Q17,-16 19,-4 C11,-5 11,5 19,4 Q17,15 6.5,18.5 C7,6 -7,6 -6.5,18.5 Q-15,15 -18,8 C-4,9 -4,-9 -18,-8Z';

const hydraulicHead = join(
  bar(88, 103, 7, 'chrome'),
  plate(eased('102,-5 114,-2 114,2 102,5', 2), 'steel', 1),
  plate(
    `M76,-21 L100,-28 L134,-28 C170,-27 170,27 134,28 L100,28 L76,21Z M94,-11 L112,-12 C124,-30 157,-24 157,0 C157,24 124,30 112,12 L94,11Z`,
    'blued',
    3,
  ),
  place([136, 0], [plate(DIE_WHEEL, 'iron', 1.5), screw(0, 0, 4, 'darkSteel')]),
  [-20, 20].map(y => hexBolt(104, y, 6.5, 'darkSteel')),
);

export const hydraulicCrimper = studio(
  besideLens(
    place(
      [9, 16],
      [
        ribbedGrip,
        bar(-95, -20, 6.5, 'darkSteel'),
        bar(-28, -12, 9, 'darkSteel'),
        place(
          [56, -27],
          place(
            [-56, 0],
            [
              ribbedGrip,
              bar(-95, 10, 6, 'darkSteel'),
              plate(eased('-8,-6.5 62,-7 66,14 50,14 34,7 -8,6.5', 4), 'blued'),
              rivet(55, 0, 3),
              rivet(43, 2, 2.5),
            ],
          ),
          { turn: 8 },
        ),
        turned(oblong(-14, -19, 80, 38, 9), 'blued'),
        bar(58, 80, 21, 'blued'),
        rings([64, 74], 21, 'blued'),
        plate(oblong(32, -7, 16, 14), 'darkSteel'),
        moulded('M34,-3.5 L12,-4 C-2,-12 -2,12 12,4 L34,3.5Z', 'iron', 2, 2),
        hydraulicHead,
      ],
    ),
    0.87,
  ),
  magnified(hydraulicHead, { spot: [233, 76], focus: [124, 0], scale: 1.5, turn: -90 }),
);
