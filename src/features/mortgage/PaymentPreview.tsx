import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { GradientPanel, MetricTile, Text, useChangeAnnouncement } from '@/ui';

import type { LoanCost } from './schedule';

export function PaymentPreview({ cost }: { cost: LoanCost | undefined }): ReactElement {
  const { t } = useTranslation('mortgage');
  const { formatEuros } = useFormatter();
  const payment = formatEuros(cost?.payment, { cents: true });
  useChangeAnnouncement(cost ? `${t('monthlyPayment')}: ${payment}` : null);

  return (
    <GradientPanel className="gap-3 rounded-card p-4">
      <View accessible>
        <Text variant="footnote" color="onBrandMuted">
          {t('monthlyPayment')}
        </Text>
        <Text variant="display" color="white" adjustsFontSizeToFit numberOfLines={1}>
          {payment}
        </Text>
      </View>
      <View className="flex-row gap-2.5">
        <MetricTile onBrand label={t('totalInterest')} value={formatEuros(cost?.totalInterest)} />
        <MetricTile onBrand label={t('form.totalRepaid')} value={formatEuros(cost?.totalRepaid)} />
      </View>
    </GradientPanel>
  );
}
