import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, useGetMatchProfileQuery } from '@/api';
import { parseFilters } from '@/features/searchFilters';
import { Page, Skeleton, SkeletonGroup } from '@/ui';

import { MatchProfileForm } from './MatchProfileForm';

export function MatchProfileScreen(): ReactElement {
  const { t } = useTranslation('market');
  const { filters } = useLocalSearchParams<{ filters?: string }>();
  const { data, ...query } = useGetMatchProfileQuery();

  if (data) return <MatchProfileForm profile={data.profile} filters={parseFilters(filters)} />;
  return (
    <Page title={t('profile.title')} parentHref="/market">
      <QueryFallback query={query} errorTitle={t('profile.loadFailed')}>
        <SkeletonGroup className="gap-3">
          <Skeleton className="h-16" />
          <Skeleton shape="card" className="h-28" />
          <Skeleton shape="card" className="h-40" />
          <Skeleton shape="card" className="h-36" />
        </SkeletonGroup>
      </QueryFallback>
    </Page>
  );
}
