import { caption } from '../circuit';
import type { Marking } from '../circuit';
import type { Point } from '../svg';

export const CHOICE_WIDTH = 170;
export const STEM_WIDTH = 340;

export const SMALL_TEXT = 13;
export const EARTH_GREEN = '#1B7A40';
export const CASE_GREY = '#E9EBED';

/** Small lettering, centred on the point unless it is given a side. */
export const tag = (at: Point, label: string, marking: Marking = {}) =>
  caption(at, { label, size: SMALL_TEXT, ...marking }, 0);
