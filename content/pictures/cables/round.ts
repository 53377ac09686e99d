import { MATERIALS, place, radians } from '../../../src/modules/drawing';
import type { Material } from '../../../src/modules/drawing';
import {
  arc,
  curve,
  disc,
  entwined,
  gloss,
  matte,
  move,
  RESIN_BLACK,
  steps,
  sweep,
} from '../solids';
import type { Finish, Solid, Vector } from '../solids';
import {
  cablePicture,
  core,
  cutConductor,
  cutCores,
  cutLayer,
  SHEATH_GREY,
  SHEATH_LENGTH,
  solidConductor,
  strandedConductor,
} from './parts';

const rod = (radius: number, from: number, to: number, finish: Finish) =>
  sweep(
    [
      [0, from, 0],
      [0, to, 0],
    ],
    disc(radius, [0, 0], 32),
    finish,
  );

/** The sheath, the binding tape inside it, and the paper that packs the cable round. */
const packedSheath = (finish: Finish) => [
  rod(5.6, SHEATH_LENGTH, 5, finish),
  rod(4.4, 5, 1, matte('white')),
  rod(4.1, 1, 0, matte('wood')),
];

const fillerTuft = (x: number, z: number) =>
  steps(-1, 1, 4).map(stray =>
    sweep(
      curve(
        [
          [x + stray, 0, z],
          [x + stray, -3, z],
          [x * 1.5 + stray * 2, -6.5 + stray, z * 1.7],
        ],
        5,
      ),
      disc(0.62, [0, 0], 7),
      matte('wood'),
    ),
  );

const packedSection = (sheath: Material) => [
  cutLayer(5.6, MATERIALS[sheath][1]),
  cutLayer(4.4, MATERIALS.white[1]),
  cutLayer(4.1, '#D3A871'),
];

export const vvr = cablePicture(
  [
    packedSheath(SHEATH_GREY),
    fillerTuft(0, -2.7),
    core('white', 1.8, [-1.9, 0], -5, solidConductor(0.9)),
    core('black', 1.8, [1.9, 0], 5, solidConductor(0.9)),
    fillerTuft(0, 2.7),
  ],
  11.2,
  packedSection('grey'),
  cutCores(arc(2, 0, 180, 2), 2, cutConductor(1, false)),
);

export const cv = cablePicture(
  [
    packedSheath(RESIN_BLACK),
    fillerTuft(-2.4, 1.8),
    core('red', 1.85, [-1.9, -1.1], -9, strandedConductor(1.2)),
    core('black', 1.85, [1.9, -1.1], 9, strandedConductor(1.2)),
    core('white', 1.85, [0, 2.1], 0, strandedConductor(1.2)),
    fillerTuft(2.6, 1.6),
  ],
  11.2,
  packedSection('black'),
  cutCores(arc(2.17, 30, -210, 3), 1.87, cutConductor(1.2, true)),
);

const TRIPLEX = [168, 288, 48];

/** Near its end each cable straightens and splays, so that all three show. */
const splayed = (bearing: number) =>
  steps(80, 0, 32).map((y): Vector => {
    const reach = 4.5 + 4.5 * Math.exp(-((y / 20) ** 2));
    const angle = radians(bearing + 5 * (Math.hypot(y, 20) - 20));
    return [reach * Math.cos(angle), y, reach * Math.sin(angle)];
  });

const strippedEnd = [rod(2.9, 0, -7, gloss('white')), move([0, -7, 0], strandedConductor(2))];

export const cvt = cablePicture(
  [
    entwined(TRIPLEX.map(bearing => sweep(splayed(bearing), 3.9, RESIN_BLACK))),
    TRIPLEX.map(bearing =>
      splayed(bearing)
        .slice(-1)
        .map(end => move(end, strippedEnd)),
    ),
  ],
  16,
  arc(4.5, 210, -30, 3).map(([x, y]) =>
    place(
      [x, -y],
      [cutLayer(3.9, MATERIALS.black[1]), cutLayer(2.9, MATERIALS.white[1]), cutConductor(2, true)],
    ),
  ),
);

const singleWire = (x: number, radius: number, colour: Material, conductor: Solid) =>
  move(
    [x, 0, 0],
    sweep(
      curve(
        [
          [-x * 0.5, 60, 0],
          [-x * 0.5, 24, 0],
          [0, 0, 0],
        ],
        12,
      ),
      disc(radius, [0, 0], 24),
      gloss(colour),
    ),
    conductor,
  );

export const iv = cablePicture(
  [
    singleWire(-4, 1.7, 'red', solidConductor(0.9)),
    singleWire(4, 2.4, 'green', strandedConductor(1.5)),
  ],
  9,
  place([-2.7, 0], [cutLayer(1.7, MATERIALS.red[1]), cutConductor(0.9, false)]),
  place([2, 0], [cutLayer(2.4, MATERIALS.green[1]), cutConductor(1.5, true)]),
);
