import { element, MATERIALS } from '../../../src/modules/drawing';
import type { Attributes } from '../../../src/modules/drawing';
import { channels } from '../solids';
import { define } from './studio';

const FINISHES = {
  ...MATERIALS,
  chrome: ['#2F3942', '#BCC5CC', '#FFFFFF'],
  iron: ['#3A4148', '#858E96', '#D8DEE3'],
  blued: ['#0C0E11', '#33383F', '#858D97'],
  slate: ['#2A2D33', '#5D626B', '#A4A9B2'],
  teal: ['#0B4A63', '#1E8FB4', '#8FDDF2'],
  rosewood: ['#43170C', '#96452A', '#D9946C'],
  crystal: ['#4F5F4C', '#AFC2A6', '#E2EEDB'],
} as const;
export type Finish = keyof typeof FINISHES;

/** A finish's colour, from −1 in full shade to 1 in full light. */
export function tone(finish: Finish, light: number): string {
  const [dark, middle, bright] = FINISHES[finish];
  const extreme = channels(light < 0 ? dark : bright);
  const mixed = channels(middle).map((value, at) =>
    Math.round(value + ((extreme[at] ?? value) - value) * Math.abs(light)),
  );
  return `rgb(${mixed.join(',')})`;
}

/** The light across a surface: [place from 0 to 1, light from −1 to 1]. */
export type Lighting = readonly (readonly [number, number])[];

export const gradientOf = (
  kind: 'linear' | 'radial',
  finish: Finish,
  lighting: Lighting,
  geometry: Attributes,
) =>
  define(
    `${kind}Gradient`,
    geometry,
    lighting.map(([offset, light]) => element('stop', { offset, stopColor: tone(finish, light) })),
  );

export const isPolished = (finish: Finish) =>
  ['steel', 'chrome', 'iron', 'brass', 'copper'].includes(finish);
