import { useEffect, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/theme';

/** How far ahead a released drag is extrapolated at its final velocity. */
const PROJECTION_SECONDS = 0.2;

interface SheetAnimation {
  /** Stays true until the closing animation ends. */
  isMounted: boolean;
  dragGesture: PanGesture;
  backdropStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  measurePanel: (event: LayoutChangeEvent) => void;
}

export function useSheetAnimation(visible: boolean, onClose: () => void): SheetAnimation {
  const [isMounted, setIsMounted] = useState(visible);
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const openFraction = useSharedValue(0);

  if (visible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    if (visible) {
      openFraction.set(withSpring(1, motion.spring.sheet));
      return;
    }
    openFraction.set(
      withTiming(0, { duration: motion.duration.fast }, (isFinished) => {
        if (isFinished) scheduleOnRN(setIsMounted, false);
      }),
    );
  }, [visible, isMounted, openFraction]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => {
      openFraction.set(clamp(1 - translationY / panelHeight.get(), 0, 1));
    })
    .onEnd(({ translationY, velocityY }) => {
      const shouldClose = translationY + velocityY * PROJECTION_SECONDS > panelHeight.get() / 2;
      // `onClose` may leave `visible` true; otherwise the closing animation replaces this one.
      const delay = shouldClose ? motion.duration.slow : 0;
      openFraction.set(withDelay(delay, withSpring(1, motion.spring.sheet)));
      if (shouldClose) scheduleOnRN(onClose);
    });

  const backdropStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * panelHeight.get() }],
  }));

  return {
    isMounted,
    dragGesture,
    backdropStyle,
    panelStyle,
    measurePanel: (event) => panelHeight.set(event.nativeEvent.layout.height),
  };
}
