import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { MAX_DOCUMENT_BYTES } from '@/features/vault';
import { useFormatter } from '@/format';
import { Notice } from '@/ui';

import { MAX_PAGE_COUNT } from './draft';
import type { PickError } from './useDraft';

export function PickErrorNotice({ error }: { error: PickError }): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const { formatFileSize } = useFormatter();
  const message = t(`pickErrors.${error}`, {
    limit: formatFileSize(MAX_DOCUMENT_BYTES),
    pageLimit: MAX_PAGE_COUNT,
  });

  if (error !== 'denied') return <Notice tone="danger" message={message} />;
  return (
    <Notice
      tone="warning"
      message={message}
      action={{ label: t('common:openSettings'), onPress: () => void Linking.openSettings() }}
    />
  );
}
