import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useFormatter } from '@/format';
import { Text } from '@/ui';
import { DivergingBar, useEntranceProgress } from '@/ui/charts';

import { getChangeColor } from './changeColor';

interface FactorRowProps {
  title: string;
  reason: string;
  deltaPct: number;
  maxDeltaPct: number;
  delayMs: number;
}

export function FactorRow({
  title,
  reason,
  deltaPct,
  maxDeltaPct,
  delayMs,
}: FactorRowProps): ReactElement {
  const { formatPercent } = useFormatter();
  const progress = useEntranceProgress(delayMs);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: 10 * (1 - progress.get()) }],
  }));
  const percent = formatPercent(deltaPct / 100, { signed: true });

  return (
    <Animated.View style={entranceStyle}>
      <View
        accessible
        aria-label={`${title}: ${percent}. ${reason}`}
        className="flex-row items-center gap-3 border-t border-border py-3"
      >
        <View className="flex-1">
          <Text variant="label" weight="semibold">
            {title}
          </Text>
          <Text variant="footnote" color="muted">
            {reason}
          </Text>
        </View>
        <View className="items-end gap-1.5 pb-1">
          <Text variant="label" weight="semibold" color={getChangeColor(deltaPct)}>
            {percent}
          </Text>
          <DivergingBar value={deltaPct} maxMagnitude={maxDeltaPct} delayMs={delayMs} />
        </View>
      </View>
    </Animated.View>
  );
}
