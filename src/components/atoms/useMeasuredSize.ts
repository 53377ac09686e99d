import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size, once known. A screen that a browser hides reports none, and keeps its last. */
export function useMeasuredSize() {
  const [size, setSize] = useState<{ width: number; height: number }>();
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    if (!width || !height) return;
    setSize(last => (last?.width === width && last.height === height ? last : { width, height }));
  }, []);
  return [size, onLayout] as const;
}
