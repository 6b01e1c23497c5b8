import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { Badge, Icon, Text, Touchable } from '@/ui';

import type { ScheduleEntry } from './schedule';
import type { YearSummary } from './scheduleRows';

const COLUMNS = ['principal', 'interest', 'balance'] as const;

/** Shows `children` as the title, with the amount, its split and the remaining balance. */
function PaymentFigures({
  row,
  children,
}: PropsWithChildren<{ row: YearSummary | ScheduleEntry }>): ReactElement {
  const { t } = useTranslation('mortgage');
  const { formatEuros } = useFormatter();
  const options = { cents: row.kind !== 'year' };

  return (
    <View className="gap-0.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5">{children}</View>
        <Text variant="footnote" color="secondary">
          {t(row.kind === 'instalment' ? 'schedule.instalmentAmount' : 'schedule.totalAmount')}
        </Text>
        <Text variant="callout" weight="semibold">
          {formatEuros(row.amount, options)}
        </Text>
      </View>
      <View className="flex-row gap-2">
        {COLUMNS.map((column) => (
          <Text
            key={column}
            aria-label={`${t(`schedule.${column}`)} ${formatEuros(row[column], options)}`}
            variant="footnote"
            color="secondary"
            adjustsFontSizeToFit
            numberOfLines={1}
            className={`flex-1 ${column === 'balance' ? 'text-right' : ''}`}
          >
            {formatEuros(row[column], options)}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function ColumnHeadings(): ReactElement {
  const { t } = useTranslation('mortgage');
  return (
    <View aria-hidden className="flex-row gap-2 pt-1">
      {COLUMNS.map((column) => (
        <Text
          key={column}
          variant="caption"
          weight="semibold"
          color="secondary"
          className={`flex-1 ${column === 'balance' ? 'text-right' : ''}`}
        >
          {t(`schedule.${column}`)}
        </Text>
      ))}
    </View>
  );
}

export function YearItem({
  summary,
  onToggle,
}: {
  summary: YearSummary;
  onToggle: () => void;
}): ReactElement {
  return (
    <View className="border-b border-track bg-card">
      <Touchable
        feedback="row"
        aria-expanded={summary.isExpanded}
        onPress={onToggle}
        className="px-4 py-3"
      >
        <PaymentFigures row={summary}>
          <Text variant="heading">{summary.year}</Text>
          <Icon
            name={summary.isExpanded ? 'chevron-up' : 'chevron-down'}
            size={16}
            color="accent"
          />
        </PaymentFigures>
      </Touchable>
    </View>
  );
}

export function EntryItem({
  entry,
  isNext,
}: {
  entry: ScheduleEntry;
  isNext: boolean;
}): ReactElement {
  const { t } = useTranslation('mortgage');
  const { formatDayAndMonth } = useFormatter();

  return (
    <View accessible className="border-b border-track px-4 py-2.5">
      <PaymentFigures row={entry}>
        <Text variant="callout" weight="medium">
          {formatDayAndMonth(entry.date)}
        </Text>
        {isNext && <Badge label={t('schedule.next')} />}
        {entry.kind === 'prepayment' && <Badge tone="success" label={t('schedule.prepayment')} />}
      </PaymentFigures>
    </View>
  );
}
