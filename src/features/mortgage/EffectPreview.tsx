import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MortgageResponse } from '@/api';
import { useFormatter } from '@/format';
import { Icon, Text, useChangeAnnouncement } from '@/ui';

import { getLoanStatus } from './loanStatus';

interface ComparisonRowProps {
  label: string;
  before: string;
  after: string;
}

function ComparisonRow({ label, before, after }: ComparisonRowProps): ReactElement {
  const { t } = useTranslation('mortgage');
  const hasChanged = before !== after;

  return (
    <View
      accessible
      aria-label={hasChanged ? t('event.comparison', { label, before, after }) : undefined}
      className="flex-row flex-wrap items-center gap-x-1.5"
    >
      <Text variant="label" color="secondary" className="grow">
        {label}
      </Text>
      {hasChanged && (
        <>
          <Text variant="label" color="secondary">
            {before}
          </Text>
          <Icon name="arrow-forward" size={14} color="muted" />
        </>
      )}
      <Text variant="label" weight="semibold">
        {after}
      </Text>
    </View>
  );
}

interface EffectPreviewProps {
  /** The mortgage without the event. */
  baseline: MortgageResponse;
  /** Adds the event to `baseline`; undefined while the form is invalid. */
  changes: Partial<MortgageResponse> | undefined;
  date: string;
}

export function EffectPreview({ baseline, changes, date }: EffectPreviewProps): ReactElement {
  const { t } = useTranslation('mortgage');
  const { formatEuros, formatShortMonth } = useFormatter();
  const before = useMemo(() => getLoanStatus(baseline, date), [baseline, date]);
  const after = changes ? getLoanStatus({ ...baseline, ...changes }, date) : before;
  const interestSaved = Math.round(before.interestLeft - after.interestLeft);
  const effectLabel = t(interestSaved < 0 ? 'event.extraInterest' : 'event.interestSaved');
  const effectAmount = formatEuros(changes && Math.abs(interestSaved));
  useChangeAnnouncement(changes ? `${effectLabel}: ${effectAmount}` : null);

  return (
    <View className="gap-2 rounded-control bg-inset p-3.5">
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="callout" weight="semibold">
          {effectLabel}
        </Text>
        <Text variant="title" color={interestSaved > 0 ? 'success' : 'foreground'}>
          {effectAmount}
        </Text>
      </View>
      <ComparisonRow
        label={t('monthlyPayment')}
        before={formatEuros(before.nextInstalment?.amount ?? 0, { cents: true })}
        after={formatEuros(after.nextInstalment?.amount ?? 0, { cents: true })}
      />
      <ComparisonRow
        label={t('event.lastPayment')}
        before={formatShortMonth(before.endDate)}
        after={formatShortMonth(after.endDate)}
      />
    </View>
  );
}
