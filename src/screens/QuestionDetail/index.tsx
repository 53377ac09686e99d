import { useStoredQuestion, useStoredRun } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { Detail } from './components/Detail';

export function QuestionDetail({ route }: ScreenProps<'QuestionDetail'>) {
  const { questionId, sessionId } = route.params;
  const stored = useStoredQuestion(questionId);
  const run = useStoredRun(sessionId);
  return stored ? <Detail {...stored} from={run} /> : null;
}
