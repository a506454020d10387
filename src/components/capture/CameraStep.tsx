import { useIsFocused, useNavigation } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { isCapturing, type CaptureMode } from '@/lib/media/cameraMachine';
import type { CapturedMedia } from '@/lib/media/captureItem';
import type { RootNavigation } from '@/navigation/types';
import { showAttachmentLimit } from '@/services/capture/attachmentRequest';
import type { CaptureSession } from '@/services/capture/captureSession';
import { useCamera } from '@/services/capture/useCamera';
import { usePermission } from '@/services/permissions';
import { useOpenSettings } from '@/services/useOpenSettings';

import { Banner } from '../Banner';
import type { ButtonProps } from '../Button';
import { DarkScreen } from '../media/DarkScreen';
import { StateView } from '../StateView';
import { useHardwareBack } from '../useHardwareBack';
import { CameraPreview } from './CameraPreview';
import { CameraToolbar } from './CameraToolbar';
import { CaptureTray } from './CaptureTray';
import { RecordingClock } from './RecordingClock';
import { ShutterBar } from './ShutterBar';

type Props = { session: CaptureSession; libraryAction: ButtonProps; onReview: (index: number) => void };

export function CameraStep({ session, libraryAction, onReview }: Props): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const openSettings = useOpenSettings();
  const navigation = useNavigation<RootNavigation>();
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const items = useStore(session.store, (current) => current.items);
  const microphone = usePermission('microphone');
  const isMuted = microphone.state !== 'granted';
  const { freeCount, isPhotoOnly } = session.request;

  async function addCapture(media: CapturedMedia): Promise<void> {
    await session.addMedia(media);
    if (items.length + 1 === freeCount) onReview(items.length);
  }

  const { cameraRef, state, dispatch } = useCamera(addCapture);
  const isBusy = isCapturing(state);
  const isRecording = isBusy && state.mode === 'video';

  useHardwareBack(isBusy, () => dispatch({ type: 'interrupted' }));

  // Unmounting the preview would discard a recording on iOS, so it stays until the recording has been saved.
  const isPreviewMounted = isFocused || isBusy;
  useEffect(() => {
    if (!isFocused) dispatch({ type: isBusy ? 'interrupted' : 'previewRestarted' });
  }, [dispatch, isBusy, isFocused]);

  // Android takes a video's orientation from the window, so the window follows the phone in video mode.
  useEffect(() => {
    if (Platform.OS !== 'android' || state.mode !== 'video') return;
    navigation.setOptions({ orientation: 'all' });
    return () => navigation.setOptions({ orientation: 'portrait_up' });
  }, [navigation, state.mode]);

  async function selectMode(mode: CaptureMode): Promise<void> {
    if (mode === 'video' && microphone.state === 'undetermined') await microphone.requestAccess();
    dispatch({ type: 'modeSelected', mode });
  }

  function pressShutter(): void {
    if (!isBusy && items.length >= freeCount) showAttachmentLimit();
    else dispatch({ type: 'shutterPressed' });
  }

  return (
    <DarkScreen>
      <View className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}>
        <CameraToolbar state={state} dispatch={dispatch} isVertical={isLandscape} onClose={navigation.goBack} />
        <View className="flex-1 justify-between overflow-hidden rounded-sheet bg-background">
          {state.status === 'failed' ? (
            <StateView
              icon={CameraOff}
              tone="amber"
              title={t('camera.unavailableTitle')}
              message={t('camera.unavailableMessage')}
              action={{ label: t('common:actions.tryAgain'), onPress: () => dispatch({ type: 'previewRestarted' }) }}
              secondaryAction={items.length < freeCount ? libraryAction : undefined}
            />
          ) : (
            isPreviewMounted && (
              <CameraPreview cameraRef={cameraRef} state={state} dispatch={dispatch} isMuted={isMuted} />
            )
          )}
          <View className="gap-2 p-3">
            {isRecording && <RecordingClock isRunning={state.status === 'recording'} />}
            {state.mode === 'video' && isMuted && (
              <Banner
                icon={MicOff}
                message={t('camera.muted')}
                action={isBusy ? undefined : { label: t('camera.settings'), onPress: openSettings }}
              />
            )}
          </View>
          {items.length > 0 && !isRecording && (
            <View className="bg-black/35 py-2">
              <CaptureTray items={items} onSelect={onReview} isDisabled={isBusy} />
            </View>
          )}
        </View>
        <ShutterBar
          state={state}
          itemCount={items.length}
          isVertical={isLandscape}
          onSelectMode={isPhotoOnly ? undefined : selectMode}
          onFlip={() => dispatch({ type: 'flipPressed' })}
          onShutter={pressShutter}
          onNext={() => onReview(0)}
        />
      </View>
    </DarkScreen>
  );
}
