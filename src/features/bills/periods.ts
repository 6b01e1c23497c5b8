import maxBy from 'lodash/maxBy';
import moment from 'moment';

import type { BillCategory } from '@/api';
import { addDays, addMonths, getMonth } from '@/format';

import type { Bill } from './collection';
import { countDays, type Period } from './spreading';

export function getPeriodEnd(periodStart: string, monthCount: number): string {
  return addDays(addMonths(periodStart, monthCount), -1);
}

/** Returns the bill of `category` whose period ends last, credit notes aside. */
export function findLatestBill(bills: Bill[], category: BillCategory): Bill | undefined {
  return maxBy(
    bills.filter((bill) => bill.category === category && !bill.isCreditNote),
    'periodEnd',
  );
}

/** The next period has as many months as `period` if that is a whole number, otherwise as many days. */
function getNextPeriod(period: Period): Period {
  const periodStart = addDays(period.periodEnd, 1);
  const monthCount = moment.utc(periodStart).diff(moment.utc(period.periodStart), 'months', true);
  const periodEnd = Number.isInteger(monthCount)
    ? getPeriodEnd(periodStart, monthCount)
    : addDays(period.periodEnd, countDays(period));
  return { periodStart, periodEnd };
}

/** Returns the period after the latest bill of `category` if it has begun, or the month of `today`. */
export function suggestPeriod(bills: Bill[], category: BillCategory, today: string): Period {
  const latestBill = findLatestBill(bills, category);
  if (latestBill && latestBill.periodEnd < today) return getNextPeriod(latestBill);
  const periodStart = `${getMonth(today)}-01`;
  return { periodStart, periodEnd: getPeriodEnd(periodStart, 1) };
}
