import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { Badge, Text } from '@/ui';

import { MatchBadge, PriceCutBadge, StatusBadge } from '../badges';
import type { Listing } from '../listing';
import { useListingText } from '../useListingText';

interface HeadlineProps {
  listing: Listing;
  onPressMatch?: () => void;
}

export function Headline({ listing, onPressMatch }: HeadlineProps): ReactElement {
  const { t } = useTranslation('listing');
  const { formatEuros } = useFormatter();
  const { getTitle } = useListingText();

  return (
    <View>
      <View className="mb-2 flex-row flex-wrap items-center gap-1.5">
        {listing.status !== 'sold' && <StatusBadge isShort listing={listing} />}
        {onPressMatch && (
          <View className="-my-2.5">
            <MatchBadge score={listing.matchScore} onPress={onPressMatch} />
          </View>
        )}
        <PriceCutBadge listing={listing} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="figure">{formatEuros(listing.priceEur)}</Text>
        {listing.isSellerVerified && (
          <Badge tone="success" icon="shield-checkmark" label={t('badge.verifiedSeller')} />
        )}
      </View>
      <Text role="heading">
        {`${getTitle(listing)} · `}
        <Text weight="semibold">{listing.zoneName}</Text>
      </Text>
      {listing.address !== null && (
        <Text variant="label" color="muted">
          {listing.address}
        </Text>
      )}
    </View>
  );
}
