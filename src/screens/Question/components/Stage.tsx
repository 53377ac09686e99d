import { useCallback, useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Artwork, Card, useMeasuredSize } from '../../../components/atoms';
import { ExplanationSheet } from '../../../components/organisms';
import { useWording } from '../../../config';
import { useScreenReader } from '../../../platform/device';
import { layout, useTheme } from '../../../theme';

interface Props {
  /** Changes with the question. */
  turn: number;
  explanation?: ReactNode;
  /** The next question's pictures, which are loaded while the explanation is read. */
  upcoming: string[];
  children: ReactNode;
}

const PEEK_SHARE = 0.38;
const FULL_SHARE = 0.92;
/** Below this height, at the usual text size, a sheet would leave no room for the question. */
const LEAST_HEIGHT_FOR_SHEET = 380;

/** The question, with its explanation in a sheet or, where a sheet would not serve, in the page. */
export function Stage({ turn, explanation, upcoming, children }: Props) {
  const { title } = useWording().explanation;
  const { textScale } = useTheme();
  const animated = !useReducedMotion();
  const scroll = useRef<ScrollView>(null);
  const [size, onLayout] = useMeasuredSize();
  const [isSheetStuck, setIsSheetStuck] = useState(false);
  const onStuck = useCallback(() => setIsSheetStuck(true), []);

  const height = size?.height ?? 0;
  const peek = Math.round(height * PEEK_SHARE);
  const isInline = useScreenReader() || isSheetStuck || height < LEAST_HEIGHT_FOR_SHEET * textScale;
  // A tap paints the verdict or the next question first. The explanation is far more work, so it
  // is put up, and taken down, just afterwards.
  const lagging = useDeferredValue(explanation);
  const isExplained = !!explanation && !!lagging;

  useLayoutEffect(() => scroll.current?.scrollTo({ y: 0, animated: false }), [turn]);

  const revealed = useRef<number>(undefined);
  function revealChoices(endOfChoices: number) {
    if (revealed.current === turn) return;
    revealed.current = turn;
    scroll.current?.scrollTo({ y: Math.max(0, endOfChoices + peek - height), animated });
  }

  return (
    <View testID="stage" style={layout.fill} onLayout={onLayout}>
      <ScrollView ref={scroll} tabIndex={0} contentContainerStyle={layout.page}>
        {children}
        {isExplained && (
          <View
            style={{ minHeight: peek }}
            onLayout={event => revealChoices(event.nativeEvent.layout.y)}
          >
            {isInline && <Card title={title}>{lagging}</Card>}
            {upcoming.map((image, at) => (
              <Artwork key={at} image={image} style={styles.warming} />
            ))}
          </View>
        )}
      </ScrollView>
      {!!lagging && !isInline && (
        <View style={[styles.over, !isExplained && styles.gone]}>
          <ExplanationSheet peek={peek} full={Math.round(height * FULL_SHARE)} onStuck={onStuck}>
            {lagging}
          </ExplanationSheet>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  gone: { display: 'none' },
  warming: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
