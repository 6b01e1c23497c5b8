import findLast from 'lodash/findLast';
import max from 'lodash/max';
import rangeRight from 'lodash/rangeRight';
import sumBy from 'lodash/sumBy';
import moment from 'moment';

import type { Home } from '@/features/homes';
import { getDebt, getEquity } from '@/features/mortgage';
import { convertToCents } from '@/format';

const TREND_SAMPLE_COUNT = 11;
const TREND_INTERVAL_MONTHS = 6;

/** Amounts are in euros. Each total covers the homes for which its figure is known. */
export interface Portfolio {
  homeCount: number;
  valuedCount: number;
  totalValue: number | null;
  debtCount: number;
  totalDebt: number | null;
  equityCount: number;
  totalEquity: number | null;
  yearChange: number | null;
  /** The total every six months for up to five years, oldest first. */
  trendValues: number[];
}

/** Sums in integer cents. Returns null if `amounts` is empty or has an unknown amount. */
export function sumEuros(amounts: (number | null | undefined)[]): number | null {
  if (amounts.length === 0 || !amounts.every((amount) => typeof amount === 'number')) return null;
  return sumBy(amounts, convertToCents) / 100;
}

export function findValueOn(home: Home, date: string): number | undefined {
  return findLast(home.valueHistory, (point) => point.date <= date)?.value;
}

/** True once the owner has entered a mortgage or declared that there is none. */
export function isDebtKnown(home: Home): boolean {
  return home.mortgage !== null || home.hasNoMortgage;
}

export function findKnownDebt(home: Home, date: string): number | null {
  return isDebtKnown(home) ? getDebt(home, date) : null;
}

function sampleTrendValues(homes: Home[]): number[] {
  const latestDate = max(homes.map((home) => home.valueHistory.at(-1)?.date));
  return rangeRight(TREND_SAMPLE_COUNT)
    .map((index) =>
      moment
        .utc(latestDate)
        .subtract(index * TREND_INTERVAL_MONTHS, 'months')
        .endOf('month')
        .format('YYYY-MM-DD'),
    )
    .map((date) => sumEuros(homes.map((home) => findValueOn(home, date))))
    .filter((total) => total !== null);
}

export function summarizePortfolio(homes: readonly Home[], today: string): Portfolio {
  const valuedHomes = homes.filter((home) => home.valuation !== null);
  const debts = homes.filter(isDebtKnown).map((home) => getDebt(home, today));
  const equities = valuedHomes.filter(isDebtKnown).map((home) => getEquity(home, today));
  const totalValue = sumEuros(valuedHomes.map((home) => home.valuation?.value));
  const totalYearAgo = sumEuros(valuedHomes.map((home) => home.valueYearAgo));
  return {
    homeCount: homes.length,
    valuedCount: valuedHomes.length,
    totalValue,
    debtCount: debts.length,
    totalDebt: sumEuros(debts),
    equityCount: equities.length,
    totalEquity: sumEuros(equities),
    yearChange: totalYearAgo === null ? null : sumEuros([totalValue, -totalYearAgo]),
    trendValues: sampleTrendValues(valuedHomes),
  };
}

export function getYearChangeRatio({ valuation, valueYearAgo }: Home): number | null {
  return valuation && valueYearAgo ? valuation.value / valueYearAgo - 1 : null;
}
