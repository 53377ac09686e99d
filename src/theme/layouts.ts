import { StyleSheet } from 'react-native';
import { COLUMN_WIDTH, space } from './measures';

/** The few arrangements that most screens are made of. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  /** A row that breaks into lines when large text leaves no room. */
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: space.s },
  between: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: space.s,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingVertical: 2 },
  tight: { gap: space.xs },
  stack: { gap: space.s },
  loose: { gap: space.m },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  page: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    padding: space.l,
    gap: space.m,
  },
});
