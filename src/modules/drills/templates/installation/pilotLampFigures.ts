import type { Figure } from '../../../course';
import { circle, label, lineArt, PAPER, place, rect } from '../../../drawing';
import type { Children, Point } from '../../../drawing';
import {
  caption,
  closedSwitch,
  junction,
  loadBox,
  openSwitch,
  terminal,
  wire,
} from '../../../drawing/circuit';
import type { Part, Side } from '../../../drawing/circuit';
import { pilotCircuitState } from '../../../electrical';
import type { PilotHookup } from '../../../electrical';

const WIDTH = 170;
const SIZE = 13;
const GLOW = '#FFD21F';

interface Layout {
  frame(load: string, contact: Part): Children;
  /** The lamp's own wire, from one junction to the other, and where on it the lamp sits. */
  lamps: Record<PilotHookup, { route: number[]; at: Point; side: Side }>;
}

/** One circuit drawn two ways, so that it is not learnt by its shape. */
export const PILOT_LAYOUTS: Record<'loop' | 'ladder', Layout> = {
  loop: {
    frame: (load, contact) => [
      contact([14, 56], [140, 56], { label: 'S', side: 'below', size: SIZE }),
      wire([140, 56], [152, 56], [152, 130], [14, 130]),
      loadBox([140, 66], 54, load, 24),
      [56, 130].map(y => terminal([14, y])),
      caption([17, 93], { label: '電源', size: SIZE }),
    ],
    lamps: {
      supply: { route: [48, 56, 48, 130], at: [48, 100], side: 'right' },
      load: { route: [114, 56, 114, 130], at: [114, 100], side: 'left' },
      switch: { route: [48, 56, 48, 29, 106, 29, 106, 56], at: [77, 29], side: 'above' },
      series: { route: [], at: [120, 56], side: 'above' },
    },
  },
  ladder: {
    frame: (load, contact) => [
      wire([60, 16], [10, 16], [10, 66]),
      contact([10, 66], [74, 66], { label: 'S', size: SIZE }),
      wire([74, 66], [160, 66], [160, 16], [110, 16]),
      rect(103, 55, 47, 22, { fill: PAPER }),
      caption([126.5, 66], { label: load, size: SIZE }),
      [60, 110].map(x => terminal([x, 16])),
      caption([85, 16], { label: '電源', size: SIZE }),
    ],
    lamps: {
      supply: { route: [10, 66, 10, 104, 160, 104, 160, 66], at: [85, 104], side: 'below' },
      load: { route: [80, 66, 80, 104, 160, 104, 160, 66], at: [120, 104], side: 'below' },
      switch: { route: [10, 66, 10, 104, 80, 104, 80, 66], at: [45, 104], side: 'below' },
      series: { route: [], at: [80, 66], side: 'below' },
    },
  },
};

export interface PilotCircuit {
  hookup: PilotHookup;
  load: string;
  layout: keyof typeof PILOT_LAYOUTS;
}

const paired = (numbers: number[]) =>
  numbers.flatMap((x, at): Point[] => (at % 2 ? [] : [[x, numbers[at + 1] ?? 0]]));

function parts({ hookup, load, layout }: PilotCircuit, contact: Part, lit: boolean): Children {
  const { frame, lamps } = PILOT_LAYOUTS[layout];
  const { route, at, side } = lamps[hookup];
  const points = paired(route);
  return [
    frame(load, contact),
    points.length > 0 && wire(...points),
    [...points.slice(0, 1), ...points.slice(-1)].map(end => junction(end)),
    circle(...at, 7, { fill: lit ? GLOW : PAPER }),
    caption(at, { label: 'PL', side, size: SIZE }, 10),
  ];
}

export const hookupName = ({ hookup, load }: Omit<PilotCircuit, 'layout'>) =>
  ({
    supply: 'PL が電源と並列',
    load: `PL が${load}と並列`,
    switch: 'PL が S と並列',
    series: `PL が${load}と直列`,
  })[hookup];

/** With the switch off, in the middle of a figure of this width. */
export const pilotFigure = (circuit: PilotCircuit, width: number): Figure => ({
  image: lineArt(width, 140, place([(width - WIDTH) / 2, 0], parts(circuit, openSwitch, false))),
  alt: `電源に S と${circuit.load}を直列につなぎ，${hookupName(circuit)}に入っている回路`,
});

/** The circuit with its switch off and then on. */
export const pilotStates = (circuit: PilotCircuit): Figure => ({
  image: lineArt(
    2 * WIDTH,
    186,
    label(WIDTH, 12, hookupName(circuit), { bold: true }),
    [false, true].map((on, column) => {
      const { pilotLit } = pilotCircuitState(circuit.hookup, on);
      const state = `S が${on ? '入' : '切'}：PL は${pilotLit ? '点灯' : '消灯'}`;
      return place(
        [WIDTH * column, 22],
        [parts(circuit, on ? closedSwitch : openSwitch, pilotLit), label(WIDTH / 2, 150, state)],
      );
    }),
  ),
  alt: `${hookupName(circuit)}の回路で，S が切のときと入のときの PL の状態`,
});
