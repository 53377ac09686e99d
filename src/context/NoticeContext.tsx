import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { Notice } from '../components/organisms';
import { useWording } from '../config';
import { useServices } from './ServicesContext';

const SHOWN_MS = 4000;

const NoticeContext = createContext<((text: string) => void) | undefined>(undefined);

/** Shows one toast at a time, and raises it by itself when a save fails. */
export function NoticeProvider({ children }: { children: ReactNode }) {
  const { records } = useServices();
  const { notSaved } = useWording().trouble;
  const [notice, setNotice] = useState<{ text: string }>();
  const tell = useCallback((text: string) => setNotice({ text }), []);

  useEffect(
    () =>
      records.state.subscribe(
        (now, before) => now.missedSaves > before.missedSaves && tell(notSaved),
      ),
    [records, tell, notSaved],
  );

  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(() => setNotice(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <NoticeContext value={tell}>
      {children}
      <Notice text={notice?.text} />
    </NoticeContext>
  );
}

export function useNotice() {
  const tell = useContext(NoticeContext);
  if (!tell) throw new Error('useNotice needs a NoticeProvider above it');
  return tell;
}
