import { join, path, place, polar } from '../../../src/modules/drawing';
import type { Svg } from '../../../src/modules/drawing';
import { steps } from '../solids';
import { gradientOf, isPolished } from './finishes';
import type { Finish, Lighting } from './finishes';
import { disc, eased, teeth, xy } from './outlines';
import type { Outline } from './outlines';
import { groove, plate, scribed, wooden } from './relief';
import { within } from './studio';

const MATT_ROUND: Lighting = [
  [0, -0.35],
  [0.16, 0.3],
  [0.27, 0.85],
  [0.42, 0.1],
  [0.85, -0.75],
  [1, -0.6],
];
const POLISHED_ROUND: Lighting = [
  [0, -0.6],
  [0.14, 0.5],
  [0.28, 1],
  [0.46, 0],
  [0.7, -0.85],
  [0.88, -0.1],
  [1, -0.8],
];
const DOME: Lighting = [
  [0, 1],
  [0.45, 0],
  [1, -0.9],
];

const shadedBy = (outline: Outline, finish: Finish, paint: ReturnType<typeof gradientOf>) =>
  join(paint.markup, scribed(outline, finish, -1), path(outline, { fill: paint.url }));

/** Any outline, lit as a round bar that lies along the x axis. */
export const turned = (outline: Outline, finish: Finish) =>
  shadedBy(
    outline,
    finish,
    gradientOf('linear', finish, isPolished(finish) ? POLISHED_ROUND : MATT_ROUND, {
      x2: 0,
      y2: 1,
    }),
  );

export const domed = (outline: Outline, finish: Finish) =>
  shadedBy(outline, finish, gradientOf('radial', finish, DOME, { cx: 0.38, cy: 0.3, r: 0.78 }));

/** How far a ring on a bar bows, for its radius: bars are seen a little from the right. */
const BOW = 0.3;

const ringAt = (x: number, radius: number) =>
  `${xy([x, -radius])} Q${xy([x - radius * BOW, 0])} ${xy([x, radius])}`;

const barOutline = (from: number, to: number, radius: number, endRadius: number) =>
  `M${ringAt(from, radius)} L${to},${endRadius} Q${xy([to + endRadius * BOW, 0])} ${to},${-endRadius}Z`;

/** A round bar or a cone on the x axis. Draw a row of them from left to right. */
export const bar = (from: number, to: number, radius: number, finish: Finish, endRadius = radius) =>
  turned(barOutline(from, to, radius, endRadius), finish) +
  scribed(`M${ringAt(to, endRadius)}`, finish, 0.5, 0.6);

export const rings = (places: number[], radius: number, finish: Finish) =>
  groove(places.map(x => `M${ringAt(x, radius - 0.5)}`).join(' '), finish, 0.9);

export function threadedBar(from: number, to: number, radius: number, finish: Finish, pitch = 3.4) {
  const count = Math.round((to - from) / pitch);
  const root = radius - pitch * 0.45;
  const upper = teeth([from, -root], [to, -root], count, radius - root);
  const lower = teeth([to, root], [from, root], count, radius - root);
  return (
    turned(`M${from},0 ${upper} ${lower}Z`, finish) +
    rings(steps(from, to, count + 1), root + 0.5, finish)
  );
}

/** Crossed cuts over a part whose middle is at `x` and which is at most `size` across. */
export function crossCut(outline: Outline, finish: Finish, x: number, size: number, pitch = 3.4) {
  const half = size / 2;
  const cuts = steps(x - size, x + size, Math.round((size * 2) / pitch)).flatMap(at =>
    [-0.6, 0.6].map(lean => `M${xy([at - half * lean, -half])} L${xy([at + half * lean, half])}`),
  );
  return within(outline, scribed(cuts.join(' '), finish, -1, pitch * 0.2, { opacity: 0.75 }));
}

export const knurledBar = (from: number, to: number, radius: number, finish: Finish) =>
  bar(from, to, radius, finish) +
  crossCut(
    barOutline(from, to, radius, radius),
    finish,
    (from + to) / 2,
    Math.max(to - from, radius * 2),
  );

export const rivet = (x: number, y: number, radius: number, finish: Finish = 'chrome') =>
  place([0.3, 0.8], path(disc(x, y, radius + 0.7), { fill: '#000000', opacity: 0.4 })) +
  domed(disc(x, y, radius), finish);

export function screw(x: number, y: number, radius: number, finish: Finish = 'chrome'): Svg {
  const slots = [20, 110].map(
    angle =>
      `M${xy(polar([x, y], radius * 0.52, angle))} L${xy(polar([x, y], -radius * 0.52, angle))}`,
  );
  return rivet(x, y, radius, finish) + scribed(slots.join(' '), finish, -1, radius * 0.3);
}

export function hexBolt(x: number, y: number, radius: number, finish: Finish = 'steel'): Svg {
  const corners = steps(15, 315, 6).map(angle => xy(polar([x, y], radius, angle)));
  return (
    plate(eased(corners.join(' '), 0.8), finish, 2) + groove(disc(x, y, radius * 0.55), finish, 0.6)
  );
}

/** A turned handle, 104 long, whose ferrule ends at the origin. */
export const toolHandle = (finish: Finish) =>
  wooden(
    'M-12,-10 Q-20,-14 -27,-10 C-40,-6 -66,-17 -92,-14 C-108,-12 -108,12 -92,14 C-66,17 -40,6 -27,10 Q-20,14 -12,10Z',
    finish,
  ) + bar(-13, 0, 9.5, 'chrome');
