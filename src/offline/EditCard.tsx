import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Notice, Text } from '@/ui';

interface EditCardProps extends PropsWithChildren {
  recordName: string | undefined;
  notice: ComponentProps<typeof Notice>;
}

/** An edit that needs the user's attention, with `children` as its buttons. */
export function EditCard({ recordName, notice, children }: EditCardProps): ReactElement {
  return (
    <Card>
      <View className="gap-3">
        {recordName ? <Text weight="semibold">{recordName}</Text> : null}
        <Notice {...notice} />
        <View className="flex-row gap-3">{children}</View>
      </View>
    </Card>
  );
}
