import { useWording } from '../config';
import { useServices } from '../context';
import type { Question } from '../modules/bank';
import { canMarkUnsure, markUnsure } from '../modules/exam';
import { useProgress } from './useProgress';

/** The props of the 自信なし button, while the answer can be marked or once it has been. */
export function useUnsure(question: Question, sessionId = '') {
  const { records } = useServices();
  const { unsure, unsureNoted } = useWording().explanation;
  const isMarked = useProgress(({ runs }) => runs[sessionId]?.answers[question.id]?.isUnsure);
  const canMark = useProgress(progress => canMarkUnsure(progress, sessionId, question));
  if (!isMarked && !canMark) return undefined;
  return {
    testID: 'unsure',
    label: isMarked ? unsureNoted : unsure,
    icon: isMarked ? 'repeat' : 'unsure',
    look: 'outlined',
    disabled: isMarked,
    onPress: () => records.perform(markUnsure(sessionId, question)),
  } as const;
}
