import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LockRow } from '@/features/lock';
import { RecoveryCodeRow } from '@/features/vault';
import { Row, RowGroup } from '@/ui';

export function SecurityGroup(): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <RowGroup title={t('security')}>
      <LockRow />
      <RecoveryCodeRow />
      <Row
        icon="phone-portrait-outline"
        label={t('devices.title')}
        onPress={() => router.navigate('/account/devices')}
      />
    </RowGroup>
  );
}
