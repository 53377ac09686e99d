import { createContext, useContext } from 'react';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const Offstage = createContext(false);

/** What is offstage takes no press or focus, and answers to no test id. */
export const useIsOffstage = () => useContext(Offstage);

/** Fills its parent. Offstage it stays laid out, so bringing it on needs no new layout. */
export function Layer({ isOffstage, children }: { isOffstage: boolean; children: ReactNode }) {
  return (
    <View
      aria-hidden={isOffstage}
      collapsable={false}
      style={[styles.layer, isOffstage && styles.offstage]}
    >
      <Offstage value={isOffstage}>{children}</Offstage>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'box-none' },
  offstage: {
    left: '-200%',
    opacity: 0,
    // A browser's Find and Select All would still reach the text.
    ...Platform.select({ web: { visibility: 'hidden' } }),
  },
});
