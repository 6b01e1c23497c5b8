import findLast from 'lodash/findLast';
import max from 'lodash/max';
import rangeRight from 'lodash/rangeRight';
import sumBy from 'lodash/sumBy';
import moment from 'moment';

import type { Home } from '@/features/homes';

const TREND_SAMPLE_COUNT = 11;
const TREND_INTERVAL_MONTHS = 6;

type HomeValues = Pick<Home, 'valuation' | 'valueYearAgo' | 'valueHistory'>;

/** Amounts are in euros and cover the valued homes only. */
interface Portfolio {
  homeCount: number;
  valuedCount: number;
  totalValue: number | null;
  yearChange: number | null;
  /** The total every six months for up to five years, oldest first. */
  trendValues: number[];
}

/** Sums in integer cents. Returns null if `amounts` is empty or has an unknown amount. */
function sumEuros(amounts: (number | null | undefined)[]): number | null {
  if (amounts.length === 0 || !amounts.every((amount) => typeof amount === 'number')) return null;
  return sumBy(amounts, (amount) => Math.round(amount * 100)) / 100;
}

function sampleTrendValues(homes: HomeValues[]): number[] {
  const latestDate = max(homes.map((home) => home.valueHistory.at(-1)?.date));
  return rangeRight(TREND_SAMPLE_COUNT)
    .map((index) =>
      moment
        .utc(latestDate)
        .subtract(index * TREND_INTERVAL_MONTHS, 'months')
        .endOf('month')
        .format('YYYY-MM-DD'),
    )
    .map((date) =>
      sumEuros(
        homes.map((home) => findLast(home.valueHistory, (point) => point.date <= date)?.value),
      ),
    )
    .filter((total) => total !== null);
}

export function summarizePortfolio(homes: readonly HomeValues[]): Portfolio {
  const valuedHomes = homes.filter((home) => home.valuation !== null);
  const totalValue = sumEuros(valuedHomes.map((home) => home.valuation?.value));
  const totalYearAgo = sumEuros(valuedHomes.map((home) => home.valueYearAgo));
  return {
    homeCount: homes.length,
    valuedCount: valuedHomes.length,
    totalValue,
    yearChange: totalYearAgo === null ? null : sumEuros([totalValue, -totalYearAgo]),
    trendValues: sampleTrendValues(valuedHomes),
  };
}

export function getYearChangeRatio({ valuation, valueYearAgo }: HomeValues): number | null {
  return valuation && valueYearAgo ? valuation.value / valueYearAgo - 1 : null;
}
