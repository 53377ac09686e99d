import type { Region } from '../../bank';
import { targetOf } from '../../plan';
import type { Callout, Plan } from '../../plan';
import { circle, line, PAPER, rect } from '../svg';
import type { Attributes } from '../svg';
import { barbs, lettering, OPEN, towards } from '../symbols';
import { lineMark } from './marks';
import type { Mark } from './marks';
import { around, centreOf, grown, unionOf } from './regions';

export const CALLOUT_RADIUS = 12.5;
const LEAST_BLANK = 11;

export type Aim = Pick<Callout, 'target' | 'blank'>;

/** A target's own marks: of a gang, those of all its devices. */
export function marksOfTarget(plan: Plan, marks: readonly Mark[], id: string): Mark[] {
  const target = targetOf(plan, id);
  const owners = target.type === 'gang' ? target.devices.map(device => device.id) : [id];
  return marks.filter(({ owner }) => owners.includes(owner));
}

/** Where the dashed square stands. Round a lone, narrow suffix it grows away from the symbol. */
export function blankBox(own: readonly Mark[], { target, blank }: Aim): Region {
  const boxesOf = (wanted: Aim['blank']) =>
    own.flatMap(({ part, box }) => (part === wanted ? box : []));
  if (!boxesOf(blank).length) throw new Error(`${target} has no ${blank} to blank`);
  const box = grown(unionOf(boxesOf(blank)), 0.5);
  const besideKana = own.some(({ role, part }) => role === 'text' && !part);
  const extra = besideKana ? 0 : Math.max(0, LEAST_BLANK - box.width);
  const [x, y] = centreOf(box);
  const away =
    blank === 'suffix' ? Math.sign(Math.round(x - centreOf(unionOf(boxesOf('symbol')))[0])) : 0;
  return around([x + (away * extra) / 2, y], box.width + extra, box.height);
}

const patch = ({ x, y, width, height }: Region, style: Attributes) =>
  rect(x, y, width, height, { fill: PAPER, ...style });

/** A blanked symbol takes its suffix with it. */
function blanking(own: readonly Mark[], aim: Aim) {
  const hidden = own.filter(
    ({ part }) => part === aim.blank || (aim.blank === 'symbol' && part === 'suffix'),
  );
  return [
    hidden.map(({ box }) => patch(grown(box, 0.9), { stroke: 'none' })),
    patch(blankBox(own, aim), { strokeWidth: 0.9, strokeDasharray: '2.6 1.8' }),
  ];
}

/** The circled number, its arrow and any blanking. `own` are the marks of its target. */
export function calloutMarks(callout: Callout, own: readonly Mark[]): Mark[] {
  const { number, at, tip, blank } = callout;
  const owner = `callout ${number}`;
  const shaft = [towards(at, tip, CALLOUT_RADIUS), tip];
  const [left, right] = barbs(at, tip, 9);
  return [
    { ...lineMark('wire', owner, shaft), draw: () => undefined },
    {
      role: 'text',
      owner,
      box: around(at, CALLOUT_RADIUS * 2),
      draw: () => [
        blank && blanking(own, callout),
        [shaft, [left, tip, right]].map(points => line(points, { strokeWidth: 0.8 })),
        circle(...at, CALLOUT_RADIUS, { ...OPEN, strokeWidth: 1.1 }),
        lettering(...at, String(number), { size: number > 9 ? 15 : 17, bold: true }),
      ],
    },
  ];
}
