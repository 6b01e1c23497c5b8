import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QuoteResponse } from '@/api';
import { useFormatter } from '@/format';
import { GradientPanel, MetricTile, Text } from '@/ui';

export function QuoteHero({ quote }: { quote: QuoteResponse }): ReactElement {
  const { t } = useTranslation('renovation');
  const { formatEuros, formatEurosPerSquareMetre } = useFormatter();

  return (
    <GradientPanel className="gap-4 rounded-card p-4">
      <View accessible className="gap-0.5">
        <Text variant="label" color="onBrandMuted">
          {t('quote.total')}
        </Text>
        <Text variant="hero" color="white">
          {formatEuros(quote.total)}
        </Text>
        <Text variant="label" weight="medium" color="onBrandMuted">
          {t('quote.range', { low: formatEuros(quote.low), high: formatEuros(quote.high) })}
        </Text>
      </View>
      <View className="flex-row gap-2.5">
        <MetricTile
          onBrand
          label={t('quote.unitCost')}
          value={formatEurosPerSquareMetre(quote.total / quote.plan.areaM2)}
        />
        <MetricTile
          onBrand
          label={t('addedValue.label')}
          value={formatEuros(quote.addedValue?.amount, { signed: true })}
        />
      </View>
    </GradientPanel>
  );
}
