import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

const LABEL_GAP = 6;

interface TimeMarkerProps {
  x: number;
  plotWidth: number;
  label: string;
}

/** A vertical line across the plot, with `label` in the corner that a falling curve leaves free. */
export function TimeMarker({ x, plotWidth, label }: TimeMarkerProps): ReactElement {
  const labelOffset =
    x < plotWidth / 2
      ? { left: x + LABEL_GAP, bottom: 2 * LABEL_GAP }
      : { right: plotWidth - x + LABEL_GAP, top: 2 * LABEL_GAP };

  return (
    <View className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      <View className="absolute bottom-1.5 top-0 w-px bg-outline" style={{ left: x - 0.5 }} />
      <View className="absolute" style={labelOffset}>
        <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </View>
    </View>
  );
}
