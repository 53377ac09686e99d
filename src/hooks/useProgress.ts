import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context';
import type { Progress } from '../modules/records';

/**
 * A part of the candidate's progress; `select` must not build a new object. A screen out of view
 * catches up when it returns, so an answer never pays for redrawing the tabs behind it.
 */
export function useProgress<Part>(select: (progress: Progress) => Part): Part {
  const { state } = useServices().records;
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [
        state.subscribe(() => navigation.isFocused() && notify()),
        navigation.addListener('focus', notify),
      ];
      return () => stops.forEach(stop => stop());
    },
    [state, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(state.getState().progress));
}
