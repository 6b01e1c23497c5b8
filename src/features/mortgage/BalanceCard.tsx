import range from 'lodash/range';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MortgageResponse } from '@/api';
import { getToday, getYear, useFormatter } from '@/format';
import { Badge, Card, ProgressBar, Text } from '@/ui';
import { LineChart, type TimeTick } from '@/ui/charts';

import type { LoanStatus } from './loanStatus';

const MAX_TICK_COUNT = 6;
const TICK_STEPS_YEARS = [1, 2, 5];

function buildYearTicks(startDate: string, endDate: string): TimeTick[] {
  const years = range(getYear(startDate) + 1, getYear(endDate) + 1);
  const step = TICK_STEPS_YEARS.find((size) => years.length <= size * MAX_TICK_COUNT) ?? 10;
  return years
    .filter((year) => year % step === 0)
    .map((year) => ({ time: Date.UTC(year, 0), label: String(year) }));
}

interface BalanceCardProps {
  mortgage: MortgageResponse;
  status: LoanStatus;
  isWaiting: boolean;
}

export function BalanceCard({ mortgage, status, isWaiting }: BalanceCardProps): ReactElement {
  const { t } = useTranslation('mortgage');
  const { formatDate, formatEuros } = useFormatter();
  const { principal, startDate } = mortgage;
  const { balance, endDate, schedule } = status;
  const points = useMemo(
    () =>
      [{ date: startDate, balance: principal }, ...schedule].map((entry) => ({
        time: Date.parse(entry.date),
        value: entry.balance,
        label: formatDate(entry.date),
      })),
    [startDate, principal, schedule, formatDate],
  );

  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <View className="min-h-6 flex-row items-center justify-between gap-2">
          <Text variant="footnote" color="muted">
            {t('balance')}
          </Text>
          {isWaiting && <Badge tone="warning" icon="time-outline" label={t('overview.waiting')} />}
        </View>
        <Text variant="display" adjustsFontSizeToFit numberOfLines={1}>
          {formatEuros(balance, { cents: balance > 0 })}
        </Text>
      </View>
      <View className="gap-1.5">
        <ProgressBar progress={1 - balance / principal} label={t('overview.progress')} />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="footnote" color="secondary">
            {t('overview.repaid', { repaid: formatEuros(principal - balance) })}
          </Text>
          <Text variant="footnote" color={balance > 0 ? 'secondary' : 'success'}>
            {t(balance > 0 ? 'endsOn' : 'paidOffOn', { date: formatDate(endDate) })}
          </Text>
        </View>
      </View>
      <LineChart
        label={t('overview.chart')}
        points={points}
        timeTicks={buildYearTicks(startDate, endDate)}
        marker={{ time: Date.parse(getToday()), label: t('overview.today') }}
        formatValue={formatEuros}
        formatAxisValue={(value) => formatEuros(value, { compact: true })}
      />
    </Card>
  );
}
