import { BackHandler } from 'react-native';

export interface KeyHandlers {
  /** Android's Back. */
  back?(): void;
  /** The keys 1 to 4, as 0 to 3. Only a browser reports these and Enter. */
  choice?(index: number): void;
  enter?(): void;
}

/** Listens until the function that it returns is called. */
export function listenToKeys(current: () => KeyHandlers): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    const { back } = current();
    back?.();
    return back !== undefined;
  });
  return () => listener.remove();
}
