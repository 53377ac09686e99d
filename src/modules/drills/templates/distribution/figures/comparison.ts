import { join, place } from '../../../../drawing';
import { caption, junction, load, resistor, terminal, wire } from '../../../../drawing/circuit';
import { amps } from '../quantities';
import type { Sketch } from './grid';
import { described, flowing, given } from './marks';

const [TOP, MIDDLE, BOTTOM] = [30, 84, 138];

/** The same two loads on two wires and on three, each wire marked with its resistance or current. */
export function comparisonSketch({ ohms, loadA }: { ohms?: string; loadA?: number }): Sketch {
  const line = (y: number, loads: number) => [
    resistor([14, y], [104, y]),
    caption([59, y - 17], loadA ? flowing(amps(loads * loadA)) : given(ohms)),
    terminal([14, y]),
  ];
  const title = (text: string) => caption([82, BOTTOM + 24], given(text));
  const twoWire = [
    [TOP, BOTTOM].map(y => [line(y, 2), wire([104, y], [146, y]), junction([104, y])]),
    load([104, TOP], [104, BOTTOM], given('A', 'left')),
    load([146, TOP], [146, BOTTOM], given('B', 'left')),
    title('図 1（1φ2W）'),
  ];
  const threeWire = [
    [TOP, MIDDLE, BOTTOM].map(y => [line(y, y === MIDDLE ? 0 : 1), wire([104, y], [120, y])]),
    load([120, TOP], [120, MIDDLE], given('A')),
    load([120, MIDDLE], [120, BOTTOM], given('B')),
    junction([120, MIDDLE]),
    title('図 2（1φ3W）'),
  ];
  return {
    body: join(twoWire, place([180, 0], threeWire)),
    height: BOTTOM + 38,
    alt: described(
      '図 1 は，単相 2 線式で負荷 A と B を並列につないだ回路',
      '図 2 は，単相 3 線式で負荷 A と B を中性線の上下につないだ回路',
      loadA
        ? `電流は，図 1 が ${amps(2 * loadA)}，図 2 が外側 ${amps(loadA)}，中性線 0 A`
        : `電線 1 線の抵抗は，どれも ${ohms}`,
    ),
  };
}
