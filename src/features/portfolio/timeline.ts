import rangeRight from 'lodash/rangeRight';

import type { Home } from '@/features/homes';
import { addMonths } from '@/format';

import { findValueOn, findKnownDebt, isDebtKnown, sumEuros } from './portfolio';

/** Amounts are in euros; null is unknown. */
export interface TimelinePoint {
  date: string;
  value: number;
  debt: number | null;
  equity: number | null;
}

/** Without a purchase date, the start of the mortgage stands for it. */
function wasOwnedOn(home: Home, date: string): boolean {
  return (home.purchaseDate ?? home.mortgage?.startDate ?? date) <= date;
}

/** The debt before a mortgage started is unknown, since it may have replaced an earlier one. */
function findPastDebt(home: Home, date: string): number | null {
  return home.mortgage && date < home.mortgage.startDate ? null : findKnownDebt(home, date);
}

function findPastEquity(home: Home, date: string): number | null {
  const debt = findPastDebt(home, date);
  return debt === null ? null : sumEuros([findValueOn(home, date), -debt]);
}

/**
 * Samples the `yearCount` years before `today`, oldest first, omitting dates without a value.
 * Each series sums the homes that today's total covers, each from its purchase on.
 */
export function sampleTimeline(
  homes: readonly Home[],
  today: string,
  yearCount: number,
): TimelinePoint[] {
  const intervalMonths = yearCount === 1 ? 1 : 6;
  return rangeRight(intervalMonths, yearCount * 12 + 1, intervalMonths).flatMap((monthCount) => {
    const date = addMonths(today, -monthCount);
    const ownedHomes = homes.filter((home) => wasOwnedOn(home, date));
    const valuedHomes = ownedHomes.filter((home) => home.valuation !== null);
    const debtHomes = ownedHomes.filter(isDebtKnown);
    const equityHomes = valuedHomes.filter(isDebtKnown);
    const value = sumEuros(valuedHomes.map((home) => findValueOn(home, date)));
    if (value === null) return [];
    return {
      date,
      value,
      debt: sumEuros(debtHomes.map((home) => findPastDebt(home, date))),
      equity: sumEuros(equityHomes.map((home) => findPastEquity(home, date))),
    };
  });
}
