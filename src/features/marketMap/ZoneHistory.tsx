import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage, useGetZoneQuery } from '@/api';
import { ZonePriceChart } from '@/features/neighbourhood';
import { Notice, Skeleton, SkeletonGroup } from '@/ui';

export function ZoneHistory({ zoneId }: { zoneId: string }): ReactElement {
  const { t } = useTranslation('map');
  const getErrorMessage = useErrorMessage();
  const { currentData: zone, error, isFetching, refetch } = useGetZoneQuery({ zoneId });

  if (!zone) {
    return error && !isFetching ? (
      <Notice
        tone="warning"
        title={t('zone.historyFailed')}
        message={getErrorMessage(error)}
        action={{ label: t('retry'), onPress: refetch }}
      />
    ) : (
      <SkeletonGroup>
        <Skeleton shape="card" className="h-48" />
      </SkeletonGroup>
    );
  }

  return <ZonePriceChart history={zone.history} />;
}
