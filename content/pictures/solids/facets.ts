import { element, group, join, path } from '../../../src/modules/drawing';
import type { Svg } from '../../../src/modules/drawing';
import type { Finish } from './finish';
import type { Face, Print, Skin, Surface } from './solid';
import { around, between, cross, dot, minus, ORIGIN, plus, times, unit } from './vector';
import type { Vector } from './vector';

// Points here are in view space: x right, y up and z towards the viewer. A picture holds thousands
// of facets, so their markup is written directly and not through `element`.

interface Facet {
  depth: number;
  svg: Svg;
}

interface Blend {
  from: Vector;
  to: Vector;
  colours: readonly [Vector, Vector];
}

/** Neighbours that meet at a smaller cosine than this keep a sharp edge. */
const CREASE = 0.78;
/** A flat face is shaded as if it bulged this much, which gives it a sheen. */
const BULGE: Vector = [0.09, -0.12, 0];

/** A flat facet larger than this gets the sheen too. */
const PANEL_AREA = 1500;

const short = (value: number) => Math.round(value * 10) / 10;
const exact = (value: number) => Math.round(value * 1000) / 1000;
const rgb = (colour: Vector) =>
  `rgb(${Math.round(colour[0])},${Math.round(colour[1])},${Math.round(colour[2])})`;
const trace = (loop: readonly Vector[]) =>
  `M${loop.map(point => `${short(point[0])} ${short(-point[1])}`).join(' ')}Z`;
const apart = (a: Vector, b: Vector) =>
  Math.abs(a[0] - b[0]) + Math.abs(a[1] - b[1]) + Math.abs(a[2] - b[2]);

/** The stroke closes the hairline that anti-aliasing leaves between facets. */
function paint(d: string, { from, to, colours: [first, last] }: Blend, id: string): Svg {
  const shape = (fill: string) => `<path d="${d}" fill="${fill}" stroke="${fill}"/>`;
  if (apart(first, last) < 9 || Math.hypot(to[0] - from[0], to[1] - from[1]) < 1.2) {
    return shape(rgb(between(first, last)));
  }
  const span = `x1="${exact(from[0])}" y1="${exact(-from[1])}" x2="${exact(to[0])}" y2="${exact(-to[1])}"`;
  const stops = `<stop stop-color="${rgb(first)}"/><stop offset="1" stop-color="${rgb(last)}"/>`;
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" ${span}>${stops}</linearGradient>${shape(`url(#${id})`)}`;
}

/** A blend from the edge ab of a facet, square across to the edge cd. */
function across(
  [a, b, c, d]: readonly [Vector, Vector, Vector, Vector],
  colours: Blend['colours'],
) {
  const from = between(a, b);
  const square = unit([a[1] - b[1] + c[1] - d[1], b[0] - a[0] + d[0] - c[0], 0]);
  return { from, to: plus(from, times(square, dot(square, minus(between(c, d), from)))), colours };
}

export const quadsOf = ({ loops }: Skin) =>
  loops.slice(1).map((upper, band) => {
    const lower = around(loops, band);
    return upper.map(
      (d, at) => [around(lower, at), around(lower, at + 1), around(upper, at + 1), d] as const,
    );
  });

function skinFacets(skin: Skin, nextId: () => string): Facet[] {
  const bands = quadsOf(skin);
  // Each is as long as its facet is large, so a narrow chamfer barely bends the band beside it.
  const areas = bands.map(quads =>
    quads.map(quad => cross(minus(quad[2], quad[0]), minus(quad[3], quad[1]))),
  );
  return bands.flatMap((quads, band) =>
    quads.flatMap((quad, at) => {
      const area = around(around(areas, band), at);
      if (area[2] <= 0) return [];
      const normal = unit(area);
      const dim = skin.dims?.[band] ?? 0;
      const colourTowards = (up: number, along: number) => {
        const other = around(areas[band + up] ?? [area], at + along);
        const smooth = dot(normal, unit(other)) > CREASE;
        const shared = up ? plus(area, other) : plus(normal, unit(other));
        return skin.finish(smooth ? unit(shared) : normal, dim);
      };
      const [a, b, c, d] = quad;
      const round = [colourTowards(0, -1), colourTowards(0, 1)] as const;
      const upwards = [colourTowards(-1, 0), colourTowards(1, 0)] as const;
      const curved =
        apart(...round) >= apart(...upwards)
          ? across([a, d, b, c], round)
          : across([a, b, d, c], upwards);
      const isPanel = area[2] > PANEL_AREA && apart(...curved.colours) < 0.01;
      const blend = isPanel ? sheen(quad, skin.finish, dim) : curved;
      return { depth: (a[2] + b[2] + c[2] + d[2]) / 4, svg: paint(trace(quad), blend, nextId()) };
    }),
  );
}

/** Square to a flat loop, towards the side from which it runs anticlockwise. */
export const normalOf = (loop: readonly Vector[]) =>
  unit(loop.reduce((sum, point, at) => plus(sum, cross(point, around(loop, at + 1))), ORIGIN));

function sheen(edge: readonly Vector[], finish: Finish, dim: number): Blend {
  const normal = normalOf(edge);
  const sorted = [...edge].sort((a, b) => dot(a, BULGE) - dot(b, BULGE));
  const leaning = (way: number) => finish(unit(plus(normal, times(BULGE, way))), dim);
  return { from: around(sorted, 0), to: around(sorted, -1), colours: [leaning(-1), leaning(1)] };
}

const faceSvg = ({ loops, finish, dim = 0 }: Face, id: string) =>
  paint(loops.map(trace).join(''), sheen(around(loops, 0), finish, dim), id);

function printSvg({ loops, artwork }: Print): Svg {
  const corners = around(loops, 0);
  const origin = around(corners, 0);
  const [right, up] = [minus(around(corners, 1), origin), minus(around(corners, 2), origin)];
  const matrix = [right[0], -right[1], -up[0], up[1], origin[0], -origin[1]];
  return group({ transform: `matrix(${matrix.map(term => term.toFixed(3)).join(' ')})` }, artwork);
}

export const farToNear = (facets: Facet[]) =>
  facets
    .sort((a, b) => a.depth - b.depth)
    .map(facet => facet.svg)
    .join('');

function boreSvg(bore: Skin, nextId: () => string): Svg {
  const id = nextId();
  return join(
    element('clipPath', { id }, path(trace(around(bore.loops, 0)))),
    group({ clipPath: `url(#${id})` }, farToNear(skinFacets(bore, nextId))),
  );
}

/** What the viewer can see of a surface. */
export function facetsOf(surface: Surface, nextId: () => string): Facet[] {
  if (surface.kind === 'skin' && !surface.bore) return skinFacets(surface, nextId);
  const edge = around(surface.loops, 0);
  if (normalOf(edge)[2] <= 0) return [];
  const depth = Math.max(...edge.map(point => point[2]));
  if (surface.kind === 'skin') return [{ depth, svg: boreSvg(surface, nextId) }];
  return [{ depth, svg: surface.kind === 'face' ? faceSvg(surface, nextId()) : printSvg(surface) }];
}
