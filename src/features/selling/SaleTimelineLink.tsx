import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SellerListing } from '@/api';
import { getSaleTimelineHref } from '@/features/offers';
import { Row, RowGroup } from '@/ui';

/** Links to the timeline of the listing's sale, if it has one. */
export function SaleTimelineLink({ listing }: { listing: SellerListing }): ReactElement | null {
  const { t } = useTranslation('selling');
  const { saleThreadId } = listing;
  if (!saleThreadId) return null;
  return (
    <RowGroup>
      <Row
        icon="footsteps"
        label={t('saleLink.title')}
        detail={t('saleLink.detail')}
        onPress={() => router.push(getSaleTimelineHref(saleThreadId))}
      />
    </RowGroup>
  );
}
