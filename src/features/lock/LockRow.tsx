import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow, useShowToast } from '@/ui';

import { useLock } from './LockProvider';
import { useChangeLock } from './useChangeLock';
import { useUnlockMethod } from './useUnlockMethod';

export function LockRow(): ReactElement {
  const { t } = useTranslation('lock');
  const { state, isEnabled, enrollment } = useLock();
  const { method } = useUnlockMethod();
  const changeLock = useChangeLock();
  const showToast = useShowToast();
  const isUnavailable = enrollment === 'none';

  async function handleChange(shouldEnable: boolean): Promise<void> {
    const result = await changeLock(shouldEnable);
    if (result === 'failed') showToast({ tone: 'danger', message: t('changeFailed') });
  }

  return (
    <SwitchRow
      icon="lock-closed-outline"
      label={t('row.label')}
      detail={isUnavailable ? t('row.noPasscode') : t('row.detail', { method })}
      value={isEnabled === true}
      disabled={isUnavailable || state.prompt === 'open'}
      onValueChange={handleChange}
    />
  );
}
