import times from 'lodash/times';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/ui';

export function AlertsSkeleton({ cardCount }: { cardCount: number }): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="ml-1 mt-1 h-4 w-16" />
      {times(cardCount, (index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center gap-3">
            <Skeleton shape="circle" className="h-[42px] w-[42px]" />
            <View className="gap-2">
              <Skeleton className="h-4 w-32" />
              <Skeleton className="h-3 w-40" />
            </View>
          </View>
          <Skeleton className="h-7 w-56" />
          <Skeleton className="h-[88px]" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
