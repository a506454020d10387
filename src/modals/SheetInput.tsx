import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type ComponentProps,
  type ReactNode,
} from 'react';
import type { TextInput } from 'react-native';

import { usePlatform } from '@/platform/PlatformContext';
import type { SheetTextInputAdapter } from '@/platform/sheetTextInput';

export const HasSheetOpenedContext = createContext(false);

/** Defers `autoFocus` until the sheet has opened, so that the keyboard does not move a sheet that is still sliding in. */
export function SheetInput({ ref, autoFocus, ...inputProps }: ComponentProps<SheetTextInputAdapter>): ReactNode {
  const { SheetTextInput } = usePlatform();
  const hasSheetOpened = useContext(HasSheetOpenedContext);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  useEffect(() => {
    if (autoFocus && hasSheetOpened) inputRef.current?.focus();
  }, [autoFocus, hasSheetOpened]);
  return <SheetTextInput ref={inputRef} {...inputProps} />;
}
