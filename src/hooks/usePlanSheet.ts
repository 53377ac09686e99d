import { useServices } from '../context';
import { useTeaching } from './useTeaching';

/** An exam's plan comes with the bank, and a practice plan with the course. */
export function usePlanSheet(id: string | undefined) {
  const inBank = useServices().bank.sheets?.find(sheet => sheet.id === id);
  const teaching = useTeaching(id !== undefined && !inBank);
  return inBank ?? teaching?.sheets.find(sheet => sheet.id === id);
}
