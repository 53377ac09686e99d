import { ScrollView, View } from 'react-native';
import type { Table } from '../../modules/course';
import { labelWidth } from '../../modules/drawing';
import { sumOf } from '../../modules/lists';
import { radius, themedStyles } from '../../theme';
import { Prose, useLettering } from '../atoms';

const PADDING = 6;
/** In characters: a column is never squeezed below the first, and asks for no more than the second. */
const NARROWEST = 4.5;
const WIDEST = 14;

/** Columns share the width by what they hold. One too wide for the phone scrolls sideways. */
export function DataTable({ table: { head, rows } }: { table: Table }) {
  const styles = useStyles();
  const { fontSize } = useLettering({ kind: 'table' });
  const columns = head.map((title, at) => {
    const widest = Math.max(
      labelWidth(title, 0.5),
      ...rows.map(row => labelWidth(row[at] ?? '', 1)),
    );
    const width = Math.min(widest, NARROWEST) * fontSize + 2 * PADDING;
    return { width, flexGrow: Math.max(1, Math.min(widest, WIDEST) - NARROWEST) };
  });
  const minWidth = sumOf(columns, column => column.width);

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.frame}
      contentContainerStyle={[styles.content, { minWidth }]}
    >
      <View role="table" style={styles.content}>
        {[head, ...rows].map((cells, row) => (
          <View key={row} role="row" style={[styles.row, row ? styles.divided : styles.head]}>
            {cells.map((cell, at) => (
              <View
                key={at}
                role={row || !cell ? 'cell' : 'columnheader'}
                style={[styles.cell, columns[at]]}
              >
                <Prose text={cell} kind="table" bold={!row} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ surface }) => ({
  frame: { flexGrow: 0, borderRadius: radius.inset, borderWidth: 1, borderColor: surface.track },
  content: { width: '100%' },
  row: { flexDirection: 'row' },
  head: { backgroundColor: surface.inset },
  divided: { borderTopWidth: 1, borderColor: surface.track },
  cell: { padding: PADDING, justifyContent: 'center' },
}));
