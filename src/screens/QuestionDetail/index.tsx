import { WaitingPage } from '../../components/templates';
import { useGo, useStoredQuestion, useStoredRun } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { Detail } from './components/Detail';

export function QuestionDetail({ route }: ScreenProps<'QuestionDetail'>) {
  const { questionId, sessionId } = route.params;
  const stored = useStoredQuestion(questionId);
  const run = useStoredRun(sessionId);
  const { back } = useGo();
  return stored ? <Detail {...stored} from={run} /> : <WaitingPage onBack={back} />;
}
