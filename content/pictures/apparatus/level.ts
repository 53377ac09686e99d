import { picture } from '../../../src/modules/drawing';
import { BLACK, boss, knob, MILKY, SHINY_BLACK } from '../deviceParts';
import {
  arc,
  curve,
  gloss,
  lathe,
  move,
  oblong,
  scene,
  screwHead,
  STEEL,
  sweep,
  turn,
} from '../solids';
import type { Solid, Vector } from '../solids';

const BLUE = gloss('blue');

const hung = (...solid: Solid[]) =>
  picture(
    scene(
      { yaw: 0, pitch: 14, shadow: false, frame: { x: 20, y: 8, width: 280, height: 264 } },
      solid,
    ),
  );

const PEAR = lathe(
  [...arc(38, -90, 20, 14), [18, 62], [15, 74], [16.5, 75], [16.5, 84], [12, 88], [0, 88]],
  BLUE,
);

function chainLink(z: number, twist: number) {
  const loop = oblong(10, 24, 4.9).map(([x, up]): Vector => [x, 0, up]);
  return move(
    [0, 0, z],
    turn('z', twist, sweep([...loop, ...loop.slice(0, 2)], 1.4, STEEL, [0, 1, 0])),
  );
}

const floatSwitch = hung(
  [88, 107, 126].map((z, at) => chainLink(z, at % 2 ? 10 : 65)),
  move([24, 0, 0], turn('y', -22, PEAR, boss([0, 0, 88], 5.5, 14, SHINY_BLACK))),
  sweep(
    curve([
      [-14, 0, 94],
      [-26, 0, 122],
      [-86, 0, 130],
      [-60, 0, 186],
      [-4, 0, 146],
    ]),
    3.2,
    BLUE,
  ),
  move(
    [0, 0, 148],
    lathe(
      [
        [0, -15],
        [7, -14],
        [12, -6],
        [13, 4],
        [10, 12],
        [0, 14],
      ],
      SHINY_BLACK,
      24,
    ),
  ),
  sweep(
    [
      [0, 0, 160],
      [0, 0, 200],
    ],
    3.2,
    BLUE,
    [0, 1, 0],
  ),
);

const RODS: [x: number, y: number, length: number][] = [
  [0, 14, 330],
  [-19, -8, 250],
  [19, -8, 160],
];

const rods = (top: number, bottom: (length: number) => number) =>
  RODS.map(([x, y, length]) => boss([x, y, bottom(length)], 3.6, top - bottom(length), STEEL));

const SEPARATOR_DEPTH = -120;

const levelElectrode = hung(
  turn(
    'y',
    36,
    rods(SEPARATOR_DEPTH, length => -length),
    boss([0, 0, SEPARATOR_DEPTH], 31, 11, MILKY),
    rods(-30, () => SEPARATOR_DEPTH + 11),
    RODS.map(([x, y]) => boss([x, y, -46], 5.8, 30, STEEL)),
    knob([0, 0, -18], 32, 18, BLACK),
    boss([0, 0, 0], 48, 10, SHINY_BLACK),
    move([40, 0, 26], turn('y', 90, boss([0, 0, 0], 10, 18, BLACK))),
    lathe(
      [
        [44, 10],
        [43, 42],
        [39, 49],
        [30, 52],
        [0, 53],
      ],
      SHINY_BLACK,
    ),
    [-22, 22].map(x => move([x, 0, 52], screwHead(5))),
  ),
);

export const levelControls = { pic_float_switch: floatSwitch, pic_level_electrode: levelElectrode };
