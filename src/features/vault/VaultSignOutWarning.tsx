import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/ui';

import { useVaultStatus } from './useVaultState';

/** Renders only when signing out would remove a working account key from this phone. */
export function VaultSignOutWarning(): ReactElement | null {
  const { t } = useTranslation('vault');
  if (useVaultStatus() !== 'ready') return null;
  return <Notice tone="warning" icon="key" message={t('signOutWarning')} />;
}
