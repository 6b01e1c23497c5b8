import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { shadows } from '@/theme';

import { Text } from './Text';

const VARIANTS = {
  card: { className: 'rounded-card bg-card py-1', style: { boxShadow: shadows.card } },
  inset: { className: 'rounded-control bg-inset' },
  // Cancels the rows' padding inside a parent that has its own.
  plain: { className: '-mx-4' },
};

interface RowGroupProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
  variant?: keyof typeof VARIANTS;
  className?: string;
}

/** Draws a divider between its direct children. */
export function RowGroup({
  title,
  footnote,
  variant = 'card',
  className = '',
  children,
}: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className={`gap-2 ${className}`}>
      {title ? (
        <Text
          role="heading"
          variant="label"
          weight="semibold"
          color="secondary"
          className="px-1 pt-2"
        >
          {title}
        </Text>
      ) : null}
      <View {...VARIANTS[variant]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="mx-4 h-px bg-track opacity-80" />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote ? (
        <Text variant="footnote" color="muted" className="px-1">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}
