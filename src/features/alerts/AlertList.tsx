import groupBy from 'lodash/groupBy';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { useFormatter } from '@/format';
import { Notice, Text, useBottomClearance, useRefreshControl } from '@/ui';

import { AlertsSkeleton } from './AlertsSkeleton';
import { DecisionAlertCard } from './DecisionAlertCard';
import { ListingAlertCard } from './ListingAlertCard';
import { sortBargains } from './sortBargains';
import type { Alert } from './useAlerts';
import { ValueAlertCard } from './ValueAlertCard';

interface AlertListProps {
  alerts: Alert[];
  isFetchingNextPage: boolean;
  onEndReached: () => void;
  /** Called when an unread alert is opened. */
  onRead: (alertId: string) => void;
  onRefresh: () => unknown;
}

export function AlertList({
  alerts,
  isFetchingNextPage,
  onEndReached,
  onRead,
  onRefresh,
}: AlertListProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatDate } = useFormatter();
  const bottomClearance = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);

  function formatDay({ createdAt }: Alert): string {
    if (moment().isSame(createdAt, 'day')) return t('today');
    if (moment().subtract(1, 'day').isSame(createdAt, 'day')) return t('yesterday');
    return formatDate(createdAt);
  }

  function renderCard(alert: Alert): ReactElement {
    if (alert.kind === 'value') return <ValueAlertCard alert={alert} onRead={onRead} />;
    if (alert.kind === 'decision') return <DecisionAlertCard alert={alert} onRead={onRead} />;
    return <ListingAlertCard alert={alert} onRead={onRead} />;
  }

  return (
    <SectionList
      keyboardShouldPersistTaps="handled"
      sections={Object.entries(groupBy(alerts, formatDay)).map(([key, data]) => ({
        key,
        data: sortBargains(data),
      }))}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomClearance }}
      renderSectionHeader={({ section }) => (
        <Text role="heading" variant="label" weight="semibold" color="muted" className="px-1 py-2">
          {section.key}
        </Text>
      )}
      renderItem={({ item }) => <View className="pb-3">{renderCard(item)}</View>}
      ListFooterComponent={
        isFetchingNextPage ? <AlertsSkeleton cardCount={1} /> : <Notice message={t('footnote')} />
      }
      onEndReached={onEndReached}
      refreshControl={refreshControl}
    />
  );
}
