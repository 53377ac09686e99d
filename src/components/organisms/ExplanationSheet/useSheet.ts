import type BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

const STUCK_AFTER_MS = 1200;
const AT_ONCE = { duration: 0 };

/**
 * The sheet is kept between questions, as each is slow to mount and leaves a window listener
 * behind. It is mounted anew after a browser has hidden the screen, which makes it forget its height.
 */
export function useSheet(isOpen: boolean, turn: number, onStuck: () => void) {
  const sheet = useRef<BottomSheet>(null);
  const [restingAt, onChange] = useState(-1);
  const [isHidden, setIsHidden] = useState(false);
  const [mountedAt, setMountedAt] = useState<number>();
  const isDue = isOpen && !isHidden;
  if (isDue && mountedAt === undefined) setMountedAt(Math.max(restingAt, 0));
  if (isHidden && mountedAt !== undefined) setMountedAt(undefined);

  useEffect(() => {
    if (isOpen) sheet.current?.collapse();
    else sheet.current?.close(AT_ONCE);
  }, [isOpen, turn]);

  useEffect(() => {
    if (!isDue || restingAt >= 0) return undefined;
    const timer = setTimeout(onStuck, STUCK_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isDue, restingAt, onStuck]);

  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => setIsHidden(!nativeEvent.layout.height);
  return { sheet, restingAt, mountedAt, onChange, onLayout };
}
