import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout, radius, shadow, themedStyles } from '../../../theme';
import { SheetRest, SheetHandle } from './SheetHandle';
import { useSheet } from './useSheet';

interface Props {
  /** When it changes, the sheet starts again at its peek. */
  turn: number;
  peek: number;
  full: number;
  /** On a busy Android phone the sheet can fail to appear at all. */
  onStuck(): void;
  /** With none, the sheet is closed. */
  children: ReactNode;
}

const SLIDE = { duration: 200 };

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

/** Opens to its peek, with no scrim, so that the graded choices can still be read. */
export function ExplanationSheet({ turn, peek, full, onStuck, children }: Props) {
  const styles = useStyles();
  const isOpen = !!children;
  const { sheet, restingAt, mountedAt, onChange, onLayout } = useSheet(isOpen, turn, onStuck);
  const snapPoints = useMemo(() => [peek, full], [peek, full]);

  return (
    <SheetRest value={restingAt}>
      <View style={styles.place} onLayout={onLayout}>
        {mountedAt !== undefined && (
          <BottomSheet
            ref={sheet}
            snapPoints={snapPoints}
            enableDynamicSizing={false}
            enableOverDrag={false}
            // Any other value pads the content with a spring, which lays it out again on every frame.
            overDragResistanceFactor={0}
            animationConfigs={SLIDE}
            index={mountedAt}
            onChange={onChange}
            handleComponent={SheetHandle}
            backgroundComponent={Background}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
          >
            {isOpen && (
              <BottomSheetScrollView key={turn}>
                <View style={[layout.page, styles.content]}>{children}</View>
              </BottomSheetScrollView>
            )}
          </BottomSheet>
        )}
      </View>
    </SheetRest>
  );
}

const useStyles = themedStyles(({ surface }) => ({
  place: { flex: 1, pointerEvents: 'box-none' },
  background: {
    backgroundColor: surface.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderColor: surface.track,
    boxShadow: shadow.sheet,
    pointerEvents: 'none',
  },
  content: { paddingTop: 0 },
}));
