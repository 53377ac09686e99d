import { useCallback } from 'react';
import { useServices } from '../context';
import type { StoredQuestion } from '../modules/records';
import { useLoaded } from './useLoaded';
import { useProgress } from './useProgress';

/** Any question by its id, with the candidate's last answer to it. */
export function useStoredQuestion(id: string): StoredQuestion | undefined {
  const { bank, records } = useServices();
  const inBank = bank.find(id);
  const read = useCallback(() => records.readGenerated([id]), [records, id]);
  const [stored] = useLoaded(inBank ? undefined : read) ?? [];
  const latest = useProgress(({ statuses, drillAnswers }) => statuses[id] ?? drillAnswers[id]);
  const question = inBank ?? records.peekGenerated(id) ?? stored?.question;
  return question && { question, lastChosen: latest?.lastChosen ?? stored?.lastChosen };
}
