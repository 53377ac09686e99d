import type { Clock } from '../clock';

/** Time left in a sitting. It falls only while running, by a clock that the device's time does not move. */
export function createCountdown(startMs: number, clock: Pick<Clock, 'elapsed'>) {
  let leftAtPause = startMs;
  let runningSince: number | undefined;
  const remainingMs = () =>
    Math.max(0, leftAtPause - (runningSince === undefined ? 0 : clock.elapsed() - runningSince));
  return {
    remainingMs,
    setRunning(isRunning: boolean) {
      leftAtPause = remainingMs();
      runningSince = isRunning ? clock.elapsed() : undefined;
    },
  };
}
