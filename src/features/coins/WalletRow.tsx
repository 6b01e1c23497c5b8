import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetWalletQuery } from '@/api';
import { Row } from '@/ui';

export function WalletRow(): ReactElement {
  const { t } = useTranslation('coins');
  const { data: wallet } = useGetWalletQuery();
  return (
    <Row
      icon="wallet-outline"
      tone="warning"
      label={t('title')}
      value={wallet && t('coinCount', { count: wallet.balance })}
      onPress={() => router.navigate('/wallet')}
    />
  );
}
