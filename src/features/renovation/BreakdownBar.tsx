import orderBy from 'lodash/orderBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { QuoteGroup } from '@/api';

import { GROUP_STYLES } from './works';

export function sortByAmount(groups: QuoteGroup[]): QuoteGroup[] {
  return orderBy(groups, 'amount', 'desc');
}

/** Hidden from screen readers; the adjacent text names the same groups. */
export function BreakdownBar({ groups }: { groups: QuoteGroup[] }): ReactElement {
  return (
    <View aria-hidden className="h-3 flex-row gap-0.5 overflow-hidden rounded-full">
      {sortByAmount(groups).map(({ name, amount }) => (
        <View key={name} style={{ flexGrow: amount, backgroundColor: GROUP_STYLES[name].color }} />
      ))}
    </View>
  );
}
