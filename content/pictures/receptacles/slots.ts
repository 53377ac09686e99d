import { group, path, place, rect } from '../../../src/modules/drawing';
import { VOID } from '../deviceParts';
import { arc } from '../solids';

// Each pole pattern is path data in millimetres, seen from the front with the earth pole lowest.

const slot = (x: number, y: number, width: number, height: number) =>
  `M${x - width / 2} ${y - height / 2}h${width}v${height}h${-width}Z`;

const earthHole = (y: number) => `M-2.7 ${y}a2.7 2.7 0 0 1 5.4 0v2.7h-5.4Z`;

/** Angles run clockwise from three o'clock. */
function curvedSlot(inner: number, outer: number, from: number, to: number) {
  const edge = [...arc(outer, from, to, 9), ...arc(inner, to, from, 9)];
  return `M${edge.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join(' ')}Z`;
}

const parallel = (y: number, x = 0) => slot(x - 6.35, y, 2.3, 8.7) + slot(x + 6.35, y, 2.3, 7);
const tandem = slot(-8.2, -4, 7, 2.3) + slot(8.2, -4, 7, 2.3) + earthHole(6.3);

export const POLES = {
  plain: parallel(0),
  earthed: parallel(-5) + earthHole(6.9),
  plain20: parallel(0, 1.6) + slot(-7.8, 0, 4.6, 2.3),
  earthed20: parallel(-5) + slot(-9.4, -5, 4.6, 2.3) + earthHole(6.9),
  earthed250: tandem,
  earthed250At20: tandem + slot(-5.85, -1.6, 2.3, 4),
  threePhase:
    slot(0, -8.6, 8.4, 3) + slot(-8, -0.6, 3, 8.4) + slot(8, -0.6, 3, 8.4) + slot(0, 7.6, 3, 8.4),
  locking: curvedSlot(5.2, 7.5, 115, 215) + curvedSlot(5.2, 7.5, -60, 28),
  lockingEarth: earthHole(11.5),
  twist:
    [180, 270, 360].map(middle => curvedSlot(8.2, 11, middle - 27, middle + 27)).join('') +
    curvedSlot(7, 9.8, 62, 118) +
    curvedSlot(9, 12.4, 62, 80),
};

/** Holes in a face. Their lead-in chamfer is shaded above and catches the light below. */
export function holes(poles: string) {
  const rim = (shift: number, colour: string, opacity: number) =>
    group(
      { opacity },
      place([shift, shift], path(poles, { fill: colour, stroke: colour, strokeWidth: 0.9 })),
    );
  return group(
    { fillRule: 'nonzero' },
    rim(-0.15, '#000000', 0.22),
    rim(0.3, '#FFFFFF', 0.6),
    path(poles, { fill: VOID }),
  );
}

/** The shallow dish that guides a plug towards its slots. */
export function dish(height: number) {
  const edge = (stroke: string, fill: string) =>
    rect(-12, -height / 2, 24, height, { rx: 5, fill, stroke, strokeWidth: 0.45 });
  return [place([0.35, 0.35], edge('#FFFFFFB0', 'none')), edge('#5A503830', '#5A50380C')];
}
