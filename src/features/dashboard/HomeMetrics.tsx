import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLatestCosts } from '@/features/statement';
import { useFormatter } from '@/format';
import { MetricTile, Notice } from '@/ui';

import type { SectionProps } from './sections';

/** The latest month's costs, beside the `MetricTile` in `children`. */
export function HomeMetrics({
  home,
  onOpenSection,
  children,
}: PropsWithChildren<SectionProps>): ReactElement {
  const { t } = useTranslation('homes');
  const { formatEuros, formatMonthName } = useFormatter();
  const { month, costs } = useLatestCosts(home);
  return (
    <>
      {!home.valuation && (
        <Notice tone="accent" message={t(`estimate.${home.noValuationReason ?? 'waiting'}`)} />
      )}
      <View className="flex-row gap-3">
        <MetricTile
          label={t('monthCosts', { month: formatMonthName(month) })}
          value={formatEuros(costs)}
          onPress={() => onOpenSection('finances')}
        />
        {children}
      </View>
    </>
  );
}
