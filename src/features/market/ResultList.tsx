import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import {
  memo,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, type MarketListing } from '@/api';
import { FavouriteButton } from '@/features/favourites';
import { ListingCard, ListingCardSkeleton } from '@/features/listings';
import { getMatchProfileHref, MatchSheet } from '@/features/matchProfile';
import { SaveSearchButton } from '@/features/savedSearches';
import { Notice, RetryNotice, SkeletonGroup, useBottomClearance, useRefreshControl } from '@/ui';

import { BuyerShortcuts } from './BuyerShortcuts';
import { QuickPicks } from './QuickPicks';
import { ResultsPlaceholder } from './ResultsPlaceholder';
import { SortControl } from './SortControl';
import { useHomeCountFormatter } from './useHomeCountFormatter';
import { useListingSearch } from './useListingSearch';
import { useMarketParams } from './useMarketParams';
import { ZonesRow } from './ZonesRow';

export const ResultList = memo(function ResultList(): ReactElement {
  const { t } = useTranslation('market');
  const { filters, sort } = useMarketParams();
  const search = useListingSearch(filters, sort);
  const { listings, total, isStale } = search;
  const formatHomeCount = useHomeCountFormatter();
  const refetchQuickPicks = api.usePrefetch('countQuickPicks', { force: true });
  const bottomClearance = useBottomClearance();
  const refreshControl = useRefreshControl(() => {
    refetchQuickPicks({ searchFilters: filters });
    return search.refetch();
  });
  const listRef = useRef<FlashListRef<MarketListing>>(null);
  const [matchSheet, setMatchSheet] = useState<{ listing: MarketListing; visible: boolean }>();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters, sort]);

  const renderListing = useCallback(
    ({ item: listing }: { item: MarketListing }) => (
      <View className="px-4 pb-3" style={{ opacity: isStale ? 0.5 : 1 }}>
        <ListingCard
          listing={listing}
          heart={<FavouriteButton listing={listing} />}
          onPressMatch={() => {
            if (listing.matchScore === null) router.push(getMatchProfileHref(filters));
            else setMatchSheet({ listing, visible: true });
          }}
        />
      </View>
    ),
    [filters, isStale],
  );

  function renderFooter(): ReactNode {
    if (!listings?.length || search.error || isStale) return null;
    return search.hasNextPage ? (
      <SkeletonGroup>
        <ListingCardSkeleton />
      </SkeletonGroup>
    ) : (
      <Notice message={t('results.end')} />
    );
  }

  return (
    <View className="flex-1">
      {listings && search.error ? (
        <RetryNotice
          message={t('results.updateFailed')}
          onRetry={search.retry}
          className="mx-4 mb-2"
        />
      ) : null}
      <FlashList
        ref={listRef}
        data={listings}
        keyExtractor={({ id }) => id}
        renderItem={renderListing}
        // The default would follow a visible card to its position in the next search's results.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottomClearance }}
        refreshControl={refreshControl}
        onEndReached={search.fetchNextPage}
        onEndReachedThreshold={2}
        ListHeaderComponent={
          <View className="pb-2">
            <BuyerShortcuts />
            <QuickPicks />
            <ZonesRow />
            <View className="flex-row items-center justify-between gap-3 px-4 pt-2">
              <SortControl
                title={total === undefined ? t('results.title') : formatHomeCount(total)}
              />
              <SaveSearchButton filters={filters} />
            </View>
          </View>
        }
        ListEmptyComponent={
          <View className="px-4">
            <ResultsPlaceholder search={search} />
          </View>
        }
        ListFooterComponent={<View className="px-4">{renderFooter()}</View>}
      />
      {matchSheet && (
        <MatchSheet
          {...matchSheet}
          onClose={() => setMatchSheet({ ...matchSheet, visible: false })}
        />
      )}
    </View>
  );
});
