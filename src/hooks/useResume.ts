import { useWording } from '../config';
import { answeredCount, unfinishedRun } from '../modules/exam';
import type { RunKind } from '../modules/exam';
import { useGo } from './useGo';
import { useProgress } from './useProgress';

/** The props of a button that resumes the unfinished run of a kind, if there is one. */
export function useResume(kind: RunKind) {
  const go = useGo();
  const { common } = useWording();
  const run = useProgress(progress => unfinishedRun(progress, kind));
  return (
    run && {
      testID: 'resume',
      label: common.resumeAt(answeredCount(run), run.session.questionIds.length),
      onPress: () => go.toRun(run.session),
    }
  );
}
