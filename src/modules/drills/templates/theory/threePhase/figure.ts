import type { Children, Point } from '../../../../drawing';
import {
  breakMark,
  caption,
  coil,
  currentArrow,
  junction,
  resistor,
  supplyMark,
  terminal,
  voltageArrow,
  wire,
} from '../../../../drawing/circuit';
import type { Side } from '../../../../drawing/circuit';
import { along } from '../../../../drawing/geometry';
import type { ThreePhaseConnection } from '../../../../electrical/theory';
import type { Panel } from '../schematic/panel';

/** What is written on a balanced load. `cut` names the broken line or arm, and letters the corners. */
interface Labelled {
  connection: ThreePhaseConnection;
  volts: string;
  resistance: string;
  reactance?: string;
  /** On the first line that is whole. */
  current?: string;
  cut?: string;
}

export const CONNECTION_NAMES = { star: 'Y 結線', delta: 'Δ 結線' };

const TERMINAL_X = 92;
const LEVELS = { a: 34, b: 166, c: 216 };
const A: Point = [236, LEVELS.a];
const B: Point = [160, LEVELS.b];
const C: Point = [312, LEVELS.b];
const O: Point = [236, 124];

const ARMS: Record<ThreePhaseConnection, Record<string, [Point, Point, Side]>> = {
  star: { ao: [A, O, 'right'], bo: [B, O, 'above'], co: [C, O, 'above'] },
  delta: { ab: [B, A, 'left'], ac: [A, C, 'right'], bc: [C, B, 'below'] },
};

function drawArm(name: string, [from, to, side]: [Point, Point, Side], load: Labelled): Children {
  const { resistance, reactance, cut, connection } = load;
  const at = (share: number) => along(from, to, share);
  if (!reactance) {
    return [resistor(from, to, { label: resistance, side }), name === cut && breakMark(at(0.22))];
  }
  const [start, joint, end] = connection === 'star' ? [0.02, 0.44, 0.86] : [0.2, 0.5, 0.8];
  return [
    wire(from, at(start)),
    resistor(at(start), at(joint), { label: resistance, side, size: 13 }),
    coil(at(joint), at(end), { label: reactance, side, size: 13 }),
    wire(at(end), to),
  ];
}

function drawSupply({ volts, current, cut }: Labelled): Children {
  const span = (x: number, top: number, bottom: number, ticks = false) =>
    voltageArrow([x, top], [x, bottom], { label: volts, size: 13, ticks });
  const arrowY = (cut === 'a' ? LEVELS.b : LEVELS.a) - 8;
  return [
    wire([TERMINAL_X, LEVELS.a], A),
    wire([TERMINAL_X, LEVELS.b], B),
    wire([TERMINAL_X, LEVELS.c], [C[0], LEVELS.c], C),
    Object.entries(LEVELS).map(([name, y]) => [
      terminal([TERMINAL_X, y]),
      name === cut && breakMark([128, y]),
    ]),
    span(TERMINAL_X, LEVELS.a + 5, LEVELS.b - 5),
    span(TERMINAL_X, LEVELS.b + 5, LEVELS.c - 5),
    span(58, LEVELS.a, LEVELS.c, true),
    supplyMark([28, 72], '3φ3W'),
    current && currentArrow([112, arrowY], [144, arrowY], { label: current }),
  ];
}

function describe({ connection, volts, resistance, reactance, current, cut }: Labelled): string {
  const arm = reactance ? `抵抗 ${resistance} とコイル ${reactance} の直列` : `抵抗 ${resistance} `;
  const corners = `負荷の端子は a，b，c${connection === 'star' ? '，中性点は o' : ''}。`;
  return [
    `線間電圧 ${volts} の三相 3 線式電源に，各相が${arm}の ${CONNECTION_NAMES[connection]}の負荷をつないだ回路。`,
    cut &&
      `${corners}${cut.length > 1 ? `${[...cut].join('-')} 間の抵抗の枝` : `${cut} につながる電線`}に×印がある。`,
    current && `${cut ? '切れていない' : ''}電線の電流が ${current}。`,
  ].join('');
}

export function threePhaseFigure(load: Labelled): Panel {
  const isStar = load.connection === 'star';
  const letters = [
    caption(A, { label: 'a', side: 'above' }, 4),
    caption(B, { label: 'b', side: 'below' }, 4),
    caption(C, { label: 'c', side: 'right' }),
    isStar && caption(O, { label: 'o', side: 'below' }, 4),
  ];
  const art = [
    drawSupply(load),
    Object.entries(ARMS[load.connection]).map(([name, arm]) => drawArm(name, arm, load)),
    (isStar ? [O] : [A, B, C]).map(corner => junction(corner)),
    !!load.cut && letters,
  ];
  return { art, height: LEVELS.c + 14, alt: describe(load) };
}
