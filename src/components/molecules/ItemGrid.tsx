import { useDeferredValue } from 'react';
import { View } from 'react-native';
import type { Item } from '../../modules/course';
import { radius, space, themedStyles } from '../../theme';
import { Artwork, Prose, Tappable } from '../atoms';

interface Props {
  items: readonly Item[];
  onOpen(id: string): void;
}

const FIRST_ITEMS = 4;

/** Pictures or symbols with their names, two across. */
export function ItemGrid({ items, onOpen }: Props) {
  const styles = useStyles();
  // Those below the fold wait until the screen has been painted.
  const drawn = useDeferredValue(Infinity, FIRST_ITEMS);
  return (
    <View style={styles.grid}>
      {items.slice(0, drawn).map(({ id, name }) => (
        <Tappable key={id} testID={`item-${id}`} onPress={() => onOpen(id)} style={styles.cell}>
          <View style={styles.picture}>
            <Artwork image={id} />
          </View>
          <Prose text={name} kind="caption" bold />
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ surface }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs, rowGap: space.xs },
  cell: { width: '50%', padding: space.xs, gap: space.xs, justifyContent: 'flex-start' },
  picture: {
    borderRadius: radius.inset,
    borderWidth: 1,
    borderColor: surface.track,
    overflow: 'hidden',
  },
}));
