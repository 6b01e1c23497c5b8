import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuotationResponse } from '@/api';
import { buildTimeTicks } from '@/features/value';
import { useFormatter } from '@/format';
import { useTheme } from '@/theme';
import { Notice } from '@/ui';
import { LineChart } from '@/ui/charts';

/** `2026-1` is `2026-04-01`. */
function getSemesterMidpoint(semester: string): string {
  return `${semester.slice(0, 4)}-${semester.endsWith('1') ? '04' : '10'}-01`;
}

interface ZonePriceChartProps {
  history: QuotationResponse[];
  /** A second line, drawn over the semesters of `history`. */
  comparison?: { label: string; history: QuotationResponse[] };
}

export function ZonePriceChart({ history, comparison }: ZonePriceChartProps): ReactElement {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const formatter = useFormatter();

  const [firstDate, ...laterDates] = history.map(({ semester }) => getSemesterMidpoint(semester));
  const lastDate = laterDates.at(-1);
  if (!firstDate || !lastDate) return <Notice message={t('zone.noHistory')} />;

  const comparisonSeries = comparison && {
    label: comparison.label,
    color: colors.outline,
    values: history.map(
      ({ semester }) =>
        comparison.history.find((item) => item.semester === semester)?.medianEurM2 ?? null,
    ),
  };

  return (
    <LineChart
      label={t('zone.history')}
      seriesLabel={comparison && t('zone.price')}
      points={history.map(({ semester, medianEurM2 }) => ({
        time: Date.parse(getSemesterMidpoint(semester)),
        value: medianEurM2,
        label: formatter.formatSemester(semester),
      }))}
      extraSeries={comparisonSeries && [comparisonSeries]}
      timeTicks={buildTimeTicks(firstDate, lastDate, formatter)}
      formatValue={formatter.formatEurosPerSquareMetre}
      formatAxisValue={formatter.formatEuros}
    />
  );
}
