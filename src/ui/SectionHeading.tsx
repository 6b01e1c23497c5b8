import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  className?: string;
}

export function SectionHeading({
  title,
  subtitle,
  trailing,
  className = '',
}: SectionHeadingProps): ReactElement {
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="footnote" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
