import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { radius, shadow, space, themedStyles } from '../../theme';
import { Words } from './Words';

interface Props extends ViewProps {
  title?: string;
  /** For rows or buttons that reach the card's edges. */
  flush?: boolean;
  /** For a table of short rows. */
  dense?: boolean;
}

export function Card({ title, flush, dense, style, children, ...rest }: Props) {
  const styles = useStyles();
  return (
    <View
      {...rest}
      style={[styles.card, flush ? styles.flush : styles.padded, dense && styles.dense, style]}
    >
      {title !== undefined && (
        <Words kind="cardTitle" heading={2} style={flush && styles.flushTitle}>
          {title}
        </Words>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ surface }) => ({
  card: {
    backgroundColor: surface.card,
    borderColor: surface.track,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadow.card,
  },
  padded: { padding: space.l, gap: space.m },
  dense: { gap: space.s },
  flush: { overflow: 'hidden' },
  flushTitle: { paddingHorizontal: space.l, paddingVertical: space.m },
}));
