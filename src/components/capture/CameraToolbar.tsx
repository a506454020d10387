import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { Dispatch, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isCapturing, type CameraEvent, type CameraState } from '@/lib/media/cameraMachine';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

type Props = { state: CameraState; dispatch: Dispatch<CameraEvent>; isVertical: boolean; onClose: () => void };

export function CameraToolbar({ state, dispatch, isVertical, onClose }: Props): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const { mode, facing, flash, isTorchOn } = state;
  return (
    <View className={`items-center gap-2 ${isVertical ? 'px-2.5 py-4' : 'flex-row px-4 py-2.5'}`}>
      <IconButton
        icon={X}
        variant="filled"
        label={t('common:actions.close')}
        isDisabled={isCapturing(state)}
        onPress={onClose}
      />
      <View className="flex-1" />
      {facing === 'back' && (
        <IconButton
          icon={isTorchOn ? Flashlight : FlashlightOff}
          variant="filled"
          color={isTorchOn ? 'accent' : 'foreground'}
          label={t(isTorchOn ? 'camera.turnTorchOff' : 'camera.turnTorchOn')}
          onPress={() => dispatch({ type: 'torchPressed' })}
        />
      )}
      {mode === 'photo' && (
        <View>
          <IconButton
            icon={flash === 'off' ? ZapOff : Zap}
            variant="filled"
            color={flash === 'on' ? 'accent' : 'foreground'}
            label={t(`camera.flash.${flash}`)}
            onPress={() => dispatch({ type: 'flashPressed' })}
          />
          {flash === 'auto' && (
            <View aria-hidden className="absolute bottom-1 end-1.5" style={{ pointerEvents: 'none' }}>
              <Text variant="caption" weight="bold" allowFontScaling={false}>
                A
              </Text>
            </View>
          )}
        </View>
      )}
    </View>
  );
}
