import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../context';
import { every } from '../../../modules/clock';
import { createCountdown, editSheet } from '../../../modules/exam';

const CHECK_EVERY_MS = 1000;
/** A kill between taps gives back this much time at most. */
const SAVE_EVERY_MS = 5000;

/** Runs while the sitting is open and the app is in front. Gives the time left. */
export function useCountdown(sessionId: string, startMs: number, onTimeUp: () => void) {
  const { clock, records } = useServices();
  const [countdown] = useState(() => createCountdown(startMs, clock));
  const checkTime = useEffectEvent(() => countdown.remainingMs() === 0 && onTimeUp());

  useEffect(() => {
    const save = () =>
      records.perform(editSheet(sessionId, { remainingMs: countdown.remainingMs() }), {
        isQuiet: true,
      });
    const appState = AppState.addEventListener('change', state => {
      countdown.setRunning(state === 'active');
      save();
    });
    const stops = [
      every(clock, CHECK_EVERY_MS, () => checkTime()),
      every(clock, SAVE_EVERY_MS, save),
    ];
    countdown.setRunning(true);
    return () => {
      countdown.setRunning(false);
      appState.remove();
      stops.forEach(stop => stop());
    };
  }, [countdown, clock, records, sessionId]);

  return countdown.remainingMs;
}
