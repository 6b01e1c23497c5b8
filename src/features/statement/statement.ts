import findLast from 'lodash/findLast';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import orderBy from 'lodash/orderBy';
import range from 'lodash/range';

import type { ImuRules } from '@/api';
import type { Bill } from '@/features/bills';
import type { Entry } from '@/features/entries';
import type { Home } from '@/features/homes';
import { getMonth, getYear } from '@/format';

import {
  listBillLines,
  listEntryLines,
  listImuLines,
  listInterestLines,
  type StatementLine,
} from './lines';
import { summarizeLines, type Summary } from './summary';

interface StatementSources {
  home: Home;
  bills: Bill[];
  entries: Entry[];
  imuRules: ImuRules | undefined;
  today: string;
}

export interface MonthStatement extends Summary {
  month: string;
  /** A month after the current one has no lines. */
  isFuture: boolean;
  /** Largest first. */
  lines: StatementLine[];
}

export interface YearStatement extends Summary {
  year: number;
  /** January to December. */
  months: MonthStatement[];
}

export interface Statement {
  currentMonth: string;
  /** From the current year back to the first with data. */
  years: number[];
  getYearStatement: (year: number) => YearStatement;
  getMonthStatement: (month: string) => MonthStatement;
}

function findEarliestYear(dates: string[], maxYear: number): number {
  return dates.reduce((year, date) => Math.min(year, getYear(date)), maxYear);
}

/** A year is computed on its first use, so opening a statement spreads one year's bills only. */
export function createStatement({
  home,
  bills,
  entries,
  imuRules,
  today,
}: StatementSources): Statement {
  const currentMonth = getMonth(today);
  const currentYear = getYear(today);
  const interestLines = listInterestLines(home);
  const firstRecordYear = findEarliestYear(
    [
      ...bills.map(({ periodStart }) => periodStart),
      ...entries.map(({ date }) => date),
      ...interestLines.map(({ month }) => month),
    ],
    currentYear,
  );
  const firstOwnedYear = home.purchaseDate ? getYear(home.purchaseDate) : firstRecordYear;
  const imuLines = range(firstOwnedYear, currentYear + 1).flatMap((year) =>
    listImuLines(home, year, imuRules),
  );
  const firstYear = findEarliestYear(
    imuLines.map(({ month }) => month),
    firstRecordYear,
  );

  const groupLinesByMonth = memoize((year: number) =>
    groupBy(
      [
        ...bills.flatMap((bill) => listBillLines(bill, year)),
        ...entries.flatMap((entry) => listEntryLines(entry, year, home)),
        ...interestLines,
        ...imuLines,
      ],
      'month',
    ),
  );

  const getMonthStatement = memoize((month: string): MonthStatement => {
    const isFuture = month > currentMonth;
    const lines = isFuture
      ? []
      : orderBy(groupLinesByMonth(getYear(month))[month], 'cents', 'desc');
    return { month, isFuture, lines, ...summarizeLines(lines) };
  });

  const getYearStatement = memoize((year: number): YearStatement => {
    const months = range(1, 13).map((monthNumber) =>
      getMonthStatement(`${year}-${String(monthNumber).padStart(2, '0')}`),
    );
    return { year, months, ...summarizeLines(months.flatMap(({ lines }) => lines)) };
  });

  return {
    currentMonth,
    years: range(currentYear, firstYear - 1, -1),
    getYearStatement,
    getMonthStatement,
  };
}

/** Reports whether the line is from a bill or a one-off entry, rather than from a schedule. */
function isUnscheduledLine({ source }: StatementLine): boolean {
  return source.kind === 'bill' || (source.kind === 'entry' && source.entry.recurrence === null);
}

/**
 * Returns the latest month with data, or else the current month. Bills arrive in arrears, so an
 * earlier month is preferred while the current one holds scheduled lines only.
 */
export function findDefaultMonth({ currentMonth, years, getYearStatement }: Statement): string {
  for (const year of years) {
    const latestMonth = findLast(getYearStatement(year).months, ({ month, lines }) =>
      month === currentMonth ? lines.some(isUnscheduledLine) : lines.length > 0,
    );
    if (latestMonth) return latestMonth.month;
  }
  return currentMonth;
}

export function isStatementEmpty({ years, getYearStatement }: Statement): boolean {
  return years.every((year) => getYearStatement(year).netCents === null);
}
