import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { MetricTile, SegmentedControl } from '@/ui';

import { formatCents } from './billText';
import type { Bill } from './collection';
import { buildCostSeries, buildUnitSeries, getDailyAverage, getUnitCost } from './series';
import { TrendCard } from './TrendCard';
import { useMonthWindow } from './useMonthWindow';

/** `bills` belong to one category. Each of their units has a chart of its own. */
export function CategoryTrends({ bills, color }: { bills: Bill[]; color: string }): ReactElement {
  const { t } = useTranslation('bills');
  const formatter = useFormatter();
  const costSeries = useMemo(() => buildCostSeries(bills), [bills]);
  const unitSeries = useMemo(() => buildUnitSeries(bills), [bills]);
  const monthWindow = useMonthWindow([costSeries]);
  const [chosenUnit, setChosenUnit] = useState<string | null>(null);
  const chartedSeries = unitSeries.find(({ unit }) => unit === chosenUnit);
  const pricedSeries = chartedSeries ?? unitSeries[0];
  const unitOptions = unitSeries.map(({ unit }) => ({
    value: unit,
    label: unitSeries.length === 1 ? t('trend.consumption') : unit,
  }));

  return (
    <View className="gap-3">
      <TrendCard
        layers={[{ series: chartedSeries?.consumption ?? costSeries, color }]}
        unit={chartedSeries?.unit}
        monthWindow={monthWindow}
      >
        {unitOptions.length > 0 && (
          <SegmentedControl<string | null>
            label={t('trend.measure')}
            options={[{ value: null, label: t('trend.cost') }, ...unitOptions]}
            value={chartedSeries?.unit ?? null}
            onChange={setChosenUnit}
          />
        )}
      </TrendCard>
      <View className="flex-row gap-3">
        <MetricTile
          label={t('trend.dailyCost')}
          value={formatCents(getDailyAverage(costSeries, monthWindow.activeMonths), formatter)}
          detail={t('trend.dailyCostDetail')}
        />
        {pricedSeries && (
          <MetricTile
            label={t('trend.unitCost', { unit: pricedSeries.unit })}
            value={formatCents(getUnitCost(pricedSeries, monthWindow.activeMonths), formatter)}
            detail={t('trend.unitCostDetail')}
          />
        )}
      </View>
    </View>
  );
}
