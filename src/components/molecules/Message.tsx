import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import type { Tone } from '../../theme';
import { GlyphBox, Words } from '../atoms';
import type { GlyphName } from '../atoms';

interface Props {
  icon: GlyphName;
  title: string;
  hint: string;
  tone?: Tone;
  /** 1 where it is all that the screen shows. */
  heading?: 1 | 2;
  /** What to do next. */
  children?: ReactNode;
  testID?: string;
}

/** An empty or failed state. */
export function Message({
  icon,
  title,
  hint,
  tone,
  heading = 2,
  children,
  testID = 'empty-state',
}: Props) {
  return (
    <View testID={testID} style={styles.message}>
      <GlyphBox icon={icon} tone={tone} size={88} round />
      <View style={styles.block}>
        <Words kind="cardTitle" heading={heading} centred>
          {title}
        </Words>
        <Words ink="muted" centred>
          {hint}
        </Words>
      </View>
      <View style={styles.block}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: space.xl, paddingTop: 56, paddingHorizontal: space.l },
  block: { width: '100%', maxWidth: 360, gap: space.s },
});
