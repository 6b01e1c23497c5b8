import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import type { ScheduleEntry } from './schedule';

export interface YearSummary extends Pick<
  ScheduleEntry,
  'amount' | 'interest' | 'principal' | 'balance'
> {
  kind: 'year';
  year: string;
  isExpanded: boolean;
}

type ScheduleRow = (YearSummary | ScheduleEntry) & { key: string };

/** Returns a row for each calendar year, followed by its entries if it is in `expandedYears`. */
export function buildScheduleRows(
  schedule: ScheduleEntry[],
  expandedYears: string[],
): ScheduleRow[] {
  const entriesByYear = groupBy(schedule, ({ date }) => date.slice(0, 4));
  return Object.entries(entriesByYear).flatMap(([year, entries]): ScheduleRow[] => {
    const isExpanded = expandedYears.includes(year);
    const yearRow: ScheduleRow = {
      kind: 'year',
      key: year,
      year,
      isExpanded,
      amount: sumBy(entries, 'amount'),
      interest: sumBy(entries, 'interest'),
      principal: sumBy(entries, 'principal'),
      balance: Math.min(...entries.map(({ balance }) => balance)),
    };
    if (!isExpanded) return [yearRow];
    return [yearRow, ...entries.map((entry, index) => ({ ...entry, key: `${year}-${index}` }))];
  });
}
