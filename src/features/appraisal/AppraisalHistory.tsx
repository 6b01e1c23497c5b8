import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toApiError, useListAppraisalsQuery, type ValuationResponse } from '@/api';
import type { Home } from '@/features/homes';
import { useFormatter } from '@/format';
import { Badge, Button, RetryNotice, RowGroup, Skeleton, SkeletonGroup, Text } from '@/ui';

import { useShareReport } from './useShareReport';

interface AppraisalRowProps {
  home: Home;
  valuation: ValuationResponse;
}

function AppraisalRow({ home, valuation }: AppraisalRowProps): ReactElement {
  const { t } = useTranslation('appraisal');
  const { formatDate, formatEuros } = useFormatter();
  const { shareReport, isSharing } = useShareReport(home);
  const date = formatDate(valuation.date);

  return (
    <View className="flex-row items-center gap-3 px-4 py-2.5">
      <View accessible className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="semibold">{formatEuros(valuation.value)}</Text>
          {valuation.isOutdated && <Badge tone="warning" label={t('history.outdated')} />}
        </View>
        <Text variant="footnote" color="muted">
          {date}
        </Text>
      </View>
      <Button
        variant="tinted"
        size="small"
        icon="share-outline"
        label={t('report.format')}
        aria-label={t('report.shareDated', { date })}
        loading={isSharing}
        onPress={() => shareReport(valuation.id)}
      />
    </View>
  );
}

function EarlierAppraisals({ home }: { home: Home }): ReactElement | null {
  const { t } = useTranslation('appraisal');
  const { currentData, error, isLoading, refetch } = useListAppraisalsQuery({ homeId: home.id });
  const valuations = currentData?.items.filter(({ id }) => id !== home.valuation?.appraisal?.id);

  // Most homes without a current appraisal have no history, so a skeleton would only flash.
  if (isLoading && home.valuation?.appraisal) {
    return (
      <SkeletonGroup className="gap-2">
        <Skeleton className="mx-1 mt-2 h-4 w-36" />
        <Skeleton shape="card" className="h-16" />
      </SkeletonGroup>
    );
  }

  // Being offline is announced elsewhere, and a 404 only means that the home has not synced yet.
  const isServerError = (toApiError(error).status ?? 0) >= 500;
  if (!valuations && isServerError) {
    return <RetryNotice tone="neutral" message={t('history.failed')} onRetry={refetch} />;
  }
  if (!valuations?.length) return null;

  const hasOutdated = valuations.some(({ isOutdated }) => isOutdated);
  return (
    <RowGroup
      title={t('history.title')}
      footnote={hasOutdated ? t('history.outdatedNote') : undefined}
    >
      {valuations.map((valuation) => (
        <AppraisalRow key={valuation.id} home={home} valuation={valuation} />
      ))}
    </RowGroup>
  );
}

/** The home's appraisals other than the current one. */
export function AppraisalHistory({ home }: { home: Home }): ReactElement {
  // A new valuation may add or outdate an appraisal, and remounting refetches the list.
  return <EarlierAppraisals key={home.valuation?.id} home={home} />;
}
