import { place, polar } from '../../../src/modules/drawing';
import { steps } from '../solids';
import {
  bar,
  crossCut,
  diagonally,
  disc,
  domed,
  eased,
  facet,
  groove,
  knurledBar,
  moulded,
  oblong,
  plate,
  recess,
  rings,
  scribed,
  studio,
  toolHandle,
  tube,
  turned,
  within,
  wooden,
  xy,
} from '../toolParts';

const CONE = 'M-14,-48 L138,-5 Q141,0 138,5 L-14,48 Q-30,0 -14,-48Z';

/** A flute runs from the base to the point. They crowd together where the cone turns away. */
function flute(angle: number) {
  const side = (degrees: number) => {
    const [y] = polar([0, 0], 1, degrees);
    return [xy([-28, y * 52]), xy([140, y * 4.5])];
  };
  const [edge, floor] = [side(angle), side(angle + 13)];
  return [
    facet(`M${[...edge, ...floor.reverse()].join(' L')}Z`, 'darkSteel', -0.1 - angle / 110),
    scribed(`M${edge.join(' L')}`, 'steel', 1, 1.3),
  ];
}

export const reamer = studio(
  diagonally(
    [
      plate(eased('-142,-7 -96,-12 -96,3 -142,1', 1.5), 'steel', 0),
      plate(eased('-142,1 -96,3 -96,13 -142,8', 1.5), 'darkSteel', 0),
      bar(-96, -18, 11.5, 'iron'),
      rings([-84, -79], 11.5, 'iron'),
      turned(CONE, 'steel'),
      within(CONE, steps(-72, 58, 6).map(flute)),
    ],
    1.08,
  ),
);

export const brace = studio(
  place(
    [160, 184],
    [
      tube(
        'M-38,-10 L-38,-92 Q-38,-112 -18,-112 L48,-112 Q66,-112 67,-92 L70,-22 Q71,0 92,0 L108,0',
        'chrome',
        10,
      ),
      wooden('M-16,-122 Q15,-132 46,-122 L46,-102 Q15,-92 -16,-102Z', 'rosewood'),
      place(
        [0, -112],
        [-21, 45].map(x => bar(x, x + 6, 10, 'chrome')),
      ),
      bar(98, 120, 8, 'blued', 15),
      moulded(
        'M120,-30 C128,-42 148,-30 148,0 C148,30 128,42 120,30 Q114,0 120,-30Z',
        'rosewood',
        7,
      ),
      bar(-146, -132, 5, 'blued', 10),
      scribed('M-147,0 L-134,0', 'black', -1, 2),
      bar(-133, -118, 12, 'chrome', 20),
      knurledBar(-118, -86, 20, 'steel'),
      bar(-86, -70, 17, 'chrome', 13),
      bar(-70, -52, 10.5, 'iron'),
      moulded(oblong(-54, -22, 31, 39, 6), 'steel', 3),
      recess(oblong(-44, -12, 11, 25), 'darkSteel'),
      steps(-8, 9, 5).map(y => groove(`M-43,${y} L-34,${y}`, 'steel')),
      place([-38, -22], knurledBar(0, 17, 14, 'darkSteel'), { turn: -90 }),
    ],
    { turn: -8, scale: 1 },
  ),
);

const FILE_FACE = eased('-34,-15 164,-14 164,14 -34,15', 1.5);

export const flatFile = studio(
  diagonally(
    [
      plate('M-66,-4 Q-50,-5 -46,-15 L164,-14 L164,14 L-46,15 Q-50,5 -66,4Z', 'iron', 4),
      crossCut(FILE_FACE, 'darkSteel', 65, 200, 3.6),
      place([-62, 1], toolHandle('wood'), { scale: 1.04 }),
    ],
    1.02,
    [160, 136],
  ),
);

const onMouth = (angle: number, radius: number) => {
  const [x, y] = polar([0, 0], radius, angle);
  return xy([x * 0.74 + 34, y]);
};

export const chamferTool = studio(
  place(
    [160, 138],
    [
      turned('M40,-82 L-50,-82 A60 82 0 0 0 -50,82 L40,82Z', 'white'),
      [-52, 0, 52].map(y => facet(oblong(y ? -95 : -109, y - 2.5, 15, 5), 'blued')),
      plate(disc(40, 0, 60, 82), 'white', 0),
      recess(disc(40, 0, 55, 76), 'iron', 16, 0.45),
      within(disc(40, 0, 55, 76), [
        recess(disc(14, 0, 55, 76), 'iron', 8, 0.1),
        steps(0, 315, 8).map(angle => [
          plate(`M44,0 L${onMouth(angle + 15, 88)} L${onMouth(angle + 22, 88)} L34,0Z`, 'blued', 1),
          scribed(`M44,0 L${onMouth(angle + 15, 88)}`, 'steel', 0.9, 1.4),
        ]),
        domed(disc(42, 0, 7, 8), 'darkSteel'),
      ]),
    ],
    { turn: -66, scale: 1.08 },
  ),
);
