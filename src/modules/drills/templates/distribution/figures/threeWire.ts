import { join } from '../../../../drawing';
import {
  breakMark,
  caption,
  currentArrow,
  junction,
  load,
  meter,
  openSwitch,
  resistor,
  supplyMark,
  terminal,
  voltageArrow,
  wire,
} from '../../../../drawing/circuit';
import { neutralCurrent } from '../../../../electrical/distribution';
import type { BothSides } from '../../../../electrical/distribution';
import { amps } from '../quantities';
import type { Sketch } from './grid';
import { described, flowing, given, resulting } from './marks';

const [UPPER, NEUTRAL, LOWER] = [32, 106, 180];
const ROWS = [UPPER, NEUTRAL, LOWER];
const HALVES = [
  [UPPER, NEUTRAL],
  [NEUTRAL, LOWER],
] as const;
const [START, END] = [74, 262];
const HEIGHT = LOWER + 12;

export const LOAD_NAMES = ['負荷 A', '負荷 B'] as const;

const supplyEnd = (halfSupply?: string) => [
  supplyMark([30, NEUTRAL], '1φ3W'),
  ROWS.map(y => terminal([START, y])),
  halfSupply &&
    HALVES.map(([top, foot]) =>
      voltageArrow([START, top + 5], [START, foot - 5], given(halfSupply)),
    ),
];

const loadPair = (sizes: readonly string[], x: number, side: 'left' | 'right') => [
  HALVES.map(([top, foot], at) =>
    load([x, top], [x, foot], given(`${LOAD_NAMES[at]}\n${sizes[at]}`, side)),
  ),
  junction([x, NEUTRAL]),
];

const describeLoads = ([first, second]: readonly string[]) =>
  `単相 3 線式の回路。上の線と中性線の間に ${first} の負荷 A，中性線と下の線の間に ${second} の負荷 B`;

/** The first load's current goes out, the second's comes back, and the neutral takes the rest. */
function flowArrows(loadsA: BothSides) {
  const [first, second] = loadsA;
  const arrow = (y: number, outwardA: number) =>
    outwardA === 0
      ? caption([190, y], flowing(amps(0), 'above'))
      : currentArrow(
          [190 - 15 * Math.sign(outwardA), y - 7],
          [190 + 15 * Math.sign(outwardA), y - 7],
          flowing(amps(Math.abs(outwardA))),
        );
  return [arrow(UPPER, first), arrow(NEUTRAL, second - first), arrow(LOWER, -second)];
}

interface ThreeWireLabels {
  loads: readonly string[];
  ohms?: string;
  halfSupply?: string;
  loadVolts?: readonly string[];
  broken?: boolean;
  /** For an explanation: the load currents, from which each wire's is marked. */
  flows?: BothSides;
  /** For an explanation: the load voltages that it works out. */
  foundVolts?: readonly string[];
}

export function threeWireSketch(labels: ThreeWireLabels): Sketch {
  const { loads, ohms, halfSupply, broken, flows, foundVolts, loadVolts = foundVolts } = labels;
  const voltage = foundVolts ? resulting : given;
  const body = join(
    ROWS.map(y =>
      ohms
        ? [resistor([START, y], [190, y], given(ohms)), wire([190, y], [END, y])]
        : wire([START, y], [END, y]),
    ),
    loadPair(loads, END, 'right'),
    supplyEnd(halfSupply),
    loadVolts &&
      HALVES.map(([top, foot], at) =>
        voltageArrow([228, top], [228, foot], voltage(loadVolts[at])),
      ),
    broken && breakMark([136, NEUTRAL], given('断線', 'above')),
    flows && flowArrows(flows),
  );
  const alt = described(
    describeLoads(loads),
    ohms && `電線 1 線の抵抗は ${ohms}`,
    halfSupply && `電源の電圧は上下とも ${halfSupply}`,
    broken && '中性線の途中に断線の印',
    flows &&
      `電流は上の線 ${amps(flows[0])}，中性線 ${amps(neutralCurrent(flows))}，下の線 ${amps(flows[1])}`,
    loadVolts && `負荷の電圧は ${loadVolts.join(' と ')}`,
  );
  return { body, height: HEIGHT, alt };
}

const meteredWires = (outerEnd: number, neutralEnd: number) => [
  [UPPER, LOWER].map(y => wire([START, y], [outerEnd, y])),
  meter([START, NEUTRAL], [160, NEUTRAL], 'A'),
  wire([160, NEUTRAL], [neutralEnd, NEUTRAL]),
  supplyEnd('100 V'),
];

const METERED = '電源の電圧は上下とも 100 V で，中性線に電流計がある';

/** An ammeter in the neutral, and perhaps a third load across the outer wires. */
export function neutralMeterSketch(loads: readonly string[], outerLoad?: string): Sketch {
  const body = join(
    meteredWires(outerLoad ? END : 224, 224),
    loadPair(loads, 224, outerLoad ? 'left' : 'right'),
    outerLoad && [
      load([END, UPPER], [END, LOWER], given(`負荷 C\n${outerLoad}`)),
      [UPPER, LOWER].map(y => junction([224, y])),
    ],
  );
  const third = outerLoad && `上の線と下の線の間に ${outerLoad} の負荷 C`;
  return { body, height: HEIGHT, alt: described(describeLoads(loads), third, METERED) };
}

interface SwitchedLoad {
  name: string;
  size: string;
}

/** Two switched heaters on each side of a metered neutral. */
export function switchedLoadsSketch(sides: readonly (readonly SwitchedLoad[])[]): Sketch {
  const [near, far] = [170, 268];
  const branch = ({ name, size }: SwitchedLoad, x: number, top: number, foot: number) => [
    openSwitch([x, top + 42], [x, top], given(name, 'left')),
    meter([x, top + 36], [x, foot], 'H', given(size)),
  ];
  const body = join(
    meteredWires(far, far),
    HALVES.map(([top, foot], side) =>
      sides[side]?.map((one, at) => branch(one, at ? far : near, top, foot)),
    ),
    ROWS.map(y => junction([near, y])),
    junction([far, NEUTRAL]),
  );
  const listed = sides.map(side =>
    side.map(({ name, size }) => `スイッチ ${name} と ${size} の電熱器`).join('，'),
  );
  const alt = described('単相 3 線式の回路', `上側に${listed.join('。下側に')}`, METERED);
  return { body, height: HEIGHT, alt };
}
