import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/ui';

export function AccountDataGroup(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <RowGroup title={t('title')}>
      <Row
        icon="download-outline"
        label={t('export.title')}
        onPress={() => router.navigate('/account/export')}
      />
      <Row
        icon="trash-outline"
        tone="danger"
        label={t('deletion.title')}
        onPress={() => router.navigate('/account/delete')}
      />
    </RowGroup>
  );
}
