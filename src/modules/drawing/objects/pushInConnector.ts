import { perKey } from '../../memo';
import { groundShadow, MATERIALS } from '../picture';
import { circle, group, join, path, place, rect } from '../svg';
import type { Svg } from '../svg';

type Tones = readonly [dark: string, middle: string, light: string];

const TINTS: Record<number, Tones> = {
  2: ['#8C1226', '#E23A50', '#FFA3AC'],
  3: ['#143C94', '#3B78E0', '#ABCBFF'],
  4: ['#4E7A0C', '#A2D22E', '#E4F99A'],
  5: MATERIALS.orange,
};
const OTHER_TINT: Tones = ['#4C2482', '#9460D2', '#D9BDFA'];

const PITCH = 30;
const HEIGHT = 36;
/** How far right and up the back lies from the front. */
const RUN = 30;
const RISE = 38;
const CLEAR = { fill: '#FFFFFF', fillOpacity: 0.4, stroke: '#FFFFFF', strokeWidth: 1.3 };

/** Through the clear shell show the tinted plug, a spring for each port and the bar that joins them. */
function top(width: number, centres: number[], [dark, middle]: Tones): Svg {
  const lanes = (from: number, to: number) => centres.map(x => `M${x} ${from}V${to}`).join('');
  return group(
    { transform: `matrix(1 0 ${(RUN / RISE).toFixed(2)} -1 0 0)` },
    rect(1, 0, width - 2, RISE, { ...CLEAR, rx: 3 }),
    rect(2, 0, width - 4, 26, { fill: middle, opacity: 0.72 }),
    rect(6, 26, width - 12, 5, { fill: MATERIALS.copper[1] }),
    path(lanes(14, 28), { stroke: MATERIALS.steel[0], strokeWidth: 20 }),
    path(lanes(16, 27), { stroke: '#D5DBDF', strokeWidth: 16 }),
    path(lanes(1, 13), { stroke: dark, strokeWidth: 15, opacity: 0.35 }),
    path(lanes(32, 36), { stroke: '#FFFFFF', strokeWidth: 15 }),
  );
}

const side = (width: number, [dark]: Tones) =>
  group(
    { transform: `matrix(1 ${(-RISE / RUN).toFixed(2)} 0 1 ${width - 1} 0)` },
    rect(0, 0, RUN, HEIGHT - 1, { ...CLEAR, fill: '#5F8CA8', rx: 2 }),
    rect(0, 3, RUN * 0.68, HEIGHT - 7, { fill: dark, opacity: 0.7 }),
  );

const front = (width: number, centres: number[], [dark, middle, light]: Tones) => [
  rect(0, 0, width, HEIGHT, { rx: 5, fill: middle, stroke: '#FFFFFF', strokeWidth: 1.6 }),
  centres.map(x => [
    circle(x, HEIGHT / 2, 11.5, { fill: dark, stroke: light, strokeWidth: 2.4 }),
    circle(x + 1, HEIGHT / 2 - 1, 7.5, { fill: '#14090B' }),
  ]),
];

/** A push-in connector round its centre, ports to the front: 74 high, 40 + 30 a port wide. */
export const pushInConnector = perKey((ports: number): Svg => {
  const tint = TINTS[ports] ?? OTHER_TINT;
  const width = ports * PITCH + 10;
  const centres = Array.from({ length: ports }, (_, at) => 5 + (at + 0.5) * PITCH);
  return join(
    groundShadow(4, 26, width / 2 + 36, 20),
    place(
      [-(width + RUN) / 2, (RISE - HEIGHT) / 2],
      [side(width, tint), top(width, centres, tint), front(width, centres, tint)],
    ),
  );
});
