import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout, radius, shadow, themedStyles } from '../../../theme';
import { SheetRest, SheetHandle } from './SheetHandle';

interface Props {
  peek: number;
  full: number;
  /** On a busy Android phone the sheet can fail to appear at all. */
  onStuck(): void;
  children: ReactNode;
}

const STUCK_AFTER_MS = 1200;
const SLIDE = { duration: 200 };

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

/** Opens to its peek, with no scrim, so that the graded choices can still be read. */
export function ExplanationSheet({ peek, full, onStuck, children }: Props) {
  const styles = useStyles();
  const snapPoints = useMemo(() => [peek, full], [peek, full]);
  const [restingAt, setRestingAt] = useState(-1);

  useEffect(() => {
    if (restingAt >= 0) return undefined;
    const timer = setTimeout(onStuck, STUCK_AFTER_MS);
    return () => clearTimeout(timer);
  }, [restingAt, onStuck]);

  return (
    <SheetRest value={restingAt}>
      <BottomSheet
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enableOverDrag={false}
        animationConfigs={SLIDE}
        onChange={setRestingAt}
        handleComponent={SheetHandle}
        backgroundComponent={Background}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <BottomSheetScrollView>
          <View style={[layout.page, styles.content]}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetRest>
  );
}

const useStyles = themedStyles(({ surface }) => ({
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
