import { circle, line, path } from '../svg';
import type { Children } from '../svg';
import {
  boxed,
  centred,
  frame,
  letters,
  marked,
  OPEN,
  round,
  SOLID,
  turning,
  wallSide,
} from './glyph';
import type { Glyph } from './glyph';

const HUB = 8;

const tube = (hub?: () => Children): Glyph => ({
  bounds: centred(25, hub ? HUB : 4.5),
  draw: () => [frame(25, 4.5), hub && [circle(0, 0, HUB, OPEN), hub()]],
  turns: true,
});

const brackets = () => path('M-1.8-4.6a4.9 4.9 0 0 0 0 9.2M1.8-4.6a4.9 4.9 0 0 1 0 9.2');

const outdoor = round(
  () => [
    circle(0, 0, 7.5),
    path('M5.3 5.3l3.2 3.2M-5.3 5.3l-3.2 3.2M5.3-5.3l3.2-3.2M-5.3-5.3l-3.2-3.2'),
  ],
  12,
);

const duct: Glyph = {
  bounds: [-5, -5, 78, 5],
  draw: () => [
    line(
      [
        [5, 0],
        [78, 0],
      ],
      { strokeWidth: 1.7, strokeDasharray: '7 4' },
    ),
    frame(5),
  ],
};

export const LIGHTS = {
  light: round(),
  wall_light: turning(round(() => wallSide())),
  pendant: round(() => path('M-10 0h20')),
  ceiling_light: round(letters('CL')),
  chandelier: round(letters('CH')),
  downlight: round(letters('DL')),
  lamp_receptacle: round(letters('R')),
  ceiling_rose_square: boxed(brackets, 12, 7.5),
  ceiling_rose_round: round(brackets),
  fluorescent: tube(() => undefined),
  fluorescent_boxless: tube(),
  fluorescent_wall: tube(() => wallSide(HUB)),
  exit_sign: tube(() => path('M-5.66-5.66a8 8 0 0 1 11.32 0L-5.66 5.66a8 8 0 0 0 11.32 0z', SOLID)),
  emergency_light: tube(() => circle(0, 0, HUB, SOLID)),
  outdoor_light: outdoor,
  mercury_lamp: marked(outdoor, 'H'),
  metal_halide_lamp: marked(outdoor, 'M'),
  sodium_lamp: marked(outdoor, 'N'),
  lighting_duct: turning(marked(duct, 'LD')),
};
