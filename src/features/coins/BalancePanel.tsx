import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientPanel, Text } from '@/ui';
import { CountUp } from '@/ui/charts';

import { CoinIcon } from './CoinIcon';

interface BalancePanelProps {
  balance: number;
  reservedCount: number;
}

export function BalancePanel({ balance, reservedCount }: BalancePanelProps): ReactElement {
  const { t } = useTranslation('coins');
  return (
    <GradientPanel className="flex-row items-center gap-3 rounded-card p-5">
      <View accessible testID="coin-balance" className="flex-1 gap-0.5">
        <Text variant="label" color="onBrandMuted">
          {t('balance')}
        </Text>
        <CountUp
          variant="display"
          color="white"
          value={balance}
          format={(count) => t('coinCount', { count: Math.round(count) })}
        />
        <Text variant="footnote" color={reservedCount > 0 ? 'onBrandWarning' : 'onBrandMuted'}>
          {reservedCount > 0 ? t('reserved', { count: reservedCount }) : t('noExpiry')}
        </Text>
      </View>
      <View className="rounded-full bg-white/10 p-2.5">
        <CoinIcon size={60} />
      </View>
    </GradientPanel>
  );
}
