import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Shows the edge of a white picture, such as a photo of a document, on a white surface. */
export function PictureOutline(): ReactNode {
  return <View className="absolute inset-0 rounded-control border border-black/10" style={{ pointerEvents: 'none' }} />;
}
