import times from 'lodash/times';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';

interface RowGroupSkeletonProps {
  rowCount: number;
  hasTitle?: boolean;
}

/** The layout of a `RowGroup` whose rows have an icon and a detail. Goes in a `SkeletonGroup`. */
export function RowGroupSkeleton({ rowCount, hasTitle }: RowGroupSkeletonProps): ReactElement {
  return (
    <View>
      {hasTitle && <Skeleton className="mx-1 mb-3 mt-3 h-3 w-28" />}
      <RowGroup>
        {times(rowCount, (index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-2.5">
            <Skeleton shape="circle" className="h-10 w-10" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-1/2" />
              <Skeleton className="h-3 w-3/4" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
