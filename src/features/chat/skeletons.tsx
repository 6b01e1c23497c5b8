import times from 'lodash/times';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/ui';

export function InboxSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <SkeletonGroup className="gap-2">
      {times(rowCount, (index) => (
        <Card key={index} padded={false} className="flex-row items-center gap-3 p-3">
          <Skeleton shape="circle" className="h-11 w-11" />
          <View className="flex-1 gap-2 py-1">
            <Skeleton className="h-4 w-28" />
            <Skeleton className="h-3 w-36" />
            <Skeleton className="h-3.5 w-44" />
          </View>
          <Skeleton className="h-11 w-11" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function MessagesSkeleton(): ReactElement {
  return (
    <View className="grow justify-end p-4">
      <SkeletonGroup className="gap-3">
        {times(4, (index) => (
          <Card key={index} className={`gap-2 ${index % 2 === 0 ? 'self-end' : 'self-start'}`}>
            <Skeleton className="h-3.5 w-48" />
            {index % 2 === 1 && <Skeleton className="h-3.5 w-28" />}
          </Card>
        ))}
      </SkeletonGroup>
    </View>
  );
}
