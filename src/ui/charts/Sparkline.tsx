import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AreaCurve, MARKER_RADIUS } from './AreaCurve';
import { createScale, getValueDomain } from './geometry';

interface SparklineProps {
  values: readonly number[];
  width: number;
  height: number;
  color: string;
}

/** A decorative trend of evenly spaced `values`; the caller states the trend in text. */
export function Sparkline({ values, width, height, color }: SparklineProps): ReactElement | null {
  if (values.length < 2) return null;
  const scaleX = createScale([0, values.length - 1], [2, width - MARKER_RADIUS]);
  const scaleY = createScale(getValueDomain(values), [height - MARKER_RADIUS, MARKER_RADIUS]);

  return (
    <View aria-hidden style={{ width, height }}>
      <AreaCurve
        positions={values.map((value, index) => [scaleX(index), scaleY(value)])}
        width={width}
        height={height}
        color={color}
      />
    </View>
  );
}
