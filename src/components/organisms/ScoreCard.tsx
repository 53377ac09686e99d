import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space, useTheme } from '../../theme';
import { Card, ScoreRing } from '../atoms';

interface Props {
  ring: ComponentProps<typeof ScoreRing>;
  /** Beside the ring, or under it when large text needs the width. */
  children: ReactNode;
  below?: ReactNode;
  testID?: string;
}

export function ScoreCard({ ring, children, below, testID }: Props) {
  const flexBasis = 120 * useTheme().textScale;
  return (
    <Card>
      <View testID={testID} style={[layout.wrap, styles.row]}>
        <ScoreRing {...ring} />
        <View style={[styles.beside, { flexBasis }]}>{children}</View>
      </View>
      {below}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.l, justifyContent: 'center' },
  beside: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: space.xs },
});
