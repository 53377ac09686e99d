import { currentArrow, earth, loadBox, wire } from '../circuit';
import { INK, join, line, lineArt, PAPER, path, rect, STRESS } from '../svg';
import type { Children, Point, Svg } from '../svg';
import { CASE_GREY, CHOICE_WIDTH, EARTH_GREEN, SMALL_TEXT, STEM_WIDTH, tag } from './canvas';

const WIRE_COLOURS = { black: INK, white: PAPER, red: STRESS, green: EARTH_GREEN };

export interface ClampedWire {
  name: string;
  colour: keyof typeof WIRE_COLOURS;
  inside: boolean;
}

const JAW_COLOUR = '#F4C613';
const PITCH = 16;

/** What is threaded passes in front of the left jaw and behind the right one. */
function jaws([x, y]: Point, halfHeight: number, threaded: Children): Svg {
  const jaw = (clockwise: 0 | 1) => {
    const d = `M${x} ${y - halfHeight}A23 ${halfHeight} 0 0 ${clockwise} ${x} ${y + halfHeight}`;
    return join(path(d, { strokeWidth: 10.5 }), path(d, { strokeWidth: 8, stroke: JAW_COLOUR }));
  };
  return join(jaw(0), threaded, jaw(1));
}

function strand({ name, colour }: ClampedWire, y: number): Svg {
  const ends: Point[] = [
    [48, y],
    [166, y],
  ];
  return join(
    tag([44, y], name, { side: 'left' }),
    line(ends, { strokeWidth: 4.6 }),
    line(ends, { strokeWidth: 2.8, stroke: WIRE_COLOURS[colour] }),
  );
}

/** A clamp meter round some of the wires; the rest pass above it. */
export function clampChoice(wires: readonly ClampedWire[]): Svg {
  const inside = wires.filter(one => one.inside);
  const outside = wires.filter(one => !one.inside);
  const top = PITCH * wires.length - 4;
  const halfHeight = (PITCH * wires.length) / 2 + 8;
  const middle = top + halfHeight;
  const body = middle + halfHeight - 3;
  return lineArt(
    CHOICE_WIDTH,
    body + 38,
    outside.map((one, at) => strand(one, top - 2 - PITCH * (outside.length - at))),
    jaws(
      [107, middle],
      halfHeight,
      inside.map((one, at) => strand(one, middle + PITCH * (at - (inside.length - 1) / 2))),
    ),
    rect(86, body, 42, 35, { rx: 5, fill: CASE_GREY }),
    rect(94, body + 12, 26, 14, { fill: PAPER, strokeWidth: 1 }),
  );
}

/** Why the jaws read only what leaks: 10.003 A goes out and 10 A comes back. */
export function leakagePrinciple(wireCount: number): Svg {
  const flows = wireCount === 2 ? ['10.003 A', '10 A'] : ['10.003 A', '4 A', '6 A'];
  const rowOf = (at: number) => 70 + (flows.length === 2 ? 44 : 34) * (at - (flows.length - 1) / 2);
  return lineArt(
    STEM_WIDTH,
    184,
    jaws(
      [88, 70],
      56,
      flows.map((_, at) => wire([34, rowOf(at)], [250, rowOf(at)])),
    ),
    flows.map((amps, at) => {
      const y = rowOf(at) - 7;
      const marking = { label: `${at ? '帰り' : '行き'} ${amps}`, size: SMALL_TEXT };
      return currentArrow([at ? 205 : 160, y], [at ? 160 : 205, y], marking);
    }),
    loadBox([6, 24], 92, '電源'),
    loadBox([250, 24], 92, '負荷'),
    rect(60, 124, 56, 28, { rx: 5, fill: CASE_GREY }),
    tag([88, 138], '3 mA', { colour: STRESS }),
    line(
      [
        [278, 88],
        [310, 88],
        [310, 120],
      ],
      { stroke: STRESS, strokeDasharray: '4 3' },
    ),
    earth([310, 120]),
    tag([310, 66], '漏れ\n3 mA', { colour: STRESS }),
    tag([170, 170], '行きと帰りの差だけが表示される'),
  );
}
