import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetStore } from '@/modals/sheetStore';
import { dismissToast, useToastStore } from '@/stores/toast';
import { SHADOWS } from '@/theme/colors';
import { ThemeRoot } from '@/theme/ThemeRoot';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
/** Clears the tab bar, a footer of one row and the floating button of a stack screen. */
const MIN_BOTTOM_OFFSET = 84;
const FOOTER_GAP = 12;

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const footerHeight = useToastStore((state) => state.footerHeight);
  const isSheetOpen = useSheetStore((state) => state.openCount > 0);
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  const position = isSheetOpen
    ? { top: insets.top + 8 }
    : { bottom: Math.max(insets.bottom, keyboardHeight) + Math.max(MIN_BOTTOM_OFFSET, footerHeight + FOOTER_GAP) };
  return (
    <View
      className="absolute w-full px-4"
      style={{
        ...position,
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <Animated.View entering={FadeInDown.duration(180)}>
        <ThemeRoot scheme="dark" className="w-full max-w-[420px] self-center">
          <View
            role={isError ? 'alert' : 'status'}
            className={`flex-row items-center justify-end gap-x-2.5 rounded-card border border-foreground-muted/40 bg-fill px-4 ${isLargeText ? 'flex-wrap' : ''}`}
            style={{ boxShadow: SHADOWS.overlay }}
          >
            <Icon icon={isError ? CircleAlert : CircleCheck} size={18} color={isError ? 'red' : 'green'} />
            <Text variant="secondary" weight="medium" className={`py-3.5 ${isLargeText ? 'w-5/6 grow' : 'flex-1'}`}>
              {message}
            </Text>
            {action && (
              <Button
                label={action.label}
                variant="text"
                size="small"
                className="-me-3"
                onPress={() => {
                  dismissToast();
                  action.onPress();
                }}
              />
            )}
          </View>
        </ThemeRoot>
      </Animated.View>
    </View>
  );
}
