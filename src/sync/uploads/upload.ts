import type { AttachmentView } from '@/api/generated';
import type { LocalPath } from '@/platform/files';

/** A temporary file from the camera, the recorder or a picker. */
export type PickedFile = {
  uri: string;
  name: string;
  mime: string;
  /** A still image that represents a video until the server has made its poster. */
  posterUri?: string | null;
} & Partial<Pick<AttachmentView, 'width' | 'height' | 'durationSec' | 'capturedAt' | 'caption'>>;

/** The item that a file was added to. A `folder` upload is complete by itself; the others wait for their record. */
export type UploadOwner = {
  type: 'report' | 'approval' | 'mail' | 'post' | 'room' | 'folder' | 'member';
  id: string;
  title?: string;
};

/** `message` is for the user. */
export type UploadError = { code: string; message: string };

export type UploadProgress = { bytesSent: number; secondsLeft: number | null };

export type Upload = UploadProgress & {
  file: AttachmentView;
  owner: UploadOwner;
  path: LocalPath;
  posterPath: LocalPath | null;
  createdAt: number;
  /** A `waiting` upload is retried automatically, also when it has an `error`. A `failed` one needs the user. */
  state: 'waiting' | 'uploading' | 'uploaded' | 'failed';
  error: UploadError | null;
};

function getFileKind(mime: string): AttachmentView['kind'] {
  const [type] = mime.split('/');
  return type === 'image' || type === 'video' || type === 'audio' ? type : 'other';
}

/** Describes a local file in the shape that the server uses, so that drafts and records share their views. */
export function describePickedFile(pickedFile: PickedFile, id: string, size: number): AttachmentView {
  const kind = getFileKind(pickedFile.mime);
  return {
    id,
    size,
    name: pickedFile.name.normalize('NFC'),
    mime: pickedFile.mime,
    kind,
    width: pickedFile.width ?? null,
    height: pickedFile.height ?? null,
    durationSec: pickedFile.durationSec ?? null,
    capturedAt: pickedFile.capturedAt ?? null,
    caption: pickedFile.caption ?? '',
    blurhash: null,
    waveform: null,
    hasPreview: kind === 'image' || kind === 'video',
  };
}
