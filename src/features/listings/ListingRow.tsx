import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { Card, Text, Touchable } from '@/ui';

import { MatchBadge, StatusBadge } from './badges';
import type { Listing } from './listing';
import { ListingCover } from './ListingImage';
import { useOpenListing } from './openedListing';
import { useListingText } from './useListingText';

interface ListingRowProps {
  listing: Listing;
  /** Replaces the row's badges, beside the price. It must not be a control. */
  trailing?: ReactNode;
  footer?: ReactNode;
  /** Defaults to opening the listing. */
  onPress?: () => void;
}

export function ListingRow({ listing, trailing, footer, onPress }: ListingRowProps): ReactElement {
  const { formatArea, formatEuros } = useFormatter();
  const { getTitle } = useListingText();
  const openListing = useOpenListing();

  return (
    <Card padded={false} testID="listing-row">
      <Touchable
        feedback="row"
        onPress={() => (onPress ? onPress() : openListing(listing))}
        className="flex-row gap-3 p-2.5"
      >
        <View className="min-h-24 w-24 overflow-hidden rounded-control">
          <ListingCover listing={listing} />
        </View>
        <View className="flex-1 justify-center gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-1">
            <Text variant="heading" weight="bold">
              {formatEuros(listing.priceEur)}
            </Text>
            {trailing ?? <MatchBadge score={listing.matchScore} />}
          </View>
          <View>
            <Text variant="label" numberOfLines={1}>
              {getTitle(listing)}
            </Text>
            <Text variant="footnote" color="muted" numberOfLines={1}>
              {`${formatArea(listing.areaM2)} · ${listing.zoneName}`}
            </Text>
          </View>
          {!trailing && <StatusBadge isShort listing={listing} />}
        </View>
      </Touchable>
      {footer}
    </Card>
  );
}
