import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/** What a memoised `load` last gave. A failure goes to the screen's crash guard. */
export function useLoaded<T>(load: (() => Promise<T>) | undefined): T | undefined {
  const { showBoundary } = useErrorBoundary();
  const [loaded, setLoaded] = useState<{ value: T }>();
  useEffect(() => {
    let isCurrent = true;
    load?.().then(
      value => isCurrent && setLoaded({ value }),
      error => isCurrent && showBoundary(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, showBoundary]);
  return loaded?.value;
}
