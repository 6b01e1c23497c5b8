import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { MetricTile, Notice } from '@/ui';

import type { SectionProps } from './sections';

export function HomeMetrics({ home, onOpenSection }: SectionProps): ReactElement {
  const { t } = useTranslation('homes');
  const { formatEuros, formatEurosPerSquareMetre } = useFormatter();
  return (
    <>
      {!home.valuation && (
        <Notice tone="accent" message={t(`estimate.${home.noValuationReason ?? 'waiting'}`)} />
      )}
      <View className="flex-row gap-3">
        <MetricTile
          label={t('estimate.title')}
          value={formatEuros(home.valuation?.value)}
          onPress={() => onOpenSection('value')}
        />
        <MetricTile
          label={t('zone.price')}
          value={formatEurosPerSquareMetre(home.zone?.medianEurM2)}
        />
      </View>
    </>
  );
}
