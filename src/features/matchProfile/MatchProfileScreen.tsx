import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorView, useGetMatchProfileQuery } from '@/api';
import { parseFilters } from '@/features/searchFilters';
import { Page, Skeleton, SkeletonGroup } from '@/ui';

import { MatchProfileForm } from './MatchProfileForm';

export function MatchProfileScreen(): ReactElement {
  const { t } = useTranslation('market');
  const { filters } = useLocalSearchParams<{ filters?: string }>();
  const { data, error, isFetching, refetch } = useGetMatchProfileQuery();

  if (data) return <MatchProfileForm profile={data.profile} filters={parseFilters(filters)} />;
  return (
    <Page title={t('profile.title')} parentHref="/market">
      {error ? (
        <RequestErrorView
          title={t('profile.loadFailed')}
          error={error}
          retrying={isFetching}
          onRetry={refetch}
        />
      ) : (
        <SkeletonGroup className="gap-3">
          <Skeleton className="h-16" />
          <Skeleton shape="card" className="h-28" />
          <Skeleton shape="card" className="h-40" />
          <Skeleton shape="card" className="h-36" />
        </SkeletonGroup>
      )}
    </Page>
  );
}
