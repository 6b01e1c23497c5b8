import clamp from 'lodash/clamp';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTheme } from '@/theme';

import { AreaCurve, MARKER_RADIUS } from './AreaCurve';
import { GridLines, TimeAxis, ValueAxis } from './ChartAxes';
import { ChartCursor } from './ChartCursor';
import { createScale, findNearestIndex, getExtent, getValueTicks, type Position } from './geometry';

const PLOT_HEIGHT = 150;
/** The distance, in points, after which a drag is classified as horizontal or vertical. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface TimeTick {
  /** Epoch milliseconds. */
  time: number;
  label: string;
}

interface LineChartProps {
  /** The accessible name. */
  label: string;
  /** At least one point, in ascending order of `time`. */
  points: readonly (TimeTick & { value: number })[];
  timeTicks: readonly TimeTick[];
  /** The line is dashed before this time. */
  solidStartTime?: number;
  formatValue: (value: number) => string;
  formatAxisValue: (value: number) => string;
}

export function LineChart({
  label,
  points,
  timeTicks,
  solidStartTime,
  formatValue,
  formatAxisValue,
}: LineChartProps): ReactElement {
  const { t } = useTranslation('charts');
  const { colors } = useTheme();
  const [plotWidth, setPlotWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const valueTicks = getValueTicks(points.map((point) => point.value));
  const timeDomain = getExtent(points.map((point) => point.time));
  const scaleX = createScale(timeDomain, [2, plotWidth - MARKER_RADIUS]);
  const scaleY = createScale(getExtent(valueTicks), [PLOT_HEIGHT - MARKER_RADIUS, MARKER_RADIUS]);
  const positions = points.map(({ time, value }): Position => [scaleX(time), scaleY(value)]);

  const lastIndex = points.length - 1;
  const currentIndex = Math.min(selectedIndex ?? lastIndex, lastIndex);
  const currentPoint = points[currentIndex];
  const cursorPosition = selectedIndex === null ? undefined : positions[currentIndex];

  const scrubGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setSelectedIndex(findNearestIndex(positions, x)))
    .onEnd(() => setSelectedIndex(null));
  const tapGesture = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => {
      const index = findNearestIndex(positions, x);
      setSelectedIndex((previousIndex) => (previousIndex === index ? null : index));
    });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    setSelectedIndex(clamp(currentIndex + step, 0, lastIndex));
  }

  return (
    <View className="flex-row gap-2 pr-2">
      <ValueAxis labels={valueTicks.map((tick) => formatAxisValue(tick))} height={PLOT_HEIGHT} />
      <View className="flex-1">
        <GestureDetector gesture={Gesture.Race(scrubGesture, tapGesture)} touchAction="pan-y">
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={label}
            aria-valuetext={
              currentPoint && `${currentPoint.label}: ${formatValue(currentPoint.value)}`
            }
            accessibilityHint={t('hint')}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
            onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
            style={{ height: PLOT_HEIGHT }}
          >
            <GridLines offsets={valueTicks.map(scaleY)} />
            {plotWidth > 0 && (
              <AreaCurve
                positions={positions}
                width={plotWidth}
                height={PLOT_HEIGHT}
                color={colors.accentGraphic}
                solidStartX={solidStartTime === undefined ? 0 : Math.max(0, scaleX(solidStartTime))}
              />
            )}
            {cursorPosition && currentPoint && (
              <ChartCursor
                position={cursorPosition}
                plotWidth={plotWidth}
                title={formatValue(currentPoint.value)}
                detail={currentPoint.label}
              />
            )}
          </View>
        </GestureDetector>
        <TimeAxis ticks={timeTicks.map((tick) => ({ x: scaleX(tick.time), label: tick.label }))} />
      </View>
    </View>
  );
}
