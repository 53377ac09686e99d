import { rect } from '../../../src/modules/drawing';
import { block, gloss, lathe, matte, metal, move, print, steps, turn } from '../solids';
import { fromBelow, WHITE_PAINT } from './parts';

const GALVANISED = metal(['#4A545D', '#A3ADB5', '#E8EDF0']);

export const ceilingVentFan = fromBelow(
  { yaw: -32, pitch: 33 },
  block([200, 200, 190], GALVANISED, 5),
  move(
    [100, 0, 72],
    turn(
      'y',
      90,
      block([128, 128, 8], matte('black'), 6),
      lathe(
        [
          [54, 8],
          [54, 40],
          [51, 42],
          [49, 92],
          [46, 92],
          [46, 10],
          [0, 10],
        ],
        gloss('darkSteel'),
      ),
    ),
  ),
  move([0, 0, 190], block([270, 270, 16], WHITE_PAINT, 14)),
  print(
    [0, 0, 206],
    steps(-104, 97, 12).map(y =>
      [-108, 4].map(x => rect(x, y, 104, 8, { rx: 4, fill: '#3B4248' })),
    ),
  ),
);
