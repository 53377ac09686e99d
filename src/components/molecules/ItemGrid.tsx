import { View } from 'react-native';
import type { Item } from '../../modules/course';
import { radius, space, themedStyles } from '../../theme';
import { Artwork, Prose, Tappable, useIsPainted } from '../atoms';

interface Props {
  items: readonly Item[];
  onOpen(id: string): void;
}

const ITEMS_IN_VIEW = 4;

/** Pictures or symbols with their names, two across. */
export function ItemGrid({ items, onOpen }: Props) {
  const styles = useStyles();
  const drawn = useIsPainted() ? items : items.slice(0, ITEMS_IN_VIEW);
  return (
    <View style={styles.grid}>
      {drawn.map(({ id, name }) => (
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
