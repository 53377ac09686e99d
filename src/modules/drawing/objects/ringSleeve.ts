import type { CrimpMark, SleeveSize } from '../../wiring';
import { label } from '../label';
import { groundShadow, MATERIALS, shaded } from '../picture';
import { ellipse, join, path } from '../svg';
import type { Svg } from '../svg';

const RADIUS: Record<SleeveSize, number> = { 小: 24, 中: 31, 大: 37 };
const FLARE = 8;
/** How flat a circle looks from a little above. */
const TILT = 0.3;
const [DARK, , LIGHT] = MATERIALS.steel;
const EDGE = { stroke: DARK, strokeWidth: 0.9 };

const nearArc = (r: number, y: number) =>
  `${-r} ${y}A${r} ${(r * TILT).toFixed(1)} 0 0 0 ${r} ${y}`;

const stamp = (r: number, mark: CrimpMark) => [
  path(`M${nearArc(r, -29)}M${nearArc(r, 21)}`, { fill: 'none', ...EDGE }),
  label(0, 4, mark, { size: 37, bold: true }),
];

/** An upright ring sleeve round its centre: about 110 high, and 64, 78 or 90 wide. */
export function ringSleeve(size: SleeveSize, mark?: CrimpMark): Svg {
  const r = RADIUS[size];
  const foot = r + FLARE;
  const metal = { fill: shaded('steel', 'standing'), ...EDGE };
  return join(
    groundShadow(7, 48, foot + 12, foot * TILT + 7),
    path(`M${-foot} 41L${nearArc(foot, 45)}V41Z`, metal),
    path(`M${-r} 29Q${-r} 37 ${nearArc(foot, 41)}Q${r} 37 ${r} 29Z`, {
      ...metal,
      fill: shaded('steel', 'dome'),
    }),
    path(`M${-r} -44L${nearArc(r, 31)}V-44Z`, { fill: metal.fill }),
    path(`M${-r} -44V30M${r} -44V30`, EDGE),
    ellipse(0, -44, r, r * TILT, { fill: LIGHT, ...EDGE }),
    ellipse(0, 44, r - 4.5, r * TILT - 2.2, {
      fill: shaded('darkSteel', 'standing'),
      transform: 'rotate(180)',
    }),
    mark && stamp(r, mark),
  );
}
