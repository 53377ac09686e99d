import { group, place } from '../../../src/modules/drawing';
import { steps } from '../solids';
import {
  disc,
  domed,
  facet,
  groove,
  moulded,
  oblong,
  plate,
  recess,
  studio,
  within,
} from '../toolParts';

const BLADE = 'M-10,-18 C-34,-40 -44,-72 -24,-86 C0,-94 40,-86 50,-68 C42,-46 24,-32 12,-16Z';

export const ventilationFan = studio(
  facet('M252,34 L286,44 L286,214 L252,240Z', 'iron', -0.1),
  group({ transform: 'translate(146 136) skewY(3) scale(0.95 1)' }, [
    place([7, -2], facet(oblong(-114, -114, 228, 228, 9), 'ivory', -0.7)),
    moulded(oblong(-114, -114, 228, 228, 9), 'ivory', 3),
    groove(disc(0, 0, 102), 'ivory', 1.4),
    recess(disc(0, 0, 96), 'slate', 9, -0.2),
    within(disc(0, 0, 96), [
      [-48, 0, 48].map(y => groove(`M-96,${y} L96,${y}`, 'slate', 2.4)),
      plate(oblong(-9, -98, 18, 196), 'iron'),
    ]),
    steps(0, 288, 5).map(turn => place([0, 0], moulded(BLADE, 'white', 7, 2), { turn })),
    domed(disc(0, 0, 26), 'white'),
    moulded(disc(0, 0, 13), 'ivory', 3, 2),
  ]),
);
