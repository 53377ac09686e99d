import type { Floor, Opening, Room } from '../../plan';
import { along, bearing, distance } from '../geometry';
import { group, line, PAPER, path, place, rect } from '../svg';
import type { Children, Point } from '../svg';
import { towards } from '../symbols';
import { fixtureMark } from './fixtures';
import { lineMark, textMark, THIN, titleMark, WALL_THICKNESS } from './marks';
import type { Mark } from './marks';
import { closed, moved } from './regions';

const HALF = WALL_THICKNESS / 2;
const NAME_SIZE = 14;
const TITLE_SIZE = 19;

/** The first mark inks every wall solid and then hollows them, so that junctions come out open. */
function wallMarks(rooms: Room[]): Mark[] {
  const drawAll = () =>
    [
      { strokeWidth: WALL_THICKNESS + 0.7 },
      { strokeWidth: WALL_THICKNESS - 0.7, stroke: PAPER },
    ].map(style =>
      path(rooms.map(({ outline }) => `M${outline.join(' ')}z`).join(''), {
        ...style,
        strokeLinejoin: 'miter',
      }),
    );
  return rooms.map(({ outline }, at) => ({
    ...lineMark('wall', 'a wall', closed(outline)),
    draw: () => at === 0 && drawAll(),
  }));
}

const leaves = (width: number) =>
  path(`M0-1H${width / 2 + 4}M${width / 2 - 4} 1H${width}M${width / 2}-5.5v11`);

/** What fills an opening of the given width, drawn along the x axis. */
const FILLINGS: Partial<Record<Opening['kind'], (width: number) => Children>> = {
  sliding: leaves,
  window: width => [rect(0, -HALF, width, WALL_THICKNESS), leaves(width)],
  shutter: width => path(`M0-1H${width}M0 1H${width}`),
};

function openingMark({ kind, from, to }: Opening): Mark {
  const width = distance(from, to);
  const drawing = () => [
    rect(0, -HALF - 1, width, WALL_THICKNESS + 2, { fill: PAPER, stroke: 'none' }),
    path(`M0 ${-HALF}V${HALF}M${width} ${-HALF}V${HALF}`),
    FILLINGS[kind]?.(width),
  ];
  return {
    ...lineMark('detail', 'an opening', [from, to]),
    draw: () => place(from, group(THIN, drawing()), { turn: bearing(from, to) }),
  };
}

function swingMarks({ from, to, swing }: Opening): Mark[] {
  if (!swing) return [];
  const width = distance(from, to);
  const open = moved(from, swing, width);
  const clockwise = (bearing(from, to) - bearing(from, open) + 360) % 360 < 180;
  const arc = [0.3, 0.7].map(share => towards(from, along(open, to, share), width));
  return [
    {
      ...lineMark('detail', 'a door', [from, open, ...arc, to]),
      draw: () => [
        line([from, open], { strokeWidth: 0.9 }),
        path(`M${open}A${width} ${width} 0 0 ${Number(clockwise)} ${to}`, THIN),
      ],
    },
  ];
}

export const roomNameMark = (name: string, at: Point) =>
  textMark(name, name, at, { size: NAME_SIZE });

export const floorMarks = ({ title, titleAt, rooms, openings, fixtures }: Floor): Mark[] => [
  ...fixtures.map(fixtureMark),
  ...rooms
    .filter(({ edge }) => edge === 'line')
    .map(({ outline }) => lineMark('detail', 'an edge', closed(outline))),
  ...wallMarks(rooms.filter(({ edge }) => !edge)),
  ...openings.map(openingMark),
  ...openings.flatMap(swingMarks),
  ...rooms.flatMap(({ name, nameAt }) => (name && nameAt ? roomNameMark(name, nameAt) : [])),
  titleMark(title, titleAt, TITLE_SIZE),
];
