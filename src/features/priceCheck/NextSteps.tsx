import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getClosingCostsHref } from '@/features/closingCosts';
import { getNeighbourhoodHref } from '@/features/neighbourhood';
import { getSimulatorHref } from '@/features/simulator';
import { useFormatter } from '@/format';
import { Row, RowGroup } from '@/ui';

interface NextStepsProps {
  price?: number;
  point?: { lat: number; lng: number; label: string };
}

export function NextSteps({ price, point }: NextStepsProps): ReactElement | null {
  const { t } = useTranslation(['priceCheck', 'tools']);
  const { formatEuros } = useFormatter();
  if (!price && !point) return null;
  const priceDetail = t('nextSteps.forPrice', { price: formatEuros(price) });

  return (
    <RowGroup title={t('nextSteps.title')}>
      {price !== undefined && (
        <Row
          icon="cash"
          label={t('tools:items.closingCosts.title')}
          detail={priceDetail}
          onPress={() => router.push(getClosingCostsHref({ price }))}
        />
      )}
      {price !== undefined && (
        <Row
          icon="calculator"
          label={t('tools:items.simulator.title')}
          detail={priceDetail}
          onPress={() => router.push(getSimulatorHref({ price }))}
        />
      )}
      {point && (
        <Row
          icon="map"
          label={t('tools:items.neighbourhood.title')}
          detail={t('tools:items.neighbourhood.description')}
          onPress={() => router.push(getNeighbourhoodHref(point))}
        />
      )}
    </RowGroup>
  );
}
