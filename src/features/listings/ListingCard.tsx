import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useFormatter } from '@/format';
import { Card, Icon, Skeleton, Text, Touchable, type IconName } from '@/ui';

import { MatchBadge, PhotoBadge, PriceCutBadge, StatusBadge } from './badges';
import type { Listing } from './listing';
import { ListingCover } from './ListingImage';
import { useOpenListing } from './openedListing';
import { useListingText } from './useListingText';

const PHOTO_HEIGHT = 216;
const MATCH_BADGE_WIDTH = 100;

interface ListingCardProps {
  listing: Listing;
  /** A button for the photo's top right corner. */
  heart?: ReactNode;
  footer?: ReactNode;
  onPressMatch?: () => void;
}

function Fact({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={15} color="muted" />
      <Text variant="footnote" color="secondary">
        {label}
      </Text>
    </View>
  );
}

function Facts({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('listing');
  const { formatArea } = useFormatter();
  const floor = useListingText().describeFloor(listing);
  const { energyClass } = listing;
  return (
    <View className="mt-1 flex-row flex-wrap gap-x-3 gap-y-1">
      <Fact icon="resize-outline" label={formatArea(listing.areaM2)} />
      {floor !== null && <Fact icon="layers-outline" label={floor} />}
      {energyClass && <Fact icon="leaf-outline" label={t('energy.class', { energyClass })} />}
    </View>
  );
}

export function ListingCard({
  listing,
  heart,
  footer,
  onPressMatch,
}: ListingCardProps): ReactElement {
  const { t } = useTranslation('listing');
  const { formatEuros, formatEurosPerSquareMetre } = useFormatter();
  const { getTitle } = useListingText();
  const { fontScale } = useWindowDimensions();
  const openListing = useOpenListing();

  // The buttons are siblings of the `Touchable`, which would hide them from screen readers.
  return (
    <Card padded={false} testID="listing-card">
      <Touchable feedback="row" onPress={() => openListing(listing)}>
        <View className="overflow-hidden rounded-t-card" style={{ height: PHOTO_HEIGHT }}>
          <ListingCover listing={listing} />
          <View className="absolute left-3 right-14 top-3 gap-1.5">
            <StatusBadge listing={listing} />
            <PriceCutBadge listing={listing} />
          </View>
          {listing.isSellerVerified && (
            <View className="absolute bottom-3 left-3">
              <PhotoBadge icon="shield-checkmark" label={t('badge.verified')} />
            </View>
          )}
          {listing.photoCount > 1 && (
            <View aria-hidden className="absolute bottom-3 right-3">
              <PhotoBadge icon="images-outline" label={String(listing.photoCount)} />
            </View>
          )}
        </View>
        <View className="gap-0.5 px-4 pb-4 pt-3">
          <View
            className="flex-row flex-wrap items-baseline gap-x-1.5"
            style={{ paddingRight: MATCH_BADGE_WIDTH * fontScale }}
          >
            <Text variant="title" weight="bold">
              {formatEuros(listing.priceEur)}
            </Text>
            <Text variant="footnote" color="muted">
              {formatEurosPerSquareMetre(listing.priceEurM2)}
            </Text>
          </View>
          <Text variant="callout" numberOfLines={2}>
            {`${getTitle(listing)} · ${listing.zoneName}`}
          </Text>
          <Facts listing={listing} />
        </View>
      </Touchable>
      <View className="absolute right-2 top-2">{heart}</View>
      <View className="absolute right-4 min-h-11 justify-center" style={{ top: PHOTO_HEIGHT + 3 }}>
        <MatchBadge score={listing.matchScore} onPress={onPressMatch} />
      </View>
      {footer}
    </Card>
  );
}

/** Belongs in a `SkeletonGroup`. */
export function ListingCardSkeleton(): ReactElement {
  return (
    <Card padded={false}>
      <View className="rounded-t-card bg-track" style={{ height: PHOTO_HEIGHT }} />
      <View className="gap-2.5 p-4">
        <Skeleton className="h-6 w-32" />
        <Skeleton className="h-4 w-56" />
        <Skeleton className="h-3 w-44" />
      </View>
    </Card>
  );
}
