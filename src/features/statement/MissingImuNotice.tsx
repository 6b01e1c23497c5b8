import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/features/homes';
import { estimateImu, getOwnershipHref, useImuRules } from '@/features/ownership';
import { Notice } from '@/ui';

/** Says why the statement of `year` lacks an IMU that may be due. */
export function MissingImuNotice({
  home,
  year,
}: {
  home: Home;
  year: number;
}): ReactElement | null {
  const { t } = useTranslation('statement');
  const estimate = estimateImu(home, year, useImuRules());
  const status =
    estimate.status === 'due' && estimate.rateYear > year ? 'noLocalRate' : estimate.status;

  if (status === 'incomplete') {
    return (
      <Notice
        tone="accent"
        message={t('imu.incomplete')}
        action={{
          label: t('imu.addDetails'),
          onPress: () => router.navigate(getOwnershipHref(home.id)),
        }}
      />
    );
  }
  return status === 'noLocalRate' || status === 'rulesUnavailable' ? (
    <Notice message={t(`imu.${status}`)} />
  ) : null;
}
