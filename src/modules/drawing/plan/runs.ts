import { first, neighbours } from '../../lists';
import { deviceOf, letterOf, runText } from '../../plan';
import type { Plan, Run } from '../../plan';
import { distance } from '../geometry';
import { group } from '../svg';
import type { Point } from '../svg';
import { towards, wireLine } from '../symbols';
import { LETTER_CLEARANCE, letterMark } from './letters';
import { arrowMark, lineMark, textMark } from './marks';
import type { Mark } from './marks';
import { around, nearestOn } from './regions';
import { cheapest } from './space';

/** From the supply end, or from the tip of its arrow, to the device that it feeds. */
export function pathOf(plan: Plan, { from, to, via, arrowTo }: Run): Point[] {
  const onward = [...via, deviceOf(plan, to).at];
  const start = arrowTo
    ? towards(arrowTo, first(onward), LETTER_CLEARANCE)
    : deviceOf(plan, from).at;
  return [start, ...onward];
}

/** Beside an upright stretch of its run, a label reads upwards. */
export function runLabelMark(plan: Plan, run: Run, at: Point): Mark {
  const mark = textMark(run.id, runText(plan, run), at, { part: 'label' });
  const [from, to] = cheapest(neighbours(pathOf(plan, run)), segment =>
    distance(nearestOn(segment, at), at),
  ).best;
  if (Math.abs(from[0] - to[0]) > 1) return mark;
  return {
    ...mark,
    box: around(at, mark.box.height, mark.box.width),
    draw: () => group({ transform: `rotate(-90 ${at})` }, mark.draw()),
  };
}

export function runMarks(plan: Plan, run: Run): Mark[] {
  const { id, laid, arrowTo, labelAt, letterAt = arrowTo } = run;
  if (laid === 'unseen') return [];
  const path = pathOf(plan, run);
  const [start, next] = first(neighbours(path));
  const inked = arrowTo ? [towards(start, next, 6), ...path.slice(1)] : path;
  const letter = letterAt && letterOf(plan, run.to);
  return [
    {
      ...lineMark('wire', id, path),
      draw: () => (laid === 'lead' ? wireLine(inked, 'ceiling', 1.1) : wireLine(inked, laid)),
    },
    arrowTo && arrowMark(id, next, start),
    labelAt && runLabelMark(plan, run, labelAt),
    letter && letterMark(plan, id, letter, letterAt),
  ].flatMap(mark => mark || []);
}
