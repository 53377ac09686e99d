import { useDeferredValue } from 'react';
import type { ReactNode } from 'react';

/** For what lies below the fold: the top of a screen is painted without waiting for it. */
export function AfterPaint({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
