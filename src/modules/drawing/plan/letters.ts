import { branchOf, isControlMark, isFeeder } from '../../plan';
import type { Plan } from '../../plan';
import { label } from '../label';
import { circle, group, path, place } from '../svg';
import type { Point } from '../svg';
import { frame, OPEN } from '../symbols';
import { textMark } from './marks';
import type { Mark } from './marks';
import { around } from './regions';

/** How far from a circuit's letter an arrow to it stops. */
export const LETTER_CLEARANCE = 14;

function surround(plan: Plan, letter: string) {
  const { supply } = branchOf(plan, letter).branch;
  if (isFeeder(plan, letter) || supply === '1p3w') return path('M0-12l12 12-12 12-12-12z', OPEN);
  if (supply === '3p200') return frame(9);
  return (supply === '1p200' ? [10.5, 8.3] : [9]).map(radius => circle(0, 0, radius, OPEN));
}

/** How far a letter must rise to look centred. */
function riseOf(letter: string): number {
  if (/[gpqy]/.test(letter)) return 2.4;
  return /[acejmnorsuvwxz]/.test(letter) ? 1.2 : 0;
}

/** A circuit's letter, in the surround that tells its supply. */
export function letterMark(plan: Plan, owner: string, letter: string, at: Point): Mark {
  if (isControlMark(letter)) return textMark(owner, letter, at, { size: 12 });
  return {
    role: 'text',
    owner,
    box: around(at, 21),
    draw: () =>
      place(at, [
        group({ strokeWidth: 0.8 }, surround(plan, letter)),
        label(0, -riseOf(letter), letter, { size: 12 }),
      ]),
  };
}
