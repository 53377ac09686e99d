import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { layout } from '../../theme';
import { useIsOffstage } from './Layer';

/** A page's column of cards. It takes the focus, so that a keyboard can scroll it. */
export function Scroller(props: { ref?: Ref<ScrollView>; children?: ReactNode }) {
  return (
    <ScrollView
      {...props}
      tabIndex={useIsOffstage() ? -1 : 0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.page}
    />
  );
}
