import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ListingCardSkeleton } from '@/features/listings';
import { getSearchHref } from '@/features/searchFilters';
import { CachedListPage, SyncNotice } from '@/offline';
import { EmptyView, Notice, SkeletonGroup, useBottomClearance, useRefreshControl } from '@/ui';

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
  const { t } = useTranslation('buyer');
  const query = favouriteCollection.useRecords();
  const listings = query.records?.map(({ listing }) => listing).reverse();
  return (
    <CachedListPage
      title={t('favourites.title')}
      subtitle={listings?.length ? t('favourites.count', { count: listings.length }) : undefined}
      parentHref={getSearchHref()}
      items={listings}
      query={query}
      errorTitle={t('favourites.loadFailed')}
      refreshFailedMessage={t('refreshFailed')}
      skeleton={
        <SkeletonGroup className="gap-3">
          <ListingCardSkeleton />
          <ListingCardSkeleton />
        </SkeletonGroup>
      }
      emptyView={
        <EmptyView
          scene="favourites"
          title={t('favourites.empty.title')}
          message={t('favourites.empty.message')}
          action={{ label: t('searchHomes'), onPress: () => router.dismissTo(getSearchHref()) }}
        />
      }
      renderList={(items) => <FavouriteList listings={items} onRefresh={query.refetch} />}
    />
  );
}
