import { useBottomSheet } from '@gorhom/bottom-sheet';
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { useWording } from '../../../config';
import { layout, radius, space, themedStyles } from '../../../theme';
import { Glyph, Tappable, Words } from '../../atoms';

/** 0 at the peek, 1 at full height, and −1 until the sheet has arrived. */
export const SheetRest = createContext(-1);

/** Dragged or tapped, it moves the sheet between its two heights. */
export function SheetHandle() {
  const styles = useStyles();
  const wording = useWording().explanation;
  const { expand, collapse } = useBottomSheet();
  const restingAt = useContext(SheetRest);
  const isFull = restingAt === 1;
  return (
    <Tappable
      testID="sheet-handle"
      aria-expanded={isFull}
      disabled={restingAt < 0}
      onPress={isFull ? collapse : expand}
      style={[layout.column, layout.row, styles.handle]}
    >
      <View style={styles.grip} />
      <Glyph name="bulb" size={20} ink="accent" />
      <Words kind="button" style={layout.fill}>
        {wording.title}
      </Words>
      <Words kind="cell" ink="accent">
        {isFull ? wording.lower : wording.raise}
      </Words>
      <Glyph name={isFull ? 'down' : 'up'} size={16} ink="accent" />
    </Tappable>
  );
}

const useStyles = themedStyles(({ mark }) => ({
  handle: { paddingHorizontal: space.l },
  grip: {
    position: 'absolute',
    top: 6,
    left: '50%',
    marginLeft: -18,
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: mark.control,
  },
}));
