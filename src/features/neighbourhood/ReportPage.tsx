import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetNeighbourhoodReportQuery, type GetNeighbourhoodReportApiArg } from '@/api';
import { Page } from '@/ui';

import { CityComparisonCard } from './CityComparisonCard';
import { NearbyCard, type DistanceOrigin } from './NearbyCard';
import { PriceCard } from './PriceCard';
import { ReportSources } from './ReportSources';
import { NoReportPage, PendingPage } from './statusPages';
import { ZoneHero } from './ZoneHero';

interface ReportPageProps {
  location: GetNeighbourhoodReportApiArg;
  origin: DistanceOrigin;
  subtitle?: string;
}

export function ReportPage({ location, origin, subtitle }: ReportPageProps): ReactElement {
  const { t } = useTranslation('neighbourhood');
  const { currentData, error, isFetching, refetch } = useGetNeighbourhoodReportQuery(location);

  if (!currentData) {
    return (
      <PendingPage subtitle={subtitle} error={error} isFetching={isFetching} onRetry={refetch} />
    );
  }
  const { report } = currentData;
  if (!report) return <NoReportPage reason="outsideCoverage" subtitle={subtitle} />;
  const hasPlaces = report.topics.some(({ nearbyCount }) => nearbyCount !== null);

  return (
    <Page title={t('title')} subtitle={subtitle} parentHref="/tools" onRefresh={refetch}>
      <ZoneHero report={report} />
      <PriceCard report={report} />
      <CityComparisonCard report={report} />
      {hasPlaces && (
        <NearbyCard key={`${report.lat} ${report.lng}`} report={report} origin={origin} />
      )}
      <ReportSources report={report} hasPlaces={hasPlaces} />
    </Page>
  );
}
