import { FlashList } from '@shopify/flash-list';
import xor from 'lodash/xor';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getToday } from '@/format';
import { Notice, Page, useBottomClearance } from '@/ui';

import { getMortgageHref } from './hrefs';
import { getLoanStatus } from './loanStatus';
import type { MortgageScreenProps } from './MortgageRoute';
import { ColumnHeadings, EntryItem, YearItem } from './ScheduleListItems';
import { buildScheduleRows } from './scheduleRows';

export function ScheduleScreen({ home, mortgage }: MortgageScreenProps): ReactElement {
  const { t } = useTranslation('mortgage');
  const paddingBottom = useBottomClearance();
  const today = getToday();
  const currentYear = today.slice(0, 4);
  const [expandedYears, setExpandedYears] = useState([currentYear]);
  const { schedule, nextInstalment } = useMemo(
    () => getLoanStatus(mortgage, today),
    [mortgage, today],
  );
  const rows = useMemo(() => buildScheduleRows(schedule, expandedYears), [schedule, expandedYears]);
  const [initialIndex] = useState(rows.findIndex(({ key }) => key === currentYear));

  return (
    <Page
      title={t('schedule.title')}
      subtitle={home.address}
      parentHref={getMortgageHref(home.id)}
      pinned={<ColumnHeadings />}
      scroll={false}
      padded={false}
    >
      <FlashList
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
              isNext={item.kind === 'instalment' && item.date === nextInstalment?.date}
            />
          )
        }
      />
    </Page>
  );
}
