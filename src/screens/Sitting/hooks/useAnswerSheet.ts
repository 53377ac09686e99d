import { CommonActions, useNavigation } from '@react-navigation/native';
import { useWording } from '../../../config';
import { useNotice, useServices } from '../../../context';
import type { OpenRun } from '../../../hooks';
import { editSheet, handIn, questionAt } from '../../../modules/exam';
import type { SheetEdit } from '../../../modules/exam';
import type { AnswerSheet } from '../../../modules/records';
import type { ScreenProps } from '../../../navigation/routes';
import { useCountdown } from './useCountdown';

export type OpenSitting = OpenRun & { sheet: AnswerSheet };

export function useAnswerSheet({ run: { session }, questions, sheet }: OpenSitting) {
  const { id: sessionId, questionIds, currentIndex } = session;
  const navigation = useNavigation<ScreenProps<'Sitting'>['navigation']>();
  const { records } = useServices();
  const { timeUp } = useWording().sitting;
  const tell = useNotice();

  const remainingMs = useCountdown(sessionId, sheet.remainingMs, () => finish() && tell(timeUp));

  function finish(): boolean {
    if (!records.perform(handIn(sessionId, questions, remainingMs()))) return false;
    // Time can run out while a figure lies open on top of the paper.
    navigation.dispatch(({ routes, ...stack }) =>
      CommonActions.reset({
        ...stack,
        index: 1,
        routes: [...routes.slice(0, 1), { name: 'Result', params: { sessionId } }],
      }),
    );
    return true;
  }

  const edit = (change: Omit<SheetEdit, 'remainingMs'> = {}) =>
    records.perform(editSheet(sessionId, { ...change, remainingMs: remainingMs() }));

  // The saved place may be that of a question which a newer bank has dropped.
  const before = questions.filter(({ id }) => questionIds.indexOf(id) < currentIndex);
  const index = Math.min(before.length, questions.length - 1);
  const question = questionAt(questions, index);

  return {
    index,
    question,
    remainingMs,
    edit,
    finish,
    moveTo: (to: number) =>
      edit({ currentIndex: questionIds.indexOf(questionAt(questions, to).id) }),
  };
}
