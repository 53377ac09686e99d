import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, radius, space, themedStyles, useTheme } from '../../theme';
import { Words } from '../atoms';
import { Announcement } from '../molecules';

const SLIDE_MS = 350;

function Bubble({ text }: { text: string }) {
  const styles = useStyles();
  const offset = useSharedValue(-120);
  useEffect(() => offset.set(withTiming(0, { duration: SLIDE_MS })), [offset]);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return (
    <Animated.View testID="toast" style={[layout.column, styles.bubble, sliding]}>
      <Words bold centred colour={useTheme().colours.solid.primary.ink}>
        {text}
      </Words>
    </Animated.View>
  );
}

/** The toast. It is announced, and never takes a touch. */
export function Notice({ text }: { text?: string }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Announcement text={text} style={[styles.region, { top, left, right }]}>
      {text !== undefined && <Bubble text={text} />}
    </Announcement>
  );
}

const useStyles = themedStyles(({ solid }) => ({
  region: {
    position: 'absolute',
    paddingTop: 10,
    paddingHorizontal: space.xl,
    pointerEvents: 'none',
  },
  bubble: {
    paddingVertical: 14,
    paddingHorizontal: space.xl,
    borderRadius: radius.card,
    backgroundColor: solid.primary.fill,
  },
}));
