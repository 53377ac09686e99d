import { MATERIALS } from '../../../src/modules/drawing';
import type { Material, Point } from '../../../src/modules/drawing';
import { around, between, dot, unit } from './vector';
import type { Vector } from './vector';

type Tones = readonly [dark: string, middle: string, light: string];

/** The colour of a surface that faces `normal` (z towards the viewer), darkened by `dim` (0 to 1). */
export type Finish = (normal: Vector, dim: number) => Vector;

const LIGHT = unit([-0.45, 0.7, 0.55]);
const GROUND_GLOW: Vector = [96, 160, 196];
const GLOOM: Vector = [10, 14, 18];

/** What polished metal mirrors, from the ground at its underside to the lamps above it. */
const STUDIO: readonly Point[] = [
  [-1.01, 0.5],
  [-0.82, 0.42],
  [-0.52, 0.1],
  [-0.25, 0.3],
  [0.05, 0.58],
  [0.3, 1],
  [0.42, 0.92],
  [0.62, 0.62],
  [0.84, 0.36],
  [0.95, 0.6],
  [1.01, 0.4],
];

/** How far a surface is turned to the upper left, from −1 to 1. */
const heightOf = (normal: Vector) => 0.8 * normal[1] - 0.6 * normal[0];

function mirrorTone(height: number): number {
  const above = STUDIO.findIndex(([at]) => at >= height);
  const [from, to] = [around(STUDIO, above - 1), around(STUDIO, above)];
  return from[1] + ((to[1] - from[1]) * (height - from[0])) / (to[0] - from[0]);
}

export function channels(hex: string): Vector {
  const channel = (at: number) => parseInt(hex.slice(at, at + 2), 16);
  return [channel(1), channel(3), channel(5)];
}

const finishOf =
  (toneAt: (normal: Vector) => number, glow: number) =>
  (colour: Material | Tones): Finish => {
    const tones = typeof colour === 'string' ? MATERIALS[colour] : colour;
    const [dark, middle, light] = [channels(tones[0]), channels(tones[1]), channels(tones[2])];
    return (normal, dim) => {
      const tone = Math.max(0, Math.min(1, toneAt(normal))) * 2;
      const lit = tone < 1 ? between(dark, middle, tone) : between(middle, light, tone - 1);
      return between(between(lit, GROUND_GLOW, glow * Math.max(0, -normal[1])), GLOOM, dim);
    };
  };

export const metal = finishOf(n => mirrorTone(heightOf(n)), 0.3);

export const gloss = finishOf(
  n => 0.2 + 0.42 * dot(n, LIGHT) + 0.42 * Math.exp(-30 * (heightOf(n) - 0.36) ** 2),
  0.12,
);

export const matte = finishOf(n => 0.24 + 0.52 * dot(n, LIGHT), 0.1);
