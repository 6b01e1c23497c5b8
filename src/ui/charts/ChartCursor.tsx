import clamp from 'lodash/clamp';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';
import type { Position } from './geometry';

const DOT_SIZE = 14;

interface ChartCursorProps {
  position: Position;
  plotWidth: number;
  valueTexts: string[];
  detail: string;
}

/** Marks the selected point, with a tooltip above it where the finger does not cover it. */
export function ChartCursor({
  position: [x, y],
  plotWidth,
  valueTexts,
  detail,
}: ChartCursorProps): ReactElement {
  const [tooltipSize, setTooltipSize] = useState({ width: 0, height: 0 });

  return (
    <View className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      <View className="absolute bottom-0 top-0 w-px bg-outline" style={{ left: x - 0.5 }} />
      <View
        className="absolute rounded-full border-[3px] border-accent-graphic bg-card"
        style={{ left: x - DOT_SIZE / 2, top: y - DOT_SIZE / 2, width: DOT_SIZE, height: DOT_SIZE }}
      />
      <View
        className="absolute items-center rounded-sm bg-foreground px-3 py-1.5"
        style={{
          left: clamp(x - tooltipSize.width / 2, 0, plotWidth - tooltipSize.width),
          top: Math.min(0, y - DOT_SIZE - tooltipSize.height),
          opacity: tooltipSize.width === 0 ? 0 : 1,
        }}
        onLayout={(event) => setTooltipSize(event.nativeEvent.layout)}
      >
        {valueTexts.map((valueText) => (
          <Text key={valueText} variant="label" weight="bold" color="card" numberOfLines={1}>
            {valueText}
          </Text>
        ))}
        <Text variant="caption" color="card" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {detail}
        </Text>
      </View>
    </View>
  );
}
