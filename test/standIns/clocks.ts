import type { Clock } from '../../src/modules/clock';

/** A clock that runs like `base`, and can also be moved. */
export function movableClock(base: Clock) {
  let passed = 0;
  let reset = 0;
  return {
    ...base,
    now: () => new Date(base.now().getTime() + passed + reset),
    elapsed: () => base.elapsed() + passed,
    /** Time really goes by. */
    pass(milliseconds: number) {
      passed += milliseconds;
    },
    /** Someone sets the device's time forward or back. */
    set(byMilliseconds: number) {
      reset += byMilliseconds;
    },
  };
}

/** A clock that stands still until a test lets time pass. */
export function manualClock(start = new Date('2027-03-01T09:00:00Z')) {
  let elapsed = 0;
  let timers: { at: number; task(): void }[] = [];
  const letPromisesRun = () => new Promise(resolve => setImmediate(resolve));
  return {
    now: () => new Date(start.getTime() + elapsed),
    elapsed: () => elapsed,
    after(milliseconds: number, task: () => void) {
      const timer = { at: elapsed + milliseconds, task };
      timers = [...timers, timer].sort((a, b) => a.at - b.at);
      return () => {
        timers = timers.filter(other => other !== timer);
      };
    },
    async pass(milliseconds: number) {
      const end = elapsed + milliseconds;
      await letPromisesRun();
      for (let [next] = timers; next && next.at <= end; [next] = timers) {
        timers.shift();
        elapsed = next.at;
        next.task();
        await letPromisesRun();
      }
      elapsed = end;
    },
    /** The process is gone, and its timers with it. */
    dropTimers() {
      timers = [];
    },
  };
}
