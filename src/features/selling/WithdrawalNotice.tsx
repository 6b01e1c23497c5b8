import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/ui';

import { useHomeListing } from './useOwnListings';

/** Warns that deleting `homeId` withdraws its listing, if it has one. */
export function WithdrawalNotice({ homeId }: { homeId: string }): ReactElement | null {
  const { t } = useTranslation('selling');
  const { listing } = useHomeListing(homeId);
  return listing && listing.status !== 'sold' ? (
    <Notice tone="warning" icon="megaphone" message={t('withdrawal')} />
  ) : null;
}
