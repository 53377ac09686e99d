import { useServices } from '../context';
import { useLoaded } from './useLoaded';

/** Undefined only in the moment before the course has first loaded. */
export function useTeaching(isNeeded = true) {
  const { loaded, load } = useServices().teaching;
  return useLoaded(isNeeded && !loaded ? load : undefined) ?? loaded;
}

/** An exam's plan comes with the bank, and a practice plan with the course. */
export function usePlanSheet(id: string | undefined) {
  const inBank = useServices().bank.sheets?.find(sheet => sheet.id === id);
  const teaching = useTeaching(id !== undefined && !inBank);
  return inBank ?? teaching?.sheets.find(sheet => sheet.id === id);
}
