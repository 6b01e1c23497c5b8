import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/store';
import { Card, EmptyView, Notice, useShowToast } from '@/ui';

import { applyKeyChange } from './keyQueries';
import { unlockVault } from './keyThunks';
import { RecoveryCodeForm } from './RecoveryCodeForm';
import { ResetVaultRow } from './ResetVaultRow';

export function UnlockPage(): ReactElement {
  const { t } = useTranslation('vault');
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  async function submitCode(code: string): Promise<void> {
    await dispatch(applyKeyChange(unlockVault(code)));
    showToast({ message: t('locked.unlocked') });
  }

  const introduction = (
    <Card>
      <EmptyView scene="vault" title={t('locked.title')} message={t('locked.message')} />
    </Card>
  );

  return (
    <RecoveryCodeForm
      title={t('title')}
      introduction={introduction}
      submitLabel={t('locked.unlock')}
      onSubmit={submitCode}
    >
      <Notice tone="neutral" message={t('locked.lostCode')} />
      <ResetVaultRow />
    </RecoveryCodeForm>
  );
}
