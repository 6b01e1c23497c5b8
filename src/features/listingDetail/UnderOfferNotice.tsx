import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetNegotiationQuery } from '@/api';
import { useInboxRow } from '@/features/chat';
import { findStandingSale, getSaleTimelineHref } from '@/features/offers';
import { Notice } from '@/ui';

/** Links the buyer of the sale in progress to its timeline. */
export function UnderOfferNotice({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation('listing');
  const chat = useInboxRow({ listingId, role: 'buyer' });
  const { currentData: negotiation } = useGetNegotiationQuery(
    chat ? { threadId: chat.id } : skipToken,
  );

  if (!negotiation || !findStandingSale(negotiation)) {
    return <Notice tone="warning" icon="ribbon" message={t('screen.underOffer')} />;
  }
  return (
    <Notice
      tone="accent"
      icon="ribbon"
      message={t('screen.buyerUnderOffer')}
      action={{
        label: t('screen.openSale'),
        onPress: () => router.push(getSaleTimelineHref(negotiation.threadId)),
      }}
    />
  );
}
