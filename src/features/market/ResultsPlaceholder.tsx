import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RequestErrorView } from '@/api';
import { ListingCardSkeleton } from '@/features/listings';
import { useFilterSummary } from '@/features/searchFilters';
import { useIsOnline } from '@/offline';
import { Button, Chip, EmptyView, Row, RowGroup, SkeletonGroup } from '@/ui';

import type { ListingSearch } from './useListingSearch';
import { useMarketParams } from './useMarketParams';

function NoResults(): ReactElement {
  const { t } = useTranslation('market');
  const summarizeFilters = useFilterSummary();
  const { filters, setFilters, updateFilters, setDisplay } = useMarketParams();
  const activeFilters = Object.entries(filters).filter(([name]) => name !== 'cityId');

  if (activeFilters.length === 0) {
    return (
      <EmptyView
        scene="listing"
        title={t('emptyMarket.title')}
        message={t('emptyMarket.message')}
        action={{ label: t('emptyMarket.action'), onPress: () => setDisplay({ mode: 'sell' }) }}
      />
    );
  }
  return (
    <EmptyView
      title={t('noResults.title')}
      message={t('noResults.message')}
      className="rounded-card bg-card px-3 pb-3 pt-6"
    >
      <View className="w-full flex-row flex-wrap justify-center gap-2">
        {activeFilters.map(([name, value]) => {
          const label = summarizeFilters({ [name]: value });
          return (
            <Chip
              key={name}
              selected
              label={label}
              aria-label={t('filters.remove', { label })}
              trailingIcon="close"
              onPress={() => updateFilters({ [name]: null })}
            />
          );
        })}
      </View>
      <Button
        variant="text"
        size="medium"
        label={t('noResults.action')}
        onPress={() => setFilters({})}
      />
    </EmptyView>
  );
}

function PriceCheckLink(): ReactElement {
  const { t } = useTranslation('priceCheck');
  return (
    <RowGroup>
      <Row
        icon="speedometer"
        label={t('title')}
        detail={t('description')}
        onPress={() => router.push('/tools/price-check')}
      />
    </RowGroup>
  );
}

/** Replaces the cards while a search has none: loading, failed, offline or without results. */
export function ResultsPlaceholder({ search }: { search: ListingSearch }): ReactElement {
  const { t } = useTranslation('market');
  const isOnline = useIsOnline();
  const { listings, isStale, error, isFetching, retry } = search;

  if (listings && !isStale) {
    return (
      <View className="gap-3">
        <NoResults />
        <PriceCheckLink />
      </View>
    );
  }
  if (!isOnline) {
    return <EmptyView scene="offline" title={t('offline.title')} message={t('offline.message')} />;
  }
  if (!error)
    return (
      <SkeletonGroup>
        <ListingCardSkeleton />
      </SkeletonGroup>
    );
  return (
    <RequestErrorView
      title={t('results.loadFailed')}
      error={error}
      retrying={isFetching}
      onRetry={retry}
    />
  );
}
