import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListingCard } from '@/features/listings';
import { useFormatter } from '@/format';
import { Card, Row } from '@/ui';

import { FavouriteButton } from './FavouriteButton';
import { NoteRow } from './FavouriteNote';
import type { FavouriteListing } from './useFavourites';

export function FavouriteCard({ listing }: { listing: FavouriteListing }): ReactElement {
  const { t } = useTranslation('buyer');
  const { formatArea } = useFormatter();
  const footer = (
    <>
      <View className="mx-4 h-px bg-track opacity-80" />
      <NoteRow listing={listing} />
    </>
  );

  if ('priceEur' in listing) {
    return (
      <ListingCard
        listing={listing}
        heart={<FavouriteButton listing={listing} />}
        footer={footer}
      />
    );
  }
  return (
    <Card padded={false} className="pt-1">
      <Row
        icon="eye-off-outline"
        tone="neutral"
        label={t(`favourites.availability.${listing.status}`)}
        detail={`${formatArea(listing.areaM2)} · ${listing.zoneName}`}
        trailing={<FavouriteButton listing={listing} variant="plain" />}
      />
      {footer}
    </Card>
  );
}
