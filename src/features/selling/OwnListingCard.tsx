import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SellerListing } from '@/api';
import { useHomeSummary, type Home } from '@/features/homes';
import { ListingCover } from '@/features/listings';
import { useFormatter } from '@/format';
import { Card, Icon, Text } from '@/ui';

import { getAskingPrice } from './pricing';
import { StatusBadge } from './StatusBadge';

const COUNTERS = [
  { field: 'viewCount', name: 'views', icon: 'eye-outline' },
  { field: 'saveCount', name: 'saves', icon: 'heart-outline' },
  { field: 'contactCount', name: 'contacts', icon: 'chatbubble-outline' },
] as const;

export interface OwnListingProps {
  home: Home;
  listing: SellerListing;
}

function Counters({ listing }: { listing: SellerListing }): ReactElement {
  const { t } = useTranslation('selling');
  const { formatNumber } = useFormatter();
  return (
    <View className="flex-row gap-2 border-t border-track pt-3">
      {COUNTERS.map(({ field, name, icon }) => (
        <View key={name} accessible className="flex-1 items-center">
          <Text variant="caption" color="muted">
            {t(`counts.${name}`)}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <Icon name={icon} size={16} color="accent" />
            <Text variant="heading">{formatNumber(listing[field])}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

export function OwnListingCard({
  home,
  listing,
  onPress,
}: OwnListingProps & { onPress?: () => void }): ReactElement {
  const { t } = useTranslation('selling');
  const { formatEuros } = useFormatter();
  const summary = useHomeSummary(home);
  return (
    <Card padded={false} onPress={onPress}>
      <View className="h-36 overflow-hidden rounded-t-card p-3">
        <ListingCover listing={listing} />
        <StatusBadge status={listing.status} />
      </View>
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="title">
              {formatEuros(listing.soldPriceEur ?? getAskingPrice(listing))}
            </Text>
            <Text variant="callout">{home.address}</Text>
            <Text variant="footnote" color="muted">
              {summary}
            </Text>
          </View>
          {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
        </View>
        {listing.publishedAt !== null && <Counters listing={listing} />}
        {listing.status === 'draft' && onPress && (
          <Text variant="callout" weight="semibold" color="accent">
            {t('list.continueDraft')}
          </Text>
        )}
      </View>
    </Card>
  );
}
