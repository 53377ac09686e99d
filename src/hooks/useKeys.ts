import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import useLatestCallback from 'use-latest-callback';
import { listenToKeys } from '../platform/keys';
import type { KeyHandlers } from '../platform/keys';

/** A keyboard and Android's Back, while the screen is in view. */
export function useKeys(handlers: KeyHandlers) {
  const current = useLatestCallback(() => handlers);
  useFocusEffect(useCallback(() => listenToKeys(current), [current]));
}
