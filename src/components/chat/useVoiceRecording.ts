import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { type RecordingOptions, RecordingPresets, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { AttachmentView } from '@/api/generated';
import { i18n } from '@/i18n';
import { createVoiceRecorder, type Microphone, type VoiceRecorderState } from '@/lib/chat/voiceRecorder';
import { playHaptic } from '@/lib/haptics';
import { useEnsurePermission } from '@/modals/useEnsurePermission';
import { usePlatform } from '@/platform/PlatformContext';
import { useUploadQueue } from '@/services/uploads';
import { useStorageErrorHandler } from '@/services/useStorageErrorHandler';
import { showErrorToast, showToast } from '@/stores/toast';
import type { UploadOwner } from '@/sync/uploads/upload';

import { useVoicePlayback } from './VoicePlayback';

/** AAC, which both platforms play. Five minutes take about 2.4 MB. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

export type VoiceRecording = VoiceRecorderState & {
  startRecording: () => void;
  sendRecording: () => void;
  discardRecording: () => void;
};

export function useVoiceRecording(owner: UploadOwner, onRecorded: (clip: AttachmentView) => void): VoiceRecording {
  const { crashReporter } = usePlatform();
  const uploads = useUploadQueue();
  const handleStorageError = useStorageErrorHandler();
  const ensurePermission = useEnsurePermission('microphone');
  const { stopPlayback } = useVoicePlayback();
  const audioRecorder = useAudioRecorder(RECORDING_OPTIONS);
  const [recorder] = useState(() =>
    createVoiceRecorder((error) => {
      crashReporter.recordError(error);
      showErrorToast(i18n.t('chat:voice.recordError'));
    }),
  );

  useEffect(() => focusManager.subscribe((isForeground) => isForeground || recorder.stopRecording()), [recorder]);
  useFocusEffect(useCallback(() => recorder.stopRecording, [recorder]));
  // A layout effect is cleaned up before useAudioRecorder releases the native recorder.
  useLayoutEffect(() => () => void recorder.finishRecording(), [recorder]);

  const microphone: Microphone = {
    async start() {
      if (!(await ensurePermission())) return false;
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      // Without options, iOS records over the previous file.
      await audioRecorder.prepareToRecordAsync(RECORDING_OPTIONS);
      audioRecorder.record();
      return true;
    },
    getStatus: () => audioRecorder.getStatus(),
    stop: () =>
      audioRecorder.stop().finally(() => setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true })),
  };

  async function queueRecording(): Promise<void> {
    const durationSec = await recorder.finishRecording();
    if (durationSec === null || !audioRecorder.uri) return showToast(i18n.t('chat:voice.tooShort'));
    const name = `${i18n.t('chat:voice.fileName')}${RECORDING_OPTIONS.extension}`;
    onRecorded(await uploads.addFile({ uri: audioRecorder.uri, name, mime: 'audio/mp4', durationSec }, owner));
  }

  return {
    ...useStore(recorder.store),
    startRecording() {
      playHaptic('impact');
      stopPlayback();
      void recorder.startRecording(microphone);
    },
    sendRecording: () => void queueRecording().catch(handleStorageError),
    discardRecording: () => void recorder.finishRecording(),
  };
}
