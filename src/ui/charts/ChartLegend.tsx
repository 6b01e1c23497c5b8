import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

interface ChartLegendProps {
  series: readonly { label: string; color: string }[];
}

export function ChartLegend({ series }: ChartLegendProps): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
      {series.map(({ label, color }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />
          <Text variant="footnote" color="secondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
