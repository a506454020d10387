import { createStore, type StoreApi } from 'zustand/vanilla';

export const MAX_VOICE_DURATION_MS = 5 * 60 * 1000;
const MIN_VOICE_DURATION_MS = 1000;
const POLL_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -50;
const LEVEL_COUNT = 24;

export interface Microphone {
  /** Resolves with false when the permission is refused. */
  start(): Promise<boolean>;
  getStatus(): { durationMillis: number; metering?: number };
  stop(): Promise<void>;
}

export type VoiceRecorderState = {
  /** A `stopped` recording reached the limit or was interrupted, and can still be sent. */
  phase: 'idle' | 'starting' | 'recording' | 'stopped';
  durationMs: number;
  /** The latest input levels, from 0 to 100. */
  levels: number[];
};

export interface VoiceRecorder {
  store: StoreApi<VoiceRecorderState>;
  startRecording(microphone: Microphone): Promise<void>;
  /** Stops the microphone and keeps the recording. */
  stopRecording(): void;
  /** Ends the recording. Resolves with its duration in seconds, or with null when it is too short to send. */
  finishRecording(): Promise<number | null>;
}

const IDLE_STATE: VoiceRecorderState = { phase: 'idle', durationMs: 0, levels: Array<number>(LEVEL_COUNT).fill(0) };

export function createVoiceRecorder(onError: (error: unknown) => void): VoiceRecorder {
  const store = createStore<VoiceRecorderState>(() => IDLE_STATE);
  let activeMicrophone: Microphone | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;
  let microphoneStop = Promise.resolve();
  let isStartCancelled = false;

  function stopRecording(): void {
    if (!activeMicrophone) return;
    clearInterval(timer);
    microphoneStop = activeMicrophone.stop().catch(onError);
    activeMicrophone = undefined;
    store.setState({ phase: 'stopped' });
  }

  function pollStatus(microphone: Microphone): void {
    const { durationMillis, metering = SILENCE_DECIBELS } = microphone.getStatus();
    const level = Math.max(0, 100 * (1 - metering / SILENCE_DECIBELS));
    store.setState(({ levels }) => ({ durationMs: durationMillis, levels: [...levels.slice(1), level] }));
    if (durationMillis >= MAX_VOICE_DURATION_MS) stopRecording();
  }

  async function finishRecording(): Promise<number | null> {
    const { phase, durationMs } = store.getState();
    if (phase === 'starting') {
      isStartCancelled = true;
      return null;
    }
    stopRecording();
    store.setState(IDLE_STATE);
    await microphoneStop;
    return durationMs < MIN_VOICE_DURATION_MS ? null : durationMs / 1000;
  }

  async function startRecording(microphone: Microphone): Promise<void> {
    if (store.getState().phase !== 'idle') return;
    isStartCancelled = false;
    store.setState({ phase: 'starting' });
    await microphoneStop;
    if (!(await microphone.start().catch(onError))) return store.setState(IDLE_STATE);
    activeMicrophone = microphone;
    timer = setInterval(() => pollStatus(microphone), POLL_INTERVAL_MS);
    store.setState({ phase: 'recording' });
    if (isStartCancelled) await finishRecording();
  }

  return { store, startRecording, stopRecording, finishRecording };
}
