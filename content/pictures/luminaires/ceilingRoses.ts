import { circle, label, path, picture, place } from '../../../src/modules/drawing';
import { block, lathe, move, portrait, print, scene, screwHead } from '../solids';
import { arcRound } from '../toolParts';
import { BRASS, CREAM_RESIN, fixingHoles } from './parts';

/** A plug's hooked blades go in at the wide ends, and lock with a turn. */
const hookSlots = (z: number) =>
  print(
    [0, 0, z],
    [90, 270].map(angle =>
      place(
        [0, 0],
        [
          path(arcRound([0, 0], 12.5, -32, 32), {
            fill: 'none',
            stroke: '#17140F',
            strokeWidth: 2.2,
          }),
          path(arcRound([0, 0], 11.6, -32, -4), {
            fill: 'none',
            stroke: '#17140F',
            strokeWidth: 4,
          }),
          path(arcRound([0, 0], 13, 6, 29), { fill: 'none', stroke: '#B8933A', strokeWidth: 0.7 }),
        ],
        { turn: angle },
      ),
    ),
    label(0, 8.4, '6A 125V', { size: 2.7, bold: true, fill: '#857C63' }),
  );

export const ceilingRoseSquare = portrait(
  { yaw: -22, pitch: 56 },
  block([44, 25, 21], CREAM_RESIN, 3),
  hookSlots(21),
  fixingHoles(21, 18, 2.8),
);

const roundBody = (radius: number, height: number) => [
  lathe(
    [
      [radius, 0],
      [radius, height - 2],
      [radius - 0.6, height - 0.6],
      [radius - 2, height],
      [0, height],
    ],
    CREAM_RESIN,
    64,
  ),
  print([0, 0, height], circle(0, 0, 16.5, { fill: 'none', stroke: '#C4BCA4', strokeWidth: 0.6 })),
  hookSlots(height),
];

const hangerEar = (x: number) =>
  move([x, 0, 6], block([18, 13, 1.4], BRASS, 4), move([x / 14, 0, 1.4], screwHead(3.4)));

export const ceilingRoseRound = picture(
  scene(
    { yaw: 14, pitch: 58, frame: { x: 140, y: 14, width: 168, height: 120 } },
    [-38, 38].map(hangerEar),
    roundBody(35, 11),
    [-26, 26].map(x => move([x, 0, 11], screwHead(3))),
  ),
  scene(
    { yaw: -14, pitch: 58, frame: { x: 20, y: 100, width: 160, height: 162 } },
    roundBody(27, 21),
    fixingHoles(21, 21, 2.8),
  ),
);
