import { first, unique } from '../../lists';
import { branchesOf, isControlMark, isFeeder, SUPPLY_SYSTEMS } from '../../plan';
import type { Branch, Plan } from '../../plan';
import type { Point } from '../svg';
import { letterMark } from './letters';
import { lineMark, symbolMark, textMark } from './marks';
import type { Mark } from './marks';
import { around, closed, cornersOf, grown, unionOf } from './regions';

const OWNER = '凡例';
const MARGIN = 12;
const ROW = 27;
const CONTROL_WIRING = '制御配線';

const BOARD_NAMES = [
  ['switchboard', '配電盤'],
  ['panelboard', '電灯分電盤'],
  ['power_board', '動力分電盤'],
] as const;

function meaningOf(plan: Plan, { letter, supply }: Branch): string {
  if (isControlMark(letter)) return CONTROL_WIRING;
  return `${SUPPLY_SYSTEMS[supply].name}${isFeeder(plan, letter) ? '幹線' : '回路'}`;
}

interface Row {
  meaning: string;
  key(at: Point): Mark[];
}

function letterRows(plan: Plan): Row[] {
  const entries = branchesOf(plan).flatMap(({ branch }) => [
    { letter: branch.letter, meaning: meaningOf(plan, branch) },
    ...(branch.control ? [{ letter: branch.control, meaning: CONTROL_WIRING }] : []),
  ]);
  return unique(entries.map(entry => entry.meaning)).map(meaning => {
    const letters = entries.flatMap(one => (one.meaning === meaning ? one.letter : [])).sort();
    const last = letters.slice(1).slice(-1);
    return {
      meaning,
      key: ([x, y]) => [
        letterMark(plan, OWNER, first(letters), [x - (last.length ? 21 : 0), y]),
        ...last.flatMap(letter => [
          textMark(OWNER, '～', [x, y]),
          letterMark(plan, OWNER, letter, [x + 21, y]),
        ]),
      ],
    };
  });
}

/** Boards are named only beside a 動力分電盤, whose symbol means that by legend alone. */
function boardRows({ devices }: Plan): Row[] {
  const kinds = devices.map(device => device.kind);
  return BOARD_NAMES.filter(([kind]) => kinds.includes('power_board') && kinds.includes(kind)).map(
    ([kind, meaning]) => ({ meaning, key: at => [symbolMark(OWNER, { kind }, at)] }),
  );
}

export function legendMarks(plan: Plan, [left, top]: Point): Mark[] {
  const [x, y] = [left + MARGIN, top + MARGIN];
  const marks = [
    textMark(OWNER, OWNER, [x, y + 7], { size: 14, anchor: 'start' }),
    ...[...letterRows(plan), ...boardRows(plan)].flatMap(({ meaning, key }, at) => [
      ...key([x + 33, y + 8 + ROW * (at + 1)]),
      textMark(OWNER, meaning, [x + 76, y + 8 + ROW * (at + 1)], { size: 12, anchor: 'start' }),
    ]),
  ];
  const frame = grown(unionOf([around([x, y], 0), ...marks.map(mark => mark.box)]), MARGIN);
  return [lineMark('wall', 'a frame', closed(cornersOf(frame)), { strokeWidth: 0.9 }), ...marks];
}
