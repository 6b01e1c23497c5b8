import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/ui';

/** A camera pill that stays legible over any photo. */
export function CoverPrompt({ label }: { label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5 rounded-full bg-black/65 px-2.5 py-1">
      <Icon name="camera-outline" size={15} color="white" />
      <Text variant="caption" weight="semibold" color="white" className="shrink">
        {label}
      </Text>
    </View>
  );
}
