import type { Fixture } from '../../plan';
import { circle, ellipse, group, path, place, rect } from '../svg';
import type { Children } from '../svg';
import { OPEN, SOLID } from '../symbols';
import { THIN } from './marks';
import type { Mark } from './marks';
import { centreOf, closed, cornersOf } from './regions';

const TREAD = 15;

const outline = (x: number, y: number, style = {}) => rect(-x, -y, x * 2, y * 2, style);

function stairs(x: number, y: number): Children {
  const treads = Math.round((y * 2) / TREAD);
  return [
    Array.from({ length: treads + 1 }, (_, at) =>
      path(`M${-x} ${(-y + (at * y * 2) / treads).toFixed(1)}H${x}`),
    ),
    circle(0, -y, 1.8, SOLID),
    path(`M0 ${-y}V${y}m-4-10l4 10 4-10`),
  ];
}

/** Each is drawn round its centre, facing south, from its half width and half height. */
const SHAPES: Record<Fixture['kind'], (x: number, y: number) => Children> = {
  stairs,
  counter: outline,
  tank: (x, y) => outline(x, y, { strokeDasharray: '14 3' }),
  lift: (x, y) => [outline(x, y), path(`M${-x} ${-y}L${x} ${y}M${-x} ${y}L${x} ${-y}`)],
  bath: (x, y) => [outline(x, y), outline(x - 6, y - 6, { rx: 14 }), circle(x - 18, 0, 2)],
  sink: (x, y) => [outline(x, y, { rx: 5 }), circle(0, 0, 2.5)],
  basin: (x, y) => [outline(x, y), ellipse(0, 1, x - 8, y - 5), circle(0, 1, 1.8)],
  hob: (x, y) => [outline(x, y), [-x / 2, x / 2].map(at => [circle(at, 0, 7), circle(at, 0, 3)])],
  toilet: (x, y) => [ellipse(0, 4, x - 3, y - 4), rect(-x, -y, x * 2, 14, { ...OPEN, rx: 2 })],
};

export function fixtureMark({ kind, area, facing = 's' }: Fixture): Mark {
  const turns = 'swne'.indexOf(facing);
  const [width, height] = turns % 2 ? [area.height, area.width] : [area.width, area.height];
  const hollow = kind === 'counter' || kind === 'tank';
  return {
    role: 'detail',
    owner: 'a fixture',
    box: area,
    path: hollow ? closed(cornersOf(area)) : undefined,
    draw: () =>
      place(centreOf(area), group(THIN, SHAPES[kind](width / 2, height / 2)), { turn: turns * 90 }),
  };
}
