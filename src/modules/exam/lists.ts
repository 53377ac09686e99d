import { isGeneratedId } from '../bank';
import type { BankQuestion, ExamNo, TopicId } from '../bank';
import type { Action, Progress } from '../records';
import type { Exists } from './runs';

export interface ReviewFilter {
  topic?: TopicId;
  examNo?: ExamNo;
}

/** Bank questions whose last answer was wrong, in the bank's order. */
export const reviewSet = (
  statuses: Progress['statuses'],
  questions: readonly BankQuestion[],
  { topic, examNo }: ReviewFilter = {},
) =>
  questions.filter(
    question =>
      statuses[question.id]?.lastResult === 'wrong' &&
      (!topic || question.topic === topic) &&
      (!examNo || question.examNo === examNo),
  );

export const isStillWrong = ({ statuses, drillMistakes }: Progress, id: string) =>
  isGeneratedId(id) ? drillMistakes.includes(id) : statuses[id]?.lastResult === 'wrong';

export function bookmarkedIds(bookmarks: Progress['bookmarks'], exists: Exists) {
  const ids = bookmarks.map(bookmark => bookmark.questionId).filter(exists);
  return { bank: ids.filter(id => !isGeneratedId(id)), drill: ids.filter(isGeneratedId) };
}

/** When a newer bank corrects a key, whoever learnt the old one gets the question in Review. */
export const followKeys =
  (questions: readonly BankQuestion[]): Action =>
  ({ statuses }) => {
    const changed = questions.flatMap(({ id, correct }) => {
      const status = statuses[id];
      const lastResult = status?.lastChosen === correct ? 'correct' : 'wrong';
      return status && status.lastResult !== lastResult ? ({ ...status, lastResult } as const) : [];
    });
    return changed.length ? { statuses: changed } : undefined;
  };
