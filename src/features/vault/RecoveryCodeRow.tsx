import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/ui';

import { useVaultStatus } from './useVaultState';

export function RecoveryCodeRow(): ReactElement {
  const { t } = useTranslation('vault');
  const status = useVaultStatus();
  const isKnown = status !== 'loading' && status !== 'error';
  return (
    <Row
      icon="key-outline"
      label={t('recoveryCode')}
      detail={t(`row.${isKnown ? status : 'unknown'}`)}
      onPress={() => router.navigate('/vault/recovery-code')}
    />
  );
}
