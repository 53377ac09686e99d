import { element, join, path, place } from '../../../src/modules/drawing';
import type { Attributes, Svg } from '../../../src/modules/drawing';
import { steps } from '../solids';
import { gradientOf, isPolished, tone } from './finishes';
import type { Finish, Lighting } from './finishes';
import type { Outline } from './outlines';
import { filtered, within } from './studio';

const MATT_FACE: Lighting = [
  [0, 0.2],
  [0.5, 0],
  [1, -0.18],
];
const POLISHED_FACE: Lighting = [
  [0, 0.1],
  [0.3, 0.7],
  [0.55, 0],
  [0.75, -0.25],
  [1, 0.2],
];

/** A band inside a shape's edge: on the side facing the light if `reach` is positive. */
function edgeBand(result: string, colour: string, opacity: number, reach: number, blur: number) {
  return [
    element('feGaussianBlur', { in: 'SourceAlpha', stdDeviation: blur }),
    element('feOffset', { dx: reach * 0.7, dy: reach * 0.8, result: 'core' }),
    element('feFlood', { floodColor: colour, floodOpacity: opacity }),
    element('feComposite', { in2: 'core', operator: 'out', result }),
  ];
}

const laidOn = (...bands: string[]) => [
  element(
    'feMerge',
    {},
    bands.map(band => element('feMergeNode', { in: band })),
  ),
  element('feComposite', { in2: 'SourceGraphic', operator: 'atop' }),
];

/** An outline filled with one tone. */
export const facet = (outline: Outline, finish: Finish, light = 0) =>
  path(outline, { fill: tone(finish, light), fillRule: 'evenodd' });

/** A line in one tone. */
export const scribed = (
  d: Outline,
  finish: Finish,
  light: number,
  width = 0.8,
  style?: Attributes,
) =>
  path(d, {
    fill: 'none',
    stroke: tone(finish, light),
    strokeWidth: width,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    ...style,
  });

function face(outline: Outline, finish: Finish): Svg {
  const lighting = isPolished(finish) ? POLISHED_FACE : MATT_FACE;
  const sheen = gradientOf('linear', finish, lighting, { x2: 0.7, y2: 1 });
  return sheen.markup + path(outline, { fill: sheen.url, fillRule: 'evenodd' });
}

const sideWall = (outline: Outline, finish: Finish, depth: number) =>
  steps(1, 0, Math.ceil(depth * 1.5) + 2).map(share =>
    place([depth * share * 0.25, depth * share], facet(outline, finish, -0.5 - share * 0.4)),
  );

/** A flat part with crisp edges, `depth` thick. */
export const plate = (outline: Outline, finish: Finish, depth = 2.5) =>
  join(
    sideWall(outline, finish, depth),
    scribed(outline, finish, -1, 0.9),
    filtered(
      [
        edgeBand('lit', tone(finish, 1), 0.9, 1.1, 0.5),
        edgeBand('shade', tone(finish, -1), 0.6, -0.9, 0.5),
        laidOn('lit', 'shade'),
      ],
      face(outline, finish),
    ),
  );

/** A cast or moulded part whose edges roll off over `round` and catch a gloss. */
export const moulded = (outline: Outline, finish: Finish, round = 4, depth = 0) =>
  join(
    depth > 0 && sideWall(outline, finish, depth),
    scribed(outline, finish, -1, 0.8),
    filtered(
      [
        edgeBand('gloss', tone(finish, 1), 0.85, round * 1.05, round * 0.3),
        edgeBand('rim', tone(finish, -0.15), 1, round * 0.4, round * 0.25),
        edgeBand('shade', tone(finish, -1), 0.85, -round * 0.7, round * 0.6),
        laidOn('gloss', 'rim', 'shade'),
      ],
      face(outline, finish),
    ),
  );

/** A hollow pressed into a part. */
export const recess = (outline: Outline, finish: Finish, depth = 1.6, light = -0.25) =>
  filtered(
    [
      edgeBand('shade', tone(finish, -1), 0.95, depth, depth * 0.5),
      edgeBand('lit', tone(finish, 0.8), 0.8, -0.9, 0.5),
      laidOn('shade', 'lit'),
    ],
    facet(outline, finish, light),
  );

/** A cut line, with light on its lower lip. */
export const groove = (d: Outline, finish: Finish, width = 1) =>
  place([width * 0.6, width * 0.7], scribed(d, finish, 0.7, width * 0.8)) +
  scribed(d, finish, -0.85, width);

/** A bent rod, or a lead, of round section. */
export const tube = (d: Outline, finish: Finish, width: number) =>
  join(
    steps(0, 1, Math.ceil(width) + 2).map(share =>
      place(
        [-width * 0.13 * share, -width * 0.17 * share],
        scribed(
          d,
          finish,
          Math.sqrt(share) * 1.2 + share ** 4 * 0.8 - 1,
          width * (1 - share * 0.86),
        ),
      ),
    ),
  );

const GRAIN = steps(-24, 24, 15)
  .map((y, at) => `M-200,${y} q50,${((at * 7) % 5) - 2} 100,${(at % 3) - 1} t100,0 t100,1 t100,0`)
  .join(' ');

/** A rounded wooden part, with its grain along the x axis. */
export const wooden = (outline: Outline, finish: Finish = 'wood') =>
  moulded(outline, finish, 6) + within(outline, scribed(GRAIN, finish, -1, 0.6, { opacity: 0.3 }));
