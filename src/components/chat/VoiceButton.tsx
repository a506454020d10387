import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Mic from 'lucide-react-native/icons/mic';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, View } from 'react-native';

import type { AttachmentView } from '@/api/generated';
import { clampFraction } from '@/lib/media/geometry';
import type { UploadOwner } from '@/sync/uploads/upload';

import { Icon } from '../Icon';
import { RecordingBar } from './RecordingBar';
import { useVoiceRecording } from './useVoiceRecording';

const CANCEL_DISTANCE = 90;
/** A press that ends before this much is recorded counts as a tap. */
const MAX_TAP_DURATION_MS = 500;

type Props = { owner: UploadOwner; onRecorded: (clip: AttachmentView) => void };

/**
 * Holding records until release, and sliding away cancels. A tap, or a press that the system interrupts, records
 * hands-free until the next tap. It must be a direct child of the composer's row, which its bar covers.
 */
export function VoiceButton({ owner, onRecorded }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const recording = useVoiceRecording(owner, onRecorded);
  const [slideProgress, setSlideProgress] = useState<number | null>(null);
  const pressOriginRef = useRef<number | null>(null);
  const isIdle = recording.phase === 'idle';
  const hasRecording = !isIdle && recording.phase !== 'starting';

  function getSlideProgress({ nativeEvent }: GestureResponderEvent): number | null {
    const originX = pressOriginRef.current;
    return originX === null ? null : clampFraction(Math.abs(nativeEvent.pageX - originX) / CANCEL_DISTANCE);
  }

  function startPress({ nativeEvent }: GestureResponderEvent): void {
    if (!isIdle) return;
    pressOriginRef.current = nativeEvent.pageX;
    setSlideProgress(0);
    recording.startRecording();
  }

  function endPress(): void {
    pressOriginRef.current = null;
    setSlideProgress(null);
  }

  function releasePress(event: GestureResponderEvent): void {
    const progress = getSlideProgress(event);
    endPress();
    if (progress === 1) recording.discardRecording();
    else if (progress === null || recording.durationMs > MAX_TAP_DURATION_MS) recording.sendRecording();
  }

  return (
    <>
      {hasRecording && <RecordingBar recording={recording} slideProgress={slideProgress} />}
      <View
        accessible
        role="button"
        aria-label={t(hasRecording ? 'voice.send' : 'voice.record')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={isIdle ? recording.startRecording : recording.sendRecording}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startPress}
        onResponderMove={(event) => setSlideProgress(getSlideProgress(event))}
        onResponderRelease={releasePress}
        onResponderTerminate={endPress}
        className={`h-11 w-11 items-center justify-center rounded-full ${isIdle ? '' : 'bg-primary'}`}
        style={{ pointerEvents: 'box-only' }}
      >
        <Icon
          icon={hasRecording && slideProgress === null ? ArrowUp : Mic}
          size={22}
          color={isIdle ? 'foreground-secondary' : 'white'}
        />
      </View>
    </>
  );
}
