import { unique } from '../../lists';
import { ROLE_NAMES } from '../../wiring';
import type { Role } from '../../wiring';
import { path } from '../svg';
import type { Children, Point } from '../svg';
import type { Layout } from './layout';
import { dots, lettering, rings, wireStroke, word } from './pen';

export const JOINT = 10;
export const TERMINAL = 9;
export const LINE = 19;
export const RULE = '#C3CAD1';

const COLOURS: Partial<Record<Role, string>> = {
  neutral: '（白）',
  live: '（黒）',
  earth: '（緑）',
};
const COLUMNS = [6, 120, 246];

const sample = (role: Role, [x, y]: Point) => wireStroke(role, `M${x} ${y}h24`);

/** What the strokes and dots mean, in rows that start at `top`. */
export function legendOf({ wiring, width }: Layout, top: number) {
  const entries = [
    ...unique(wiring.nets.map(({ role }) => role)).map(role => ({
      name: `${ROLE_NAMES[role]}${COLOURS[role] ?? ''}`,
      draw: (at: Point): Children => sample(role, at),
    })),
    { name: '接続点', draw: ([x, y]: Point) => dots([[x + 12, y]], JOINT) },
    { name: '端子', draw: ([x, y]: Point) => rings([[x + 12, y]], TERMINAL) },
  ].map((entry, at) => ({
    ...entry,
    x: COLUMNS[at % COLUMNS.length] ?? 0,
    y: top + 15 + Math.floor(at / COLUMNS.length) * LINE,
  }));
  return {
    bottom: Math.max(...entries.map(({ y }) => y)) + 13,
    parts: [
      path(`M4 ${top}H${width - 4}`, { stroke: RULE, strokeWidth: 1 }),
      entries.map(({ draw, x, y }) => draw([x, y])),
      lettering(
        { textAnchor: 'start' },
        entries.map(({ name, x, y }) => word([x + 28, y], name)),
      ),
    ],
  };
}
