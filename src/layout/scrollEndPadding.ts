import { createContext, useContext } from 'react';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/FloatingButton';

const PAGE_MARGIN = 16;

export const ScrollEndPaddingContext = createContext(PAGE_MARGIN);

export function getScrollEndPadding(bottomInset: number, hasFloatingButton: boolean): number {
  return bottomInset + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : PAGE_MARGIN);
}

/** Returns the bottom padding with which content in a `ScreenFrame` clears the home bar and the floating button. */
export function useScrollEndPadding(): number {
  return useContext(ScrollEndPaddingContext);
}
