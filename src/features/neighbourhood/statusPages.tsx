import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorView, toApiError } from '@/api';
import { EmptyView, Page, Skeleton, SkeletonGroup } from '@/ui';

import { getNeighbourhoodHref } from './hrefs';

interface NoReportPageProps {
  reason: 'outsideCoverage' | 'notFound';
  subtitle?: string;
}

export function NoReportPage({ reason, subtitle }: NoReportPageProps): ReactElement {
  const { t } = useTranslation('neighbourhood');
  return (
    <Page title={t('title')} subtitle={subtitle} parentHref="/tools">
      <EmptyView
        scene="map"
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
        action={{
          label: t('search.another'),
          onPress: () => router.replace(getNeighbourhoodHref()),
        }}
      />
    </Page>
  );
}

interface PendingPageProps {
  subtitle?: string;
  error: unknown;
  isFetching: boolean;
  onRetry: () => unknown;
}

/** The page of a query that has no data: its skeleton or its error. */
export function PendingPage({
  subtitle,
  error,
  isFetching,
  onRetry,
}: PendingPageProps): ReactElement {
  const { t } = useTranslation('neighbourhood');
  if (toApiError(error).status === 404) return <NoReportPage reason="notFound" />;
  return (
    <Page title={t('title')} subtitle={subtitle} parentHref="/tools">
      {error ? (
        <RequestErrorView
          title={t('loadFailed')}
          error={error}
          retrying={isFetching}
          onRetry={onRetry}
        />
      ) : (
        <SkeletonGroup className="gap-3">
          <Skeleton shape="card" className="h-56" />
          <Skeleton shape="card" className="h-80" />
          <Skeleton shape="card" className="h-56" />
        </SkeletonGroup>
      )}
    </Page>
  );
}
