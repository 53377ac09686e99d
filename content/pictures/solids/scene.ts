import type { Region } from '../../../src/modules/bank';
import { element, group, join, path, picture, place } from '../../../src/modules/drawing';
import type { Svg } from '../../../src/modules/drawing';
import { facetsOf, farToNear, normalOf, quadsOf } from './facets';
import { warp } from './solid';
import type { Part, Solid, Surface } from './solid';
import { around, between, minus, rotation, times } from './vector';
import type { Vector } from './vector';

export interface View {
  /** How far the object is turned anticlockwise on the ground, in degrees. */
  yaw: number;
  /** How far above the ground the viewer is: 0 is level, 90 overhead. */
  pitch: number;
  /** The object is made as large as fits here. */
  frame?: Region;
  /** False for an object that does not lie on the ground. */
  shadow?: boolean;
}

const FRAME: Region = { x: 22, y: 20, width: 274, height: 234 };
const SHADE = '#123A52';
const SPILL = { x: '-50%', y: '-50%', width: '200%', height: '200%' };

function boundsOf(parts: Part[]) {
  const low: [number, number, number] = [Infinity, Infinity, Infinity];
  const high: [number, number, number] = [-Infinity, -Infinity, -Infinity];
  for (const loop of parts.flatMap(part => part.surfaces.flatMap(surface => surface.loops))) {
    for (const axis of [0, 1, 2] as const) {
      const reaches = loop.map(point => point[axis]);
      low[axis] = Math.min(low[axis], ...reaches);
      high[axis] = Math.max(high[axis], ...reaches);
    }
  }
  return { low, high };
}

/** A shadow is blurred, so a finely ridged skin casts it from a few of its rings. */
function castLoops(surface: Surface) {
  if (surface.kind === 'print') return [];
  if (surface.kind === 'face')
    return normalOf(around(surface.loops, 0))[2] > 0 ? surface.loops : [];
  const count = surface.loops.length;
  const stride = Math.ceil(count / 20);
  const loops = surface.loops.filter((_, at) => at % stride === 0 || at === count - 1);
  return quadsOf({ ...surface, loops })
    .flat()
    .filter(quad => normalOf(quad)[2] > 0);
}

function shadowPath(parts: Part[], toPicture: (point: Vector) => Vector): string {
  const ground = boundsOf(parts).low[2];
  const fallen = warp(parts, ([x, y, z]) =>
    toPicture([x + (z - ground) * 0.1, y + (z - ground) * 0.08, ground]),
  );
  return fallen
    .flatMap(part => part.surfaces.flatMap(castLoops))
    .map(loop => `M${loop.map(at => `${Math.round(at[0])} ${Math.round(-at[1])}`).join(' ')}Z`)
    .join('');
}

const filters = (id: string) => [
  element(
    'filter',
    { id: `${id}-soft`, ...SPILL },
    element('feGaussianBlur', { stdDeviation: 6.5 }),
  ),
  element(
    'filter',
    { id: `${id}-contact`, ...SPILL, colorInterpolationFilters: 'sRGB' },
    element('feDropShadow', {
      dx: 0.5,
      dy: 1,
      stdDeviation: 1,
      floodColor: '#0A1A24',
      floodOpacity: 0.5,
    }),
  ),
];

/** A solid, lit from the upper left and fitted to its frame, as a piece of a picture. */
export function scene({ yaw, pitch, frame = FRAME, shadow = true }: View, ...solid: Solid[]): Svg {
  const standing = warp(solid, rotation('z', yaw));
  const toView = rotation('x', pitch - 90);
  const { low, high } = boundsOf(warp(standing, toView));
  const centre = between(low, high);
  const scale = Math.min(frame.width / (high[0] - low[0]), frame.height / (high[1] - low[1]));
  const toPicture = (point: Vector) => times(minus(toView(point), centre), scale);

  // Scenes that share a document differ in scale or place, so their ids differ too.
  const id = `s${Math.round(scale * 1e4 + frame.x * 331 + frame.y).toString(36)}`;
  let count = 0;
  const nextId = () => `${id}-${count++}`;
  const painted = warp(standing, toPicture).map(({ surfaces, entwined, opacity }) => {
    const facets = surfaces.map(surface => facetsOf(surface, nextId));
    const raised = !opacity && surfaces.some(surface => surface.kind !== 'print');
    return group(
      { opacity, filter: raised ? `url(#${id}-contact)` : undefined },
      entwined ? farToNear(facets.flat()) : facets.map(farToNear),
    );
  });
  const cast = { fill: SHADE, opacity: 0.34, filter: `url(#${id}-soft)` };
  return join(
    filters(id),
    place(
      [frame.x + frame.width / 2, frame.y + frame.height / 2],
      [
        shadow && place([2, 3], path(shadowPath(standing, toPicture), cast)),
        group({ strokeWidth: 0.55, strokeLinejoin: 'round', fillRule: 'evenodd' }, painted),
      ],
    ),
  );
}

/** A whole picture of one solid. */
export const portrait = (view: View, ...solid: Solid[]) => picture(scene(view, solid));
