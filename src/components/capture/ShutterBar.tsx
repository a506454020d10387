import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { isCapturing, type CameraState, type CaptureMode } from '@/lib/media/cameraMachine';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const CAPTURE_MODES: CaptureMode[] = ['photo', 'video'];

const SHUTTER_CLASS_NAMES = {
  takePhoto: 'h-[60px] w-[60px] rounded-full bg-white',
  startRecording: 'h-[60px] w-[60px] rounded-full bg-alert',
  stopRecording: 'h-8 w-8 rounded-lg bg-alert',
};

type Props = {
  state: CameraState;
  itemCount: number;
  isVertical: boolean;
  /** Left out when only photos are allowed. */
  onSelectMode?: (mode: CaptureMode) => void;
  onFlip: () => void;
  onShutter: () => void;
  onNext: () => void;
};

export function ShutterBar({
  state,
  itemCount,
  isVertical,
  onSelectMode,
  onFlip,
  onShutter,
  onNext,
}: Props): ReactNode {
  const { t } = useTranslation('media');
  const isBusy = isCapturing(state);
  const isShutterEnabled = state.status === 'ready' || state.status === 'recording';
  const videoAction = isBusy ? 'stopRecording' : 'startRecording';
  const shutterAction = state.mode === 'photo' ? 'takePhoto' : videoAction;

  return (
    <View className="gap-2 px-4 pb-4 pt-2.5">
      {onSelectMode && (
        <View role="tablist" className={`flex-row justify-center gap-1 ${isBusy ? 'opacity-40' : ''}`}>
          {CAPTURE_MODES.map((mode) => (
            <Pressable
              key={mode}
              role="tab"
              aria-selected={mode === state.mode}
              disabled={isBusy}
              onPress={() => onSelectMode(mode)}
              className="min-h-11 justify-center active:opacity-70"
            >
              <View className={`rounded-full px-3.5 py-1.5 ${mode === state.mode ? 'bg-white' : 'bg-black'}`}>
                <Text
                  variant="secondary"
                  weight="semibold"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                  color={mode === state.mode ? 'black' : 'foreground-secondary'}
                >
                  {t(`kinds.${mode}`)}
                </Text>
              </View>
            </Pressable>
          ))}
        </View>
      )}
      <View className={`items-center gap-2 ${isVertical ? 'flex-1' : 'flex-row'}`}>
        <View className="flex-1 items-start justify-center">
          <IconButton
            icon={SwitchCamera}
            variant="filled"
            label={t('camera.flip')}
            isDisabled={isBusy}
            onPress={onFlip}
          />
        </View>
        <Pressable
          role="button"
          aria-label={t(`camera.${shutterAction}`)}
          disabled={!isShutterEnabled}
          onPress={() => onShutter()}
          className={`h-[76px] w-[76px] items-center justify-center rounded-full border-4 border-white active:opacity-70 ${isShutterEnabled ? '' : 'opacity-50'}`}
        >
          <View className={SHUTTER_CLASS_NAMES[shutterAction]} />
        </Pressable>
        <View className="flex-1 items-end justify-center">
          {itemCount > 0 && (
            <Button
              label={t('camera.next', { count: itemCount })}
              isPill
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              isDisabled={isBusy}
              onPress={onNext}
              className="max-w-full"
            />
          )}
        </View>
      </View>
    </View>
  );
}
