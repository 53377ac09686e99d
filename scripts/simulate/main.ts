import { parseArgs } from 'node:util';
import type { Skill } from '../../src/modules/course';
import { roundTo } from '../../src/modules/text';
import { runCommand } from '../command';
import { loadContent } from '../content/load';
import { answersNeeded, calibrationOf, readForecasts, seedsFrom, TARGET_SCORE } from './measure';
import type { Readings } from './measure';
import { METHODS } from './methods';
import type { Method } from './methods';
import { drawMemoriser } from './traits';

const USAGE = 'Usage: npm run simulate -- [--candidates N] [--seed FIRST]';
const CHECKPOINTS = [100, 200, 400, 800, 1600, 3200];
const ANSWER_LIMIT = 15_000;
const BREAK_DAYS = 14;

const percent = (share: number) => (Number.isNaN(share) ? '-' : `${Math.round(100 * share)}%`);

const quantile = (values: number[], share: number) =>
  [...values].sort((a, b) => a - b)[Math.round(share * (values.length - 1))] ?? NaN;

function reportEffort(skills: Skill[], seeds: number[]) {
  const needs = (method: Method) =>
    seeds.map(seed => answersNeeded(skills, method, seed, ANSWER_LIMIT));
  const study = needs(METHODS.study);
  const drills = needs(METHODS.drills);
  const exams = needs(METHODS.exams);
  const row = (counts: number[]) => {
    // A method that never got there counts as arriving at the limit, which favours it.
    const ratios = study.map((count, at) => count / Math.min(ANSWER_LIMIT, counts[at] ?? NaN));
    return {
      'lower quartile': quantile(counts, 0.25),
      median: quantile(counts, 0.5),
      'upper quartile': quantile(counts, 0.75),
      reached: counts.filter(Number.isFinite).length,
      'study ÷ this, median': roundTo(quantile(ratios, 0.5), 2),
    };
  };
  console.log(`Answers needed to reach ${TARGET_SCORE}/50, giving up after ${ANSWER_LIMIT}`);
  console.table({
    study: row(study),
    drills: row(drills),
    exams: row(exams),
    'better of those two': row(drills.map((count, at) => Math.min(count, exams[at] ?? NaN))),
    shuffled: row(needs(METHODS.shuffled)),
  });
}

function calibrationRow(readings: Readings) {
  const { held, fellShort, bias, width, passedWhenAssured } = calibrationOf(readings);
  return {
    forecasts: readings.length,
    'in range': percent(held),
    'below it': percent(fellShort),
    'forecast - truth': roundTo(bias, 1),
    width: roundTo(width, 1),
    'passed when told so': percent(passedWhenAssured),
  };
}

function reportForecasts(skills: Skill[], seeds: number[]) {
  const trial = { skills, seeds, checkpoints: CHECKPOINTS, daysLater: [1, BREAK_DAYS] };
  const groups = (['study', 'mixed', 'drills', 'exams'] as const).map(name => ({
    name,
    readings: readForecasts({ ...trial, method: METHODS[name] }),
  }));
  const all = groups.flatMap(({ readings }) => readings);
  console.log('The 80% range against the score on an unseen paper');
  console.table({
    ...Object.fromEntries(groups.map(({ name, readings }) => [name, calibrationRow(readings)])),
    all: calibrationRow(all),
    [`all, after ${BREAK_DAYS} days off`]: calibrationRow(all.filter(one => one.days > 1)),
  });
}

function reportMemorisers(skills: Skill[], seeds: number[]) {
  const trial = { skills, seeds, checkpoints: [50, 100, 150, 300, 900], daysLater: [1] };
  const told = readForecasts({ ...trial, method: METHODS.exams, draw: drawMemoriser });
  const hopeful = told.filter(({ outlook }) => outlook !== 'below');
  console.log(
    `Memorisers: ${hopeful.length} of ${told.length} ranges reach the pass mark;`,
    `the highest expected score is ${Math.max(...told.map(({ expected }) => expected))}.`,
  );
}

runCommand(() => {
  const { values } = parseArgs({
    options: {
      candidates: { type: 'string', default: '21' },
      // The coach was tuned on seeds below 100.
      seed: { type: 'string', default: '1000' },
    },
  });
  if (![values.candidates, values.seed].every(text => /^[1-9]\d{0,8}$/.test(text))) {
    throw new Error(USAGE);
  }
  const seeds = seedsFrom(Number(values.seed), Number(values.candidates));
  const { skills } = loadContent();
  reportForecasts(skills, seeds);
  reportMemorisers(skills, seeds);
  reportEffort(skills, seeds);
});
