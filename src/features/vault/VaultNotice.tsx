import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/api';
import { Notice, RetryNotice } from '@/ui';

import { useVaultState } from './useVaultState';

/** Says why documents cannot be opened on this phone; renders nothing when they can. */
export function VaultNotice(): ReactElement | null {
  const { t } = useTranslation('vault');
  const getErrorMessage = useErrorMessage();
  const { status, hasRecoveryCode, error, retry } = useVaultState();

  if (status === 'error') {
    return (
      <RetryNotice
        tone="danger"
        title={t('loadFailed')}
        message={getErrorMessage(error)}
        onRetry={retry}
      />
    );
  }
  if (status !== 'locked') return null;
  return (
    <Notice
      tone="warning"
      icon="lock-closed"
      title={t('locked.title')}
      message={t(hasRecoveryCode ? 'locked.message' : 'otherPhone.summary')}
      action={{ label: t('locked.unlock'), onPress: () => router.navigate('/vault') }}
    />
  );
}
