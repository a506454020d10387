import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type Dispatch, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { CameraEvent, CameraState } from '@/lib/media/cameraMachine';
import { clampFraction } from '@/lib/media/geometry';
import { VIDEO_BITS_PER_SECOND, VIDEO_QUALITY } from '@/lib/media/recordingLimits';

import { IconButton } from '../IconButton';

/** The share of the camera's zoom range that doubling the distance between the fingers covers. */
const ZOOM_PER_PINCH_DOUBLING = 0.2;

type Props = { cameraRef: Ref<CameraView>; state: CameraState; dispatch: Dispatch<CameraEvent>; isMuted: boolean };

export function CameraPreview({ cameraRef, state, dispatch, isMuted }: Props): ReactNode {
  const { t } = useTranslation('media');
  const { facing, mode, flash, isTorchOn, isLandscape } = state;
  const [zoomByFacing, setZoomByFacing] = useState({ back: 0, front: 0 });
  // Auto-lock would otherwise end a long recording.
  useKeepAwake('camera', { suppressDeactivateWarnings: true });

  function changeZoom(offset: number): void {
    setZoomByFacing((current) => ({ ...current, [facing]: clampFraction(current[facing] + offset) }));
  }

  const pinchGesture = Gesture.Pinch()
    .withTestId('camera-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) => changeZoom(Math.log2(scaleChange) * ZOOM_PER_PINCH_DOUBLING));

  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} className="absolute inset-0 items-end justify-center">
        <CameraView
          key={isLandscape ? 'landscape' : 'portrait'}
          ref={cameraRef}
          style={StyleSheet.absoluteFill}
          mode={mode === 'photo' ? 'picture' : 'video'}
          facing={facing}
          flash={facing === 'front' && flash === 'on' ? 'screen' : flash}
          enableTorch={isTorchOn}
          zoom={zoomByFacing[facing]}
          mute={isMuted}
          videoQuality={VIDEO_QUALITY}
          videoBitrate={VIDEO_BITS_PER_SECOND}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => dispatch({ type: 'previewStarted' })}
          onMountError={() => dispatch({ type: 'previewFailed' })}
        />
        {zoomByFacing[facing] > 0 && (
          <IconButton
            icon={ZoomOut}
            iconSize={20}
            label={t('camera.resetZoom')}
            onPress={() => changeZoom(-1)}
            className="me-3 bg-black/55"
          />
        )}
      </View>
    </GestureDetector>
  );
}
