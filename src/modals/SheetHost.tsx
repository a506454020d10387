import { PortalHost } from '@rn-primitives/portal';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  removePresentedSheets,
  removeSheet,
  SHEET_ANIMATION_MS,
  useSheetStore,
  type PresentedSheet,
} from './sheetStore';

/** Removes the sheet from the store once its closing animation has ended. */
function HostedSheet({ id, isOpen, render }: PresentedSheet): ReactNode {
  useEffect(() => {
    if (isOpen) return;
    const timer = setTimeout(() => removeSheet(id), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [id, isOpen]);
  return render(isOpen);
}

type Props = { children: ReactNode };

/** Renders every sheet above `children`. */
export function SheetHost({ children }: Props): ReactNode {
  const { presentedSheets, openCount } = useSheetStore();
  useEffect(() => removePresentedSheets, []);
  return (
    <View className="flex-1 overflow-hidden">
      {/* Android ignores `aria-modal`, so TalkBack would otherwise reach the screen behind a sheet. */}
      <View
        collapsable={false}
        importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}
        className="flex-1"
      >
        {children}
      </View>
      {presentedSheets.map((sheet) => (
        <HostedSheet key={sheet.id} {...sheet} />
      ))}
      <PortalHost />
    </View>
  );
}
