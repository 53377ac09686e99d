import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import type { Tone } from '../../theme';
import { Words } from './Words';

interface Props extends ViewProps {
  tone?: Tone;
  title?: string;
}

/** A tinted inset within a card. */
export function Panel({ tone, title, style, children, ...rest }: Props) {
  const { colours } = useTheme();
  return (
    <View
      {...rest}
      style={[styles.panel, { backgroundColor: colours.surface[tone ?? 'inset'] }, style]}
    >
      {title !== undefined && (
        <Words kind="caption" bold ink={tone ?? 'muted'}>
          {title}
        </Words>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.inset, padding: space.m, gap: space.xs },
});
