import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCents } from '@/features/bills';
import { convertToEuros, useFormatter } from '@/format';
import { GradientPanel, MetricTile, Text } from '@/ui';

import type { YearStatement } from './statement';

export function YearSummary({ yearStatement }: { yearStatement: YearStatement }): ReactElement {
  const { t } = useTranslation('statement');
  const formatter = useFormatter();
  const { year, months, incomeCents, costCents, netCents } = yearStatement;
  const isPartialYear = months.some(({ isFuture }) => isFuture);

  return (
    <GradientPanel className="gap-3 rounded-card p-4">
      <View accessible>
        <Text variant="label" color="onBrandMuted">
          {t(isPartialYear ? 'year.netToDate' : 'year.net', { year })}
        </Text>
        <Text adjustsFontSizeToFit numberOfLines={1} variant="display" color="white">
          {formatter.formatEuros(convertToEuros(netCents), { cents: true, signed: true })}
        </Text>
      </View>
      <View className="flex-row gap-2.5">
        <MetricTile onBrand label={t('income')} value={formatCents(incomeCents, formatter)} />
        <MetricTile onBrand label={t('costs')} value={formatCents(costCents, formatter)} />
      </View>
    </GradientPanel>
  );
}
