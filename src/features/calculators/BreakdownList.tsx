import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row, RowGroup, Text } from '@/ui';

interface BreakdownItem {
  label: string;
  /** Formatted text. */
  value: string;
  detail?: string;
}

interface BreakdownListProps {
  title?: string;
  items: readonly BreakdownItem[];
  total?: Omit<BreakdownItem, 'detail'>;
  footnote?: string;
}

export function BreakdownList({ title, items, total, footnote }: BreakdownListProps): ReactElement {
  return (
    <RowGroup title={title} footnote={footnote}>
      {items.map((item) => (
        <Row key={item.label} {...item} />
      ))}
      {total && (
        <View accessible className="min-h-12 flex-row items-center gap-3 px-4 py-2.5">
          <Text variant="heading" className="flex-1">
            {total.label}
          </Text>
          <Text variant="heading">{total.value}</Text>
        </View>
      )}
    </RowGroup>
  );
}
