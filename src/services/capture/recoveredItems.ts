import { useStore } from 'zustand';

import type { CaptureItem } from '@/lib/media/captureItem';

import { useAccount } from '../account';

/** Returns the photos and videos that had not been attached when the app or the session ended. */
export function useRecoveredItems(): CaptureItem[] {
  return useStore(useAccount().captures.state, ({ recoveredItems }) => recoveredItems);
}
