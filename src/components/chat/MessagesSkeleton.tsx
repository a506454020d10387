import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../Skeleton';

function IncomingBubble({ sizeClassName }: { sizeClassName: string }): ReactNode {
  return (
    <View className="flex-row gap-2">
      <SkeletonBlock className="h-8 w-8 rounded-full" />
      <SkeletonBlock className={`rounded-[18px] ${sizeClassName}`} />
    </View>
  );
}

export function MessagesSkeleton(): ReactNode {
  return (
    <View className="grow justify-end">
      <Skeleton>
        <View className="gap-3">
          <IncomingBubble sizeClassName="h-10 w-44" />
          <IncomingBubble sizeClassName="h-16 w-56" />
          <SkeletonBlock className="h-10 w-48 self-end rounded-[18px]" />
          <IncomingBubble sizeClassName="h-10 w-36" />
          <SkeletonBlock className="h-16 w-56 self-end rounded-[18px]" />
        </View>
      </Skeleton>
    </View>
  );
}
