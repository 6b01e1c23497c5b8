import noop from 'lodash/noop';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpdateAccount } from '@/features/auth';
import { Button, Icon, Notice, Text } from '@/ui';

import { LockLayout } from './LockLayout';
import { useChangeLock } from './useChangeLock';
import { useUnlockMethod } from './useUnlockMethod';

const BENEFITS = [
  { key: 'switcher', icon: 'eye-off-outline' },
  { key: 'privacy', icon: 'phone-portrait-outline' },
  { key: 'profile', icon: 'options-outline' },
] as const;

export function LockOfferScreen({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('lock');
  const { method, icon } = useUnlockMethod();
  const changeLock = useChangeLock();
  const updateAccount = useUpdateAccount();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

  async function acceptOffer(): Promise<void> {
    setStatus('pending');
    const result = await changeLock(true);
    if (result === 'changed') onClose();
    else setStatus(result === 'failed' ? 'failed' : 'idle');
  }

  function declineOffer(): void {
    updateAccount({ biometricLock: false }).catch(noop);
    onClose();
  }

  const footer = (
    <>
      {status === 'failed' && <Notice tone="danger" message={t('changeFailed')} />}
      <Button
        variant="onBrand"
        icon={icon}
        label={t('offer.accept')}
        loading={status === 'pending'}
        onPress={acceptOffer}
      />
      <Button
        variant="onBrandSecondary"
        label={t('offer.decline')}
        disabled={status === 'pending'}
        onPress={declineOffer}
      />
    </>
  );

  return (
    <LockLayout
      icon="shield-checkmark"
      title={t('offer.title')}
      message={t('offer.message', { method })}
      footer={footer}
    >
      <View className="mt-4 gap-3.5 self-stretch rounded-card bg-white/10 p-4">
        {BENEFITS.map((benefit) => (
          <View key={benefit.key} className="flex-row items-center gap-3">
            <Icon name={benefit.icon} color="brandAmber" />
            <Text variant="callout" color="white" className="flex-1">
              {t(`offer.benefits.${benefit.key}`)}
            </Text>
          </View>
        ))}
      </View>
    </LockLayout>
  );
}
