import type { ComponentProps } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout, useTheme } from '../../theme';
import { Scroller } from '../atoms';
import { Message } from '../molecules';

/** Shown in place of a screen, or of the whole app, that cannot go on. */
export function TroublePage(message: Omit<ComponentProps<typeof Message>, 'icon'>) {
  const backgroundColor = useTheme().colours.surface.page;
  return (
    <SafeAreaView role="main" style={[layout.fill, { backgroundColor }]}>
      <Scroller>
        <Message icon="alert" tone="wrong" heading={1} {...message} />
      </Scroller>
    </SafeAreaView>
  );
}
