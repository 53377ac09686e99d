import { useCallback, useMemo } from 'react';
import { useServices } from '../context';
import type { Question } from '../modules/bank';
import { asShown } from '../modules/exam';
import type { Run } from '../modules/records';
import { useLoaded } from './useLoaded';
import { useProgress } from './useProgress';
import { useQuestions } from './useQuestions';

export interface OpenRun {
  run: Run;
  /** Its questions in order, less any that a newer bank has dropped. */
  questions: Question[];
}

/** A run from memory or, if it ended before the app started, from the database. */
export function useStoredRun(sessionId: string | undefined): Run | undefined {
  const { records } = useServices();
  const current = useProgress(({ runs }) => runs[sessionId ?? '']);
  const read = useCallback(() => records.readRun(sessionId ?? ''), [records, sessionId]);
  const past = useLoaded(sessionId && !current ? read : undefined);
  return current ?? past;
}

export function useRun(sessionId: string): OpenRun | undefined {
  const run = useStoredRun(sessionId);
  const stored = useQuestions(run?.session.questionIds);
  const mode = run?.session.mode;
  const questions = useMemo(
    () => mode && stored?.map(question => asShown(question, { id: sessionId, mode })),
    [stored, sessionId, mode],
  );
  return run && questions && { run, questions };
}
