import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context';
import { dayOf, every } from '../modules/clock';
import { learnerOf } from '../modules/records';
import { useProgress } from './useProgress';

const CHECK_DAY_EVERY_MS = 30_000;

/** What the coach needs to know, kept current across midnight and a return to the app. */
export function useLearner() {
  // React Compiler would keep yesterday's `clock.now()` for as long as progress stood still.
  'use no memo';
  const { skills, clock } = useServices();
  const progress = useProgress(all => all);
  const [today, setToday] = useState(() => dayOf(clock.now()));

  useEffect(() => {
    const check = () => setToday(dayOf(clock.now()));
    const stop = every(clock, CHECK_DAY_EVERY_MS, check);
    const appState = AppState.addEventListener('change', check);
    return () => {
      stop();
      appState.remove();
    };
  }, [clock]);

  return useMemo(
    () => ({ ...learnerOf(progress, skills, clock.now()), today }),
    [progress, skills, clock, today],
  );
}
