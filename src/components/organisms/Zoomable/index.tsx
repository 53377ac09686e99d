import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useWording } from '../../../config';
import type { Region } from '../../../modules/bank';
import { layout, space, themedStyles } from '../../../theme';
import { ActionButton, GlyphButton, useMeasuredSize } from '../../atoms';
import { lookingAt, seenBy, zoomed } from './camera';
import type { Size } from './camera';
import { useCamera } from './useCamera';

interface Props {
  content: Size;
  alt: string;
  closest: number;
  /** Where to open, and at what scale if not the one that fits it. */
  start: Region;
  startScale?: number;
  /** Parts that are one tap away. */
  places?: { label: string; region: Region; testID?: string }[];
  /** The candidate chose this scale. */
  onZoom?(scale: number): void;
  children(seen: Region): ReactNode;
}

const BUTTON_FACTOR = 1.6;

export function Zoomable({
  content,
  alt,
  closest,
  start,
  startScale,
  places = [],
  onZoom,
  children,
}: Props) {
  const styles = useStyles();
  const { viewer } = useWording();
  const [measured, onLayout] = useMeasuredSize();
  const { width, height } = content;
  const stage = useMemo(
    () => ({ content: { width, height }, screen: measured ?? { width, height }, closest }),
    [width, height, measured, closest],
  );
  const { gesture, style, rest, isPlaced, glideTo } = useCamera(
    stage,
    measured && lookingAt(start, stage, startScale),
    onZoom,
  );
  const zoomBy = (factor: number) =>
    glideTo(
      zoomed(rest, factor, stage.screen.width / 2, stage.screen.height / 2, stage),
      factor > 0,
    );

  return (
    <View style={layout.fill}>
      <GestureDetector gesture={gesture}>
        <View
          testID="zoom-area"
          accessible
          role="img"
          aria-label={alt}
          style={styles.area}
          onLayout={onLayout}
        >
          {isPlaced && (
            <Animated.View testID="zoomed" style={[styles.content, { width, height }, style]}>
              {children(seenBy(rest, stage.screen))}
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      <View style={[layout.wrap, styles.tools]}>
        {places.map(({ label, region, testID }) => (
          <ActionButton
            key={label}
            testID={testID}
            label={label}
            look="quiet"
            onPress={() => glideTo(lookingAt(region, stage), false)}
          />
        ))}
        <View style={layout.row}>
          <GlyphButton testID="zoom-fit" icon="fit" name={viewer.whole} onPress={() => zoomBy(0)} />
          <GlyphButton
            testID="zoom-out"
            icon="minus"
            name={viewer.zoomOut}
            onPress={() => zoomBy(1 / BUTTON_FACTOR)}
          />
          <GlyphButton
            testID="zoom-in"
            icon="plus"
            name={viewer.zoomIn}
            onPress={() => zoomBy(BUTTON_FACTOR)}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ surface }) => ({
  content: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
  area: { flex: 1, overflow: 'hidden', backgroundColor: surface.inset },
  tools: {
    justifyContent: 'center',
    padding: space.s,
    borderTopWidth: 1,
    borderColor: surface.track,
  },
}));
