import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChartLegend } from './ChartLegend';

const MIN_SEGMENT_WIDTH = 4;

interface ProportionBarProps {
  /** Segments whose `value` is not positive are omitted. */
  segments: readonly { label: string; value: number; color: string }[];
  /** Pass false if the rows beside the bar repeat its colours. */
  hasLegend?: boolean;
}

/** Parts of a whole. Screen readers skip it, so list the values beside it. */
export function ProportionBar({ segments, hasLegend = true }: ProportionBarProps): ReactElement {
  const visibleSegments = segments.filter(({ value }) => value > 0);
  const total = sumBy(visibleSegments, 'value');
  return (
    <View aria-hidden className="gap-3">
      <View className="h-3.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {visibleSegments.map(({ label, value, color }) => (
          <View
            key={label}
            style={{ flexGrow: value / total, minWidth: MIN_SEGMENT_WIDTH, backgroundColor: color }}
          />
        ))}
      </View>
      {hasLegend && <ChartLegend series={visibleSegments} />}
    </View>
  );
}
