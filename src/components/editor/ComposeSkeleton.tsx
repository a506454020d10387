import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock, SkeletonLine } from '@/components/Skeleton';

/** Two fields, a title and a paragraph. */
export function ComposeSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[44, 68].map((widthPercent) => (
        <View key={widthPercent} className="h-12 justify-center border-b border-border">
          <SkeletonLine widthPercent={widthPercent} />
        </View>
      ))}
      <View className="gap-4 pt-4">
        <SkeletonBlock className="h-5 w-3/4 rounded-full" />
        {[96, 88, 54].map((widthPercent) => (
          <SkeletonLine key={widthPercent} widthPercent={widthPercent} />
        ))}
      </View>
    </Skeleton>
  );
}
