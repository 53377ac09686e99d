import { circle, MATERIALS, picture, place, radians, rect } from '../../../src/modules/drawing';
import type { Children, Material, Point } from '../../../src/modules/drawing';
import { CORE_COLOURS } from '../../../src/modules/electrical';
import {
  arc,
  curve,
  disc,
  entwined,
  extrude,
  gloss,
  inset,
  metal,
  move,
  oblong,
  scene,
  steps,
  sweep,
  tipped,
} from '../solids';
import type { Solid, Vector } from '../solids';

export const SHEATH_LENGTH = 52;
export const SHEATH_GREY = gloss(['#63676A', '#ADB0B1', '#E4E6E6']);
const COPPER = metal('copper');

const BARE_LENGTH = 9;

const strandRoute = (radius: number, bearing: number) =>
  steps(0, 1, 9).map((share): Vector => {
    const angle = radians(bearing - 130 * share);
    return [radius * Math.cos(angle), -BARE_LENGTH * share, radius * Math.sin(angle)];
  });

export const solidConductor = (radius: number) =>
  sweep(
    [
      [0, 0, 0],
      [0, -BARE_LENGTH, 0],
    ],
    radius,
    COPPER,
  );

export const strandedConductor = (radius: number) =>
  entwined(
    [strandRoute(0, 0), ...steps(0, 300, 6).map(at => strandRoute(radius * 0.67, at))].map(route =>
      sweep(route, disc(radius / 3, [0, 0], 10), COPPER),
    ),
  );

/** An insulated core that leaves the sheath at (x, z) and fans out to `spread`. */
export const core = (
  colour: Material,
  radius: number,
  [x, z]: Point,
  spread: number,
  conductor: Solid,
) => [
  sweep(
    curve(
      [
        [x, 0, z],
        [x, -11, z],
        [spread, -11, 0],
        [spread, -23, 0],
      ],
      20,
    ),
    radius,
    gloss(colour),
  ),
  move([spread, -23, 0], conductor),
];

const flatOffsets = (cores: number) => steps((cores - 1) / 2, (1 - cores) / 2, cores);

export const flatCable = (cores: number, ...printing: Solid[]) => [
  move(
    [0, SHEATH_LENGTH, 0],
    tipped(extrude(oblong(cores * 3.2 + 3, 6.2, 3.1), SHEATH_LENGTH, SHEATH_GREY, { bevel: 0.15 })),
  ),
  printing,
  flatOffsets(cores)
    .map((offset, at) =>
      core(CORE_COLOURS[at] ?? 'green', 1.6, [offset * 3.2, 0], offset * 9, solidConductor(0.8)),
    )
    .reverse(),
];

export const cutLayer = (radius: number, fill: string) =>
  circle(0, 0, radius, { fill, stroke: MATERIALS.grey[0], strokeWidth: 0.12 });

export const cutConductor = (radius: number, stranded: boolean) =>
  (stranded ? [[0, 0] as const, ...arc(radius * 0.67, 0, 300, 6)] : [[0, 0] as const]).map(
    ([x, y]) =>
      circle(x, y, stranded ? radius / 3 : radius, {
        fill: '#DE9160',
        stroke: MATERIALS.copper[0],
        strokeWidth: 0.1,
      }),
  );

export const cutCores = (centres: readonly Point[], radius: number, conductor: Children) =>
  centres.map((centre, at) =>
    place(centre, [cutLayer(radius, MATERIALS[CORE_COLOURS[at] ?? 'green'][1]), conductor]),
  );

export const flatSection = (cores: number) => [
  rect(-cores * 1.6 - 1.5, -3.1, cores * 3.2 + 3, 6.2, {
    rx: 3.1,
    fill: MATERIALS.grey[1],
    stroke: MATERIALS.grey[0],
    strokeWidth: 0.12,
  }),
  cutCores(
    flatOffsets(cores).map(offset => [offset * 3.2, 0]),
    1.6,
    cutConductor(0.8, false),
  ),
];

/** The sheath runs out of the picture at the upper right. */
export const cableScene = (...solid: Solid[]) =>
  scene({ yaw: -50, pitch: 40, frame: { x: 14, y: -30, width: 366, height: 280 } }, solid);

/** A stripped end, with its cross-section (`across` millimetres wide) in an inset. */
export const cablePicture = (solid: Solid, across: number, ...section: Children[]) =>
  picture(
    cableScene(solid),
    inset(
      { x: 196, y: 156, width: 112, height: 112 },
      [246, 84],
      place([252, 212], section, { scale: 88 / across }),
    ),
  );
