import range from 'lodash/range';

import type { ValueHistoryPoint } from '@/api';
import { getYear, type Formatter } from '@/format';
import type { TimeTick } from '@/ui/charts';

/**
 * Returns the points from `yearCount` years before the end of `semester`, starting with the value
 * in force on that day. Counting from today would lose the months by which OMI publishes late.
 */
export function selectPeriod(
  history: readonly ValueHistoryPoint[],
  semester: string,
  yearCount: number,
): ValueHistoryPoint[] {
  const startYear = Number(semester.slice(0, 4)) - yearCount;
  const startDate = `${startYear}-${semester.endsWith('1') ? '06-30' : '12-31'}`;
  return history.slice(
    Math.max(
      0,
      history.findLastIndex((point) => point.date <= startDate),
    ),
  );
}

function getMonthIndex(date: string): number {
  return getYear(date) * 12 + Number(date.slice(5, 7)) - 1;
}

/** Returns a tick every 6, 12 or 24 months between two `YYYY-MM-DD` dates, by their distance. */
export function buildTimeTicks(
  startDate: string,
  endDate: string,
  formatter: Formatter,
): TimeTick[] {
  const monthIndexes = range(getMonthIndex(startDate) + 1, getMonthIndex(endDate) + 1);
  const yearlyStep = monthIndexes.length < 72 ? 12 : 24;
  const step = monthIndexes.length < 24 ? 6 : yearlyStep;

  return monthIndexes
    .filter((monthIndex) => monthIndex % step === 0)
    .map((monthIndex) => {
      const year = String(Math.floor(monthIndex / 12));
      const date = `${year}-${monthIndex % 12 === 0 ? '01' : '07'}-01`;
      return {
        time: Date.parse(date),
        label: step === 6 ? formatter.formatShortMonth(date) : year,
      };
    });
}
