import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { pagedApi, useErrorMessage, type ListingPin, type SearchFilters } from '@/api';
import { ListingRow } from '@/features/listings';
import { Card, Skeleton, SkeletonGroup } from '@/ui';

import { MapMessage } from './MapMessage';

const GUTTER = 16;
const CARD_GAP = 8;
/** Narrows the cards so that the next one is partly visible. */
const NEXT_CARD_WIDTH = 20;

interface PinPreviewProps {
  pin: ListingPin;
  filters: SearchFilters;
  onClose: () => void;
}

/** The listings at `pin`. Several listings that share a point scroll horizontally. */
export function PinPreview({ pin, filters, onClose }: PinPreviewProps): ReactElement {
  const { t } = useTranslation('map');
  const getErrorMessage = useErrorMessage();
  const { width } = useWindowDimensions();
  const { currentData, error, isFetching, refetch, fetchNextPage } =
    pagedApi.useGetListingFeedInfiniteQuery({
      ...filters,
      viewport: pin.bounds,
      sort: 'price_ascending',
    });
  const listings = currentData?.pages.flatMap((page) => page.items);

  if (!listings) {
    return error && !isFetching ? (
      <MapMessage
        icon="cloud-offline-outline"
        message={getErrorMessage(error)}
        action={{ label: t('retry'), onPress: refetch }}
      />
    ) : (
      <Card padded={false} className="mx-4 p-2.5">
        <SkeletonGroup className="flex-row items-center gap-3">
          <Skeleton className="h-24 w-24" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-5 w-1/2" />
            <Skeleton className="h-4 w-5/6" />
            <Skeleton className="h-4 w-2/3" />
          </View>
        </SkeletonGroup>
      </Card>
    );
  }
  if (listings.length === 0) {
    const action = { label: t('preview.close'), onPress: onClose };
    return <MapMessage icon="home-outline" message={t('preview.unavailable')} action={action} />;
  }

  const cardWidth = width - 2 * GUTTER - (listings.length > 1 ? NEXT_CARD_WIDTH : 0);
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      horizontal
      data={listings}
      renderItem={({ item }) => (
        <View style={{ width: cardWidth }}>
          <ListingRow listing={item} />
        </View>
      )}
      onEndReached={() => void fetchNextPage()}
      scrollEnabled={listings.length > 1}
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ alignItems: 'flex-end', gap: CARD_GAP, paddingHorizontal: GUTTER }}
    />
  );
}
