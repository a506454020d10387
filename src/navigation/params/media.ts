import type { AttachmentView } from '@/api/generated';

export type MediaParams = {
  Capture: { sessionId: string; source: 'camera' | 'library' };
  MediaViewer: { attachments: AttachmentView[]; initialFileId: string };
};
