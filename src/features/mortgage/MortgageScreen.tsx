import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getHomeHref } from '@/features/homes';
import { getToday, useFormatter } from '@/format';
import { SyncNotice } from '@/offline';
import { Button, MetricTile, Page, Row, RowGroup } from '@/ui';

import { BalanceCard } from './BalanceCard';
import { EventLists } from './EventLists';
import { formatRate } from './formatRate';
import { getEditMortgageHref, getScheduleHref } from './hrefs';
import { getLoanStatus } from './loanStatus';
import type { MortgageScreenProps } from './MortgageRoute';
import { RemoveMortgageButton } from './RemoveMortgageButton';

export function MortgageScreen({ home, mortgage, onRefresh }: MortgageScreenProps): ReactElement {
  const { t } = useTranslation(['mortgage', 'common']);
  const formatter = useFormatter();
  const { formatDate, formatEuros, formatNumber } = formatter;
  const today = getToday();
  const status = useMemo(() => getLoanStatus(mortgage, today), [mortgage, today]);
  const { nextInstalment } = status;

  return (
    <Page
      title={t('overview.title')}
      subtitle={home.address}
      parentHref={getHomeHref(home.id, 'finances')}
      onRefresh={onRefresh}
      trailing={
        <Button
          size="small"
          variant="tinted"
          label={t('common:edit')}
          onPress={() => router.navigate(getEditMortgageHref(home.id))}
        />
      }
    >
      <SyncNotice />
      <BalanceCard mortgage={mortgage} status={status} isWaiting={home.isWaiting} />
      {nextInstalment && (
        <View className="flex-row gap-3">
          <MetricTile
            label={t('overview.nextPayment')}
            value={formatEuros(nextInstalment.amount, { cents: true })}
            detail={formatDate(nextInstalment.date)}
          />
          <MetricTile
            label={t('paymentsLeft')}
            value={formatNumber(status.paymentsLeft)}
            detail={t('overview.currentRate', {
              rate: formatRate(nextInstalment.annualRatePct, formatter),
            })}
          />
        </View>
      )}
      <RowGroup>
        <Row
          icon="calendar-outline"
          label={t('schedule.title')}
          detail={t('schedule.detail')}
          onPress={() => router.navigate(getScheduleHref(home.id))}
        />
        <Row label={t('form.principal')} value={formatEuros(mortgage.principal)} />
        <Row label={t('overview.interestPaid')} value={formatEuros(status.interestPaid)} />
        <Row label={t('overview.interestLeft')} value={formatEuros(status.interestLeft)} />
      </RowGroup>
      <EventLists homeId={home.id} mortgage={mortgage} endDate={status.endDate} />
      <RemoveMortgageButton homeId={home.id} />
    </Page>
  );
}
