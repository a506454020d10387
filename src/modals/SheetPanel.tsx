import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InputComponentContext } from '@/components/Input';
import { Text } from '@/components/Text';

import { HasSheetOpenedContext, SheetInput } from './SheetInput';
import { SHEET_ANIMATION_MS } from './sheetStore';

const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS, easing: Easing.out(Easing.cubic) };
const TALL_SNAP_POINTS = ['100%'];
const MIN_BACKDROP_HEIGHT = 44;

export type SheetProps = {
  isOpen: boolean;
  /** Called for a swipe down, a press on the backdrop, Android Back and leaving the screen. */
  onClose: () => void;
  title?: string;
  /** A small button at the end of the title. */
  action?: ReactNode;
  /** The accessibility label of a sheet without a `title`. */
  'aria-label'?: string;
  /** `content` fits and scrolls its children. `tall` fills the screen, for a search field and a `SheetList`. */
  size?: 'content' | 'tall';
  /** Turn off when the content has its own vertical gesture, such as a wheel. The handle still drags. */
  canDragContent?: boolean;
  /** Children have no horizontal padding; the title has 20 points (`px-5`). */
  children: ReactNode;
};

// The library's own background and handle have accessibility labels that cannot be translated.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View style={style}>
      <View className="flex-1 rounded-t-sheet bg-surface" />
    </View>
  );
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-9 rounded-full bg-foreground-muted/30" />
    </View>
  );
}

export function SheetPanel({
  isOpen,
  onClose,
  title,
  action,
  'aria-label': accessibleName = title,
  size = 'content',
  canDragContent = true,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [hasOpened, setHasOpened] = useState(false);
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));

  useEffect(() => {
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isOpen]);

  const content = (
    <InputComponentContext value={SheetInput}>
      {title ? (
        <View className="min-h-11 flex-row items-center gap-3 px-5 pb-1">
          <Text role="heading" variant="header" className="flex-1">
            {title}
          </Text>
          {action}
        </View>
      ) : null}
      <HasSheetOpenedContext value={hasOpened}>{children}</HasSheetOpenedContext>
    </InputComponentContext>
  );

  return (
    <View
      role="dialog"
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      aria-label={accessibleName}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t('actions.dismiss')}
          onPress={() => onClose()}
          className="flex-1 bg-black/45"
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enableContentPanningGesture={canDragContent}
        enableDynamicSizing={size === 'content'}
        snapPoints={size === 'tall' ? TALL_SNAP_POINTS : undefined}
        topInset={insets.top + MIN_BACKDROP_HEIGHT}
        keyboardBehavior={size === 'tall' ? 'extend' : 'interactive'}
        keyboardBlurBehavior="restore"
        onChange={() => setHasOpened(true)}
        onClose={() => isOpen && onClose()}
      >
        {size === 'tall' ? (
          <View style={{ flex: 1, paddingBottom: insets.bottom }}>{content}</View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={{ paddingBottom: insets.bottom + 16 }}>{content}</View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}
