import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isHomeSold, type Home } from '@/features/homes';
import { useFormatter } from '@/format';
import { Row, RowGroup } from '@/ui';

import { getEditorHref, getOwnListingHref } from './hrefs';
import { getAskingPrice } from './pricing';
import { StatusBadge } from './StatusBadge';
import { useHomeListing } from './useOwnListings';

/** Links to the home's listing, or offers one if the home is in a covered zone. */
export function OwnListingEntry({ home }: { home: Home }): ReactElement | null {
  const { t } = useTranslation('selling');
  const { formatEuros } = useFormatter();
  const { listing } = useHomeListing(home.id);
  if (!listing && (!home.zone || isHomeSold(home))) return null;
  return (
    <RowGroup>
      {listing ? (
        <Row
          icon="megaphone"
          label={t('entry.listing')}
          detail={formatEuros(listing.soldPriceEur ?? getAskingPrice(listing))}
          trailing={<StatusBadge status={listing.status} />}
          onPress={() => router.push(getOwnListingHref(home.id))}
        />
      ) : (
        <Row
          icon="megaphone"
          label={t('entry.title')}
          detail={t('entry.detail')}
          onPress={() => router.push(getEditorHref(home.id))}
        />
      )}
    </RowGroup>
  );
}
