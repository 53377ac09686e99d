import type { Role } from '../../wiring';
import { escapeXml, LETTERING } from '../label';
import { element, group, HINT, INK, PAPER, path, STRESS } from '../svg';
import type { Attributes, Children, Point, Svg } from '../svg';

// A 複線図 has many small parts, and each question stores its own, so these write terse SVG.

export const TEXT_SIZE = 12;
export const MARKER = '#FFE27A';

/** One line of text, centred on the point. It takes its face from `lettering`. */
export const word = ([x, y]: Point, text: string, style: Attributes = {}) =>
  element('text', { x, y: Math.round(y + 4), ...style }, escapeXml(text));

export const lettering = (style: Attributes, ...words: Children[]) =>
  group(
    {
      fontFamily: LETTERING.regular,
      fontSize: TEXT_SIZE,
      textAnchor: 'middle',
      fill: INK,
      stroke: 'none',
      ...style,
    },
    words,
  );

/** Path data through the points, without those that lie on a straight stretch. */
export function trace(points: readonly Point[]): string {
  const steps: string[] = [];
  points.forEach(([x, y], at) => {
    const [fromX, fromY] = points[at - 1] ?? [];
    if (x === fromX && y === fromY) return;
    let step = `${at ? 'L' : 'M'}${x} ${y}`;
    if (x === fromX) step = `V${y}`;
    if (y === fromY) step = `H${x}`;
    if (/^[VH]/.test(step) && steps.at(-1)?.[0] === step[0]) steps.pop();
    steps.push(step);
  });
  return steps.join('');
}

/** Filled circles, as the round ends of one path. */
export const dots = (points: readonly Point[], diameter: number, stroke?: string) =>
  points.length > 0 &&
  path(points.map(([x, y]) => `M${x} ${y}h.01`).join(''), {
    stroke,
    strokeWidth: diameter,
    strokeLinecap: 'round',
  });

export const rings = (points: readonly Point[], diameter: number, fill = PAPER) => [
  dots(points, diameter),
  dots(points, diameter - 3, fill),
];

const SOLID = { strokeWidth: 2.4 };

/** Each kind of wire has a stroke of its own, so that colour is never the only sign. */
const STROKES: Record<Role, Attributes[]> = {
  neutral: [{ strokeWidth: 4.6 }, { stroke: PAPER, strokeWidth: 2.6 }],
  live: [SOLID],
  phase: [SOLID],
  return: [{ ...SOLID, stroke: STRESS, strokeDasharray: '8 2.5' }],
  traveller: [{ ...SOLID, stroke: HINT, strokeDasharray: '2.4 1.8' }],
  earth: [{ ...SOLID, stroke: '#12783B', strokeDasharray: '11 2 2 2' }],
};

export const wireStroke = (role: Role, d: string): Svg[] =>
  STROKES[role].map(style => path(d, style));
