import { HINT, STRESS } from '../../../../drawing';
import type { Point } from '../../../../drawing';
import {
  caption,
  cell,
  earth,
  junction,
  resistor,
  terminal,
  wire,
} from '../../../../drawing/circuit';
import { solveNetwork } from '../../../../electrical/theory';
import { say } from '../../shared/wording';
import { stacked } from '../schematic/panel';

type Pair = readonly [upper: number, lower: number];

/** Two columns between the same two wires, with a and b at their middles. */
export interface Bridge {
  /** Two cells; or, when `volts` feeds both columns, two resistors. */
  left: Pair;
  right: Pair;
  volts?: number;
}

const LEVEL = { top: 26, a: 92, b: 92, bottom: 158 };
type Node = keyof typeof LEVEL;

interface Placed {
  x: number;
  from: Node;
  to: Node;
  ohms: number;
  sourceVolts?: number;
}

const [SOURCE_X, RIGHT_X] = [68, 272];

const leftX = ({ volts }: Bridge) => (volts ? 152 : 112);

function partsOf(bridge: Bridge): Placed[] {
  const { left, right, volts } = bridge;
  const column = (x: number, middle: Node, [upper, lower]: Pair, ofCells: boolean): Placed[] => {
    const valued = (value: number) => (ofCells ? { ohms: 0, sourceVolts: value } : { ohms: value });
    return [
      { x, from: 'top', to: middle, ...valued(upper) },
      { x, from: middle, to: 'bottom', ...valued(lower) },
    ];
  };
  const source: Placed = { x: SOURCE_X, from: 'top', to: 'bottom', ohms: 0, sourceVolts: volts };
  return [
    ...(volts ? [source] : []),
    ...column(leftX(bridge), 'a', left, !volts),
    ...column(RIGHT_X, 'b', right, false),
  ];
}

/** Measured from the lower wire. */
export function potentials(bridge: Bridge) {
  const network = solveNetwork(partsOf(bridge));
  const at = (node: Node) => network.volts(node, 'bottom');
  return { top: at('top'), a: at('a'), b: at('b') };
}

function describe({ left, right, volts }: Bridge): string {
  const first = volts
    ? say`直流電源 ${volts} V に，上から ${left[0]} Ω と ${left[1]} Ω の直列をつなぎ，その中間が a。`
    : say`上から ${left[0]} V と ${left[1]} V の電池が，どちらも + 極を上にして直列につながり，接地したその中間が a。`;
  return say`${first}これと並列に，上から ${right[0]} Ω と ${right[1]} Ω の直列をつなぎ，その中間が b。`;
}

function drawPart({ x, from, to, ohms, sourceVolts }: Placed) {
  const label = sourceVolts ? say`${sourceVolts} V` : say`${ohms} Ω`;
  const side = x === RIGHT_X ? 'right' : 'left';
  return (sourceVolts ? cell : resistor)([x, LEVEL[from]], [x, LEVEL[to]], { label, side });
}

/** `solved` writes in each wire's potential. */
export function bridgeFigure(bridge: Bridge, solved = false) {
  const x = leftX(bridge);
  const y = LEVEL.a;
  const middle = (x + RIGHT_X) / 2;
  const [a, b]: [Point, Point] = [
    [middle - 27, y],
    [middle + 27, y],
  ];
  const circuit = [
    [LEVEL.top, LEVEL.bottom].map(level => [
      wire([bridge.volts ? SOURCE_X : x, level], [RIGHT_X, level]),
      !!bridge.volts && junction([x, level]),
    ]),
    partsOf(bridge).map(drawPart),
    !bridge.volts && [wire([x, y], [30, y]), earth([30, y])],
    [wire([x, y], a), junction([x, y]), terminal(a, { label: 'a' })],
    [wire([RIGHT_X, y], b), junction([RIGHT_X, y]), terminal(b, { label: 'b' })],
  ];
  if (!solved) return stacked({ art: circuit, height: 176, alt: describe(bridge) });

  const found = potentials(bridge);
  const notes = [
    caption([middle, LEVEL.top], { label: say`${found.top} V`, side: 'above', colour: HINT }, 3),
    caption([middle, LEVEL.bottom], { label: 'ここから測る', side: 'below', colour: HINT }, 3),
    caption(a, { label: say`${found.a} V`, side: 'below', colour: STRESS }),
    caption(b, { label: say`${found.b} V`, side: 'below', colour: STRESS }),
  ];
  const alt = say`${describe(bridge)}下の電線から測ると，a は ${found.a} V，b は ${found.b} V。`;
  return stacked({ art: [circuit, notes], height: 186, alt });
}
