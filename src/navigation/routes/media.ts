import { CaptureScreen } from '@/screens/media/CaptureScreen';
import { MediaViewerScreen } from '@/screens/media/MediaViewerScreen';

import type { MediaParams } from '../params/media';
import type { RouteTable } from '../types';

export const mediaRoutes: RouteTable<MediaParams> = {
  Capture: { component: CaptureScreen, isModal: true },
  MediaViewer: {
    component: MediaViewerScreen,
    options: { animation: 'fade', animationDuration: 200, gestureEnabled: false },
  },
};
