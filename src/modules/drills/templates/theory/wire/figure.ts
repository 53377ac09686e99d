import { ellipse, MATERIALS, path } from '../../../../drawing';
import { caption } from '../../../../drawing/circuit';
import { stacked } from '../schematic/panel';

interface Drawn {
  label: string;
  diameter: number;
  length: number;
}

const [LEFT, LONGEST, THICKEST] = [26, 288, 34];

/** Wires one above another, their lengths to one scale and their diameters to another. */
export function wiresFigure(wires: Drawn[]) {
  const [, side, face] = MATERIALS.copper;
  const most = (size: 'diameter' | 'length') => Math.max(...wires.map(wire => wire[size]));
  return stacked(
    ...wires.map(({ label, diameter, length }) => {
      const radius = (THICKEST * diameter) / most('diameter') / 2;
      const run = (LONGEST * length) / most('length');
      const outline = `M${LEFT} 30h${run}a${radius / 2} ${radius} 0 0 1 0 ${2 * radius}h${-run}`;
      return {
        art: [
          caption([LEFT - 10, 16], { label, side: 'right' }, 0),
          path(outline, { fill: side, strokeWidth: 1 }),
          ellipse(LEFT, 30 + radius, radius / 2, radius, { fill: face, strokeWidth: 1 }),
        ],
        height: 40 + 2 * radius,
        alt: `${label}。`,
      };
    }),
  );
}
