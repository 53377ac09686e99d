import { useDeferredValue } from 'react';
import type { ReactNode } from 'react';

/** False in the render that mounts a component or changes its `subject`, and true just after. */
export const useIsPainted = (subject: string | number = '') =>
  useDeferredValue<typeof subject | null>(subject, null) === subject;

/** For what lies below the fold: the top of a screen is painted without waiting for it. */
export function AfterPaint({ children }: { children: ReactNode }) {
  return useIsPainted() ? children : null;
}
