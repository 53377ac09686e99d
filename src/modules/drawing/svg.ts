import type { Region } from '../bank';
import { perKey } from '../memo';

/** A piece of SVG markup. Only what both resvg and react-native-svg draw may go in. */
export type Svg = string;
export type Point = readonly [x: number, y: number];
export type Attributes = Record<string, string | number | undefined>;
export type Children = Svg | false | undefined | readonly Children[];

export const INK = '#111111';
export const PAPER = '#FFFFFF';
/** What an explanation adds to a figure: the first thing to look at, then the second. */
export const STRESS = '#C0261C';
export const HINT = '#005BC2';

const CAMEL_CASED = /^(viewBox|gradient|preserve|spread|std|pattern)|Units$/;

const tidy = (value: string | number) =>
  typeof value === 'number' ? String(Math.round(value * 100) / 100) : value;

const attributeName = perKey((name: string) =>
  CAMEL_CASED.test(name) ? name : name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`),
);

function markupOf(children: Children): Svg {
  if (typeof children !== 'object') return children || '';
  let markup = '';
  for (const child of children) markup += markupOf(child);
  return markup;
}

export const join = (...children: Children[]) => markupOf(children);

/** Attribute names are camel-cased: `strokeWidth`. */
export function element(name: string, attributes: Attributes, ...children: Children[]): Svg {
  let written = '';
  for (const key of Object.keys(attributes)) {
    const value = attributes[key];
    if (value !== undefined) written += ` ${attributeName(key)}="${tidy(value)}"`;
  }
  const inner = markupOf(children);
  return inner ? `<${name}${written}>${inner}</${name}>` : `<${name}${written}/>`;
}

export const group = (attributes: Attributes, ...children: Children[]) =>
  element('g', attributes, children);

/** Moves a part drawn round its own origin; `turn` is clockwise, in degrees. */
export function place([x, y]: Point, part: Children, { turn = 0, scale = 1 } = {}): Svg {
  const steps = [
    `translate(${tidy(x)} ${tidy(y)})`,
    turn !== 0 && `rotate(${tidy(turn)})`,
    scale !== 1 && `scale(${tidy(scale)})`,
  ];
  return group({ transform: steps.filter(Boolean).join(' ') }, part);
}

const pointList = (points: readonly Point[]) =>
  points.map(point => point.map(tidy).join(',')).join(' ');

export const line = (points: readonly Point[], style: Attributes = {}) =>
  element('polyline', { points: pointList(points), fill: 'none', ...style });

export const polygon = (points: readonly Point[], style: Attributes = {}) =>
  element('polygon', { points: pointList(points), ...style });

export const rect = (x: number, y: number, width: number, height: number, style: Attributes = {}) =>
  element('rect', { x, y, width, height, ...style });

export const circle = (cx: number, cy: number, r: number, style: Attributes = {}) =>
  element('circle', { cx, cy, r, ...style });

export const ellipse = (cx: number, cy: number, rx: number, ry: number, style: Attributes = {}) =>
  element('ellipse', { cx, cy, rx, ry, ...style });

export const path = (d: string, style: Attributes = {}) => element('path', { d, ...style });

/** A whole document that looks at `view`, with no ground of its own. */
export function svgDocument(view: Region, ...children: Children[]): Svg {
  const viewBox = [view.x, view.y, view.width, view.height].map(tidy).join(' ');
  return element('svg', { xmlns: 'http://www.w3.org/2000/svg', viewBox }, children);
}

/** Black line art on white. A phone shows it 326 points wide, or 150 as one of four choices. */
export const lineArt = (width: number, height: number, ...children: Children[]) =>
  svgDocument(
    { x: 0, y: 0, width, height },
    rect(0, 0, width, height, { fill: PAPER }),
    group({ fill: 'none', stroke: INK, strokeWidth: 1.5, strokeLinejoin: 'round' }, children),
  );

const VIEW_BOX = /viewBox="([^"]+)"/;

export function viewOf(document: Svg): Region {
  const [x = 0, y = 0, width = 1, height = 1] =
    VIEW_BOX.exec(document)?.[1]?.split(' ').map(Number) ?? [];
  return { x, y, width, height };
}

/** The same document, looking at another part of it. */
export const cropped = (document: Svg, { x, y, width, height }: Region): Svg =>
  document.replace(VIEW_BOX, `viewBox="${[x, y, width, height].map(tidy).join(' ')}"`);
