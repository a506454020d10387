import type { ReactNode } from 'react';
import { create } from 'zustand';

export const SHEET_ANIMATION_MS = 220;

export type PresentedSheet = { id: number; isOpen: boolean; render: (isOpen: boolean) => ReactNode };

export const useSheetStore = create<{ presentedSheets: PresentedSheet[]; openCount: number }>(() => ({
  presentedSheets: [],
  openCount: 0,
}));

let nextSheetId = 0;

function updatePresentedSheets(update: (sheets: PresentedSheet[]) => PresentedSheet[]): void {
  useSheetStore.setState((state) => ({ presentedSheets: update(state.presentedSheets) }));
}

/** The props to spread onto a `Sheet`. */
export type SheetControls = { isOpen: boolean; onClose: () => void };

/** Shows a sheet from an event handler. Resolves with the value given to `finish`, or `undefined` if it is dismissed. */
export function presentSheet<Result>(
  renderSheet: (controls: SheetControls, finish: (result: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  const id = nextSheetId++;
  return new Promise((resolve) => {
    function closeSheet(result?: Result): void {
      resolve(result);
      updatePresentedSheets((sheets) => sheets.map((sheet) => (sheet.id === id ? { ...sheet, isOpen: false } : sheet)));
    }
    const render = (isOpen: boolean): ReactNode => renderSheet({ isOpen, onClose: () => closeSheet() }, closeSheet);
    updatePresentedSheets((sheets) => [...sheets, { id, isOpen: true, render }]);
  });
}

/** Removes the presented sheets and leaves their promises pending, so that no caller continues after a sign-out. */
export function removePresentedSheets(): void {
  updatePresentedSheets(() => []);
}

/** Counts a sheet as open until the returned function is called. */
export function trackOpenSheet(): () => void {
  useSheetStore.setState((state) => ({ openCount: state.openCount + 1 }));
  return () => useSheetStore.setState((state) => ({ openCount: state.openCount - 1 }));
}

export function removeSheet(id: number): void {
  updatePresentedSheets((sheets) => sheets.filter((sheet) => sheet.id !== id));
}
