import { PortalHost } from '@rn-primitives/portal';
import { Fragment, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { removePresentedSheets, useSheetStore } from './sheetStore';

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
      {presentedSheets.map(({ id, isOpen, render }) => (
        <Fragment key={id}>{render(isOpen)}</Fragment>
      ))}
      <PortalHost />
    </View>
  );
}
