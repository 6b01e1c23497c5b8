import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorView } from '@/api';
import { Page, Skeleton, SkeletonGroup } from '@/ui';

import { OtherPhonePage } from './OtherPhonePage';
import { RecoveryCodeSetup } from './RecoveryCodeSetup';
import { UnlockPage } from './UnlockPage';
import { useVaultState } from './useVaultState';

/** The page for the next step of a vault that is not ready. */
export function VaultSetup(): ReactElement {
  const { t } = useTranslation('vault');
  const { status, hasRecoveryCode, error, retry } = useVaultState();

  if (status === 'needsRecoveryCode') return <RecoveryCodeSetup />;
  if (status === 'locked') return hasRecoveryCode ? <UnlockPage /> : <OtherPhonePage />;
  return (
    <Page title={t('title')} parentHref="/profile">
      {status === 'error' ? (
        <RequestErrorView title={t('loadFailed')} error={error} onRetry={retry} />
      ) : (
        <SkeletonGroup className="gap-4">
          <Skeleton shape="card" className="h-44" />
          <Skeleton shape="card" className="h-28" />
        </SkeletonGroup>
      )}
    </Page>
  );
}
