import { advanceTime, createDeferred } from '@tests/async';

import { createVoiceRecorder, MAX_VOICE_DURATION_MS } from './voiceRecorder';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function startRecorder(start = async () => true) {
  const microphone = { start, getStatus: () => ({ durationMillis: Date.now() }), stop: jest.fn(async () => {}) };
  const onError = jest.fn();
  const recorder = createVoiceRecorder(onError);
  void recorder.startRecording(microphone);
  return { recorder, microphone, onError };
}

test('a recording stops at five minutes and can still be sent', async () => {
  const { recorder, microphone } = startRecorder();

  await advanceTime();
  jest.advanceTimersByTime(MAX_VOICE_DURATION_MS + 10_000);

  expect(microphone.stop).toHaveBeenCalledTimes(1);
  expect(await recorder.finishRecording()).toBe(300);
});

test('a recording under a second is not sent', async () => {
  const { recorder } = startRecorder();
  await advanceTime(900);

  expect(await recorder.finishRecording()).toBeNull();
});

test('cancelling during the permission prompt stops the microphone once it starts', async () => {
  const permission = createDeferred<boolean>();
  const { recorder, microphone } = startRecorder(() => permission.promise);
  await recorder.finishRecording();

  permission.resolve(true);
  await advanceTime();

  expect(microphone.stop).toHaveBeenCalledTimes(1);
  expect(recorder.store.getState().phase).toBe('idle');
});

test('a microphone that fails to start is reported', async () => {
  const error = new Error('The microphone is in use');
  const { recorder, onError } = startRecorder(() => Promise.reject(error));

  await advanceTime();

  expect(onError).toHaveBeenCalledWith(error);
  expect(recorder.store.getState().phase).toBe('idle');
});
