import clamp from 'lodash/clamp';
import inRange from 'lodash/inRange';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { MISSING_VALUE } from '@/format';
import { useTheme } from '@/theme';

import { AreaCurve, MARKER_RADIUS } from './AreaCurve';
import { GridLines, TimeAxis, ValueAxis } from './ChartAxes';
import { ChartCursor } from './ChartCursor';
import { ChartLegend } from './ChartLegend';
import { createScale, findNearestIndex, getExtent, getValueTicks, type Position } from './geometry';
import { PlotArea } from './PlotArea';
import { TimeMarker } from './TimeMarker';

const PLOT_HEIGHT = 150;

export interface TimeTick {
  /** Epoch milliseconds. */
  time: number;
  label: string;
}

interface Series {
  label: string;
  color: string;
  /** One value for each of the chart's `points`. Null leaves a gap in the line. */
  values: readonly (number | null)[];
}

interface LineChartProps {
  /** The accessible name. */
  label: string;
  /** At least one point, in ascending order of `time`. */
  points: readonly (TimeTick & { value: number })[];
  /** The name of `points` beside `extraSeries`; `label` by default. */
  seriesLabel?: string;
  /** Further lines on the same axes. They add a legend. */
  extraSeries?: readonly Series[];
  timeTicks: readonly TimeTick[];
  /** The line of `points` is dashed before this time. */
  solidStartTime?: number;
  /** A labelled vertical line, drawn only within the time range of `points`. */
  marker?: TimeTick;
  formatValue: (value: number) => string;
  formatAxisValue: (value: number) => string;
}

export function LineChart({
  label,
  points,
  seriesLabel = label,
  extraSeries = [],
  timeTicks,
  solidStartTime,
  marker,
  formatValue,
  formatAxisValue,
}: LineChartProps): ReactElement {
  const { colors } = useTheme();
  const [plotWidth, setPlotWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const hasExtraSeries = extraSeries.length > 0;
  const allSeries: Series[] = [
    { label: seriesLabel, color: colors.accentGraphic, values: points.map(({ value }) => value) },
    ...extraSeries,
  ];
  const valueTicks = getValueTicks(
    allSeries.flatMap(({ values }) => values).filter((value) => value !== null),
  );
  const timeDomain = getExtent(points.map((point) => point.time));
  const scaleX = createScale(timeDomain, [2, plotWidth - MARKER_RADIUS]);
  const scaleY = createScale(getExtent(valueTicks), [PLOT_HEIGHT - MARKER_RADIUS, MARKER_RADIUS]);
  const positions = points.map(({ time, value }): Position => [scaleX(time), scaleY(value)]);
  const extraLines = extraSeries.map(({ color, values }) => ({
    color,
    positions: positions.map(([x], index): Position => [x, scaleY(values[index] ?? NaN)]),
  }));

  const lastIndex = points.length - 1;
  const currentIndex = Math.min(selectedIndex ?? lastIndex, lastIndex);
  const currentPoint = points[currentIndex];
  const cursorPosition = selectedIndex === null ? undefined : positions[currentIndex];
  const valueTexts = allSeries.map((series) => {
    const value = series.values[currentIndex] ?? null;
    const valueText = value === null ? MISSING_VALUE : formatValue(value);
    return hasExtraSeries ? `${series.label} ${valueText}` : valueText;
  });

  function toggleSelection(x: number): void {
    const index = findNearestIndex(positions, x);
    setSelectedIndex((previousIndex) => (previousIndex === index ? null : index));
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-2 pr-2">
        <ValueAxis labels={valueTicks.map((tick) => formatAxisValue(tick))} height={PLOT_HEIGHT} />
        <View className="flex-1">
          <PlotArea
            label={label}
            valueText={currentPoint && `${currentPoint.label}: ${valueTexts.join(', ')}`}
            height={PLOT_HEIGHT}
            onWidthChange={setPlotWidth}
            onTap={toggleSelection}
            onDrag={(x) => setSelectedIndex(findNearestIndex(positions, x))}
            onDragEnd={() => setSelectedIndex(null)}
            onStep={(step) => setSelectedIndex(clamp(currentIndex + step, 0, lastIndex))}
          >
            <GridLines offsets={valueTicks.map(scaleY)} />
            {plotWidth > 0 && (
              <AreaCurve
                positions={positions}
                extraLines={extraLines}
                width={plotWidth}
                height={PLOT_HEIGHT}
                color={colors.accentGraphic}
                solidStartX={solidStartTime === undefined ? 0 : Math.max(0, scaleX(solidStartTime))}
              />
            )}
            {marker && inRange(marker.time, ...timeDomain) && (
              <TimeMarker x={scaleX(marker.time)} plotWidth={plotWidth} label={marker.label} />
            )}
            {cursorPosition && currentPoint && (
              <ChartCursor
                position={cursorPosition}
                plotWidth={plotWidth}
                valueTexts={valueTexts}
                detail={currentPoint.label}
              />
            )}
          </PlotArea>
          <TimeAxis
            ticks={timeTicks.map((tick) => ({ x: scaleX(tick.time), label: tick.label }))}
          />
        </View>
      </View>
      {hasExtraSeries && <ChartLegend series={allSeries} />}
    </View>
  );
}
