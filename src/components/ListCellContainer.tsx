import { useFlashListContext } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

type Props = ViewProps & { index: number; ref?: Ref<View> };

/**
 * The `CellRendererComponent` of every FlashList. It drops a layout event that arrives after `data` has shrunk below
 * `index`, for which FlashList throws: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCellContainer({ index, onLayout, ...viewProps }: Props): ReactNode {
  const list = useFlashListContext();
  function forwardLayout(event: LayoutChangeEvent): void {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  }
  return <View {...viewProps} onLayout={forwardLayout} />;
}
