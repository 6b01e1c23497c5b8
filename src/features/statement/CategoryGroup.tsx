import orderBy from 'lodash/orderBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AmountRow } from '@/features/bills';
import { useFormatter } from '@/format';
import { RowGroup } from '@/ui';
import { ProportionBar } from '@/ui/charts';

import { getCategoryName, isIncomeCategory, STATEMENT_CATEGORY_STYLES } from './categories';
import type { CategoryTotal } from './summary';

interface CategoryGroupProps {
  title: string;
  totals: CategoryTotal[];
  totalCents: number | null;
}

/** Lists `totals`, largest first, each with its percentage of `totalCents`. */
export function CategoryGroup({
  title,
  totals,
  totalCents,
}: CategoryGroupProps): ReactElement | null {
  const { formatPercent } = useFormatter();
  if (totalCents === null) return null;

  const sortedTotals = orderBy(totals, 'cents', 'desc');
  return (
    <RowGroup title={title}>
      {totals.length > 1 && (
        <View className="p-4">
          <ProportionBar
            hasLegend={false}
            segments={sortedTotals.map(({ category, cents }) => ({
              label: getCategoryName(category),
              value: cents,
              color: STATEMENT_CATEGORY_STYLES[category].color,
            }))}
          />
        </View>
      )}
      {sortedTotals.map(({ category, cents }) => (
        <AmountRow
          key={category}
          categoryStyle={STATEMENT_CATEGORY_STYLES[category]}
          label={getCategoryName(category)}
          detail={formatPercent(totalCents > 0 ? cents / totalCents : null)}
          euros={cents / 100}
          isIncome={isIncomeCategory(category)}
        />
      ))}
    </RowGroup>
  );
}
