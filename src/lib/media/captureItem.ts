import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { rotateSize, type Size } from './geometry';
import { rotateStrokeClockwise, type Stroke } from './markup';

/** A photo or video as the camera or the library returned it. */
export type CapturedMedia = {
  kind: 'image' | 'video';
  uri: string;
  name: string;
  mime: string;
  width?: number;
  height?: number;
  durationSec?: number;
  posterUri?: string;
  capturedAt?: string;
};

/** Edits are kept beside the unchanged file and are applied when the item is attached. */
export type CaptureItem = CapturedMedia & {
  id: string;
  sizeBytes: number;
  caption: string;
  rotationDegrees: number;
  /** In the coordinates of the rotated photo. */
  strokes: Stroke[];
};

/** `recovered` is for items that had not been attached when the app or the session ended. */
export type CaptureSource = 'camera' | 'library' | 'recovered';

export const MAX_CAPTION_LENGTH = 255;

const UNKNOWN_MEDIA_SIZE: Size = { width: 3, height: 4 };

export function getMediaSize({ width, height }: { width?: number | null; height?: number | null }): Size {
  return width && height ? { width, height } : UNKNOWN_MEDIA_SIZE;
}

export function getRotatedSize(item: CaptureItem): Size {
  return rotateSize(getMediaSize(item), item.rotationDegrees);
}

export function rotateItemClockwise(item: CaptureItem): CaptureItem {
  return {
    ...item,
    rotationDegrees: (item.rotationDegrees + 90) % 360,
    strokes: item.strokes.map(rotateStrokeClockwise),
  };
}

/** "IMG_20270108_174205.jpg" */
export function buildCaptureName(kind: CapturedMedia['kind'], capturedAt: Date, extension: string): string {
  return `${kind === 'image' ? 'IMG' : 'VID'}_${format(capturedAt, 'yyyyMMdd_HHmmss')}${extension}`;
}

/** Returns the capture instant. Without an offset tag, the time is read in the phone's time zone. */
export function parseExifCaptureTime(exif: Record<string, unknown> | null | undefined): string | undefined {
  const { DateTimeOriginal: dateTime, OffsetTimeOriginal: offset } = exif ?? {};
  if (typeof dateTime !== 'string') return undefined;
  const date = parseISO(`${dateTime.replace(/^(\d+):(\d+):(\d+) /, '$1-$2-$3T')}${offset ?? ''}`);
  return isValid(date) ? date.toISOString() : undefined;
}
