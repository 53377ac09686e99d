import hash from '@emotion/hash';
import type { Region } from '../../../src/modules/bank';
import { element, group, path, picture, place } from '../../../src/modules/drawing';
import type { Attributes, Children, Point, Svg } from '../../../src/modules/drawing';
import { inset, scene } from '../solids';
import type { Solid, View } from '../solids';
import type { Outline } from './outlines';

const DEFINITION = /<defs>.*?<\/defs>/g;

/** A gradient, clip or filter, named after its content so that `studio` keeps one of each. */
export function define(name: string, attributes: Attributes, ...children: Children[]) {
  const id = `d${hash(element(name, attributes, children))}`;
  return {
    url: `url(#${id})`,
    markup: element('defs', {}, element(name, { id, ...attributes }, children)),
  };
}

export function filtered(effects: Children, ...parts: Children[]): Svg {
  const region = { x: '-40%', y: '-40%', width: '180%', height: '180%' };
  const filter = define('filter', { ...region, colorInterpolationFilters: 'sRGB' }, effects);
  return filter.markup + group({ filter: filter.url }, parts);
}

export function within(outline: Outline, ...parts: Children[]): Svg {
  const clip = define('clipPath', {}, path(outline, { clipRule: 'evenodd' }));
  return clip.markup + group({ clipPath: clip.url }, parts);
}

/** Held to the picture's bounds, or resvg cuts off the filters nested inside it. */
const CAST_SHADOW = `<filter id="cast" filterUnits="userSpaceOnUse" x="0" y="0" width="100%" height="100%" color-interpolation-filters="sRGB">
  <feDropShadow dx="2.5" dy="5" stdDeviation="3.5" flood-color="#00060E" flood-opacity="0.38"/>
</filter>`;

/** A picture of objects that stand just clear of the ground. */
export function studio(...objects: Children[]): Svg {
  const body = group({ filter: 'url(#cast)' }, objects);
  return picture(CAST_SHADOW, [...new Set(body.match(DEFINITION))], body.replace(DEFINITION, ''));
}

/** Lays a tool, drawn along the x axis with its head to the right, up the picture's diagonal. */
export const diagonally = (tool: Children, scale = 1, centre: Point = [158, 138]) =>
  place(centre, tool, { turn: -39, scale });

interface Lens {
  /** Where the detail is in the picture. */
  spot: Point;
  /** The point of the part that comes to the middle of the lens. */
  focus: Point;
  scale: number;
  turn?: number;
  window?: Region;
}

const FREE_CORNER: Region = { x: 176, y: 135, width: 134, height: 134 };

export const magnified = (part: Children, { spot, focus, window = FREE_CORNER, ...pose }: Lens) =>
  inset(
    window,
    spot,
    place(
      [window.x + window.width / 2, window.y + window.height / 2],
      place([-focus[0], -focus[1]], part),
      pose,
    ),
  );

/** A long tool moved up and aside to make room for `magnified`. */
export const besideLens = (tool: Children, scale = 0.92) =>
  place([128, 134], tool, { turn: -49, scale });

/** A picture of a solid that hangs or floats, with the same shadow as a flat-lying tool. */
export const suspended = (view: View, ...solid: Solid[]) =>
  studio(scene({ ...view, shadow: false }, solid));
