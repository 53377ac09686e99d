import { PAPER_LENGTH } from '../bank';
import { PASS_MARK } from '../exam/score';
import { sumOf } from '../lists';
import { estimates, GUESS, overallChance } from './estimate';
import { freshAnswers } from './evidence';
import { memoriesOf } from './learner';
import type { Learner } from './learner';

type Forecast =
  | { isReady: false; answersNeeded: number }
  | {
      isReady: true;
      low: number;
      expected: number;
      high: number;
      outlook: 'above' | 'straddling' | 'below';
    };

const ENOUGH_ANSWERS = 50;
const MOST_FROM_A_SKILL = 3;
/** Four results in five lie within this many standard deviations. */
const Z_80 = 1.2816;
/** The estimate's own standard deviation in marks, beside the luck of the paper. */
const ERROR = { least: 1.7, perUnprovenMark: 0.08 };

function outlookOf(low: number, high: number) {
  if (low >= PASS_MARK) return 'above';
  return high < PASS_MARK ? 'below' : 'straddling';
}

/** The score on an unseen paper sat now, with the range that should hold it four times in five. */
export function forecast(learner: Learner): Forecast {
  const answersNeeded =
    ENOUGH_ANSWERS -
    sumOf(memoriesOf(learner), one => Math.min(MOST_FROM_A_SKILL, freshAnswers(one.evidence)));
  if (answersNeeded > 0) return { isReady: false, answersNeeded };

  const all = estimates(learner);
  const chance = Math.max(GUESS, overallChance(all));
  const mean = PAPER_LENGTH * chance;
  const luck = Math.sqrt(mean * (1 - chance));
  const unprovenMarks = sumOf(all, ({ skill, recency }) => skill.marks * (1 - recency));
  const margin = Z_80 * Math.hypot(luck, ERROR.least + ERROR.perUnprovenMark * unprovenMarks);
  const low = Math.max(0, Math.ceil(mean - margin));
  const high = Math.min(PAPER_LENGTH, Math.floor(mean + margin));
  return { isReady: true, low, expected: Math.round(mean), high, outlook: outlookOf(low, high) };
}
