import { Dimensions } from 'react-native';

/** Call it before rendering. */
export function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}
