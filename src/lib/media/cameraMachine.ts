export type CaptureMode = 'photo' | 'video';
type FlashSetting = 'off' | 'auto' | 'on';

export type CameraState = {
  status: 'starting' | 'ready' | 'takingPhoto' | 'recording' | 'stopping' | 'failed';
  mode: CaptureMode;
  facing: 'back' | 'front';
  flash: FlashSetting;
  isTorchOn: boolean;
  /** The window orientation in which the preview was mounted. Android records in that orientation. */
  isLandscape: boolean;
};

export type CameraEvent =
  | { type: 'previewStarted' }
  | { type: 'previewFailed' }
  | { type: 'previewRestarted' }
  | { type: 'windowRotated'; isLandscape: boolean }
  | { type: 'modeSelected'; mode: CaptureMode }
  | { type: 'flipPressed' }
  | { type: 'flashPressed' }
  | { type: 'torchPressed' }
  | { type: 'shutterPressed' }
  | { type: 'interrupted' }
  | { type: 'captureSettled' };

export const INITIAL_CAMERA_STATE: CameraState = {
  status: 'starting',
  mode: 'photo',
  facing: 'back',
  flash: 'off',
  isTorchOn: false,
  isLandscape: false,
};

const NEXT_FLASH_SETTING: Record<FlashSetting, FlashSetting> = { off: 'auto', auto: 'on', on: 'off' };

export function isCapturing({ status }: CameraState): boolean {
  return status === 'takingPhoto' || status === 'recording' || status === 'stopping';
}

/**
 * Ignores every event that the native camera cannot take in its current state. During a capture, a second
 * `recordAsync` never settles on iOS, and a flip, a mode change or a remount ends the recording.
 */
export function reduceCameraState(state: CameraState, event: CameraEvent): CameraState {
  return isCapturing(state) ? reduceCapturingState(state, event) : reduceIdleState(state, event);
}

function reduceCapturingState(state: CameraState, event: CameraEvent): CameraState {
  switch (event.type) {
    case 'shutterPressed':
    case 'interrupted':
      return state.status === 'recording' ? { ...state, status: 'stopping' } : state;
    case 'captureSettled':
      return { ...state, status: 'ready' };
    case 'torchPressed':
      return toggleTorch(state);
    default:
      return state;
  }
}

function reduceIdleState(state: CameraState, event: CameraEvent): CameraState {
  switch (event.type) {
    case 'previewStarted':
      return state.status === 'starting' ? { ...state, status: 'ready' } : state;
    case 'previewFailed':
      return { ...state, status: 'failed' };
    case 'previewRestarted':
      return { ...state, status: 'starting' };
    case 'windowRotated':
      return event.isLandscape === state.isLandscape
        ? state
        : { ...state, status: 'starting', isLandscape: event.isLandscape };
    case 'modeSelected':
      return { ...state, mode: event.mode };
    case 'flipPressed':
      return { ...state, facing: state.facing === 'back' ? 'front' : 'back', isTorchOn: false };
    case 'flashPressed':
      return { ...state, flash: NEXT_FLASH_SETTING[state.flash] };
    case 'torchPressed':
      return toggleTorch(state);
    case 'shutterPressed':
      if (state.status !== 'ready') return state;
      return { ...state, status: state.mode === 'photo' ? 'takingPhoto' : 'recording' };
    default:
      return state;
  }
}

function toggleTorch(state: CameraState): CameraState {
  return { ...state, isTorchOn: state.facing === 'back' && !state.isTorchOn };
}
