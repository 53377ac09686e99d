import { useMemo, useState } from 'react';
import { useGo } from './useGo';
import { useQuestions } from './useQuestions';

type Section = 'bank' | 'drill';

/** Drill questions are read from the database, so they come a page at a time. */
const DRILL_PAGE = 20;

/** A list of the bank's questions, with the drills' in a section apart. */
export function useQuestionList(
  ids: Record<Section, readonly string[]>,
  bankTotal = ids.bank.length,
) {
  const [picked, onSection] = useState<Section>();
  const [drillsShown, setDrillsShown] = useState(DRILL_PAGE);
  const section = ids.drill.length ? (picked ?? (bankTotal ? 'bank' : 'drill')) : 'bank';
  const shown = useMemo(
    () => (section === 'bank' ? ids.bank : ids.drill.slice(0, drillsShown)),
    [section, ids.bank, ids.drill, drillsShown],
  );
  return {
    section,
    onSection,
    counts: { bank: bankTotal, drill: ids.drill.length },
    questions: useQuestions(shown),
    onOpen: useGo().toQuestion,
    onEndReached: () => section === 'drill' && setDrillsShown(shown.length + DRILL_PAGE),
  };
}
