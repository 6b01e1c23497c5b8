import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui';

export function ValueLine({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row justify-between gap-3">
      <Text variant="callout" color="secondary" className="flex-1">
        {label}
      </Text>
      <Text variant="callout" weight="semibold" className="max-w-[60%] text-right">
        {value}
      </Text>
    </View>
  );
}
