import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { motion, radii, useTheme } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  onBrand?: boolean;
}

export function ProgressBar({ progress, label, onBrand = false }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  const backgroundColor = onBrand ? colors.white : colors.accentGraphic;
  const widthStyle = useAnimatedStyle(() => ({
    width: withSpring(`${percent}%` as const, motion.spring.value),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-1.5 w-full overflow-hidden rounded-full ${onBrand ? 'bg-white/20' : 'bg-track'}`}
    >
      <Animated.View
        style={[{ height: '100%', borderRadius: radii.xs, backgroundColor }, widthStyle]}
      />
    </View>
  );
}
