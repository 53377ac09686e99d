import { readFileSync } from 'node:fs';
import { fromRoot } from '../paths';

/** The side of mark.svg, in its own units. */
const SIDE = 100;

/** A square drawing with the mark at its centre, `room` times as wide as the mark. */
function framed(body: string, room = 1) {
  const side = SIDE * room;
  const edge = (SIDE - side) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${edge} ${edge} ${side} ${side}">${body}</svg>`;
}

/** The forms that the logo takes, each as SVG. */
export function readMark() {
  const source = readFileSync(fromRoot('assets/brand/mark.svg'), 'utf8').replace(/>\s+</g, '><');
  const [, ground, shapes] =
    /<rect id="ground"[^>]* fill="(.+?)"\/>(.+)<\/svg>/s.exec(source) ?? [];
  if (!ground || !shapes)
    throw new Error('mark.svg must start with <rect id="ground" … fill="…"/>.');

  // What is drawn in the ground's colour becomes a hole.
  const stencil = shapes.replace(/#[\da-f]{6}/gi, colour => (colour === ground ? '#000' : '#FFF'));
  const square = (paint: string) => `<rect width="${SIDE}" height="${SIDE}" ${paint}/>`;
  return {
    rounded: source,
    square: framed(square(`fill="${ground}"`) + shapes),
    bare: (room?: number) => framed(shapes, room),
    silhouette: (room: number) =>
      framed(`<mask id="ink">${stencil}</mask>${square('mask="url(#ink)"')}`, room),
  };
}
