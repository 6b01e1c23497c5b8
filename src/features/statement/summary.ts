import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import { isIncomeCategory, STATEMENT_CATEGORIES, type StatementCategory } from './categories';
import type { StatementLine } from './lines';

export interface CategoryTotal {
  category: StatementCategory;
  cents: number;
}

/** A total is null if no line contributes to it, which differs from zero. */
export interface Summary {
  incomeTotals: CategoryTotal[];
  costTotals: CategoryTotal[];
  incomeCents: number | null;
  costCents: number | null;
  netCents: number | null;
}

function sumCents(totals: CategoryTotal[]): number | null {
  return totals.length > 0 ? sumBy(totals, 'cents') : null;
}

export function summarizeLines(lines: StatementLine[]): Summary {
  const linesByCategory = groupBy(lines, 'category');
  const totals = STATEMENT_CATEGORIES.filter((category) => category in linesByCategory).map(
    (category) => ({ category, cents: sumBy(linesByCategory[category], 'cents') }),
  );
  const [incomeTotals, costTotals] = partition(totals, ({ category }) =>
    isIncomeCategory(category),
  );
  const incomeCents = sumCents(incomeTotals);
  const costCents = sumCents(costTotals);
  const netCents = lines.length > 0 ? (incomeCents ?? 0) - (costCents ?? 0) : null;
  return { incomeTotals, costTotals, incomeCents, costCents, netCents };
}
