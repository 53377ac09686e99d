import { useMemo } from 'react';
import type { Question } from '../modules/bank';
import { useGo } from './useGo';

/** Each opens on top of the question, so a run under way is not disturbed. */
export function useExplanationLinks() {
  const go = useGo();
  return useMemo(
    () => ({
      onEnlarge: go.toFigure,
      onOpenNote: go.toNote,
      onOpenSteps: ({ id }: Question) => go.push('WiringSteps', { questionId: id }),
      onTrySimilar: (like: Question) => go.startMade({ mode: 'single' }, { like }),
    }),
    [go],
  );
}
