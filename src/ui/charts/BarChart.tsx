import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MARKER_RADIUS } from './AreaCurve';
import { CategoryAxis, GridLines, ValueAxis } from './ChartAxes';
import { getValueTicks } from './geometry';
import { PlotArea } from './PlotArea';
import { type BarSegment, StackedBar } from './StackedBar';

const MAX_BAR_HEIGHT = 104;
/** The inset leaves room for half of a value axis label above and below the bars. */
const PLOT_INSET = MARKER_RADIUS;
const PLOT_HEIGHT = MAX_BAR_HEIGHT + 2 * PLOT_INSET;

interface Bar {
  /** The full name, for screen readers. */
  label: string;
  axisLabel: string;
  /** From the bottom up. Null means that there is no data, which differs from zero. */
  segments: readonly BarSegment[] | null;
}

interface BarChartProps {
  /** The accessible name. */
  label: string;
  bars: readonly Bar[];
  selectedIndex: number | null;
  onSelect: (index: number) => void;
  formatValue: (value: number) => string;
  /** Adds a value axis with grid lines. */
  formatAxisValue?: (value: number) => string;
}

function getTotal({ segments }: Bar): number {
  return sumBy(segments, 'value');
}

/** The caller shows the figures of the selected bar. */
export function BarChart({
  label,
  bars,
  selectedIndex,
  onSelect,
  formatValue,
  formatAxisValue,
}: BarChartProps): ReactElement {
  const { t } = useTranslation('charts');
  const [plotWidth, setPlotWidth] = useState(0);

  const maxTotal = Math.max(0, ...bars.map(getTotal));
  const valueTicks = formatAxisValue && maxTotal > 0 ? getValueTicks([0, maxTotal]) : [];
  const pointsPerUnit = MAX_BAR_HEIGHT / (valueTicks.at(-1) ?? (maxTotal || 1));
  const selectedBar = selectedIndex === null ? undefined : bars[selectedIndex];

  function describeBar(bar: Bar): string {
    return `${bar.label}: ${bar.segments ? formatValue(getTotal(bar)) : t('noData')}`;
  }

  function selectIndex(index: number): void {
    const clampedIndex = clamp(index, 0, bars.length - 1);
    if (bars[clampedIndex] && clampedIndex !== selectedIndex) onSelect(clampedIndex);
  }

  function selectAtPosition(x: number): void {
    selectIndex(Math.floor((x / plotWidth) * bars.length));
  }

  return (
    <View className="flex-row gap-2">
      {formatAxisValue && (
        <ValueAxis labels={valueTicks.map((tick) => formatAxisValue(tick))} height={PLOT_HEIGHT} />
      )}
      <View className="flex-1">
        <PlotArea
          label={label}
          valueText={selectedBar && describeBar(selectedBar)}
          height={PLOT_HEIGHT}
          onWidthChange={setPlotWidth}
          onTap={selectAtPosition}
          onDrag={selectAtPosition}
          onStep={(step) => selectIndex(selectedIndex === null ? 0 : selectedIndex + step)}
        >
          <GridLines
            offsets={valueTicks.map((tick) => PLOT_HEIGHT - PLOT_INSET - tick * pointsPerUnit)}
          />
          <View
            className="flex-1 flex-row"
            style={{ paddingBottom: PLOT_INSET, pointerEvents: 'none' }}
          >
            {bars.map((bar, index) => (
              <StackedBar
                key={index}
                segments={bar.segments}
                pointsPerUnit={pointsPerUnit}
                isDimmed={selectedBar !== undefined && index !== selectedIndex}
              />
            ))}
          </View>
        </PlotArea>
        <CategoryAxis labels={bars.map((bar) => bar.axisLabel)} selectedIndex={selectedIndex} />
      </View>
    </View>
  );
}
