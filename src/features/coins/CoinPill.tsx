import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetWalletQuery } from '@/api';
import { useFormatter } from '@/format';
import { Text, Touchable } from '@/ui';

import { CoinIcon } from './CoinIcon';

/** The balance, for a header. It opens the wallet. */
export function CoinPill(): ReactElement {
  const { t } = useTranslation('coins');
  const { formatNumber } = useFormatter();
  const { data: wallet } = useGetWalletQuery();

  return (
    <Touchable
      aria-label={wallet ? t('pillLabel', { count: wallet.balance }) : t('title')}
      onPress={() => router.navigate('/wallet')}
      className="min-h-11 min-w-11 justify-center"
    >
      <View className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-warning-tint pl-2 pr-3">
        <CoinIcon size={18} />
        <Text tabular variant="label" weight="semibold" color="warning" maxFontSizeMultiplier={1.4}>
          {formatNumber(wallet?.balance)}
        </Text>
      </View>
    </Touchable>
  );
}
