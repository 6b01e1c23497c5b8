import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format';
import { Notice } from '@/ui';

interface PriceComparisonProps {
  askingPrice: number;
  maxPrice: number;
}

export function PriceComparison({ askingPrice, maxPrice }: PriceComparisonProps): ReactElement {
  const { t } = useTranslation('affordability');
  const { formatEuros } = useFormatter();
  const isAffordable = askingPrice <= maxPrice;

  return (
    <Notice
      tone={isAffordable ? 'success' : 'warning'}
      message={t(isAffordable ? 'comparison.within' : 'comparison.above', {
        price: formatEuros(askingPrice),
        excess: formatEuros(askingPrice - maxPrice),
      })}
    />
  );
}
