import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Home } from '@/features/homes';
import { buildTimeTicks, PeriodChips } from '@/features/value';
import { getToday, useFormatter } from '@/format';
import { chartPalette } from '@/theme';
import { Text } from '@/ui';
import { LineChart } from '@/ui/charts';

import type { Portfolio } from './portfolio';
import { sampleTimeline } from './timeline';

const [, DEBT_COLOR, EQUITY_COLOR] = chartPalette;

interface TimelineChartProps {
  homes: readonly Home[];
  portfolio: Portfolio;
}

export function TimelineChart({ homes, portfolio }: TimelineChartProps): ReactElement | null {
  const { t } = useTranslation('portfolio');
  const formatter = useFormatter();
  const { formatEuros, formatShortMonth } = formatter;
  const [yearCount, setYearCount] = useState(5);
  const { totalValue, totalDebt, totalEquity } = portfolio;
  if (totalValue === null) return null;

  const today = getToday();
  const points = [
    ...sampleTimeline(homes, today, yearCount),
    { date: today, value: totalValue, debt: totalDebt, equity: totalEquity },
  ];
  const extraSeries = [
    { label: t('series.equity'), color: EQUITY_COLOR, values: points.map(({ equity }) => equity) },
    { label: t('series.debt'), color: DEBT_COLOR, values: points.map(({ debt }) => debt) },
  ];
  // Without debt, the equity line would hide the value line.
  const hasDebt = points.some(({ debt }) => Boolean(debt));

  return (
    <View className="gap-3">
      <LineChart
        key={yearCount}
        label={t('chart.label')}
        seriesLabel={t('series.value')}
        points={points.map(({ date, value }) => ({
          time: Date.parse(date),
          value,
          label: formatShortMonth(date),
        }))}
        extraSeries={hasDebt ? extraSeries : undefined}
        timeTicks={buildTimeTicks(points[0]?.date ?? today, today, formatter)}
        formatValue={formatEuros}
        formatAxisValue={(value) => formatEuros(value, { compact: true })}
      />
      <PeriodChips yearCount={yearCount} onChange={setYearCount} />
      <Text variant="caption" color="muted">
        {t('chart.note')}
      </Text>
    </View>
  );
}
