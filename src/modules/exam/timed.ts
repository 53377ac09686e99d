import type { Label, Question } from '../bank';
import { withAnswers } from '../records';
import type { Action, AnswerSheet } from '../records';
import { clamp } from '../text';
import { grade } from './grading';
import { finished, isUnfinished } from './runs';

export interface SheetEdit {
  remainingMs: number;
  currentIndex?: number;
  mark?: { questionId: string; label: Label };
  toggleFlag?: string;
}

function edited(sheet: AnswerSheet, { remainingMs, mark, toggleFlag }: SheetEdit): AnswerSheet {
  const marks = mark ? { ...sheet.marks, [mark.questionId]: mark.label } : sheet.marks;
  const flagged = sheet.flagged.filter(id => id !== toggleFlag);
  if (toggleFlag && flagged.length === sheet.flagged.length) flagged.push(toggleFlag);
  return {
    marks,
    flagged,
    remainingMs: clamp(Math.round(remainingMs), 0, sheet.remainingMs),
  };
}

/** A tap in a timed sitting, saved with the time left. Nothing is graded yet. */
export const editSheet =
  (sessionId: string, edit: SheetEdit): Action =>
  ({ runs }) => {
    const run = runs[sessionId];
    if (!isUnfinished(run) || !run.session.sheet) return undefined;
    const { currentIndex = run.session.currentIndex } = edit;
    return { sessions: [{ ...run.session, currentIndex, sheet: edited(run.session.sheet, edit) }] };
  };

/** Every mark becomes an Answer in one change. A blank makes none. */
export const handIn =
  (sessionId: string, paper: readonly Question[], remainingMs: number): Action =>
  (progress, moment) => {
    const run = progress.runs[sessionId];
    if (!isUnfinished(run) || !run.session.sheet) return undefined;

    const sheet = edited(run.session.sheet, { remainingMs });
    const replies = paper.flatMap(question => {
      const chosen = sheet.marks[question.id];
      return chosen ? { question, chosen } : [];
    });
    const graded = grade(progress, run.session, replies, moment);
    const session = finished(withAnswers(run, graded.answers), () => true, moment.now);
    return { ...graded, sessions: [{ ...session, sheet }] };
  };
