import { WaitingPage } from '../../components/templates';
import { useGo, useRun } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { Asking } from './components/Asking';

/** Every run that explains each answer: exams, reviews, bookmarks, drills and today's study. */
export function Question({ route }: ScreenProps<'Question'>) {
  const open = useRun(route.params.sessionId);
  const { back } = useGo();
  return open ? <Asking {...open} /> : <WaitingPage onBack={back} />;
}
