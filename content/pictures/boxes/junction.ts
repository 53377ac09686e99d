import { circle, path } from '../../../src/modules/drawing';
import type { Point } from '../../../src/modules/drawing';
import {
  arc,
  block,
  disc,
  extrude,
  gloss,
  grown,
  loft,
  metal,
  move,
  oblong,
  openBox,
  portrait,
  print,
  quartered,
  rounded,
  screwHead,
  steps,
  sweep,
  translucent,
  turn,
} from '../solids';
import type { Vector } from '../solids';
import { ear, fixingHole, knockout, onWalls, pressedWalls, ZINC } from './parts';

const FOUR_WALLS = [0, 90, 180, 270];

const wallKnockouts = [knockout([-20, 0], 11), knockout([19, 0], 13.5)];

export const outletBox = portrait(
  { yaw: -24, pitch: 56 },
  openBox(
    pressedWalls(oblong(102, 102, 10), 44),
    print(
      [0, 0, 1.8],
      [[0, 0] as const, ...arc(36, 45, 315, 4)].map(centre => knockout(centre, 12)),
      arc(25, 0, 270, 4).map(fixingHole),
    ),
    onWalls(FOUR_WALLS, -49, 23, wallKnockouts),
  ),
  onWalls(FOUR_WALLS, 51, 23, wallKnockouts),
  [0, 180].map(bearing => turn('z', bearing, move([-50, -32, 42.4], ear(12)))),
);

const OCTAGON = rounded(arc(52, 22.5, 337.5, 8), 3);

export const concreteBox = portrait(
  { yaw: 14, pitch: 56 },
  move([0, 0, -2], extrude(grown(OCTAGON, 2), 2, ZINC)),
  openBox(
    {
      outline: OCTAGON,
      profile: [
        [0, 0],
        [0, 54],
        [1.8, 54],
      ],
      thickness: 1.8,
      finish: ZINC,
    },
    print(
      [0, 0, 1.8],
      arc(28, 30, 270, 3).map(centre => knockout(centre, 12)),
      arc(15, 90, 330, 3).map(fixingHole),
    ),
    onWalls(FOUR_WALLS, -46, 26, knockout([0, 0], 12.5)),
    move([28, 28, 2], screwHead(4.6)),
  ),
  onWalls(FOUR_WALLS, 48, 26, knockout([0, 0], 12.5)),
  [0, 180].map(bearing => turn('z', bearing, move([47, 0, 52.4], ear(19)))),
);

const GALVANISED = metal(['#434D55', '#B6BEC4', '#FAFCFD']);
const CORNER_SCREWS = quartered([[92, 92]]).map(([x, y]): Point => [x, y]);

export const pullBox = portrait(
  { yaw: -48, pitch: 44 },
  openBox({
    outline: oblong(200, 200),
    profile: [
      [0, 0],
      [0, 148],
      [2, 150],
      [17, 150],
      [17, 148],
    ],
    thickness: 2,
    finish: GALVANISED,
  }),
  print(
    [0, 0, 150],
    CORNER_SCREWS.map(([x, y]) => circle(x, y, 3.6, { fill: '#2C353C' })),
  ),
  move(
    [150, 44, 90],
    turn(
      'y',
      62,
      block([204, 204, 3], GALVANISED, 3),
      CORNER_SCREWS.map(([x, y]) => move([x, y, 3], screwHead(6.5))),
    ),
  ),
);

const CLEAR = metal(['#2F6485', '#BFE0F2', '#FFFFFF']);
const COVER = oblong(84, 84, 22);

const coverEdge = (inset: number, z: number) => {
  const loop = grown(COVER, -inset).map(([x, y]): Vector => [x, y, z]);
  return translucent(
    0.7,
    sweep([...loop, ...loop.slice(0, 1)], disc(0.6, [0, 0], 6), gloss('white')),
  );
};

/** The skirt is slit into fingers, which bend aside to let the cables in. */
const slits = path(
  steps(-21, 21, 13)
    .map(x => `M${x} -7V7`)
    .join(''),
  { stroke: '#FFFFFF', strokeWidth: 0.8, opacity: 0.85 },
);

const BASE_BLACK = gloss('black');

export const vvfJointBox = portrait(
  { yaw: -30, pitch: 36 },
  onWalls(FOUR_WALLS, -42, 7, slits),
  coverEdge(0, 0),
  extrude(oblong(72, 34, 3), 5, BASE_BLACK, {
    holes: [disc(3, [-20, 0]), oblong(14, 6, 3), disc(3, [20, 0])],
    bevel: 1,
  }),
  [-32, 32].map(x => move([x, 0, 5], block([5, 24, 15], BASE_BLACK, 1.5))),
  translucent(
    0.36,
    loft(
      [
        [COVER, 0],
        ...arc(12, 0, 90, 6).map(([out, up]) => [grown(COVER, out - 14), 36 + up] as const),
      ],
      CLEAR,
    ),
  ),
  onWalls(FOUR_WALLS, 42, 7, slits),
  coverEdge(0.6, 14),
  coverEdge(9, 47),
);
