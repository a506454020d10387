import type { AttachmentView } from '@/api/generated';
import type { CaptureSource } from '@/lib/media/captureItem';

export type MediaParams = {
  Capture: { sessionId: string; source: CaptureSource };
  MediaViewer: { attachments: AttachmentView[]; initialFileId: string };
};
