import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Notice } from '@/ui';

import type { ScanError } from './useRooms';

export function ScanErrorNotice({ error }: { error: ScanError }): ReactElement {
  const { t } = useTranslation(['floorArea', 'common']);
  if (error !== 'denied') return <Notice tone="danger" message={t(`errors.${error}`)} />;
  return (
    <Notice
      tone="warning"
      message={t('errors.denied')}
      action={{ label: t('common:openSettings'), onPress: () => void Linking.openSettings() }}
    />
  );
}
