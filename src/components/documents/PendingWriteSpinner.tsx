import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Spinner } from '@/components/Spinner';
import { useHasPendingWrite } from '@/services/documentWrites';

/** A header item. Writes start from sheets that close at once, so no button can show that they are pending. */
export function PendingWriteSpinner(): ReactNode {
  if (!useHasPendingWrite()) return null;
  return (
    <View className="px-2.5">
      <Spinner />
    </View>
  );
}
