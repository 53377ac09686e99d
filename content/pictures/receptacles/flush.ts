import { place } from '../../../src/modules/drawing';
import { BRASS, IVORY, onFrame, patch, slab, VOID, withDetails, words } from '../deviceParts';
import type { Detail } from '../deviceParts';
import { move, print, screwHead, turn } from '../solids';
import type { Solid } from '../solids';
import { dish, holes, POLES } from './slots';

const outlet = (poles: string, dishHeight: number) =>
  print([0, 0, 0], dish(dishHeight), holes(poles));

/** Many earthed outlets are made with the earth pole to the right. */
const sideways = (poles: string) => print([0, 0, 0], place([0, 0], holes(poles), { turn: -90 }));

const PLAIN = outlet(POLES.plain, 14);
const EARTHED = outlet(POLES.earthed, 23);

const EARTH_TERMINAL: Solid = [
  print(
    [0, -2, 0],
    patch([0, 0], [24, 16], '#B9B29B', 1),
    patch([0.4, 0.5], [23, 15], '#D9D3BF', 1),
    patch([0, -0.5], [16, 12.5], '#4A4332'),
    [-9.8, 9.8].map(x => patch([x, 5.5], [2, 2], VOID, 0.2)),
  ),
  slab([0, -1.8, 0], [14, 10, 0.5], BRASS),
  move([0, -1.8, 0.5], screwHead(4.2, BRASS)),
  move(
    [0, 5.8, 0],
    turn(
      'x',
      48,
      slab([0, 4, 0], [22, 8, 1.2], IVORY, 1, words(0, 0, 'アース', 4.6, { fill: '#6E664F' })),
    ),
  ),
];

/** Each different part of the face is magnified once. */
function receptacle(modules: 1 | 3, ...layout: [y: number, part: Solid][]) {
  const details = layout.map(([y, part]): Detail => ({ y, part }));
  const fitted = details.map(({ y, part }) => move([0, y, 0], part));
  const different = details.filter(({ part }, at) => part !== details[at - 1]?.part);
  return withDetails(onFrame(modules, fitted), different);
}

const EARTHED_SIDEWAYS = sideways(POLES.earthed);

export const flushReceptacles = {
  pic_receptacle_single: receptacle(1, [0, PLAIN]),
  pic_receptacle_double: receptacle(3, [17, PLAIN], [-17, PLAIN]),
  pic_receptacle_e: receptacle(1, [0, EARTHED_SIDEWAYS]),
  pic_receptacle_e_double: receptacle(3, [18, EARTHED], [-18, EARTHED]),
  pic_receptacle_et: receptacle(3, [19, PLAIN], [-22, EARTH_TERMINAL]),
  pic_receptacle_et_double: receptacle(3, [23.5, PLAIN], [3, PLAIN], [-22, EARTH_TERMINAL]),
  pic_receptacle_eet: receptacle(3, [16, EARTHED], [-22, EARTH_TERMINAL]),
  pic_receptacle_eet_double: receptacle(
    3,
    [23.5, EARTHED_SIDEWAYS],
    [1.5, EARTHED_SIDEWAYS],
    [-22, EARTH_TERMINAL],
  ),
  pic_receptacle_20a_125v: receptacle(1, [0, outlet(POLES.plain20, 14)]),
  pic_receptacle_20a_125v_e: receptacle(3, [0, print([0, 0, 0], holes(POLES.earthed20))]),
  pic_receptacle_15a_250v_e: receptacle(3, [0, sideways(POLES.earthed250)]),
  pic_receptacle_20a_250v_e: receptacle(3, [0, sideways(POLES.earthed250At20)]),
  pic_receptacle_locking: receptacle(1, [0, print([0, 0, 0], holes(POLES.locking))]),
};
