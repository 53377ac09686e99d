import { circle, group, path, rect } from '../../../src/modules/drawing';
import { block, move, print, tipped } from '../solids';
import { suspended } from '../toolParts';
import { WHITE_PAINT } from './parts';

const SIGN_GREEN = '#0A9150';

const runner = [
  circle(-13, -37, 9, { fill: SIGN_GREEN }),
  group({ fill: 'none', stroke: SIGN_GREEN, strokeLinecap: 'round', strokeLinejoin: 'round' }, [
    path('M-5,-19 L5,6', { strokeWidth: 17 }),
    path('M-34,-7 L-20,-7 L-8,-22 L16,-22 L26,-8', { strokeWidth: 8 }),
    path('M-22,48 L-10,22 L3,6 L12,30 L38,30', { strokeWidth: 10.5 }),
  ]),
];

export const exitSign = suspended(
  { yaw: -22, pitch: 12 },
  tipped(
    move([0, 12, 0], block([166, 190, 44], WHITE_PAINT, 6)),
    print(
      [0, 0, 44],
      rect(-75, -75, 150, 150, { rx: 2, fill: SIGN_GREEN, stroke: '#8E959B' }),
      path('M-40,-58 L40,-58 L40,50 L52,64 L-28,64 L-40,50Z', { fill: '#F6FFF8' }),
      runner,
      path('M-81,-80 L81,-80', { stroke: '#8E959B' }),
      circle(50, -93, 3, { fill: '#23C06B' }),
      circle(64, -93, 4, { fill: '#8E959B' }),
    ),
  ),
);
