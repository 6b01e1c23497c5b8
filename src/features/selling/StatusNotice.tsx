import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SellerListing } from '@/api';
import { Notice } from '@/ui';

import { needsPriceReview } from './pricing';
import { RemovalCard } from './RemovalCard';
import { STATUS_STYLES } from './StatusBadge';

export function StatusNotice({ listing }: { listing: SellerListing }): ReactElement | null {
  const { t } = useTranslation('selling');
  const { status } = listing;
  if (status === 'removed') return <RemovalCard listing={listing} />;
  if (status === 'draft' || status === 'active' || status === 'withdrawn') return null;
  const detailKey = status === 'held' && !needsPriceReview(listing) ? 'heldAfterRemoval' : status;
  return <Notice {...STATUS_STYLES[status]} message={t(`statusDetail.${detailKey}`)} />;
}
