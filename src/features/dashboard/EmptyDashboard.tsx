import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAffordabilityHref } from '@/features/affordability';
import { useHomes } from '@/features/homes';
import { Card, EmptyView, Row, RowGroup } from '@/ui';
import { HousesIllustration } from '@/ui/illustrations';

export function EmptyDashboard(): ReactElement {
  const { t } = useTranslation(['homes', 'tools']);
  const actionLabel = t(useHomes().records?.length ? 'list.add' : 'empty.action');
  return (
    <>
      <Card>
        <EmptyView
          illustration={<HousesIllustration />}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: actionLabel, onPress: () => router.navigate('/homes/new') }}
        />
      </Card>
      <RowGroup>
        <Row
          icon="map-outline"
          label={t('empty.explore')}
          detail={t('empty.exploreDetail')}
          onPress={() => router.navigate('/market?view=map')}
        />
        <Row
          icon="wallet-outline"
          label={t('tools:items.affordability.title')}
          detail={t('tools:items.affordability.description')}
          onPress={() => router.navigate(getAffordabilityHref())}
        />
      </RowGroup>
    </>
  );
}
