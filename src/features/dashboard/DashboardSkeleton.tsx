import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/ui';

export function DashboardSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-6 w-32" />
      <Skeleton shape="card" className="h-44" />
      <Skeleton shape="circle" className="h-11" />
      <Skeleton shape="card" className="h-[88px]" />
      <View className="flex-row gap-3">
        <Skeleton shape="card" className="h-20 flex-1" />
        <Skeleton shape="card" className="h-20 flex-1" />
      </View>
    </SkeletonGroup>
  );
}
