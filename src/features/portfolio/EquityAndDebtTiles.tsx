import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { MetricTile } from '@/ui';

import type { Portfolio } from './portfolio';

interface EquityAndDebtTilesProps {
  portfolio: Portfolio;
  onBrand?: boolean;
}

/** A total that omits a home states how many it covers. */
export function EquityAndDebtTiles({ portfolio, onBrand }: EquityAndDebtTilesProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const { formatEuros } = useFormatter();
  const { homeCount, equityCount, totalEquity, debtCount, totalDebt } = portfolio;

  function describeCoverage(coveredCount: number): string | undefined {
    const isPartial = coveredCount > 0 && coveredCount < homeCount;
    return isPartial ? t('coverage', { coveredCount, homeCount }) : undefined;
  }

  return (
    <View className="flex-row gap-3">
      <MetricTile
        onBrand={onBrand}
        label={t('equity')}
        value={formatEuros(totalEquity)}
        detail={describeCoverage(equityCount)}
      />
      <MetricTile
        onBrand={onBrand}
        label={t('debt')}
        value={formatEuros(totalDebt)}
        detail={describeCoverage(debtCount)}
      />
    </View>
  );
}
