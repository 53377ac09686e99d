import { useCallback, useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { dragged, limited, zoomed } from './camera';
import type { Camera, Stage } from './camera';

const GLIDE = { duration: 180 };
const DOUBLE_TAP_FACTOR = 2;

const UNPLACED: Camera = { x: 0, y: 0, scale: 1 };

/** Pinch, drag and double tap. `start` is known once the screen is measured. */
export function useCamera(stage: Stage, start?: Camera, onZoom?: (scale: number) => void) {
  // Callbacks become worklets by standing inline in a gesture, so React Compiler must not move them.
  'use no memo';
  const camera = useSharedValue(UNPLACED);
  const [rest, setRest] = useState<Camera>();

  const settle = useCallback(
    (at: Camera, isChosenZoom: boolean) => {
      setRest(at);
      if (isChosenZoom) onZoom?.(at.scale);
    },
    [onZoom],
  );

  const glideTo = useCallback(
    (to: Camera, isChosenZoom: boolean) => {
      camera.set(withTiming({ ...to }, GLIDE));
      settle(to, isChosenZoom);
    },
    [camera, settle],
  );

  // On opening, and whenever turning the phone changes what fits.
  const place = useEffectEvent((on: Stage) => {
    const from = rest ?? start;
    if (!from) return;
    camera.set(limited(from, on));
    setRest(limited(from, on));
  });
  useLayoutEffect(() => place(stage), [stage]);

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch()
      .withTestId('pinch')
      .onChange(({ scaleChange, focalX, focalY }) =>
        camera.set(zoomed(camera.get(), scaleChange, focalX, focalY, stage)),
      )
      .onEnd(() => scheduleOnRN(settle, camera.get(), true));
    const drag = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        camera.set(dragged(camera.get(), changeX, changeY, stage)),
      )
      .onEnd(() => scheduleOnRN(settle, camera.get(), false));
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(30)
      .onEnd(({ x, y }) => {
        const closer = zoomed(camera.get(), DOUBLE_TAP_FACTOR, x, y, stage);
        const isAtFullZoom = closer.scale < camera.get().scale * 1.01;
        scheduleOnRN(
          glideTo,
          isAtFullZoom ? zoomed(closer, 0, x, y, stage) : closer,
          !isAtFullZoom,
        );
      });
    return Gesture.Simultaneous(pinch, drag, doubleTap);
  }, [camera, stage, settle, glideTo]);

  const style = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    const { width, height } = stage.screen;
    return {
      transform: [
        { translateX: width / 2 - x * scale },
        { translateY: height / 2 - y * scale },
        { scale },
      ],
    };
  });

  return { gesture, style, rest: rest ?? UNPLACED, isPlaced: rest !== undefined, glideTo };
}
