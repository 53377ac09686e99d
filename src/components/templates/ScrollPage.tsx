import { ScrollView } from 'react-native';
import { layout } from '../../theme';
import { Frame } from './Frame';
import type { FrameProps } from './Frame';

interface Props extends FrameProps {
  /** When this changes, the page is a new one and starts at its top. */
  pageKey?: string;
}

export function ScrollPage({ children, pageKey, ...frame }: Props) {
  return (
    <Frame {...frame}>
      <ScrollView
        key={pageKey}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.page}
      >
        {children}
      </ScrollView>
    </Frame>
  );
}
