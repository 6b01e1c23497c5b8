import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format';
import { Notice } from '@/ui';

/** A larger difference from the asking price is probably a typing error. */
const MAX_PLAUSIBLE_RATIO = 0.3;

interface PriceComparisonProps {
  amountEur: number | undefined;
  askingPriceEur: number;
}

export function PriceComparison({ amountEur, askingPriceEur }: PriceComparisonProps): ReactElement {
  const { t } = useTranslation('offers');
  const { formatEuros, formatPercent } = useFormatter();
  const price = formatEuros(askingPriceEur);
  const noticeProps = { tone: 'accent', icon: 'pricetag' } as const;
  if (amountEur === undefined) {
    return <Notice {...noticeProps} message={t('comparison.asking', { price })} />;
  }
  if (amountEur === askingPriceEur) {
    return <Notice {...noticeProps} message={t('comparison.equal')} />;
  }

  const difference = Math.abs(amountEur - askingPriceEur);
  const ratio = difference / askingPriceEur;
  const message = t(amountEur < askingPriceEur ? 'comparison.below' : 'comparison.above', {
    amount: formatEuros(difference),
    percent: formatPercent(ratio),
    price,
  });
  return ratio > MAX_PLAUSIBLE_RATIO ? (
    <Notice tone="warning" title={t('comparison.check')} message={message} />
  ) : (
    <Notice {...noticeProps} message={message} />
  );
}
