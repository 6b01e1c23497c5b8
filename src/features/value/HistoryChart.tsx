import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ValueHistoryPoint } from '@/api';
import { useFormatter } from '@/format';
import { Text } from '@/ui';
import { LineChart } from '@/ui/charts';

import { getChangeColor } from './changeColor';
import { buildTimeTicks, selectPeriod } from './history';
import { PeriodChips } from './PeriodChips';

interface HistoryChartProps {
  history: ValueHistoryPoint[];
  semester: string;
}

export function HistoryChart({ history, semester }: HistoryChartProps): ReactElement {
  const { t } = useTranslation('value');
  const formatter = useFormatter();
  const { formatDate, formatEuros, formatMonth, formatPercent, formatShortMonth } = formatter;
  const [yearCount, setYearCount] = useState(10);

  const points = selectPeriod(history, semester, yearCount);
  const [firstPoint, ...laterPoints] = points;
  const lastPoint = laterPoints.at(-1);
  if (!firstPoint || !lastPoint) {
    return (
      <Text variant="footnote" color="muted">
        {t('history.empty')}
      </Text>
    );
  }

  const change = lastPoint.value - firstPoint.value;
  const firstRecordedPoint = points.find((point) => !point.isReconstructed) ?? lastPoint;

  return (
    <View className="gap-3">
      <LineChart
        key={yearCount}
        label={t('history.label')}
        points={points.map(({ date, value, isReconstructed }) => ({
          time: Date.parse(date),
          value,
          label: isReconstructed
            ? t('history.reconstructedPoint', { month: formatShortMonth(date) })
            : formatDate(date),
        }))}
        timeTicks={buildTimeTicks(firstPoint.date, lastPoint.date, formatter)}
        solidStartTime={
          firstPoint.isReconstructed ? Date.parse(firstRecordedPoint.date) : undefined
        }
        formatValue={formatEuros}
        formatAxisValue={(value) => formatEuros(value, { compact: true })}
      />
      <PeriodChips yearCount={yearCount} onChange={setYearCount} />
      <View className="gap-1">
        <Text variant="label" color="secondary">
          <Text weight="semibold" color={getChangeColor(change)}>
            {formatEuros(change, { signed: true })} (
            {formatPercent(change / firstPoint.value, { signed: true })})
          </Text>{' '}
          {t('history.since', { month: formatMonth(firstPoint.date) })}
        </Text>
        {firstPoint.isReconstructed && (
          <Text variant="caption" color="muted">
            {t('history.reconstructed')}
          </Text>
        )}
      </View>
    </View>
  );
}
