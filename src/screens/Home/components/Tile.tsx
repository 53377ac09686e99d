import { StyleSheet, View } from 'react-native';
import { Card, Glyph, Tappable, Words } from '../../../components/atoms';
import type { GlyphName } from '../../../components/atoms';
import { useWording } from '../../../config';
import { layout, space, useTheme } from '../../../theme';

interface Props {
  icon: GlyphName;
  title: string;
  /** Of bank questions; `drills` counts generated ones apart. */
  count: number;
  drills: number;
  countID: string;
  onPress(): void;
}

export function Tile({ icon, title, count, drills, countID, onPress }: Props) {
  const { home } = useWording();
  const flexBasis = 150 * useTheme().textScale;
  return (
    <Card flush style={[styles.tile, { flexBasis }]}>
      <Tappable onPress={onPress} style={styles.body}>
        <View style={layout.row}>
          <Glyph name={icon} size={20} ink="accent" />
          <Words bold style={layout.fill}>
            {title}
          </Words>
        </View>
        <View style={layout.row}>
          <Words testID={countID} kind="count">
            {count}
          </Words>
          <Words kind="caption" bold ink="accent" style={layout.fill}>
            {drills > 0 && home.andDrills(drills)}
          </Words>
          <Glyph name="forward" size={18} ink="muted" />
        </View>
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1 },
  body: { flexGrow: 1, paddingVertical: 10, paddingLeft: space.l, paddingRight: space.m },
});
