import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NeighbourhoodReport } from '@/api';
import { useFormatter } from '@/format';
import { Card, Row, RowGroup, SectionHeading } from '@/ui';

import { useReportText } from './useReportText';
import { ZonePriceChart } from './ZonePriceChart';

export function PriceCard({ report }: { report: NeighbourhoodReport }): ReactElement {
  const { t } = useTranslation('neighbourhood');
  const { formatEuros, formatEurosPerSquareMetre, formatPercent } = useFormatter();
  const { zone, prices } = report;
  const city = useReportText().getCityName(report.city);
  const formatRent = (euros: number | null): string => formatEuros(euros, { cents: true });
  const formatYield = (pct: number | null): string => formatPercent(pct && pct / 100);

  const rows = [
    {
      label: t('prices.price'),
      value: formatEurosPerSquareMetre(zone.medianEurM2),
      cityValue: formatEurosPerSquareMetre(prices.cityMedianEurM2),
    },
    {
      label: t('prices.rent'),
      value: formatRent(zone.monthlyRentEurM2),
      cityValue: formatRent(prices.cityMonthlyRentEurM2),
    },
    {
      label: t('prices.yield'),
      value: formatYield(prices.grossYieldPct),
      cityValue: formatYield(prices.cityGrossYieldPct),
    },
  ];

  return (
    <Card className="gap-3 pb-2">
      <SectionHeading title={t('prices.title')} />
      {prices.history.length > 0 && (
        <ZonePriceChart
          history={prices.history}
          comparison={{ label: t('prices.citySeries', { city }), history: prices.cityHistory }}
        />
      )}
      <RowGroup variant="plain">
        {rows.map(({ label, value, cityValue }) => (
          <Row
            key={label}
            label={label}
            detail={t('prices.cityMedian', { city, value: cityValue })}
            value={value}
          />
        ))}
      </RowGroup>
    </Card>
  );
}
