import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { layout, radius, space, themedStyles } from '../../theme';
import { Frame } from './Frame';
import type { FrameProps } from './Frame';

interface Props<Row> extends FrameProps {
  rows: readonly Row[];
  keyOf(row: Row): string;
  renderRow(row: Row, isFirst: boolean): ReactNode;
  whenEmpty?: ReactElement;
  onEndReached?(): void;
}

/** One long card of divided rows below `children`. Only rows near the screen are drawn. */
export function ListPage<Row>({
  rows,
  keyOf,
  renderRow,
  whenEmpty,
  onEndReached,
  children,
  ...frame
}: Props<Row>) {
  const styles = useStyles();
  return (
    <Frame {...frame}>
      <FlatList
        testID="list"
        data={rows}
        keyExtractor={keyOf}
        initialNumToRender={7}
        maxToRenderPerBatch={4}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={[layout.column, styles.list]}
        ListHeaderComponent={children ? <View style={styles.head}>{children}</View> : null}
        onEndReached={onEndReached}
        ListEmptyComponent={whenEmpty}
        renderItem={({ item, index }) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.first,
              index === rows.length - 1 && styles.last,
            ]}
          >
            {renderRow(item, index === 0)}
          </View>
        )}
      />
    </Frame>
  );
}

const useStyles = themedStyles(({ surface }) => ({
  list: { padding: space.l },
  head: { gap: space.s, paddingBottom: space.m },
  row: {
    backgroundColor: surface.card,
    borderColor: surface.track,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
