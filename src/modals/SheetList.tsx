import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { ListCellContainer } from '@/components/ListCellContainer';

/** A virtualized list inside a `tall` sheet. Dragging it down at its top closes the sheet. */
export function SheetList<Item>(props: FlashListProps<Item>): ReactNode {
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return (
    <FlashList
      renderScrollComponent={renderScrollComponent}
      CellRendererComponent={ListCellContainer}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
