import { FlashList } from '@shopify/flash-list';
import type { Href } from 'expo-router';
import xor from 'lodash/xor';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getToday } from '@/format';
import { Notice, Page, useBottomClearance } from '@/ui';

import type { ScheduleEntry } from './schedule';
import { ColumnHeadings, EntryItem, YearItem } from './ScheduleListItems';
import { buildScheduleRows } from './scheduleRows';

interface SchedulePageProps {
  subtitle: string;
  parentHref: Href;
  schedule: ScheduleEntry[];
  /** The date of the instalment that is marked as the next one. */
  nextDueDate?: string;
}

export function SchedulePage({
  subtitle,
  parentHref,
  schedule,
  nextDueDate,
}: SchedulePageProps): ReactElement {
  const { t } = useTranslation('mortgage');
  const paddingBottom = useBottomClearance();
  const currentYear = getToday().slice(0, 4);
  const [expandedYears, setExpandedYears] = useState([currentYear]);
  const rows = useMemo(() => buildScheduleRows(schedule, expandedYears), [schedule, expandedYears]);
  const [initialIndex] = useState(rows.findIndex(({ key }) => key === currentYear));

  return (
    <Page
      title={t('schedule.title')}
      subtitle={subtitle}
      parentHref={parentHref}
      pinned={<ColumnHeadings />}
      scroll={false}
      padded={false}
    >
      <FlashList
        keyboardShouldPersistTaps="handled"
        data={rows}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        contentContainerStyle={{ paddingBottom }}
        ListFooterComponent={<Notice className="m-3" message={t('schedule.note')} />}
        renderItem={({ item }) =>
          item.kind === 'year' ? (
            <YearItem
              summary={item}
              onToggle={() => setExpandedYears((years) => xor(years, [item.year]))}
            />
          ) : (
            <EntryItem
              entry={item}
              isNext={item.kind === 'instalment' && item.date === nextDueDate}
            />
          )
        }
      />
    </Page>
  );
}
