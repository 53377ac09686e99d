import { join, place } from '../../../src/modules/drawing';
import {
  bar,
  besideLens,
  disc,
  eased,
  groove,
  knurledBar,
  magnified,
  moulded,
  oblong,
  plate,
  recess,
  rivet,
  studio,
  teeth,
  threadedBar,
  tube,
} from '../toolParts';

/** The pipe lies in the curved saddle and is held down by the claw above it. */
const benderHead = join(
  moulded(
    'M112,-12 L128,-26 Q134,-30 142,-26 L170,-10 Q176,-6 175,2 L172,20 Q165,27 160,19 L161,2 Q156,-5 138,-4Z',
    'steel',
    2.6,
    2.5,
  ),
  bar(92, 126, 9.5, 'iron', 11),
  moulded(
    'M108,-10 L121,-29 Q126,-32 129,-27 C143,-14 146,6 138,22 Q134,26 128,22 L116,10Z',
    'iron',
    2.5,
    2,
  ),
  recess('M122,-26 C136,-12 138,6 131,21 L137,21 C145,6 141,-14 127,-27Z', 'steel', 2, 0.4),
  tube('M121,-27 C134,-12 136,6 129,22', 'steel', 2.6),
  rivet(106, 2, 2.4, 'darkSteel'),
);

export const pipeBender = studio(
  besideLens([bar(-168, 96, 6.5, 'iron'), benderHead], 0.88),
  magnified([bar(70, 96, 6.5, 'iron'), benderHead], {
    spot: [217, 66],
    focus: [134, -2],
    scale: 1.3,
    turn: -80,
  }),
);

const dieHalf = join(
  threadedBar(30, 44, 2.6, 'steel', 2),
  bar(43, 47, 4.6, 'steel'),
  moulded(eased('18,-17 37,-7 37,7 18,17', 4), 'red', 2),
  plate(
    `M5,-19 L24,-19 L24,19 L5,19 ${teeth([5, 12], [10, 5], 3, 1.6)} L14,4 L14,-4 ${teeth([10, -5], [5, -12], 3, 1.6)}Z`,
    'iron',
    1.5,
  ),
  moulded(disc(23, 0, 6.5), 'red', 1.6, 1),
  rivet(23, 0, 2.8),
);

const dieHead = join(
  moulded(
    `M72,-10 L98,-12 Q106,-13 111,-21 C130,-46 166,-30 166,0 C166,30 130,46 111,21 Q106,13 98,12 L72,10Z ${disc(134, 0, 14)}`,
    'red',
    3,
    3,
  ),
  groove(disc(134, 0, 25), 'red'),
  recess(oblong(84, -6, 16, 12), 'black'),
  knurledBar(89, 96, 5.5, 'steel'),
  [62, 242].map(turn => place([134, 0], dieHalf, { turn })),
);

export const threader = studio(
  besideLens([bar(-170, 74, 5.5, 'chrome'), knurledBar(-170, -112, 6, 'steel'), dieHead], 0.86),
  magnified(dieHead, { spot: [215, 73], focus: [132, 0], scale: 1.3, turn: -90 }),
);
