import { PAPER_LENGTH } from '../bank';
import { PASS_MARK } from '../exam/score';
import { estimates, overallChance } from './estimate';
import { memoriesOf } from './learner';
import type { Learner } from './learner';
import { sumOf } from './lists';

export type Forecast =
  | { isReady: false; answersNeeded: number }
  | {
      isReady: true;
      low: number;
      expected: number;
      high: number;
      outlook: 'above' | 'straddling' | 'below';
    };

const ENOUGH_EVIDENCE = 40;
/** Four results in five lie within this many standard deviations. */
const Z_80 = 1.2816;
const MODEL_ERROR = 2;

function outlookOf(low: number, high: number) {
  if (low >= PASS_MARK) return 'above';
  return high < PASS_MARK ? 'below' : 'straddling';
}

/** The score on an unseen paper sat now, with the range that should hold it four times in five. */
export function forecast(learner: Learner): Forecast {
  const weight = sumOf(memoriesOf(learner), ({ evidence }) => evidence.weight);
  if (weight < ENOUGH_EVIDENCE) {
    return { isReady: false, answersNeeded: Math.ceil(ENOUGH_EVIDENCE - weight) };
  }
  const chance = overallChance(estimates(learner));
  const mean = PAPER_LENGTH * chance;
  const luck = mean * (1 - chance);
  const margin = Z_80 * Math.sqrt(luck * (1 + PAPER_LENGTH / weight) + MODEL_ERROR ** 2);
  const low = Math.max(0, Math.ceil(mean - margin));
  const high = Math.min(PAPER_LENGTH, Math.floor(mean + margin));
  return { isReady: true, low, expected: Math.round(mean), high, outlook: outlookOf(low, high) };
}
