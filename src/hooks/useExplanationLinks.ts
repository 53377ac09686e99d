import type { Question } from '../modules/bank';
import { useGo } from './useGo';
import { useStartMade } from './useMadeRun';

/** Each opens on top of the question, so a run under way is not disturbed. */
export function useExplanationLinks() {
  const go = useGo();
  const startMade = useStartMade();
  return {
    onEnlarge: go.toFigure,
    onOpenNote: go.toNote,
    onOpenSteps: ({ id }: Question) => go.push('WiringSteps', { questionId: id }),
    onTrySimilar: (like: Question) => startMade({ mode: 'single' }, { like }),
  };
}
