import round from 'lodash/round';
import upperFirst from 'lodash/upperFirst';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MISSING_VALUE, useFormatter } from '@/format';
import { Badge, Card, Chip, IconButton, Text } from '@/ui';
import { BarChart } from '@/ui/charts';

import { formatCents, formatQuantity } from './billText';
import { getYearChange, sumMonths, type MonthlySeries } from './series';
import type { MonthWindow } from './useMonthWindow';

function YearChange({ ratio }: { ratio: number | null }): ReactElement {
  const { t } = useTranslation('bills');
  const { formatPercent } = useFormatter();
  if (ratio === null) return <Badge tone="neutral" label={t('trend.noComparison')} />;
  if (round(ratio, 3) === 0) return <Badge tone="neutral" label={t('trend.unchanged')} />;
  return (
    <Badge
      tone={ratio > 0 ? 'danger' : 'success'}
      icon={ratio > 0 ? 'trending-up' : 'trending-down'}
      label={t('trend.change', { percent: formatPercent(ratio, { signed: true }) })}
    />
  );
}

function WindowControls({ monthWindow }: { monthWindow: MonthWindow }): ReactElement | null {
  const { t } = useTranslation('bills');
  const { selectedIndex, hasEarlierData, hasLaterData, selectIndex, shiftYears } = monthWindow;
  if (selectedIndex !== null) {
    return <Chip label={t('trend.allMonths')} onPress={() => selectIndex(null)} />;
  }
  if (!hasEarlierData && !hasLaterData) return null;
  return (
    <View className="flex-row">
      <IconButton
        variant="card"
        icon="chevron-back"
        label={t('trend.earlier')}
        disabled={!hasEarlierData}
        onPress={() => shiftYears(-1)}
      />
      <IconButton
        variant="card"
        icon="chevron-forward"
        label={t('trend.later')}
        disabled={!hasLaterData}
        onPress={() => shiftYears(1)}
      />
    </View>
  );
}

interface TrendCardProps extends PropsWithChildren {
  /** Stacked from the bottom up. */
  layers: { series: MonthlySeries; color: string }[];
  /** The unit of consumption series; without it the values are cents. */
  unit?: string;
  monthWindow: MonthWindow;
}

export function TrendCard({ layers, unit, monthWindow, children }: TrendCardProps): ReactElement {
  const { t } = useTranslation('bills');
  const formatter = useFormatter();
  const { months, activeMonths, selectedIndex, selectIndex } = monthWindow;
  const seriesList = layers.map(({ series }) => series);
  const total = sumMonths(seriesList, activeMonths);
  const title =
    selectedIndex === null
      ? `${formatter.formatShortMonth(months[0])} – ${formatter.formatShortMonth(months.at(-1))}`
      : formatter.formatMonth(months[selectedIndex]);
  const bars = months.map((month) => {
    const segments = layers.flatMap(({ series, color }) => {
      const value = series.get(month)?.value;
      return value === undefined ? [] : { value, color };
    });
    return {
      label: formatter.formatMonth(month),
      axisLabel: formatter.formatMonthInitial(month),
      segments: segments.length > 0 ? segments : null,
    };
  });

  function formatValue(value: number): string {
    return unit ? formatQuantity(round(value, 1), unit, formatter) : formatCents(value, formatter);
  }

  function formatAxisValue(value: number): string {
    return unit
      ? formatter.formatNumber(value)
      : formatter.formatEuros(value / 100, { compact: true });
  }

  return (
    <Card className="gap-4">
      <View className="gap-1.5">
        <View className="flex-row items-start gap-2">
          <View accessible className="flex-1">
            <Text variant="footnote" color="muted">
              {upperFirst(title)}
            </Text>
            <Text adjustsFontSizeToFit numberOfLines={1} variant="figure">
              {total === null ? MISSING_VALUE : formatValue(total)}
            </Text>
          </View>
          <WindowControls monthWindow={monthWindow} />
        </View>
        <YearChange ratio={getYearChange(seriesList, activeMonths)} />
      </View>
      <BarChart
        label={t(unit ? 'trend.consumptionChart' : 'trend.costChart')}
        bars={bars}
        selectedIndex={selectedIndex}
        onSelect={selectIndex}
        formatValue={formatValue}
        formatAxisValue={formatAxisValue}
      />
      {children}
    </Card>
  );
}
