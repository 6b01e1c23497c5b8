import { router } from 'expo-router';
import times from 'lodash/times';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryFallback } from '@/api';
import { getSearchHref } from '@/features/searchFilters';
import { SyncNotice } from '@/offline';
import { Card, EmptyView, Notice, Page, Skeleton, SkeletonGroup } from '@/ui';

import { SavedSearchCard } from './SavedSearchCard';
import { savedSearchCollection } from './savedSearchCollection';

function SavedSearchesSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      {times(3, (index) => (
        <Card key={index} className="gap-5">
          <View className="flex-row items-center gap-3">
            <Skeleton shape="circle" className="h-[42px] w-[42px]" />
            <View className="gap-2">
              <Skeleton className="h-4 w-32" />
              <Skeleton className="h-3 w-48" />
            </View>
          </View>
          <Skeleton className="h-7" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function SavedSearchesScreen(): ReactElement {
  const { t } = useTranslation('buyer');
  const { records: searches, ...query } = savedSearchCollection.useRecords();

  function renderContent(): ReactNode {
    if (searches?.length) {
      return (
        <>
          {[...searches].reverse().map((search) => (
            <SavedSearchCard key={search.id} search={search} />
          ))}
          <Notice message={t('searches.footnote')} />
        </>
      );
    }
    if (searches) {
      return (
        <EmptyView
          scene="search"
          title={t('searches.empty.title')}
          message={t('searches.empty.message')}
          action={{ label: t('searchHomes'), onPress: () => router.dismissTo(getSearchHref()) }}
        />
      );
    }
    return (
      <QueryFallback query={query} errorTitle={t('searches.loadFailed')}>
        <SavedSearchesSkeleton />
      </QueryFallback>
    );
  }

  return (
    <Page
      title={t('searches.title')}
      subtitle={searches?.length ? t('searches.count', { count: searches.length }) : undefined}
      parentHref={getSearchHref()}
      onRefresh={query.refetch}
    >
      <SyncNotice />
      {renderContent()}
    </Page>
  );
}
