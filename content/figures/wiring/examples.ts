import type { Figure } from '../../../src/modules/course';
import { layOut, singleLineFigure, wiringDiagram } from '../../../src/modules/drawing/wiring';
import { answerTo, workingOf } from '../../../src/modules/wiring';
import type { Circuit, Device, Problem, WireSize } from '../../../src/modules/wiring';

type Fitting = Omit<Device, 'at'>[];

const SPOTS = {
  upperLeft: { x: -1, y: 1.3 },
  left: { x: -1, y: 1.8 },
  lowerLeft: { x: -1, y: 2.3 },
  upperRight: { x: 1, y: 1.3 },
  right: { x: 1, y: 1.8 },
  lowerRight: { x: 1, y: 2.3 },
  below: { x: 0, y: 3.1 },
};

function roundOneBox(
  feed: WireSize,
  fittings: Partial<Record<keyof typeof SPOTS, Fitting>>,
): Circuit {
  const places = Object.entries(fittings);
  return {
    supply: '1p2w',
    source: 'source',
    boxes: ['box'],
    runs: [
      { from: 'source', to: 'box', size: feed },
      ...places.map(([to]) => ({ from: 'box', to, size: '1.6mm' as const })),
    ],
    devices: places.flatMap(([at, fitting]) => fitting.map(device => ({ at, ...device }))),
    positions: { ...SPOTS, box: { x: 0, y: 1.8 } },
  };
}

const lamp = (group: string): Fitting => [{ type: 'load', group }];
const single = (group: string): Fitting => [{ type: 'switch', group }];
const threeWay = (group: string): Fitting => [{ type: 'switch3way', group }];
const outlet: Fitting = [{ type: 'outlet' }];

/** One problem as the exam draws it, and as a 複線図. */
function bothWays(name: string, problem: Problem): Record<string, Figure> {
  const { wiring } = answerTo(problem);
  return {
    [`fig_${name}_single_line`]: singleLineFigure(problem.circuit, problem),
    [`fig_${name}_wired`]: {
      image: wiringDiagram(layOut(wiring), { problem }),
      alt: `同じ回路の複線図。${workingOf(problem, wiring).join('。')}`,
    },
  };
}

export const figures = {
  ...bothWays('shared_live', {
    ask: 'conductors',
    run: ['box', 'right'],
    circuit: roundOneBox('1.6mm', {
      upperLeft: lamp('ア'),
      lowerLeft: lamp('イ'),
      right: [...single('ア'), ...single('イ')],
    }),
  }),
  ...bothWays('three_way_run', {
    ask: 'cables',
    run: ['box', 'upperRight'],
    circuit: roundOneBox('1.6mm', {
      upperLeft: lamp('ア'),
      lowerLeft: threeWay('ア'),
      upperRight: [...threeWay('ア'), ...single('イ')],
      lowerRight: lamp('イ'),
    }),
  }),
  ...bothWays('thick_feed', {
    ask: 'sleeves',
    box: 'box',
    circuit: roundOneBox('2.0mm', {
      upperLeft: lamp('ア'),
      lowerLeft: lamp('ア'),
      upperRight: single('ア'),
      lowerRight: outlet,
    }),
  }),
  ...bothWays('three_way_marks', {
    ask: 'marks',
    box: 'box',
    circuit: roundOneBox('2.0mm', {
      upperLeft: lamp('ア'),
      lowerLeft: threeWay('ア'),
      right: threeWay('ア'),
    }),
  }),
  ...bothWays('onward_feed', {
    ask: 'connectors',
    box: 'box',
    circuit: roundOneBox('1.6mm', {
      left: lamp('ア'),
      right: [...single('ア'), ...outlet],
      below: [{ type: 'onwardFeed' }],
    }),
  }),
};
