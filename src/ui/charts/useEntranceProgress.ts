import { useEffect } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

export const CHART_TIMING = { duration: 700, easing: Easing.out(Easing.cubic) };

/** Runs from 0 to 1 after mount. With reduced motion, Reanimated sets it to 1 at once. */
export function useEntranceProgress(delayMs = 0): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, CHART_TIMING)));
  }, [delayMs, progress]);
  return progress;
}
