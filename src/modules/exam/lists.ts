import { isGeneratedId } from '../bank';
import type { BankQuestion, ExamNo, TopicId } from '../bank';
import type { Progress } from '../records';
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
