import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout, space, themedStyles } from '../../theme';
import { Glyph, GlyphBox, Tappable, Words } from '../atoms';
import type { GlyphName } from '../atoms';

interface Props {
  title: string;
  onPress(): void;
  hint?: string;
  icon?: GlyphName;
  /** Shown below the title, such as chips. */
  children?: ReactNode;
  trailing?: ReactNode;
  /** The title is the start of a longer text. */
  isExcerpt?: boolean;
  isFirst?: boolean;
  testID?: string;
}

/** One of a card's divided rows. The whole row is the target. */
export function ListRow({
  title,
  hint,
  icon,
  children,
  trailing,
  isExcerpt,
  isFirst,
  ...rest
}: Props) {
  const styles = useStyles();
  return (
    <Tappable {...rest} style={[layout.wideRow, styles.row, !isFirst && styles.divided]}>
      {icon && <GlyphBox icon={icon} />}
      <View style={styles.text}>
        <Words bold={!isExcerpt} numberOfLines={isExcerpt ? 2 : undefined}>
          {title}
        </Words>
        {hint !== undefined && (
          <Words kind="caption" ink="muted">
            {hint}
          </Words>
        )}
        {children}
      </View>
      {trailing}
      <Glyph name="forward" size={18} ink="muted" />
    </Tappable>
  );
}

const useStyles = themedStyles(({ surface }) => ({
  row: { paddingHorizontal: space.l, paddingVertical: space.m },
  divided: { borderTopWidth: 1, borderColor: surface.inset },
  text: { flex: 1, gap: 2 },
}));
