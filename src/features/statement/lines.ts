import type { ImuRules } from '@/api';
import { spreadBill, type Bill } from '@/features/bills';
import { listOccurrences, type Entry } from '@/features/entries';
import type { Home } from '@/features/homes';
import { buildSchedule } from '@/features/mortgage';
import { estimateImu } from '@/features/ownership';
import { convertToCents, getMonth, getYear } from '@/format';

import type { StatementCategory } from './categories';

export type LineSource =
  | { kind: 'bill'; bill: Bill }
  | { kind: 'entry'; entry: Entry; date: string }
  | { kind: 'mortgage'; paymentEuros: number }
  | { kind: 'imu'; annualEuros: number };

/** The part of one bill, entry, instalment or tax that belongs to one month. */
export interface StatementLine {
  /** `YYYY-MM` */
  month: string;
  category: StatementCategory;
  /** A non-negative integer; `category` decides whether it is income or a cost. */
  cents: number;
  source: LineSource;
}

export function listBillLines(bill: Bill, year: number): StatementLine[] {
  if (year < getYear(bill.periodStart) || year > getYear(bill.periodEnd)) return [];
  const category = bill.isCreditNote ? 'refund' : bill.category;
  return spreadBill(bill)
    .filter(({ month }) => getYear(month) === year)
    .map(({ month, cents }) => ({ month, category, cents, source: { kind: 'bill', bill } }));
}

/** A recurring entry ends with the sale of `home`. */
export function listEntryLines(entry: Entry, year: number, { soldOn }: Home): StatementLine[] {
  return listOccurrences(entry, year)
    .filter((date) => !soldOn || !entry.recurrence || date <= soldOn)
    .map((date) => ({
      month: getMonth(date),
      category: entry.category,
      cents: convertToCents(entry.amount),
      source: { kind: 'entry', entry, date },
    }));
}

/** Ends with the term or the sale. Principal and prepayments become equity, so they are not costs. */
export function listInterestLines({ mortgage, soldOn }: Home): StatementLine[] {
  if (!mortgage) return [];
  return buildSchedule(mortgage)
    .filter(({ date, interest }) => interest > 0 && (!soldOn || date <= soldOn))
    .map(({ date, interest, amount }) => ({
      month: getMonth(date),
      category: 'mortgage_interest',
      cents: convertToCents(interest),
      source: { kind: 'mortgage', paymentEuros: amount },
    }));
}

/** Returns no line for a `year` before the oldest known municipal rate. */
export function listImuLines(
  home: Home,
  year: number,
  rules: ImuRules | undefined,
): StatementLine[] {
  const estimate = estimateImu(home, year, rules);
  if (estimate.status !== 'due' || estimate.rateYear > year) return [];
  return Object.entries(estimate.amountsByMonth).map(([month, euros]) => ({
    month,
    category: 'imu',
    cents: convertToCents(euros),
    source: { kind: 'imu', annualEuros: estimate.amount },
  }));
}
