import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage, useGetZoneQuery } from '@/api';
import { buildTimeTicks } from '@/features/value';
import { useFormatter } from '@/format';
import { Notice, Skeleton, SkeletonGroup } from '@/ui';
import { LineChart } from '@/ui/charts';

/** `2026-1` is `2026-04-01`. */
function getSemesterMidpoint(semester: string): string {
  return `${semester.slice(0, 4)}-${semester.endsWith('1') ? '04' : '10'}-01`;
}

export function ZoneHistory({ zoneId }: { zoneId: string }): ReactElement {
  const { t } = useTranslation('map');
  const formatter = useFormatter();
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

  const [firstDate, ...laterDates] = zone.history.map(({ semester }) =>
    getSemesterMidpoint(semester),
  );
  const lastDate = laterDates.at(-1);
  if (!firstDate || !lastDate) return <Notice message={t('zone.noHistory')} />;

  return (
    <LineChart
      label={t('zone.history')}
      points={zone.history.map(({ semester, medianEurM2 }) => ({
        time: Date.parse(getSemesterMidpoint(semester)),
        value: medianEurM2,
        label: formatter.formatSemester(semester),
      }))}
      timeTicks={buildTimeTicks(firstDate, lastDate, formatter)}
      formatValue={formatter.formatEurosPerSquareMetre}
      formatAxisValue={formatter.formatEuros}
    />
  );
}
