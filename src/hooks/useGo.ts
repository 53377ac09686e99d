import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useServices } from '../context';
import type { PlanView } from '../modules/bank';
import type { Figure } from '../modules/course';
import { finishIfExhausted, startRun } from '../modules/exam';
import type { RunRequest } from '../modules/exam';
import { isPaper } from '../modules/records';
import type { Session } from '../modules/records';
import type { StackRoutes, TabRoutes } from '../navigation/routes';

/** `replace` leaves nothing to come back to, as when one run follows another. */
export type How = 'push' | 'replace';

function screenFor(session: Session) {
  if (session.status === 'in_progress') return session.sheet ? 'Sitting' : 'Question';
  return isPaper(session) ? 'Result' : 'Summary';
}

/** The ways out of a screen that many screens share. The object never changes. */
export function useGo() {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const { bank, records } = useServices();

  return useMemo(() => {
    function toRun(session: Session, how: How = 'push') {
      if (!navigation.isFocused()) return;
      const [current = session] =
        records.perform(finishIfExhausted(session.id, bank.exists))?.sessions ?? [];
      const screen = screenFor(current);
      const params = { sessionId: session.id };
      // A run that is already open further down the stack is returned to, not opened twice.
      if (how === 'push') navigation.navigate(screen, params, { pop: true });
      else navigation.replace(screen, params);
    }

    function start(request: RunRequest, how?: How) {
      // A second tap finds the screen already left, and must not abandon the run just begun.
      if (!navigation.isFocused()) return;
      const session = records.perform(startRun(request))?.sessions?.at(-1);
      if (session) toRun(session, how);
    }

    const back = () => navigation.isFocused() && navigation.goBack();
    const toTab = (screen: keyof TabRoutes) =>
      navigation.navigate('Tabs', { screen }, { pop: true });

    return {
      push: navigation.push,
      back,
      toTab,
      /** A paper is left for Home, and any other run for where it was started. */
      quit: (session: Session) =>
        records.afterSaving(isPaper(session) ? () => toTab('Home') : back),
      toQuestion: (questionId: string) => navigation.push('QuestionDetail', { questionId }),
      toResult: (sessionId: string) => navigation.push('Result', { sessionId }),
      toFigure: (figure: Figure) => navigation.push('Figure', figure),
      toPlan: (view: PlanView, part?: 'notes' | 'board') =>
        part === 'notes'
          ? navigation.push('PlanNotes', { sheet: view.sheet })
          : navigation.push('Plan', { ...view, atBoard: part === 'board' }),
      toNote: (skill: string) => navigation.push('Note', { skill }),
      toItem: (id: string) => navigation.push('BookEntry', { id }),
      toRun,
      start,
    };
  }, [navigation, bank, records]);
}
