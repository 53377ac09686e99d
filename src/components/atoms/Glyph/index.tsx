import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme';
import type { Ink } from '../../../theme';
import { OUTLINES } from './outlines';
import type { GlyphName } from './outlines';

export type { GlyphName };

interface Props {
  name: GlyphName;
  size?: number;
  ink?: Ink;
  /** For an icon on a solid fill, in place of `ink`. */
  colour?: string;
  filled?: boolean;
  heavy?: boolean;
}

export const Glyph = memo(({ name, size = 24, ink = 'heading', colour, filled, heavy }: Props) => {
  const { colours } = useTheme();
  const stroke = colour ?? colours.ink[ink];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={styles.rigid} aria-hidden>
      <Path
        d={OUTLINES[name]}
        stroke={stroke}
        fill={filled ? stroke : 'none'}
        strokeWidth={heavy ? 3.2 : 2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});

const styles = StyleSheet.create({ rigid: { flexShrink: 0 } });
