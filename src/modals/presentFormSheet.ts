import type { ReactNode } from 'react';

import { confirmDiscard } from './confirmAction';
import { presentSheet, type SheetControls } from './sheetStore';

/** Like `presentSheet`. A sheet that is dismissed while `hasChanges` opens again unless the user discards its input. */
export async function presentFormSheet<Result>(
  hasChanges: () => boolean,
  renderSheet: (controls: SheetControls, finish: (result: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  do {
    const result = await presentSheet(renderSheet);
    if (result !== undefined) return result;
  } while (hasChanges() && !(await confirmDiscard()));
  return undefined;
}
