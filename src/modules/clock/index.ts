import { lightFormat } from 'date-fns/lightFormat';

export interface Clock {
  now(): Date;
  /** Milliseconds from any fixed moment. Setting the device's time does not move it. */
  elapsed(): number;
  /** Runs `task` later, unless the function that it returns is called first. */
  after(milliseconds: number, task: () => void): () => void;
}

/** A calendar day where the candidate is, as 2027-05-23. */
export type Day = string;

export const dayOf = (moment: Date): Day => lightFormat(moment, 'yyyy-MM-dd');

/** Runs `task` again and again, until the function that it returns is called. */
export function every(clock: Clock, milliseconds: number, task: () => void): () => void {
  let cancel = clock.after(milliseconds, function tick() {
    cancel = clock.after(milliseconds, tick);
    task();
  });
  return () => cancel();
}

/** A seed that differs from one moment to the next. */
export const seedFrom = (clock: Clock) => clock.now().getTime() + Math.round(clock.elapsed());
