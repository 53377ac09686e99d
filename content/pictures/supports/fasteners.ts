import {
  arc,
  block,
  disc,
  extrude,
  flats,
  gloss,
  lathe,
  mirrored,
  move,
  oblong,
  PF_IVORY,
  portrait,
  rounded,
  screwHead,
  seamless,
  shifted,
  STEEL,
  steps,
  sweep,
  thread,
  tipped,
  turn,
} from '../solids';
import type { Corner, Finish, Outline, Vector } from '../solids';

/** Stands a flat route up, facing the viewer. */
const upright = (route: Outline, rise = 0) => route.map(([x, z]): Vector => [x, 0, z + rise]);

const ACROSS: Vector = [0, -1, 0];

interface Strap {
  radius: number;
  /** The arch's strips in section, far to near, with x running outwards. */
  strips: Outline[];
  foot: { thickness: number; corner: number };
  finish: Finish;
}

function saddlePicture({ radius, strips, foot, finish }: Strap) {
  const tip = radius + 19;
  const tab = extrude(
    rounded([
      [radius, -8],
      [tip, -8, foot.corner],
      [tip, 8, foot.corner],
      [radius, 8],
    ]),
    foot.thickness,
    finish,
    { holes: [disc(2.7, [tip - 8, 0], 24)], bevel: foot.thickness / 4 },
  );
  const leg = (x: number) => steps(-9, -1, 9).map(z => [x, z] as const);
  const arch = upright([...leg(-radius), ...arc(radius, 180, 0, 41), ...leg(radius).reverse()], 9);
  return portrait(
    { yaw: 22, pitch: 40 },
    tab,
    strips.map(strip => sweep(arch, strip, finish, ACROSS)),
    turn('z', 180, tab),
  );
}

export const saddle = saddlePicture({
  radius: 10,
  strips: [
    shifted(oblong(1, 5.5), 0, -5.25),
    [
      [-0.5, -2.5],
      [0.5, -2.5],
      [1.9, -0.9],
      [1.9, 0.9],
      [0.5, 2.5],
      [-0.5, 2.5],
    ],
    shifted(oblong(1, 5.5), 0, 5.25),
  ],
  foot: { thickness: 1, corner: 8 },
  finish: STEEL,
});

export const pfSaddle = saddlePicture({
  radius: 14,
  strips: [
    shifted(oblong(3.4, 2), -0.9, -7),
    shifted(oblong(2.6, 12), -1.3, 0),
    shifted(oblong(3.4, 2), -0.9, 7),
  ],
  foot: { thickness: 3.4, corner: 3 },
  finish: PF_IVORY,
});

const bow = (half: number, from: number, to: number) =>
  upright(
    rounded(
      mirrored([
        [half, from],
        [half, to, half / 2.4],
      ]),
    ),
  );

/** A wire bow whose crown is lined with insulation, so that it cannot bite into the cable. */
const linedStaple = [
  [-6.5, 6.5].map(x =>
    move(
      [x, 0, 0],
      lathe(
        [
          [0, 0],
          [0.9, 4],
        ],
        STEEL,
        16,
      ),
    ),
  ),
  sweep(bow(5.4, 11, 18.9), oblong(1.1, 5.4), gloss('white'), ACROSS),
  sweep(bow(6.5, 4, 20), 0.9, STEEL, ACROSS),
];

export const staple = portrait(
  { yaw: 14, pitch: 30 },
  move([20, 10, 0], seamless(linedStaple)),
  seamless(linedStaple),
);

const TEETH = steps(20, 2, 7).map((x, at): Corner => [x, at % 2 ? 9 : 11.5]);
const JAW = rounded([
  [-18, 0, 4],
  [22, 0, 2],
  [22, 9],
  ...TEETH,
  [-4, 9, 2],
  [-4, 30, 2],
  [22, 30],
  [22, 40, 2],
  [-18, 40, 4],
]);
const cheek = (y: number) =>
  move([0, y, 0], tipped(extrude(JAW, 2, STEEL, { holes: [disc(2.4, [-11, 20])], bevel: 0.4 })));

const clipHalf = (side: number) =>
  sweep(
    upright(
      [[15, 6] as const, ...arc(13, 35, 168, 14), [-23, 2.4] as const].map(([x, z]) => [
        x - 33,
        z * side,
      ]),
      20,
    ),
    oblong(1.6, 17),
    STEEL,
    ACROSS,
  );

/** A jaw that bolts onto the flange of a steel beam, and a two-piece clip for the conduit. */
export const conduitClamp = portrait(
  { yaw: -24, pitch: 22 },
  move([-51.5, 0, 10], lathe(thread(2, 0, 12, 1.3), STEEL, 16)),
  clipHalf(-1),
  clipHalf(1),
  move([-51.5, 0, 23.3], screwHead(3.8)),
  cheek(11),
  move([-17, 0, 2], block([2, 20, 36], STEEL)),
  move([11, 0, 17], lathe([[1.5, 0], ...thread(3.6, 1.5, 21, 1.6)], STEEL, 20)),
  move([2.5, 0, 38], block([37, 20, 2], STEEL)),
  cheek(-9),
  move(
    [11, 0, 40],
    lathe(thread(3.6, 0, 9.6, 1.6), STEEL, 20),
    lathe(
      [
        [6, 9.6, flats(6)],
        [6, 14, flats(6)],
        [5.6, 14.6],
        [0, 14.6],
      ],
      STEEL,
      24,
    ),
  ),
);
