import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import type { Services } from '../../../context';
import type { Bank, BankSource } from '../../../modules/bank';
import type { Clock } from '../../../modules/clock';
import { followKeys } from '../../../modules/exam';
import type { RecordStore } from '../../../modules/records';
import type { CourseSource } from '../../../modules/teaching';

/** What an entry point hands to the app. */
export interface Parts {
  bank: BankSource;
  course: CourseSource;
  records: RecordStore;
  clock: Clock;
}

/** Long enough for Home to be drawn, and shorter than it takes to read it. */
const COURSE_DELAY_MS = 100;

export function useSharedServices(
  { course, records, clock }: Parts,
  bank: Bank | undefined,
  isShowing: boolean,
) {
  const services = useMemo((): Services | undefined => {
    const teaching: Services['teaching'] = {
      load: async () => (teaching.loaded = await course.load()),
    };
    return bank && { bank, skills: course.skills, records, clock, teaching };
  }, [bank, course, records, clock]);

  useEffect(() => {
    if (!isShowing || !services) return undefined;
    services.records.perform(followKeys(services.bank.questions), { isQuiet: true });
    // If this fails, the screen that needs the course asks again and reports it.
    return clock.after(COURSE_DELAY_MS, () => services.teaching.load().catch(() => {}));
  }, [isShowing, clock, services]);

  useEffect(() => {
    const listener = AppState.addEventListener('change', records.saveUnsaved);
    return () => listener.remove();
  }, [records]);

  return services;
}
