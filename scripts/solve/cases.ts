import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { entryOf } from './answers';
import { distributionSolvers } from './distribution';
import { theorySolvers } from './theory';
import { inCaseUnit } from './units';
import { wiringSolvers } from './wiring';

const SOLVERS = { ...theorySolvers, ...distributionSolvers, ...wiringSolvers };

/** Enough to shed floating-point noise and nothing else. */
const DIGITS = 12;

const caseList = v.array(v.unknown());
const caseFile = v.union(
  [caseList, v.object({ cases: caseList })],
  'it holds neither an array of cases nor an object with "cases"',
);

const problem = v.object({
  kind: v.string(),
  given: v.unknown(),
  asked: v.string(),
  unit: v.optional(v.string()),
});

/** Why something failed, on one line, with the field at fault. */
export function reasonOf(error: unknown): string {
  const field = v.isValiError(error) && v.getDotPath(error.issues[0]);
  const message = error instanceof Error ? error.message : String(error);
  return `${field ? `${field}: ` : ''}${message}`.replace(/\s+/g, ' ');
}

export function readCases(file: string): unknown[] {
  try {
    const content = v.parse(caseFile, JSON.parse(new TextDecoder().decode(readFileSync(file))));
    return Array.isArray(content) ? content : content.cases;
  } catch (error) {
    throw new Error(`Cannot read ${file}: ${reasonOf(error)}`);
  }
}

/** The app's own answer, from `given` alone. Throws when it has none. */
export function solveCase(entry: unknown): unknown {
  const { given, ...asking } = v.parse(problem, entry);
  const answer = entryOf(SOLVERS, asking.kind)(given, asking.asked);
  if (typeof answer !== 'number') return answer;
  if (!Number.isFinite(answer)) throw new Error('The givens lead to no finite answer');
  return Number(inCaseUnit(answer, asking).toPrecision(DIGITS));
}
