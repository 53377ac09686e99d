import { useWording } from '../config';
import { useServices } from '../context';
import { isBookmarked, toggleBookmark } from '../modules/records';
import { useProgress } from './useProgress';

/** The props of a question's bookmark button. */
export function useBookmark(questionId: string) {
  const { records } = useServices();
  return {
    testID: 'bookmark',
    icon: 'bookmark',
    name: useWording().question.bookmark,
    isOn: useProgress(progress => isBookmarked(progress, questionId)),
    onPress: () => records.perform(toggleBookmark(questionId)),
  } as const;
}
