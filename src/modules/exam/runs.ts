import { isGeneratedId } from '../bank';
import type { Question } from '../bank';
import type { Action, Progress, Run, Session } from '../records';

export const SITTING_MINUTES = 120;
export const SITTING_MS = SITTING_MINUTES * 60_000;

/** Of each kind, one run at most is unfinished. */
export type RunKind = Pick<Session, 'mode' | 'examNo' | 'subject'>;

export interface RunRequest extends RunKind {
  /** A newly generated question is given whole, and is stored with the run. */
  questions: readonly (string | Question)[];
  isTimed?: boolean;
}

/** Whether the bank, which may be newer than a record, still has a question. */
export type Exists = (questionId: string) => boolean;

export const isUnfinished = (
  run: Run | undefined,
): run is Run & { session: { status: 'in_progress' } } => run?.session.status === 'in_progress';

export const unfinishedRun = (
  { runs }: Pick<Progress, 'runs'>,
  { mode, examNo, subject }: RunKind,
): Run | undefined =>
  Object.values(runs)
    .filter(isUnfinished)
    .find(
      ({ session }) =>
        session.mode === mode && session.examNo === examNo && session.subject === subject,
    );

/** Answers given or, in a timed sitting, marks made. */
export const answeredCount = ({ session, answers }: Run) =>
  Object.keys(session.sheet?.marks ?? answers).length;

/** The place of the first question still to answer, or the run's length when there is none. */
export function nextIndex({ session, answers }: Run, exists: Exists): number {
  const index = session.questionIds.findIndex(id => !answers[id] && exists(id));
  return index < 0 ? session.questionIds.length : index;
}

export const startRun =
  ({ questions, isTimed, ...kind }: RunRequest): Action =>
  (progress, { now, newId }) => {
    if (!questions.length) return undefined;
    const replaced = unfinishedRun(progress, kind)?.session;
    const session: Session = {
      ...kind,
      id: newId(),
      questionIds: questions.map(question =>
        typeof question === 'string' ? question : question.id,
      ),
      currentIndex: 0,
      status: 'in_progress',
      startedAt: now.toISOString(),
      sheet: isTimed ? { remainingMs: SITTING_MS, marks: {}, flagged: [] } : undefined,
    };
    return {
      generated: questions
        .filter(one => typeof one !== 'string')
        .filter(({ id }) => isGeneratedId(id)),
      sessions: replaced ? [{ ...replaced, status: 'abandoned' }, session] : [session],
    };
  };

export function finished({ session, answers }: Run, exists: Exists, now: Date): Session {
  const correct = Object.values(answers).filter(one => one.isCorrect && exists(one.questionId));
  return {
    ...session,
    currentIndex: session.questionIds.length,
    status: 'finished',
    finishedAt: now.toISOString(),
    score: correct.length,
  };
}

/** Ends a run whose remaining questions have all left the bank. */
export const finishIfExhausted =
  (sessionId: string, exists: Exists): Action =>
  ({ runs }, { now }) => {
    const run = runs[sessionId];
    return isUnfinished(run) && nextIndex(run, exists) === run.session.questionIds.length
      ? { sessions: [finished(run, exists, now)] }
      : undefined;
  };
