import hash from '@emotion/hash';
import { layOut, singleLineFigure, wiringDiagram } from '../../../drawing/wiring';
import { unique } from '../../../lists';
import { createRandom } from '../../../random';
import { circled } from '../../../text';
import { PILOT_MODES, workingOf } from '../../../wiring';
import type { Ask, Problem } from '../../../wiring';
import type { Draft } from '../../draft';
import { poseBox } from './boxQuestion';
import { fairWiring } from './fairness';
import { poseRun } from './runQuestion';

const OPENERS = ['\nただし，', 'また，', 'なお，'];

/** The question under a callout. `given` are sentences to add to its own conditions. */
export function draftOf(problem: Problem, callout: number, given: string[] = []): Draft {
  const wiring = fairWiring(problem);
  if (!wiring) throw new Error('The place has two defensible answers, or parts with no picture');
  // The same problem always shows the same wrong choices, however it is worded or laid out.
  const place = 'box' in problem ? problem.box : problem.run;
  const nets = wiring.nets.map(({ id, runs }) => [id, ...runs.map(({ size }) => size)]);
  const random = createRandom(parseInt(hash([problem.ask, place, nets].join()), 36));
  const { asking, conditions, notes, ...posed } =
    'box' in problem ? poseBox(problem, wiring, random) : poseRun(problem, wiring, random);

  const pilots = problem.circuit.devices.flatMap(({ type, group }) =>
    PILOT_MODES[type] ? `${group ? `${group}の` : ''}確認表示灯は${PILOT_MODES[type]}` : [],
  );
  const terms = [...conditions, ...unique(pilots)];
  const provisos = [
    ...(terms.length ? [`${terms.join('とし，')}とする。`] : []),
    ...notes,
    ...given,
  ];
  const proviso = provisos.map((text, at) => `${OPENERS[at] ?? ''}${text}`).join('');
  return {
    ...posed,
    stem: `${circled(callout)}で示す${asking}${proviso}`,
    working: workingOf(problem, wiring),
    explanationFigure: {
      image: wiringDiagram(layOut(wiring), { problem }),
      alt: `${circled(callout)}の部分を黄色で示した複線図`,
    },
    wiring: problem,
  };
}

/** What the notes of a plan would have said. */
const NOTES: Partial<Record<Ask, string[]>> = {
  conductors: [],
  cables: ['この回路は VVF ケーブルで配線する。'],
};
const BOX_NOTES = ['ボックスを通る電線は，すべてそこで接続する。'];

/** The question on a generated circuit, with its single-line figure. */
export const drawnDraft = (problem: Problem): Draft => ({
  ...draftOf(problem, 1, NOTES[problem.ask] ?? BOX_NOTES),
  figure: singleLineFigure(problem.circuit, problem),
});
