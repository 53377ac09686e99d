import { HINT, line, STRESS } from '../../../../drawing';
import type { Point } from '../../../../drawing';
import { caption, captionBeside } from '../../../../drawing/circuit';
import { plainText } from '../../../../text';
import { WIDTH } from './panel';
import type { Panel } from './panel';

type Sides<T> = readonly [base: T, height: T, slope: T];

/** The right triangle of impedances, voltages or currents, drawn to scale. */
export function triangle(base: number, height: number, labels: Sides<string>): Panel {
  const scale = Math.min(160 / base, 88 / height);
  const left = (WIDTH - base * scale) / 2 - 12;
  const floor = 12 + height * scale;
  const right = left + base * scale;
  const [origin, corner, top]: Sides<Point> = [
    [left, floor],
    [right, floor],
    [right, 12],
  ];
  const side = (from: Point, to: Point, marking: Parameters<typeof captionBeside>[2]) => [
    line([from, to], { stroke: marking.colour, strokeWidth: 2, strokeLinecap: 'round' }),
    captionBeside(from, to, marking),
  ];
  const half = Math.atan2(height, base) / 2;
  const inset = Math.max(24, 9 / Math.sin(half));
  return {
    art: [
      line(
        [
          [right - 8, floor],
          [right - 8, floor - 8],
          [right, floor - 8],
        ],
        { strokeWidth: 1 },
      ),
      side(origin, corner, { label: labels[0], side: 'below', colour: HINT }),
      side(corner, top, { label: labels[1], side: 'right' }),
      side(origin, top, { label: labels[2], side: 'left', colour: STRESS }),
      caption([left + inset * Math.cos(half), floor - inset * Math.sin(half)], {
        label: 'θ',
        size: 13,
      }),
    ],
    height: floor + 30,
    alt: plainText(`底辺が ${labels[0]}，高さが ${labels[1]}，斜辺が ${labels[2]} の直角三角形。`),
  };
}
