import {
  arc,
  corrugation,
  curvedPortrait,
  disc,
  lathe,
  lyingPortrait,
  metal,
  move,
  onCrown,
  pipe,
  portrait,
  SET_SCREW,
  spiralled,
  STEEL,
  sweep,
  thread,
  tipped,
  turn,
} from '../solids';

export const threadlessConduit = lyingPortrait(lathe(pipe(9.5, 1.2, 0, 125), STEEL));

export const threadedConduit = lyingPortrait(
  lathe(
    [
      ...thread(9.5, 0, 16, 2),
      [9.5, 17],
      [9.5, 106],
      ...thread(9.5, 107, 125, 2),
      [7.7, 125],
      [7.7, 0],
    ],
    STEEL,
    32,
  ),
);

export const flexibleMetalConduit = curvedPortrait(
  120,
  spiralled(
    lathe(
      [...corrugation(11, 0.55, -125, 0, 5), [9.8, 0], ...corrugation(9.3, -0.5, 0, -25, 5)],
      metal(['#2F363C', '#939BA1', '#F4F6F7']),
      28,
    ),
  ),
);

const BEND_RADIUS = 120;

const bendSocket = tipped(
  lathe([[12.7, 0], [12.7, 10], ...pipe(14.8, 1.7, 15, 50)], STEEL, 32),
  onCrown(14.5, 36, SET_SCREW),
);

export const normalBend = portrait(
  { yaw: 80, pitch: 62 },
  sweep(
    arc(BEND_RADIUS, 0, 90, 44).map(([x, y]) => [x, y, 0]),
    disc(12.7, [0, 0], 24),
    STEEL,
  ),
  move([BEND_RADIUS, 1, 0], bendSocket),
  move([1, BEND_RADIUS, 0], turn('z', -90, bendSocket)),
);
