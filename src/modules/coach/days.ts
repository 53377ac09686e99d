import { millisecondsInDay } from 'date-fns/constants';
import { dayOf } from '../clock';
import type { Day } from '../clock';

/** Calendar days counted from 1970, so that a day of 23 or 25 hours is still one day. */
export const dayNumber = (day: Day) => Date.parse(day) / millisecondsInDay;

export const dayNumberOf = (moment: Date) => dayNumber(dayOf(moment));

/** The time that has really passed, in days. None has, if the clock was set back. */
export const daysSince = (timestamp: number, now: Date) =>
  Math.max(0, now.getTime() - timestamp) / millisecondsInDay;
