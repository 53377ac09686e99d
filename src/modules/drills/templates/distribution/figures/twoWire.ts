import { join } from '../../../../drawing';
import type { Point } from '../../../../drawing';
import {
  caption,
  currentArrow,
  junction,
  load,
  resistor,
  supplyMark,
  terminal,
  voltageArrow,
  wire,
} from '../../../../drawing/circuit';
import type { Sketch } from './grid';
import { described, flowing, given, resulting } from './marks';

/** The labels of one section. It shows its `flow` and `effect`, its length, or its resistance. */
interface Stretch {
  load: string;
  ohms?: string;
  length?: string;
  flow?: string;
  effect?: string;
}

interface Ends {
  supply?: string;
  farEnd?: string;
}

const [LEFT, RIGHT, TOP, BOTTOM] = [32, 272, 40, 130];

const pointName = (index: number) => 'abcd'.charAt(index);

export const sectionName = (index: number) => `${pointName(index)}–${pointName(index + 1)} 間`;

export const crossingName = (index: number) => `${pointName(index)}–${pointName(index)}' 間`;

function wires({ ohms, length, flow, effect }: Stretch, from: number, to: number) {
  const middle = (from + to) / 2;
  if (length) {
    return [
      wire([from, TOP], [to, TOP]),
      wire([from, BOTTOM], [to, BOTTOM]),
      voltageArrow([from, 10], [to, 10], { ...given(length), ticks: true }),
    ];
  }
  return [
    resistor([from, TOP], [to, TOP], given(flow ? undefined : ohms)),
    resistor([from, BOTTOM], [to, BOTTOM], given(ohms, 'below')),
    flow && currentArrow([middle - 16, TOP - 13], [middle + 16, TOP - 13], flowing(flow)),
    caption([middle, BOTTOM + 38], resulting(effect)),
  ];
}

const describe = ({ load: size, ohms, length, flow, effect }: Stretch) =>
  [
    length ? `こう長 ${length}` : `電線 1 線の抵抗 ${ohms}`,
    flow && `電流 ${flow}`,
    effect,
    `その先に ${size} の抵抗負荷`,
  ]
    .filter(Boolean)
    .join('，');

/** A single-phase two-wire line with up to three loads along it. */
export function twoWireSketch(stretches: Stretch[], { supply, farEnd }: Ends = {}): Sketch {
  const xOf = (point: number) => LEFT + ((RIGHT - LEFT) * point) / stretches.length;
  const lettered = stretches.length > 1;
  const letters = (point: number) =>
    lettered && [
      caption([xOf(point), TOP], given(pointName(point), 'above'), 5),
      caption([xOf(point), BOTTOM], given(`${pointName(point)}'`, 'below')),
    ];
  const bothWires = (point: number, mark: (at: Point) => string) =>
    [TOP, BOTTOM].map(y => mark([xOf(point), y]));
  const body = join(
    stretches.map((stretch, at) => [
      wires(stretch, xOf(at), xOf(at + 1)),
      load([xOf(at + 1), TOP], [xOf(at + 1), BOTTOM], given(`抵抗\n負荷\n${stretch.load}`, 'left')),
      at > 0 && bothWires(at, junction),
      letters(at + 1),
    ]),
    bothWires(0, terminal),
    letters(0),
    supplyMark([LEFT, (TOP + BOTTOM) / 2], '1φ2W', supply),
    farEnd && voltageArrow([310, TOP], [310, BOTTOM], { ...given(farEnd), ticks: true }),
  );
  return {
    body,
    height: BOTTOM + (stretches.some(({ effect }) => effect) ? 52 : 30),
    alt: described(
      '単相 2 線式の回路',
      supply && `電源の電圧は ${supply}`,
      ...stretches.map((one, at) => `${lettered ? `${sectionName(at)}は，` : ''}${describe(one)}`),
      farEnd && `末端の負荷の電圧は ${farEnd}`,
    ),
  };
}
