import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radii, useTheme } from '@/theme';

import { useEntranceProgress } from './useEntranceProgress';

const MIN_HEIGHT = 3;
const DIMMED_OPACITY = 0.55;
const BAR_STYLE = {
  width: '64%',
  maxWidth: 32,
  flexDirection: 'column-reverse',
  gap: 1,
  borderRadius: radii.xs,
  overflow: 'hidden',
} as const;

export interface BarSegment {
  /** Zero or more. */
  value: number;
  /** The accent colour by default. */
  color?: string;
}

interface StackedBarProps {
  segments: readonly BarSegment[] | null;
  pointsPerUnit: number;
  isDimmed: boolean;
}

/** One column of a bar chart. A total of zero is a flat line, and null `segments` are a dot. */
export function StackedBar({ segments, pointsPerUnit, isDimmed }: StackedBarProps): ReactElement {
  const { colors } = useTheme();
  const progress = useEntranceProgress();
  const visibleSegments = (segments ?? []).filter(({ value }) => value > 0);
  const total = sumBy(visibleSegments, 'value');
  const height = Math.max(MIN_HEIGHT, total * pointsPerUnit);
  const growthStyle = useAnimatedStyle(() => ({ height: height * progress.get() }));
  const stateStyle = {
    opacity: isDimmed ? DIMMED_OPACITY : 1,
    backgroundColor: total === 0 ? colors.outline : undefined,
  };

  return (
    <View className="flex-1 items-center justify-end">
      {segments === null ? (
        <View className="h-1 w-1 rounded-full bg-border-strong" />
      ) : (
        <Animated.View style={[BAR_STYLE, stateStyle, growthStyle]}>
          {visibleSegments.map(({ value, color = colors.accentGraphic }, index) => (
            <View key={index} style={{ flexGrow: value / total, backgroundColor: color }} />
          ))}
        </Animated.View>
      )}
    </View>
  );
}
