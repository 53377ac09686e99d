import { line } from '../../../../drawing';
import type { Children, Point } from '../../../../drawing';
import { caption } from '../../../../drawing/circuit';

const STEP_DEGREES = 6;
const CURRENT_HEIGHT = 0.58;
const DASHES = '5 3';

/** One cycle of voltage and of a current that leads it by `lead` degrees, with a key above. */
export function waves(width: number, height: number, lead: number, colour?: string): Children {
  const [left, right, top] = [20, width - 46, 26];
  const reach = (height - top - 6) / 2;
  const axis = top + reach;
  const x = (degrees: number) => left + ((right - left) * degrees) / 360;
  const curve = (peak: number, shift: number) =>
    Array.from({ length: 360 / STEP_DEGREES + 1 }, (_, at): Point => {
      const degrees = at * STEP_DEGREES;
      return [x(degrees), axis - peak * Math.sin(((degrees + shift) * Math.PI) / 180)];
    });
  const thin = (...points: Point[]) => line(points, { strokeWidth: 1 });
  const currentStyle = { stroke: colour, strokeWidth: 2, strokeDasharray: DASHES };
  const middle = width / 2;
  return [
    thin([left, top - 2], [left, height - 4]),
    thin([left, axis], [right + 3, axis]),
    [90, 180, 270, 360].map(degrees => thin([x(degrees), axis - 4], [x(degrees), axis + 4])),
    caption([left, axis], { label: '0', side: 'left', size: 13 }, 4),
    caption([right, axis], { label: '360°', side: 'right', size: 13 }, 5),
    line(curve(reach, 0)),
    line(curve(reach * CURRENT_HEIGHT, lead), currentStyle),
    line([
      [middle - 48, 12],
      [middle - 26, 12],
    ]),
    caption([middle - 26, 12], { label: 'v', side: 'right' }, 4),
    line(
      [
        [middle + 6, 12],
        [middle + 28, 12],
      ],
      currentStyle,
    ),
    caption([middle + 28, 12], { label: 'i', side: 'right', colour }, 4),
  ];
}
