import { StyleSheet } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import type { Tone } from '../../theme';
import { Words } from './Words';

export function Chip({ label, tone }: { label: string; tone?: Tone }) {
  const { colours } = useTheme();
  return (
    <Words
      kind="caption"
      bold={tone !== undefined}
      ink={tone ?? 'secondary'}
      style={[styles.chip, { backgroundColor: colours.surface[tone ?? 'inset'] }]}
    >
      {label}
    </Words>
  );
}

const styles = StyleSheet.create({
  chip: {
    borderRadius: radius.chip,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    overflow: 'hidden',
    maxWidth: '100%',
  },
});
