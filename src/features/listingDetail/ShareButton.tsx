import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { getListingHref } from '@/features/listings';
import { useServices } from '@/platform';
import { IconButton, useShowToast } from '@/ui';

interface ShareButtonProps {
  listingId: string;
  /** Precedes the link in the shared text. */
  summary: string;
  variant: 'onPhoto' | 'plain';
}

export function ShareButton({ listingId, summary, variant }: ShareButtonProps): ReactElement {
  const { t } = useTranslation('listing');
  const { links } = useServices();
  const showToast = useShowToast();

  function shareListing(): void {
    links
      .shareRoute(getListingHref(listingId), t('share.text', { summary }))
      .catch(() => showToast({ tone: 'danger', message: t('share.failed') }));
  }

  return (
    <IconButton
      icon={Platform.OS === 'android' ? 'share-social-outline' : 'share-outline'}
      variant={variant}
      label={t('share.label')}
      onPress={shareListing}
    />
  );
}
