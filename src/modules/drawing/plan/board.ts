import type { Region } from '../../bank';
import { sum } from '../../lists';
import { letterOf, partId, SUPPLY_SYSTEMS, tripsOnLeakage } from '../../plan';
import type { Board, Branch, Plan } from '../../plan';
import type { Point } from '../svg';
import { arrowToLetter, branchMarks, diagramWire, ratingsOf, reachOf, widthOf } from './branch';
import { lineMark, stackMarks, symbolMark, textMark, titleMark } from './marks';
import type { Mark } from './marks';
import { centreOf, closed, cornersOf } from './regions';

/** Distances from the frame's left edge, for a board on its own service and one on a feeder. */
const SERVICE = { drop: 58, meter: 92, wall: 130, firstTap: 160 };
const FEEDER = { letter: 42, firstTap: 104 };
const MAIN_WIDTH = 84;
const TITLE_BAND = 50;
const MARGIN = 16;

function layoutOf(plan: Plan, { id, at: [x, y], branches, above = 0 }: Board) {
  const ahead = branches.filter(branch => branch.beforeMain);
  const behind = branches.filter(branch => !branch.beforeMain);
  const [upper, lower] = [behind.slice(0, above), behind.slice(above)];
  const span = (row: Branch[]) => sum(row.map(widthOf));
  const [rise, drop] = [reachOf(upper), reachOf([...ahead, ...lower])];

  const firstTap = x + (letterOf(plan, id) ? FEEDER : SERVICE).firstTap;
  const mainX = firstTap + span(ahead) + 14;
  const busX = firstTap + span(ahead) + MAIN_WIDTH;
  const busY = y + TITLE_BAND + (upper.length ? rise.text : 34);
  const width = busX + Math.max(span(upper), span(lower)) - x;
  return {
    frame: { x, y, width, height: busY + drop.text + MARGIN - y },
    mainX,
    busY,
    rows: [
      { row: ahead, from: firstTap, reach: drop.letter },
      { row: upper, from: busX, reach: -rise.letter },
      { row: lower, from: busX, reach: drop.letter },
    ].map(({ row, from, reach }) =>
      row.map((branch, at) => ({ branch, reach, x: from + span(row.slice(0, at)) })),
    ),
  };
}

export const boardFrame = (plan: Plan, board: Board): Region => layoutOf(plan, board).frame;

/** The owner of the words that give a board's supply: 3φ3W 200V. */
export const supplyLabelOf = ({ id }: Board) => `the supply of ${id}`;

/** The supply's way in: a feeder's letter, or the service drop, the meter and the outer wall. */
function intakeMarks(plan: Plan, board: Board, frame: Region, [busEnd, y]: Point): Mark[] {
  const { code, rating } = SUPPLY_SYSTEMS[board.supply];
  const feeder = letterOf(plan, board.id);
  const start = frame.x + (feeder ? FEEDER.firstTap : SERVICE.drop);
  const supply = [
    ...stackMarks(supplyLabelOf(board), [code, rating], [frame.x + 42, y - 32]),
    diagramWire('the bus', [
      [start, y],
      [busEnd, y],
    ]),
  ];
  if (feeder) {
    const at: Point = [frame.x + FEEDER.letter, y];
    return [...supply, ...arrowToLetter(plan, 'the supply', feeder, [start, y], at)];
  }
  const wall = frame.x + SERVICE.wall;
  return [
    ...supply,
    symbolMark('the supply', { kind: 'service_point', facing: 'w' }, [start, y]),
    symbolMark(partId(board.id, 'meter'), { kind: 'meter' }, [frame.x + SERVICE.meter, y]),
    lineMark(
      'wall',
      'the outer wall',
      [
        [wall, frame.y],
        [wall, frame.y + frame.height],
      ],
      {
        strokeWidth: 0.7,
        strokeDasharray: '26 4 4 4',
      },
    ),
    textMark('屋外', '屋外', [wall - 22, frame.y + 22], { size: 13 }),
    textMark('屋内', '屋内', [wall + 22, frame.y + 22], { size: 13 }),
  ];
}

function mainMarks({ id, main }: Board, [x, y]: Point): Mark[] {
  const ratings = [...ratingsOf(main), ...(tripsOnLeakage(main) ? ['30mA'] : [])];
  const lines = [ratings.slice(0, 2), ratings.slice(2), main.neutralLoss ? ['欠相保護付'] : []]
    .map(words => words.join(' '))
    .filter(Boolean);
  return [
    symbolMark(partId(id, 'main'), main, [x, y]),
    ...stackMarks(partId(id, 'main'), lines, [x, y + 14 + lines.length * 6], { part: 'label' }),
  ];
}

/** The terminal is inside the frame, and its electrode below it. */
const earthMarks = ({ id }: Board, [x, bottom]: Point): Mark[] => [
  lineMark(
    'wire',
    'the earth wire',
    [
      [x, bottom - 26],
      [x, bottom + 10],
    ],
    { strokeWidth: 1.1 },
  ),
  symbolMark('the earth terminal', { kind: 'earth_terminal' }, [x, bottom - 26]),
  symbolMark(partId(id, 'earth'), { kind: 'earth' }, [x, bottom + 10]),
];

/** The control wire from a remote transformer to the relays in its row. */
function remoteLink(row: Mark[]): Mark[] {
  const stops = row.filter(({ role, owner }) => role === 'symbol' && owner.includes('.remote_'));
  const path = stops.map(({ box }) => centreOf(box));
  return path.length > 1 ? [lineMark('wire', 'the relay wire', path, { strokeWidth: 0.8 })] : [];
}

/** A board's 結線図, left to right from its supply. */
export function boardMarks(plan: Plan, board: Board): Mark[] {
  const { frame, mainX, busY, rows } = layoutOf(plan, board);
  const busEnd = Math.max(...rows.flat().map(({ x }) => x));
  const titleFrom = letterOf(plan, board.id) ? 0 : SERVICE.firstTap;
  return [
    lineMark('wall', 'a frame', closed(cornersOf(frame)), { strokeWidth: 0.9 }),
    titleMark(board.title, [frame.x + (titleFrom + frame.width) / 2, frame.y + 26], 15),
    ...intakeMarks(plan, board, frame, [busEnd, busY]),
    ...mainMarks(board, [mainX, busY]),
    ...earthMarks(board, [mainX, frame.y + frame.height]),
    ...rows.flatMap(taps => {
      const row = taps.flatMap(({ branch, x, reach }) =>
        branchMarks(plan, branch, [x, busY], reach),
      );
      return [...remoteLink(row), ...row];
    }),
  ];
}
