import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/features/bills';
import { useFormatter } from '@/format';
import { RowGroup } from '@/ui';

import { ENTRY_CATEGORY_STYLES, isIncomeEntryCategory } from './categories';
import type { Entry } from './collection';
import { getEntryHref } from './hrefs';

interface EntryCardProps {
  homeId: string;
  entry: Entry;
  /** The heading above the first entry of a section. */
  sectionTitle?: string;
}

export function EntryCard({ homeId, entry, sectionTitle }: EntryCardProps): ReactElement {
  const { t } = useTranslation('statement');
  const { formatDate } = useFormatter();

  function describeDates({ date, recurrence, endDate }: Entry): string {
    if (recurrence === null) return formatDate(date);
    return t(endDate ? 'entries.repeatsUntil' : 'entries.repeatsFrom', {
      recurrence: t(`recurrences.${recurrence}`),
      date: formatDate(endDate ?? date),
    });
  }

  return (
    <RowGroup title={sectionTitle} className="pb-2">
      <AmountRow
        categoryStyle={ENTRY_CATEGORY_STYLES[entry.category]}
        label={entry.label ?? t(`categories.${entry.category}`)}
        detail={describeDates(entry)}
        euros={entry.amount}
        isIncome={isIncomeEntryCategory(entry.category)}
        isWaiting={entry.isWaiting}
        onPress={() => router.navigate(getEntryHref(homeId, entry.id))}
      />
    </RowGroup>
  );
}
