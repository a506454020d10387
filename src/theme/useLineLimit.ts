import { useWindowDimensions } from 'react-native';

/** Returns the `numberOfLines` that holds about as much text at the system text size as `lineCount` does by default. */
export function useLineLimit(lineCount: number): number {
  return Math.max(lineCount, Math.round(lineCount * useWindowDimensions().fontScale));
}
