import { forecast } from '../../src/modules/coach';
import { sumOf } from '../../src/modules/lists';
import type { Skill } from '../../src/modules/course';
import { isPass } from '../../src/modules/exam';
import { createRandom } from '../../src/modules/random';
import { career } from './career';
import type { Method } from './methods';
import { standInCourse } from './standIns';
import type { drawTraits } from './traits';

export const TARGET_SCORE = 40;
const PAPERS_SAT = 20;

export const seedsFrom = (first: number, count: number) =>
  Array.from({ length: count }, (_, at) => first + at);

/** Until the mean score next morning reaches the target. Infinity if `limit` answers do not do. */
export function answersNeeded(
  skills: readonly Skill[],
  method: Method,
  seed: number,
  limit: number,
) {
  for (const { answers, after } of career(skills, method, seed)) {
    if (answers > limit) break;
    if (after(1).meanScore >= TARGET_SCORE) return answers;
  }
  return Infinity;
}

interface Trial {
  skills: readonly Skill[];
  method: Method;
  seeds: number[];
  /** The forecast is read when the answers pass each of these counts, and these many days later. */
  checkpoints: number[];
  daysLater: number[];
  draw?: typeof drawTraits;
}

/** Each forecast that was shown, beside what the candidate would have scored that morning. */
export function readForecasts({ skills, method, seeds, checkpoints, daysLater, draw }: Trial) {
  const luck = createRandom(sumOf(seeds, seed => seed));
  const papers = Array.from({ length: PAPERS_SAT }, standInCourse(skills, luck).paper);
  const readings = [];
  for (const seed of seeds) {
    let ahead = checkpoints;
    for (const { answers, after } of career(skills, method, seed, draw)) {
      if (ahead.every(count => count > answers)) continue;
      for (const days of daysLater) {
        const { learner, meanScore, scoreOn } = after(days);
        const told = forecast(learner);
        const scores = papers.map(paper => scoreOn(paper, luck));
        if (told.isReady) readings.push({ ...told, days, meanScore, scores });
      }
      ahead = ahead.filter(count => count > answers);
      if (!ahead.length) break;
    }
  }
  return readings;
}

export type Readings = ReturnType<typeof readForecasts>;

const meanOf = <T>(values: T[], amount: (value: T) => number | boolean) =>
  sumOf(values, value => Number(amount(value))) / values.length;

export function calibrationOf(readings: Readings) {
  const sittings = readings.flatMap(one => one.scores.map(score => ({ ...one, score })));
  const assured = sittings.filter(one => one.outlook === 'above');
  return {
    held: meanOf(sittings, ({ low, score, high }) => low <= score && score <= high),
    fellShort: meanOf(sittings, ({ low, score }) => score < low),
    bias: meanOf(readings, ({ expected, meanScore }) => expected - meanScore),
    width: meanOf(readings, ({ low, high }) => high - low),
    passedWhenAssured: meanOf(assured, ({ score }) => isPass(score)),
  };
}
