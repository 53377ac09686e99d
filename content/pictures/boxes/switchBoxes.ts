import { circle, rect } from '../../../src/modules/drawing';
import {
  block,
  disc,
  extrude,
  gloss,
  lathe,
  matte,
  move,
  oblong,
  openBox,
  pipe,
  portrait,
  print,
  quartered,
  rounded,
  STEEL,
  steps,
  threadlessHub,
  tipped,
  turn,
} from '../solids';
import type { Finish, Outline } from '../solids';
import { ear, fixingHole, knockout, onWalls, pressedWalls, SEE_THROUGH, ZINC } from './parts';

const VIEW = { yaw: -36, pitch: 48 };
const ENDS = [0, 180];
const SIDES = [90, 270];

const floorHoles = print([0, 0, 2], fixingHole([-12, -30]), fixingHole([-12, 14]));

const LUGGED_OPENING = rounded(
  quartered([
    [28, 48, 5],
    [8, 48, 3],
    [5, 37, 5],
  ]),
);

export const exposedSwitchBoxSteel = portrait(
  VIEW,
  openBox(pressedWalls(oblong(72, 118, 7), 42), floorHoles),
  move(
    [0, 0, 42],
    extrude(oblong(72, 118, 7), 2, ZINC, {
      holes: [LUGGED_OPENING, disc(2, [0, 42]), disc(2, [0, -42])],
      bevel: 1.8,
    }),
  ),
  move([0, -59, 16], tipped(threadlessHub(26, STEEL))),
);

const mouldedWalls = (outline: Outline, height: number, finish: Finish) => ({
  outline,
  profile: [
    [0, 0],
    [0, height],
    [3, height],
  ] as const,
  thickness: 3,
  finish,
});

/** A post with a metal insert for the screw of a mounting frame. */
const boss = (y: number, height: number, finish: Finish) =>
  move(
    [0, y, 3],
    block([12, 13, height - 3], finish, 3),
    print(
      [0, 0, height - 3],
      circle(0, 0, 2.8, { fill: '#1B1E21', stroke: '#D9D2B4', strokeWidth: 1.5 }),
    ),
  );

const VINYL = gloss(['#57564C', '#9E9C8C', '#D9D7C8']);

export const exposedSwitchBoxResin = portrait(
  VIEW,
  openBox(
    mouldedWalls(oblong(72, 118, 4), 42, VINYL),
    floorHoles,
    print(
      [0, 0, 3],
      rect(-20, -20, 34, 24, { rx: 3, fill: 'none', stroke: '#57564C', strokeWidth: 0.8 }),
    ),
    boss(50, 42, VINYL),
    boss(-50, 42, VINYL),
  ),
  move([0, -59, 18], tipped(lathe(pipe(14.5, 3, 0, 28), VINYL))),
);

const BLACK_RESIN = matte(['#0B0C10', '#353A46', '#7C8496']);
const sideSlots = steps(-33, 33, 7).map(x => rect(x - 2, -10, 4, 20, { rx: 2, ...SEE_THROUGH }));
const cableEntries = (fill: string) => [-21, 8].map(x => rect(x, -8, 13, 18, { rx: 3, fill }));

export const flushSwitchBoxResin = portrait(
  { yaw: -32, pitch: 56 },
  openBox(
    mouldedWalls(oblong(58, 102, 4), 36, BLACK_RESIN),
    print(
      [0, 0, 3],
      [-22, 20].map(y => [
        circle(0, y, 11, {
          fill: 'none',
          stroke: SEE_THROUGH.fill,
          strokeWidth: 1.4,
          strokeDasharray: '14 3.3',
        }),
        rect(-1.2, y - 4, 2.4, 8, SEE_THROUGH),
      ]),
      steps(-38, 38, 5).map(y => [fixingHole([-19, y]), fixingHole([19, y])]),
    ),
    onWalls(SIDES, -26, 19, sideSlots),
    onWalls(ENDS, -48, 17, cableEntries(SEE_THROUGH.fill)),
    boss(42, 36, BLACK_RESIN),
    boss(-42, 36, BLACK_RESIN),
  ),
  onWalls(ENDS, 51, 17, cableEntries('#050608')),
  steps(38, -38, 7).map(y => move([30.5, y, 0], block([3.5, 2.6, 34], BLACK_RESIN))),
);

const sideKnockouts = [-22, 22].map(x => knockout([x, 0], 11));

export const flushSwitchBoxSteel = portrait(
  { yaw: -32, pitch: 56 },
  openBox(
    pressedWalls(oblong(56, 102, 8), 40),
    print(
      [0, 0, 1.8],
      knockout([0, -26], 11),
      knockout([0, 26], 11),
      fixingHole([-10, 0]),
      fixingHole([10, 0]),
    ),
    onWalls(SIDES, -26, 21, sideKnockouts),
    onWalls(ENDS, -49, 21, knockout([0, 0], 11)),
  ),
  onWalls(SIDES, 28, 21, sideKnockouts),
  onWalls(ENDS, 51, 21, knockout([0, 0], 11)),
  SIDES.map(bearing => turn('z', bearing, move([-50, 0, 38.4], ear(13)))),
);
