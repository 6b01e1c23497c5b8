import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutSheet } from '@/features/auth';
import { Button, Notice } from '@/ui';

import { LockLayout } from './LockLayout';
import { useLock } from './LockProvider';
import { useUnlockMethod } from './useUnlockMethod';

export function LockScreen(): ReactElement {
  const { t } = useTranslation(['lock', 'auth']);
  const { state, enrollment, hasAuthenticationFailed, authenticateUser } = useLock();
  const { method, icon } = useUnlockMethod();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const canUnlock = enrollment !== 'none';

  const footer = (
    <>
      {hasAuthenticationFailed && <Notice tone="danger" message={t('locked.failed')} />}
      {canUnlock && (
        <Button
          variant="onBrand"
          icon={icon}
          label={t('locked.unlock')}
          loading={state.prompt === 'open'}
          onPress={() => void authenticateUser('unlock')}
        />
      )}
      <Button
        variant="onBrandSecondary"
        label={t('auth:signOut.label')}
        onPress={() => setIsSignOutVisible(true)}
      />
    </>
  );

  return (
    <>
      <LockLayout
        icon="lock-closed"
        title={t('locked.title')}
        message={canUnlock ? t('locked.message', { method }) : t('locked.noPasscode')}
        footer={footer}
      />
      <SignOutSheet visible={isSignOutVisible} onCancel={() => setIsSignOutVisible(false)} />
    </>
  );
}
