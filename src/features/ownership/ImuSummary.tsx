import size from 'lodash/size';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getToday, getYear, MISSING_VALUE, useFormatter } from '@/format';
import { Text } from '@/ui';

import { estimateImu, type TaxedHome } from './imu';
import { useImuRules } from './useImuRules';

interface ImuSummaryProps {
  home: TaxedHome;
  withSources?: boolean;
}

/** The IMU estimate of the current year. */
export function ImuSummary({ home, withSources = false }: ImuSummaryProps): ReactElement {
  const { t } = useTranslation('finances');
  const { formatEuros, formatNumber } = useFormatter();
  const rules = useImuRules();
  const year = getYear(getToday());
  const estimate = estimateImu(home, year, rules);

  function getFigure(): string {
    if (estimate.status === 'due') return formatEuros(estimate.amount, { cents: true });
    return estimate.status === 'exempt' ? t('imu.exempt') : MISSING_VALUE;
  }

  return (
    <View accessible className="gap-0.5">
      <Text variant="footnote" color="muted">
        {t('imu.title', { year })}
      </Text>
      <Text variant="title">{getFigure()}</Text>
      <Text variant="footnote" color="secondary">
        {estimate.status === 'due'
          ? t('imu.basis', {
              count: size(estimate.amountsByMonth),
              rate: formatNumber(estimate.ratePct),
              rateYear: estimate.rateYear,
            })
          : t(`imu.status.${estimate.status}`)}
      </Text>
      {withSources && estimate.status === 'due' && (
        <Text variant="caption" color="muted" className="pt-2">
          {t('imu.sources', { law: rules?.source, resolution: estimate.rateSource })}
        </Text>
      )}
    </View>
  );
}
