import { useCallback, useMemo } from 'react';
import { useServices } from '../context';
import { isGeneratedId } from '../modules/bank';
import type { Question } from '../modules/bank';
import { useLoaded } from './useLoaded';

/** Questions by id, at once if all are in memory. `ids` must keep its identity. */
export function useQuestions(ids: readonly string[] | undefined): Question[] | undefined {
  const { bank, records } = useServices();
  const atHand = useMemo(() => {
    const found = ids?.filter(bank.exists).map(id => bank.find(id) ?? records.peekGenerated(id));
    return found?.every(question => question !== undefined) ? found : undefined;
  }, [ids, bank, records]);

  const read = useCallback(async () => {
    const stored = await records.readGenerated(ids?.filter(isGeneratedId) ?? []);
    const byId = new Map(stored.map(({ question }) => [question.id, question]));
    return ids?.flatMap(id => bank.find(id) ?? byId.get(id) ?? []);
  }, [ids, bank, records]);

  const loaded = useLoaded(ids && !atHand ? read : undefined);
  return atHand ?? loaded;
}
