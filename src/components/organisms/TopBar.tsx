import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../config';
import { layout, space, TOUCH_TARGET } from '../../theme';
import { GlyphButton, Words } from '../atoms';

export interface TopBarProps {
  title: string;
  /** A tab's title stands at the left; in the stack it is centred. */
  isTab?: boolean;
  onBack?(): void;
  leading?: ReactNode;
  action?: ReactNode;
  titleID?: string;
}

export function TopBar({ title, isTab, onBack, leading, action, titleID }: TopBarProps) {
  const { common } = useWording();
  if (isTab) {
    return (
      <View style={[layout.column, layout.row, styles.bar, styles.gutter]}>
        {leading}
        <Words kind="title" heading={1} style={layout.fill}>
          {title}
        </Words>
        {action}
      </View>
    );
  }
  return (
    <View style={[layout.column, layout.row, styles.bar]}>
      <View style={styles.side}>
        {onBack && (
          <GlyphButton testID="back" icon="back" name={common.back} bare onPress={onBack} />
        )}
        {leading}
      </View>
      <Words testID={titleID} kind="header" heading={1} centred style={layout.fill}>
        {title}
      </Words>
      <View style={[styles.side, styles.end]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: space.s, paddingVertical: space.xs },
  gutter: { paddingHorizontal: space.l },
  side: {
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
  },
  end: { justifyContent: 'flex-end' },
});
