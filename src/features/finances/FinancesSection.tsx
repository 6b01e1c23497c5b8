import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getUtilitiesHref } from '@/features/bills';
import type { Home } from '@/features/homes';
import { EquityCard } from '@/features/mortgage';
import { OwnershipCard } from '@/features/ownership';
import { RunningCostsCard } from '@/features/statement';
import { Row, RowGroup } from '@/ui';

export function FinancesSection({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('finances');
  return (
    <>
      <EquityCard home={home} />
      <RunningCostsCard home={home} />
      <RowGroup>
        <Row
          icon="flash-outline"
          label={t('utilities.title')}
          detail={t('utilities.detail')}
          onPress={() => router.navigate(getUtilitiesHref(home.id))}
        />
      </RowGroup>
      <OwnershipCard home={home} />
    </>
  );
}
