import { useFocusEffect } from '@react-navigation/native';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { createContext, type ReactNode, useCallback, useContext, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachmentView } from '@/api/generated';
import { useMediaSource } from '@/services/mediaSource';
import { showErrorToast } from '@/stores/toast';

const PROGRESS_INTERVAL_MS = 100;

type VoicePlayback = {
  /** The file that is loaded. The other values describe it. */
  fileId: string | null;
  isLoading: boolean;
  isPlaying: boolean;
  positionSec: number;
  togglePlayback: (clip: AttachmentView) => void;
  seekTo: (positionSec: number) => void;
  stopPlayback: () => void;
};

const VoicePlaybackContext = createContext<VoicePlayback | null>(null);

export function useVoicePlayback(): VoicePlayback {
  const playback = useContext(VoicePlaybackContext);
  if (!playback) throw new Error('useVoicePlayback was called outside VoicePlaybackProvider');
  return playback;
}

type Props = { children: ReactNode };

/** One player for a room, so that only one message plays and it continues when its row scrolls away. */
export function VoicePlaybackProvider({ children }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const [clip, setClip] = useState<AttachmentView | null>(null);
  const fileId = clip?.id ?? null;
  const { source, hasFailed } = useMediaSource(clip);
  const player = useAudioPlayer(source, { updateInterval: PROGRESS_INTERVAL_MS });
  const latestStatus = useAudioPlayerStatus(player);
  // The hook keeps the previous player's status until the new one emits.
  const status = latestStatus.id === player.id ? latestStatus : undefined;
  const stopPlayback = useCallback(() => setClip(null), []);

  function reportFailure(): void {
    showErrorToast(t('voice.playError'));
    stopPlayback();
  }
  const handleFailure = useEffectEvent(reportFailure);

  useEffect(() => {
    let isCurrent = true;
    async function startPlayback(): Promise<void> {
      if (hasFailed) throw new Error('The download of the clip failed');
      if (!source) return;
      await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
      if (isCurrent) player.play();
    }
    startPlayback().catch(() => handleFailure());
    const subscription = player.addListener('playbackStatusUpdate', (update) => {
      if (update.error) handleFailure();
      else if (update.didJustFinish) stopPlayback();
    });
    return () => {
      isCurrent = false;
      subscription.remove();
    };
  }, [player, source, hasFailed, stopPlayback]);

  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  const playback: VoicePlayback = {
    fileId,
    isLoading: !status?.isLoaded,
    isPlaying: status?.playing ?? false,
    positionSec: status?.currentTime ?? 0,
    stopPlayback,
    seekTo: (positionSec) => void player.seekTo(positionSec).catch(reportFailure),
    togglePlayback(nextClip) {
      if (nextClip.id !== fileId) setClip(nextClip);
      else if (player.playing) player.pause();
      else player.play();
    },
  };
  return <VoicePlaybackContext value={playback}>{children}</VoicePlaybackContext>;
}
