import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { Panel, Prose } from '../atoms';

/** A step a line, each marked off by a bar at its side. */
export function Working({ steps, title }: { steps: readonly string[]; title?: string }) {
  const backgroundColor = useTheme().colours.mark.graph;
  if (!steps.length) return null;
  return (
    <Panel title={title} style={styles.panel}>
      {steps.map((step, at) => (
        <View key={at} style={styles.step}>
          <View style={[styles.bar, { backgroundColor }]} />
          <Prose text={step} kind="explanation" fill />
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.s },
  step: { flexDirection: 'row', gap: space.s },
  bar: { width: 3, marginVertical: 5, borderRadius: radius.pill },
});
