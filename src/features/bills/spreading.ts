import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import { convertToCents } from '@/format';

const DAY_MS = 86_400_000;

/** Two `YYYY-MM-DD` dates, both included. */
export interface Period {
  periodStart: string;
  periodEnd: string;
}

interface MonthDays {
  /** `YYYY-MM` */
  month: string;
  dayCount: number;
}

export function countDays({ periodStart, periodEnd }: Period): number {
  return (Date.parse(periodEnd) - Date.parse(periodStart)) / DAY_MS + 1;
}

/** Uses UTC timestamps rather than moment, because a render can spread thousands of bills. */
export function splitByMonth({ periodStart, periodEnd }: Period): MonthDays[] {
  const endTime = Date.parse(periodEnd) + DAY_MS;
  const months: MonthDays[] = [];
  let start = new Date(periodStart);
  while (start.getTime() < endTime) {
    const nextMonthTime = Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + 1);
    const dayCount = (Math.min(nextMonthTime, endTime) - start.getTime()) / DAY_MS;
    months.push({ month: start.toISOString().slice(0, 7), dayCount });
    start = new Date(nextMonthTime);
  }
  return months;
}

/**
 * Divides `amount` among the months of the period in proportion to their days. The leftover cents
 * go to the largest remainders, and a tie to the earlier month.
 */
export function spreadBill(bill: Period & { amount: number }): (MonthDays & { cents: number })[] {
  const totalCents = convertToCents(bill.amount);
  const totalDayCount = countDays(bill);
  const shares = splitByMonth(bill).map(({ month, dayCount }) => ({
    month,
    dayCount,
    cents: Math.floor((totalCents * dayCount) / totalDayCount),
  }));
  const leftoverCents = totalCents - sumBy(shares, 'cents');
  const sharesByRemainder = orderBy(
    shares,
    ({ dayCount }) => (totalCents * dayCount) % totalDayCount,
    'desc',
  );
  for (const share of sharesByRemainder.slice(0, leftoverCents)) share.cents += 1;
  return shares;
}
