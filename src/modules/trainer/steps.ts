import * as v from 'valibot';
import type { Figure } from '../course';
import { layOut, wiringDiagram } from '../drawing/wiring';
import { answerTo, problemSchema, ROLES, workingOf } from '../wiring';
import type { Problem } from '../wiring';
import { stagesOf } from './stages';

interface WiringStep {
  title: string;
  /** The last step's has a line for each joint or conductor. */
  text: string;
  figure: Figure;
}

function stepsOf(problem: Problem): WiringStep[] {
  const { wiring } = answerTo(problem);
  const layout = layOut(wiring);
  const drawing = stagesOf(wiring).map(({ role, title, text }) => {
    const wires = layout.wires.filter(({ net }) => ROLES.indexOf(net.role) <= ROLES.indexOf(role));
    const stressed = wires.filter(({ net }) => net.role === role);
    const image = wiringDiagram(layout, { wires, stressed, problem, answered: false });
    return { title, text, figure: { image, alt: `${title}まで描いた複線図` } };
  });
  const counting = {
    title: 'box' in problem ? '接続点ごとに数える' : '区間の電線を数える',
    text: workingOf(problem, wiring).join('\n'),
    figure: { image: wiringDiagram(layout, { problem }), alt: '完成した複線図' },
  };
  return [...drawing, counting];
}

/** Builds a question's 複線図 a step at a time. It throws unless `wiring` is a sound problem. */
export const wiringSteps = (wiring: unknown) => stepsOf(v.parse(problemSchema, wiring));
