import { NavigationContext } from '@react-navigation/native';
import { Portal } from '@rn-primitives/portal';
import { useContext, useEffect, useEffectEvent, useId, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useHardwareBack } from '@/components/useHardwareBack';

import { SheetPanel, type SheetProps } from './SheetPanel';
import { SHEET_ANIMATION_MS, trackOpenSheet } from './sheetStore';

/**
 * A bottom sheet. Its content renders at the root of the app, one render after its owner, so the state of a text input
 * must live in a component inside the sheet.
 */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen } = props;
  const portalName = useId();
  const screenNavigation = useContext(NavigationContext);
  const closeSheet = useEffectEvent(() => props.onClose());

  // Stays mounted until the closing animation ends.
  const [isMounted, setIsMounted] = useState(false);
  if (isOpen && !isMounted) setIsMounted(true);
  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return trackOpenSheet();
  }, [isOpen]);

  useEffect(() => {
    if (isOpen) return screenNavigation?.addListener('blur', () => closeSheet());
  }, [isOpen, screenNavigation]);

  useHardwareBack(isOpen, props.onClose);

  if (!isMounted) return null;
  return (
    <Portal name={portalName}>
      <SheetPanel key={portalName} {...props} />
    </Portal>
  );
}
