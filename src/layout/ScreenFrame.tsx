import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingButton, type FloatingButtonProps } from '@/components/FloatingButton';
import { useBottomInset } from '@/components/useBottomInset';

import { OfflineBanner } from './OfflineBanner';
import { ScrollEndPaddingContext, getScrollEndPadding } from './scrollEndPadding';

export type ScreenFrameProps = {
  /** A `ScreenHeader`. */
  header?: ReactNode;
  /** Controls that stay under the header while the content scrolls. */
  toolbar?: ReactNode;
  /** A bar at the bottom that stays above the keyboard. */
  footer?: ReactNode;
  floatingButton?: FloatingButtonProps;
  /** `surface` is for reading and writing screens that have no cards. */
  background?: 'background' | 'surface';
  /** Replaces the offline banner's text; `null` removes the banner. */
  offlineMessage?: string | null;
};

type Props = ScreenFrameProps & {
  /** Turn off when `children` make room for the keyboard themselves. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
};

/** The root of every screen: safe areas, header, offline banner, footer and keyboard avoidance. */
export function ScreenFrame({
  header,
  toolbar,
  footer,
  floatingButton,
  background = 'background',
  offlineMessage,
  avoidsKeyboard = true,
  children,
}: Props): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const scrollEndPadding = getScrollEndPadding(footer ? 0 : bottomInset, floatingButton !== undefined);
  return (
    <View
      className={`flex-1 ${background === 'surface' ? 'bg-surface' : 'bg-background'}`}
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {/* The keyboard covers the footer's bottom inset, so the offset takes it out of the padding. */}
      <KeyboardAvoidingView
        enabled={avoidsKeyboard}
        behavior="padding"
        keyboardVerticalOffset={footer ? -bottomInset : 0}
        style={{ flex: 1 }}
      >
        {header}
        {offlineMessage !== null && <OfflineBanner message={offlineMessage} />}
        {toolbar ? <View className="gap-3 px-4 pb-2 pt-1">{toolbar}</View> : null}
        <View className="flex-1">
          <ScrollEndPaddingContext value={scrollEndPadding}>{children}</ScrollEndPaddingContext>
          {floatingButton && <FloatingButton {...floatingButton} />}
        </View>
        {footer ? (
          <View className="border-t border-border bg-surface" style={{ paddingBottom: bottomInset }}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
