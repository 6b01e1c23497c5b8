import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getChangeColor } from '@/features/value';
import { getToday, useFormatter } from '@/format';
import { Text } from '@/ui';

import { computePurchaseGain, type PurchasedHome } from './purchaseGain';

export function GainSummary({ home }: { home: PurchasedHome }): ReactElement {
  const { t } = useTranslation('finances');
  const { formatEuros, formatPercent } = useFormatter();
  const gain = computePurchaseGain(home, getToday());

  function getExplanation(): string {
    if (!gain) return t(home.valuation ? 'gain.missingPrice' : 'gain.missingValue');
    return t(gain.annualRatio === null ? 'gain.total' : 'gain.totalAndAnnual', {
      percent: formatPercent(gain.ratio, { signed: true }),
      price: formatEuros(home.purchasePriceEur),
      annualPercent: formatPercent(gain.annualRatio, { signed: true }),
    });
  }

  return (
    <View accessible className="gap-0.5">
      <Text variant="footnote" color="muted">
        {t(gain && gain.amount < 0 ? 'gain.lossTitle' : 'gain.title')}
      </Text>
      <Text variant="title" color={gain ? getChangeColor(gain.amount) : 'foreground'}>
        {formatEuros(gain?.amount, { signed: true })}
      </Text>
      <Text variant="footnote" color="secondary">
        {getExplanation()}
      </Text>
    </View>
  );
}
