import { View } from 'react-native';
import { layout, radius, space, themedStyles } from '../../theme';
import { Panel, Prose } from '../atoms';

/** An idea a line, each marked off by a bar at its side. */
export function Points({ lines }: { lines: readonly string[] }) {
  const styles = useStyles();
  return lines.map((line, at) => (
    <View key={at} style={styles.line}>
      <View style={styles.bar} />
      <Prose text={line} kind="explanation" fill />
    </View>
  ));
}

export function Working({ steps, title }: { steps: readonly string[]; title?: string }) {
  if (!steps.length) return null;
  return (
    <Panel title={title} style={layout.stack}>
      <Points lines={steps} />
    </Panel>
  );
}

const useStyles = themedStyles(({ mark }) => ({
  line: { flexDirection: 'row', gap: space.s },
  bar: { width: 3, marginVertical: 5, borderRadius: radius.pill, backgroundColor: mark.graph },
}));
