import { ImageManipulator, SaveFormat, type ImageRef, type ImageResult } from 'expo-image-manipulator';

import type { CaptureItem } from '@/lib/media/captureItem';
import { getFileStem } from '@/lib/media/fileNames';
import { limitLongEdge } from '@/lib/media/geometry';
import type { Stroke } from '@/lib/media/markup';
import type { FileAdapter, LocalPath } from '@/platform/files';

/** Draws `strokes` on `photo` at its full size and resolves to the URI of the result. */
export type FlattenMarkup = (photo: ImageResult, strokes: Stroke[]) => Promise<string>;

type ExportOptions = {
  isOriginalQuality: boolean;
  flattenMarkup: FlattenMarkup;
  files: FileAdapter;
  outputPath: LocalPath;
};

const DEFAULT_LONG_EDGE = 2560;
/** For a photo that exceeds `TARGET_SIZE_BYTES` at every quality. Even pure noise fits at this size. */
const REDUCED_LONG_EDGE = 1600;
/** Markup is drawn on a view of the photo's size, and Android refuses to draw a much larger bitmap. */
const MAX_MARKUP_LONG_EDGE = 4096;
const TARGET_SIZE_BYTES = 1_500_000;
/** Tried in order until the file fits in `TARGET_SIZE_BYTES`. */
const DEFAULT_JPEG_QUALITIES = [0.8, 0.65, 0.5];
const HIGH_JPEG_QUALITY = 0.95;

/** Returns `item` with its rotation, markup and size limit applied to its file. */
export async function exportPhoto(item: CaptureItem, options: ExportOptions): Promise<CaptureItem> {
  const { isOriginalQuality } = options;
  const isEdited = item.rotationDegrees !== 0 || item.strokes.length > 0;
  // JPEG would lose a GIF's animation, and a screenshot's sharp text or transparency.
  const isGraphic = item.mime === 'image/gif' || (item.mime === 'image/png' && item.sizeBytes <= TARGET_SIZE_BYTES);
  if (!isEdited && (isOriginalQuality || isGraphic)) return item;

  if (isOriginalQuality) return encodeJpeg(item, item.strokes.length > 0 ? MAX_MARKUP_LONG_EDGE : Infinity, options);
  const photo = await encodeJpeg(item, DEFAULT_LONG_EDGE, options);
  return (await fitsTargetSize(options)) ? photo : encodeJpeg(item, REDUCED_LONG_EDGE, options);
}

async function fitsTargetSize({ files, outputPath }: ExportOptions): Promise<boolean> {
  return ((await files.getSize(outputPath)) ?? 0) <= TARGET_SIZE_BYTES;
}

async function encodeJpeg(item: CaptureItem, maxLongEdge: number, options: ExportOptions): Promise<CaptureItem> {
  const { isOriginalQuality, flattenMarkup, files, outputPath } = options;
  const image = await renderEdits(item, maxLongEdge, flattenMarkup);
  try {
    for (const compress of isOriginalQuality ? [HIGH_JPEG_QUALITY] : DEFAULT_JPEG_QUALITIES) {
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
      await files.moveFile(uri, outputPath);
      if (await fitsTargetSize(options)) break;
    }
    return {
      ...item,
      uri: files.getUri(outputPath),
      name: `${getFileStem(item.name)}.jpg`,
      mime: 'image/jpeg',
      width: image.width,
      height: image.height,
    };
  } finally {
    image.release();
  }
}

async function renderEdits(item: CaptureItem, maxLongEdge: number, flattenMarkup: FlattenMarkup): Promise<ImageRef> {
  const image = await renderImage(item.uri, maxLongEdge, item.rotationDegrees);
  if (item.strokes.length === 0) return image;

  const photo = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: HIGH_JPEG_QUALITY })
    .finally(() => image.release());
  return renderImage(await flattenMarkup(photo, item.strokes), maxLongEdge, 0);
}

/** Reads the size from the decoded image, because a picker's size may ignore the EXIF orientation. */
async function renderImage(uri: string, maxLongEdge: number, rotationDegrees: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const size = limitLongEdge(original, maxLongEdge);
    if (size.width < original.width) context.resize(size);
    if (rotationDegrees !== 0) context.rotate(rotationDegrees);
    return await context.renderAsync().finally(() => original.release());
  } finally {
    context.release();
  }
}
