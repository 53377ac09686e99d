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
