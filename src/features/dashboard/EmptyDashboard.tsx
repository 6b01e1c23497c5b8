import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHomes } from '@/features/homes';
import { Button, Card, EmptyView, Row, RowGroup } from '@/ui';
import { HousesIllustration } from '@/ui/illustrations';

const BENEFITS = [
  { id: 'prices', icon: 'ribbon-outline' },
  { id: 'history', icon: 'trending-up' },
  { id: 'privacy', icon: 'lock-closed-outline' },
] as const;

export function EmptyDashboard(): ReactElement {
  const { t } = useTranslation('homes');
  const actionLabel = t(useHomes().records?.length ? 'list.add' : 'empty.action');
  return (
    <>
      <Card>
        <EmptyView
          illustration={<HousesIllustration />}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: actionLabel, onPress: () => router.navigate('/homes/new') }}
          className="-mb-3"
        >
          <Button
            variant="text"
            size="medium"
            icon="map-outline"
            label={t('empty.explore')}
            className="-mt-2"
            onPress={() => router.navigate('/market?view=map')}
          />
        </EmptyView>
      </Card>
      <RowGroup>
        {BENEFITS.map(({ id, icon }) => (
          <Row
            key={id}
            icon={icon}
            label={t(`empty.${id}.title`)}
            detail={t(`empty.${id}.detail`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
