import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getHomeHref, isHomeSold, useHomes } from '@/features/homes';
import { useFormatter } from '@/format';
import { Row, RowGroup } from '@/ui';

export function SoldHomes(): ReactElement | null {
  const { t } = useTranslation('homes');
  const { formatDate, formatEuros } = useFormatter();
  const soldHomes = useHomes().records?.filter(isHomeSold);
  if (!soldHomes?.length) return null;
  return (
    <RowGroup title={t('sold.listTitle')} footnote={t('sold.note')}>
      {soldHomes.map((home) => (
        <Row
          key={home.id}
          icon="key"
          tone="success"
          label={home.address}
          detail={`${formatEuros(home.soldPriceEur)} · ${formatDate(home.soldOn)}`}
          onPress={() => router.navigate(getHomeHref(home.id))}
        />
      ))}
    </RowGroup>
  );
}
