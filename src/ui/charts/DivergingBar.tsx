import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '@/theme';

import { useEntranceProgress } from './useEntranceProgress';

const HALF_WIDTH = 38;
const THICKNESS = 8;

interface DivergingBarProps {
  value: number;
  /** The magnitude of `value` that fills one half of the track. */
  maxMagnitude: number;
  delayMs?: number;
}

/** A decorative bar that grows from the centre: rightwards if positive, leftwards if negative. */
export function DivergingBar({ value, maxMagnitude, delayMs }: DivergingBarProps): ReactElement {
  const { colors } = useTheme();
  const progress = useEntranceProgress(delayMs);
  const fraction = Math.min(1, Math.abs(value) / maxMagnitude);
  const length = value === 0 ? 0 : Math.max(THICKNESS, fraction * HALF_WIDTH);
  const growthStyle = useAnimatedStyle(() => ({ width: length * progress.get() }));
  const sideStyle =
    value < 0
      ? { right: HALF_WIDTH, backgroundColor: colors.dangerFill }
      : { left: HALF_WIDTH, backgroundColor: colors.successFill };

  return (
    <View
      aria-hidden
      className="items-center rounded-full bg-inset"
      style={{ width: 2 * HALF_WIDTH, height: THICKNESS }}
    >
      <View className="h-full w-px bg-border-strong" />
      <Animated.View
        style={[
          { position: 'absolute', height: THICKNESS, borderRadius: THICKNESS / 2 },
          sideStyle,
          growthStyle,
        ]}
      />
    </View>
  );
}
