import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocationMap } from '@/features/map';
import { ReportLinkRow } from '@/features/neighbourhood';
import { Card, Text } from '@/ui';

import type { ListingDetail } from '../listing';

export function LocationCard({ listing }: { listing: ListingDetail }): ReactElement {
  const { t } = useTranslation('listing');
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text role="heading" variant="heading">
          {t('location.title')}
        </Text>
        <Text variant="callout" color="secondary">
          {compact([listing.address, listing.zoneName]).join(' · ')}
        </Text>
      </View>
      <LocationMap
        cityId={listing.zone.cityId}
        latitude={listing.lat}
        longitude={listing.lng}
        isExact={listing.showsExactLocation}
      />
      {!listing.showsExactLocation && (
        <Text variant="caption" color="muted">
          {t('location.approximate')}
        </Text>
      )}
      <ReportLinkRow subject={{ listingId: listing.id }} zoneName={listing.zone.name} />
    </Card>
  );
}
