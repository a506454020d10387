import { create } from 'zustand';

import { i18n } from '@/i18n';
import { playHaptic } from '@/lib/haptics';

export type Toast = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

export const useToastStore = create<{ toast: Toast | null; footerHeight: number }>(() => ({
  toast: null,
  footerHeight: 0,
}));

/** Keeps toasts above a footer of `footerHeight` until the returned function is called. */
export function reserveFooterHeight(footerHeight: number): () => void {
  useToastStore.setState({ footerHeight });
  return () => useToastStore.setState({ footerHeight: 0 });
}

/** Shows a short confirmation in place of the current one. */
export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { message, action } });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast(message, { label: i18n.t('actions.undo'), onPress: onUndo });
}

export function showErrorToast(message: string): void {
  playHaptic('error');
  useToastStore.setState({ toast: { message, isError: true } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

export function showOfflineToast(): void {
  showErrorToast(i18n.t('sync:errors.offline'));
}

/** Explains why a record that exists only on this phone does not open. */
export function showLocalOnlyToast(): void {
  showErrorToast(i18n.t('sync:unsent.cannotOpen'));
}
