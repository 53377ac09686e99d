import type { Action, Progress, Settings } from './types';

export const isBookmarked = ({ bookmarks }: Progress, questionId: string) =>
  bookmarks.some(bookmark => bookmark.questionId === questionId);

export const toggleBookmark =
  (questionId: string): Action =>
  (progress, { now }) =>
    isBookmarked(progress, questionId)
      ? { unbookmarked: questionId }
      : { bookmarks: [{ questionId, createdAt: now.toISOString() }] };

export const changeSettings =
  (changed: Partial<Settings>): Action =>
  ({ settings }) => ({ settings: { ...settings, ...changed } });
