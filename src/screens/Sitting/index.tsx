import { WaitingPage } from '../../components/templates';
import { useGo, useRun } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { Paper } from './components/Paper';

/** 本番 mode and the 実力テスト: against the clock, with no verdict until the paper is handed in. */
export function Sitting({ route }: ScreenProps<'Sitting'>) {
  const open = useRun(route.params.sessionId);
  const sheet = open?.run.session.sheet;
  const { back } = useGo();
  return sheet ? <Paper {...open} sheet={sheet} /> : <WaitingPage onBack={back} />;
}
