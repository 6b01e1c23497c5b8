import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { RequestErrorView } from '@/api';
import { ListingCardSkeleton } from '@/features/listings';
import { getSearchHref } from '@/features/searchFilters';
import { SyncNotice, useIsOnline } from '@/offline';
import {
  EmptyView,
  Notice,
  Page,
  SkeletonGroup,
  useBottomClearance,
  useRefreshControl,
} from '@/ui';

import { FavouriteCard } from './FavouriteCard';
import { favouriteCollection, type FavouriteListing } from './useFavourites';

interface FavouriteListProps {
  listings: FavouriteListing[];
  onRefresh: () => Promise<void>;
}

function FavouriteList({ listings, onRefresh }: FavouriteListProps): ReactElement {
  const { t } = useTranslation('buyer');
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlatList
      data={sortBy(listings, ({ status }) => status !== 'active')}
      renderItem={({ item }) => <FavouriteCard listing={item} />}
      initialNumToRender={4}
      // A note's sheet is a descendant, so the list would consume the first press of its button.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: 12, paddingHorizontal: 16, paddingBottom }}
      ListHeaderComponent={SyncNotice}
      ListFooterComponent={<Notice message={t('favourites.footnote')} />}
      refreshControl={refreshControl}
    />
  );
}

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation(['buyer', 'common']);
  const isOnline = useIsOnline();
  const { records, error, isFetching, refetch } = favouriteCollection.useRecords();
  const listings = records?.map(({ listing }) => listing).reverse() ?? [];
  const hasListings = listings.length > 0;
  const hasRefreshFailed = records !== undefined && error !== undefined && isOnline;

  function renderContent(): ReactElement {
    if (hasListings) return <FavouriteList listings={listings} onRefresh={refetch} />;
    if (records) {
      return (
        <EmptyView
          icon="heart-outline"
          title={t('favourites.empty.title')}
          message={t('favourites.empty.message')}
          action={{ label: t('searchHomes'), onPress: () => router.dismissTo(getSearchHref()) }}
        />
      );
    }
    if (error) {
      return (
        <RequestErrorView
          title={t('favourites.loadFailed')}
          error={error}
          retrying={isFetching}
          onRetry={refetch}
        />
      );
    }
    return (
      <SkeletonGroup className="gap-3">
        <ListingCardSkeleton />
        <ListingCardSkeleton />
      </SkeletonGroup>
    );
  }

  return (
    <Page
      title={t('favourites.title')}
      subtitle={hasListings ? t('favourites.count', { count: listings.length }) : undefined}
      parentHref={getSearchHref()}
      scroll={!hasListings}
      padded={!hasListings}
      onRefresh={refetch}
      pinned={
        hasRefreshFailed && (
          <Notice
            tone="warning"
            message={t('refreshFailed')}
            action={{ label: t('common:retry'), onPress: refetch }}
          />
        )
      }
    >
      {renderContent()}
    </Page>
  );
}
