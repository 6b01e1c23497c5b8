import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { GradientPanel, MetricTile, Text } from '@/ui';

import type { LoanCost } from './schedule';

export function PaymentPreview({ cost }: { cost: LoanCost | undefined }): ReactElement {
  const { t } = useTranslation('mortgage');
  const { formatEuros } = useFormatter();

  return (
    <GradientPanel className="gap-3 rounded-card p-4">
      <View accessible aria-live="polite">
        <Text variant="footnote" color="onBrandMuted">
          {t('monthlyPayment')}
        </Text>
        <Text variant="display" color="white" adjustsFontSizeToFit numberOfLines={1}>
          {formatEuros(cost?.payment, { cents: true })}
        </Text>
      </View>
      <View className="flex-row gap-2.5">
        <MetricTile onBrand label={t('totalInterest')} value={formatEuros(cost?.totalInterest)} />
        <MetricTile onBrand label={t('form.totalRepaid')} value={formatEuros(cost?.totalRepaid)} />
      </View>
    </GradientPanel>
  );
}
