import type { Figure } from '../../../../course';
import { lineArt, place } from '../../../../drawing';
import type { Children } from '../../../../drawing';
import { caption } from '../../../../drawing/circuit';
import { sumOf } from '../../../../lists';

export const WIDTH = 340;

/** A drawing as wide as a figure, which may stand above another. */
export interface Panel {
  art: Children;
  height: number;
  alt: string;
}

/** A line that says what the panel above it shows. */
export const legend = (label: string, colour?: string): Panel => ({
  art: caption([WIDTH / 2, 10], { label, colour, size: 13 }),
  height: 24,
  alt: `${label}。`,
});

export function stacked(...panels: Panel[]): Figure {
  const topOf = (count: number) => sumOf(panels.slice(0, count), one => one.height);
  const placed = panels.map(({ art }, at) => place([0, topOf(at)], art));
  return {
    image: lineArt(WIDTH, topOf(panels.length), placed),
    alt: panels.map(({ alt }) => alt).join(''),
  };
}
