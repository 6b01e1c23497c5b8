import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorView, useErrorMessage, useListDevicesQuery } from '@/api';
import { Page, RetryNotice, Row, RowGroup, RowGroupSkeleton, SkeletonGroup } from '@/ui';

import { CurrentDeviceRow, OtherDeviceRow } from './DeviceRows';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const getErrorMessage = useErrorMessage();
  const { data, error, isFetching, refetch } = useListDevicesQuery();
  const [currentDevices, otherDevices] = partition(data?.items, 'isCurrent');

  return (
    <Page title={t('devices.title')} parentHref="/profile" onRefresh={refetch}>
      {!data && !error && (
        <SkeletonGroup className="gap-3">
          <RowGroupSkeleton hasTitle rowCount={1} />
          <RowGroupSkeleton hasTitle rowCount={2} />
        </SkeletonGroup>
      )}
      {!data && error && <RequestErrorView error={error} retrying={isFetching} onRetry={refetch} />}
      {data && error && <RetryNotice message={getErrorMessage(error)} onRetry={refetch} />}
      {data && (
        <>
          <RowGroup title={t('devices.current')}>
            {currentDevices.map((device) => (
              <CurrentDeviceRow key={device.id} device={device} />
            ))}
          </RowGroup>
          <RowGroup
            title={t('devices.others')}
            footnote={otherDevices.length > 0 ? t('devices.hint') : undefined}
          >
            {otherDevices.map((device) => (
              <OtherDeviceRow key={device.id} device={device} onSignedOut={refetch} />
            ))}
            {otherDevices.length === 0 && (
              <Row
                icon="shield-checkmark-outline"
                tone="success"
                label={t('devices.emptyTitle')}
                detail={t('devices.emptyMessage')}
              />
            )}
          </RowGroup>
        </>
      )}
    </Page>
  );
}
