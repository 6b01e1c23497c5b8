import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import uniq from 'lodash/uniq';

import { getYear } from '@/format';

import type { Bill } from './collection';
import { countDays, splitByMonth, spreadBill, type Period } from './spreading';

/** Maps `YYYY-MM` to its total and its number of billed days. A month without a bill is absent. */
export type MonthlySeries = Map<string, { value: number; dayCount: number }>;

type MeteredBill = Bill & { consumption: number; unit: string };

function isMetered(bill: Bill): bill is MeteredBill {
  return !bill.isCreditNote && bill.consumption !== null && bill.unit !== null;
}

function mergeOverlappingPeriods(periods: Period[]): Period[] {
  const mergedPeriods: Period[] = [];
  for (const { periodStart, periodEnd } of sortBy(periods, 'periodStart')) {
    const previous = mergedPeriods.at(-1);
    if (!previous || periodStart > previous.periodEnd)
      mergedPeriods.push({ periodStart, periodEnd });
    else if (periodEnd > previous.periodEnd) previous.periodEnd = periodEnd;
  }
  return mergedPeriods;
}

function buildSeries(periods: Period[], shares: { month: string; value: number }[]): MonthlySeries {
  const series: MonthlySeries = new Map();

  function addToMonth(month: string, value: number, dayCount: number): void {
    const total = series.get(month) ?? { value: 0, dayCount: 0 };
    series.set(month, { value: total.value + value, dayCount: total.dayCount + dayCount });
  }

  for (const { month, value } of shares) addToMonth(month, value, 0);
  for (const { month, dayCount } of mergeOverlappingPeriods(periods).flatMap(splitByMonth)) {
    addToMonth(month, 0, dayCount);
  }
  return series;
}

/** Values are cents. A credit note is income, so it is left out. */
export function buildCostSeries(bills: Bill[]): MonthlySeries {
  const charges = bills.filter((bill) => !bill.isCreditNote);
  const shares = charges.flatMap(spreadBill).map(({ month, cents }) => ({ month, value: cents }));
  return buildSeries(charges, shares);
}

export interface UnitSeries {
  unit: string;
  consumption: MonthlySeries;
  /** The cost of the bills that state a consumption in `unit`. */
  cost: MonthlySeries;
}

/** Returns one series for each unit, starting with the unit of the latest bill. */
export function buildUnitSeries(bills: Bill[]): UnitSeries[] {
  const meteredBills = orderBy(bills.filter(isMetered), 'periodEnd', 'desc');
  return uniq(meteredBills.map(({ unit }) => unit)).map((unit) => {
    const unitBills = meteredBills.filter((bill) => bill.unit === unit);
    const shares = unitBills.flatMap((bill) =>
      splitByMonth(bill).map(({ month, dayCount }) => ({
        month,
        value: (bill.consumption * dayCount) / countDays(bill),
      })),
    );
    return { unit, consumption: buildSeries(unitBills, shares), cost: buildCostSeries(unitBills) };
  });
}

/** Returns null if no series has any of `months`. */
export function sumMonths(seriesList: MonthlySeries[], months: string[]): number | null {
  const values = seriesList.flatMap((series) =>
    months.flatMap((month) => series.get(month)?.value ?? []),
  );
  return values.length > 0 ? sum(values) : null;
}

/** Returns the value per billed day of `months`, or null if none is billed. */
export function getDailyAverage(series: MonthlySeries, months: string[]): number | null {
  const total = sumMonths([series], months);
  return total === null ? null : total / sum(months.map((month) => series.get(month)?.dayCount));
}

/** Returns cents per unit, or null if nothing was consumed in `months`. */
export function getUnitCost({ consumption, cost }: UnitSeries, months: string[]): number | null {
  const quantity = sumMonths([consumption], months);
  const cents = sumMonths([cost], months);
  return quantity && cents !== null ? cents / quantity : null;
}

/**
 * Returns the relative change of `months` against a year earlier. Only months billed in both years
 * count, compared per billed day, so that a bill still to come does not read as a saving.
 */
export function getYearChange(seriesList: MonthlySeries[], months: string[]): number | null {
  let currentTotal = 0;
  let earlierTotal = 0;
  for (const series of seriesList) {
    for (const month of months) {
      const current = series.get(month);
      const earlier = series.get(`${getYear(month) - 1}${month.slice(4)}`);
      if (!current || !earlier) continue;
      currentTotal += current.value;
      earlierTotal += (earlier.value * current.dayCount) / earlier.dayCount;
    }
  }
  return earlierTotal > 0 ? currentTotal / earlierTotal - 1 : null;
}
