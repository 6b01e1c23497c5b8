import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getInitials } from '@/format';
import { Icon, Text } from '@/ui';

/** The initials of `displayName`, for the brand gradient. */
export function Avatar({ displayName }: { displayName: string }): ReactElement {
  const initials = getInitials(displayName);
  return (
    <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-white/15">
      {initials ? (
        <Text variant="title" color="white" allowFontScaling={false}>
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={24} color="white" />
      )}
    </View>
  );
}
