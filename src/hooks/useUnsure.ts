import { useWording } from '../config';
import { useServices } from '../context';
import type { Question } from '../modules/bank';
import { markUnsure } from '../modules/exam';
import { useProgress } from './useProgress';

/** The props of the 自信なし button, after a right answer in a run that is still in memory. */
export function useUnsure(question: Question, sessionId = '') {
  const { records } = useServices();
  const { unsure, unsureNoted } = useWording().explanation;
  const answer = useProgress(({ runs }) => runs[sessionId]?.answers[question.id]);
  if (!answer?.isCorrect || !question.skill) return undefined;
  return {
    testID: 'unsure',
    label: answer.isUnsure ? unsureNoted : unsure,
    icon: answer.isUnsure ? 'repeat' : 'unsure',
    look: 'outlined',
    disabled: answer.isUnsure,
    onPress: () => records.perform(markUnsure(sessionId, question)),
  } as const;
}
