import { partId, SUPPLY_SYSTEMS } from '../../plan';
import type { Branch, Breaker, Plan } from '../../plan';
import type { Point } from '../svg';
import { towards } from '../symbols';
import { deviceLabelMarks } from './devices';
import { LETTER_CLEARANCE, letterMark } from './letters';
import { arrowMark, lineMark, stackMarks, symbolMark, textWidth } from './marks';
import type { Mark } from './marks';

const PITCH = 54;
const CONTROL_PITCH = 76;
const TO_BREAKER = 32;
const STEP = 40;
const TO_LETTER = 68;
const USE_LINE = 12;

export const diagramWire = (owner: string, path: Point[]) =>
  lineMark('wire', owner, path, { strokeWidth: 1.5 });

/** A straight wire that ends in an arrow to a circuit's letter. */
export function arrowToLetter(plan: Plan, owner: string, letter: string, from: Point, at: Point) {
  const tip = towards(at, from, LETTER_CLEARANCE);
  return [
    diagramWire(owner, [from, towards(tip, from, 6)]),
    arrowMark(owner, from, tip),
    letterMark(plan, owner, letter, at),
  ];
}

export const ratingsOf = ({ poles, frameAmps, amps }: Breaker) => [
  `${poles}P`,
  ...(frameAmps ? [`${frameAmps}AF`] : []),
  `${amps}A`,
];

const captionOf = ({ use }: Branch) => use?.split(' ') ?? [];

export const widthOf = (branch: Branch) =>
  Math.max(
    branch.control ? CONTROL_PITCH : PITCH,
    ...captionOf(branch).map(use => textWidth(use) + 6),
  );

/** How far from the bus the letters of a row of branches stand, and how far its text reaches. */
export function reachOf(row: Branch[]) {
  const most = (count: (branch: Branch) => number) => Math.max(0, ...row.map(count));
  const letter = TO_BREAKER + STEP * most(({ apparatus = [] }) => apparatus.length) + TO_LETTER;
  return { letter, text: letter + 15 + USE_LINE * most(branch => captionOf(branch).length) };
}

/** One branch from its tap on the bus. Its letter is `reach` below that, or above if negative. */
export function branchMarks(plan: Plan, branch: Branch, [x, y]: Point, reach: number): Mark[] {
  const { letter, supply, breaker, apparatus = [], control } = branch;
  const way = Math.sign(reach);
  const stop = (count: number): Point => [x, y + way * (TO_BREAKER + STEP * count)];
  const last = stop(apparatus.length);
  const [breakerId, lineId] = [partId(letter, 'breaker'), partId(letter, 'line')];
  const volts = breaker.poles === 2 ? [SUPPLY_SYSTEMS[supply].rating] : [];
  const uses = captionOf(branch);
  return [
    symbolMark('the bus', { kind: 'junction' }, [x, y]),
    diagramWire('the bus', [[x, y], last]),
    symbolMark(breakerId, breaker, stop(0)),
    ...stackMarks(breakerId, [...volts, ...ratingsOf(breaker)], [x + 13, stop(0)[1]], {
      anchor: 'start',
      part: 'label',
    }),
    ...apparatus.map((kind, at) => symbolMark(partId(letter, kind), { kind }, stop(at + 1))),
    ...apparatus.flatMap((kind, at) =>
      deviceLabelMarks({ id: partId(letter, kind), kind, at: stop(at + 1) }, 'es'),
    ),
    ...arrowToLetter(plan, lineId, letter, last, [x, y + reach]),
    ...stackMarks(lineId, uses, [x, y + reach + way * (15 + (USE_LINE * uses.length) / 2)]),
    ...(control ? arrowToLetter(plan, control, control, last, [x + 46, last[1]]) : []),
  ];
}
