import type { Question } from '../modules/bank';
import { useGo } from './useGo';
import { usePlanSheet } from './usePlanSheet';

/** The props of a question's card. */
export function useQuestionCard(question: Question) {
  const go = useGo();
  const sheet = usePlanSheet(question.plan?.sheet);
  return { question, sheet, onEnlarge: go.toFigure, onOpenPlan: go.toPlan };
}
