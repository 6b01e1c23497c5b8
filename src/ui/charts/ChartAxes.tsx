import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';
import { MARKER_RADIUS } from './AreaCurve';

const TIME_LABEL_WIDTH = 72;
const CATEGORY_LABEL_WIDTH = 44;
const TICK_ROW_STYLE = { height: 2 * MARKER_RADIUS, justifyContent: 'center' } as const;

function AxisLabel({ text, isSelected }: { text: string; isSelected?: boolean }): ReactElement {
  return (
    <Text
      variant="caption"
      color={isSelected ? 'foreground' : 'muted'}
      weight={isSelected ? 'bold' : 'regular'}
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
    >
      {text}
    </Text>
  );
}

/** Spaces the ascending `labels` evenly, level with the lines of `GridLines`. */
export function ValueAxis({ labels, height }: { labels: string[]; height: number }): ReactElement {
  return (
    <View aria-hidden className="flex-col-reverse items-end justify-between" style={{ height }}>
      {labels.map((label, index) => (
        <View key={index} style={TICK_ROW_STYLE}>
          <AxisLabel text={label} />
        </View>
      ))}
    </View>
  );
}

export function GridLines({ offsets }: { offsets: number[] }): ReactElement[] {
  return offsets.map((top) => (
    <View key={top} className="absolute left-0 right-0 h-px bg-border" style={{ top }} />
  ));
}

export function TimeAxis({ ticks }: { ticks: { x: number; label: string }[] }): ReactElement {
  return (
    <View aria-hidden className="h-5">
      {ticks.map(({ x, label }, index) => (
        <View
          key={index}
          className="absolute bottom-0 items-center"
          style={{ left: x - TIME_LABEL_WIDTH / 2, width: TIME_LABEL_WIDTH }}
        >
          <AxisLabel text={label} />
        </View>
      ))}
    </View>
  );
}

interface CategoryAxisProps {
  labels: string[];
  selectedIndex: number | null;
}

/** Centres each label under its column. A label can overflow into an unlabelled neighbour. */
export function CategoryAxis({ labels, selectedIndex }: CategoryAxisProps): ReactElement {
  return (
    <View aria-hidden className="flex-row">
      {labels.map((label, index) => (
        <View key={index} className="flex-1 items-center">
          <View className="items-center" style={{ width: CATEGORY_LABEL_WIDTH }}>
            <AxisLabel text={label} isSelected={index === selectedIndex} />
          </View>
        </View>
      ))}
    </View>
  );
}
