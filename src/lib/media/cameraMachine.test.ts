import { INITIAL_CAMERA_STATE, reduceCameraState, type CameraEvent } from './cameraMachine';

const READY: CameraEvent[] = [{ type: 'previewStarted' }];
const TAKING_PHOTO: CameraEvent[] = [...READY, { type: 'shutterPressed' }];
const RECORDING: CameraEvent[] = [...READY, { type: 'modeSelected', mode: 'video' }, { type: 'shutterPressed' }];

const applyEvents = (...events: CameraEvent[]) => events.reduce(reduceCameraState, INITIAL_CAMERA_STATE);

test('ignores the shutter until the preview has started', () => {
  expect(applyEvents({ type: 'shutterPressed' }).status).toBe('starting');
});

test('ignores the shutter while a photo is being taken', () => {
  expect(applyEvents(...TAKING_PHOTO, { type: 'shutterPressed' }).status).toBe('takingPhoto');
});

test('is ready for the next photo when a capture settles', () => {
  expect(applyEvents(...TAKING_PHOTO, { type: 'captureSettled' }).status).toBe('ready');
});

test.each<CameraEvent>([{ type: 'shutterPressed' }, { type: 'interrupted' }])('$type stops a recording', (event) => {
  expect(applyEvents(...RECORDING, event).status).toBe('stopping');
});

test('starts no recording until the previous one has settled', () => {
  expect(applyEvents(...RECORDING, { type: 'shutterPressed' }, { type: 'shutterPressed' }).status).toBe('stopping');
});

test('is ready when a recording ends at its limit', () => {
  expect(applyEvents(...RECORDING, { type: 'captureSettled' }).status).toBe('ready');
});

test.each<CameraEvent>([
  { type: 'flipPressed' },
  { type: 'modeSelected', mode: 'photo' },
  { type: 'windowRotated', isLandscape: true },
  { type: 'previewStarted' },
  { type: 'previewRestarted' },
])('ignores $type during a recording', (event) => {
  expect(applyEvents(...RECORDING, event)).toEqual(applyEvents(...RECORDING));
});

test('toggles the torch during a recording', () => {
  expect(applyEvents(...RECORDING, { type: 'torchPressed' })).toMatchObject({ status: 'recording', isTorchOn: true });
});

test('turns the torch off for the front camera', () => {
  const state = applyEvents(...READY, { type: 'torchPressed' }, { type: 'flipPressed' });

  expect(state).toMatchObject({ facing: 'front', isTorchOn: false });
});

test.each([
  [1, 'auto'],
  [2, 'on'],
  [3, 'off'],
])('%i flash presses select %s', (pressCount, expectedFlash) => {
  expect(applyEvents(...Array(pressCount).fill({ type: 'flashPressed' })).flash).toBe(expectedFlash);
});

test('waits for a new preview after the window rotates', () => {
  const state = applyEvents(...READY, { type: 'windowRotated', isLandscape: true });

  expect(state).toMatchObject({ status: 'starting', isLandscape: true });
});

test('recovers from a failed preview', () => {
  expect(applyEvents({ type: 'previewFailed' }, { type: 'previewRestarted' }, ...READY).status).toBe('ready');
});
