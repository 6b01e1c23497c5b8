import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format';
import { BarChart } from '@/ui/charts';

import { STATEMENT_CATEGORY_STYLES } from './categories';
import type { MonthStatement } from './statement';

interface CostChartProps {
  months: MonthStatement[];
  selectedMonth: string;
  onSelect: (month: string) => void;
}

export function CostChart({ months, selectedMonth, onSelect }: CostChartProps): ReactElement {
  const { t } = useTranslation('statement');
  const { formatEuros, formatMonth, formatMonthInitial } = useFormatter();
  const bars = months.map(({ month, costTotals }) => {
    const segments = costTotals.map(({ category, cents }) => ({
      value: cents,
      color: STATEMENT_CATEGORY_STYLES[category].color,
    }));
    return {
      label: formatMonth(month),
      axisLabel: formatMonthInitial(month),
      segments: segments.length > 0 ? segments : null,
    };
  });

  return (
    <BarChart
      label={t('card.chartLabel')}
      bars={bars}
      selectedIndex={months.findIndex(({ month }) => month === selectedMonth)}
      onSelect={(index) => onSelect(months[index]?.month ?? selectedMonth)}
      formatValue={(cents) => formatEuros(cents / 100, { cents: true })}
    />
  );
}
