import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui';

/** The title of a sign-in step above its explanation, `children`. */
export function StepHeading({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="gap-2 pb-3 pt-1">
      <Text role="heading" variant="figure">
        {title}
      </Text>
      <Text color="secondary">{children}</Text>
    </View>
  );
}
