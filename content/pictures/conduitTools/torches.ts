import { join, label, place } from '../../../src/modules/drawing';
import { steps } from '../solids';
import {
  bar,
  disc,
  eased,
  facet,
  groove,
  knurledBar,
  moulded,
  oblong,
  plate,
  rings,
  screw,
  studio,
  tube,
  turned,
} from '../toolParts';

const gasCan = join(
  bar(0, 5, 33, 'steel'),
  bar(5, 124, 32, 'blue'),
  bar(38, 84, 32, 'white'),
  turned(
    'M124,-32 C138,-30 144,-22 146,-14 L146,14 C144,22 138,30 124,32 Q114,0 124,-32Z',
    'steel',
  ),
  knurledBar(144, 157, 18, 'blued'),
);

const burner = join(
  knurledBar(-48, -32, 11, 'blued'),
  bar(-32, 42, 5, 'brass'),
  bar(34, 56, 9, 'blued'),
  [41, 49].map(x => facet(disc(x, -1, 2.4, 4), 'brass', 0.3)),
  bar(56, 120, 11.5, 'chrome'),
  rings([64], 11.5, 'steel'),
  plate(disc(120, 0, 4.5, 11.5), 'steel', 0),
  facet(disc(120, 0, 3.2, 9.6), 'black', -0.4),
);

const cassetteTorch = join(
  place([134, 262], gasCan, { turn: -90 }),
  label(134, 207, '火気注意', { size: 12, bold: true, fill: '#C0261C' }),
  place([136, 76], burner, { turn: -24 }),
  moulded(eased('148,76 166,72 163,100 148,102', 4), 'red', 2.5),
  moulded(eased('104,76 164,48 174,70 152,82 151,110 117,110 117,94 110,94', 5), 'slate', 3.5),
  [screw(128, 82, 2.8), screw(156, 65, 2.8)],
  steps(93, 103, 3).map(y => groove(`M124,${y} L144,${y}`, 'slate')),
);

const cartridgeTorch = join(
  tube('M-26,-98 L-54,-96 Q-62,-95 -62,-86 L-61,-34 Q-60,-26 -52,-26 L-36,-26', 'teal', 10),
  place(
    [0, 0],
    [
      bar(0, 9, 39, 'black'),
      bar(9, 86, 41, 'teal'),
      turned('M86,-42 Q102,-38 106,-16 L106,16 Q102,38 86,42 Q73,0 86,-42Z', 'steel'),
      bar(104, 120, 17, 'steel', 14),
      bar(120, 142, 6, 'steel'),
    ],
    { turn: -90 },
  ),
  plate(oblong(22, -88, 9, 32), 'steel', 1.5),
  place(
    [0, -144],
    [
      knurledBar(-32, -20, 11, 'blued'),
      bar(-20, 20, 6.5, 'steel'),
      bar(20, 32, 4.5, 'brass'),
      bar(32, 68, 9, 'brass'),
      rings([37, 41, 45], 9, 'brass'),
      facet(disc(68, 0, 2.6, 7.6), 'black'),
    ],
    { turn: -10 },
  ),
);

export const torch = studio(
  place([-76, 4], cassetteTorch, { scale: 0.98 }),
  place([230, 254], cartridgeTorch, { scale: 1.04 }),
);
