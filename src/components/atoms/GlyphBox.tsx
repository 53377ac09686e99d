import { View } from 'react-native';
import { layout, radius, useTheme } from '../../theme';
import type { Tone } from '../../theme';
import { Glyph } from './Glyph';
import type { GlyphName } from './Glyph';

interface Props {
  icon: GlyphName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function GlyphBox({ icon, tone = 'accent', size = 36, round }: Props) {
  const backgroundColor = useTheme().colours.surface[tone];
  const borderRadius = round ? radius.pill : radius.box;
  return (
    <View style={[layout.centred, { width: size, height: size, backgroundColor, borderRadius }]}>
      <Glyph name={icon} size={Math.round(size * 0.55)} ink={tone} />
    </View>
  );
}
