import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
  type ImagePickerAsset,
} from 'expo-image-picker';

import { buildCaptureName, parseExifCaptureTime, type CapturedMedia } from '@/lib/media/captureItem';
import { getFileExtension } from '@/lib/media/fileNames';
import { BINARY_MIME } from '@/lib/media/mimeTypes';
import type { PickedFile } from '@/sync/uploads/upload';

/** Opens the system photo picker, which needs no permission. */
export async function pickLibraryMedia(selectionLimit: number, isPhotoOnly: boolean): Promise<CapturedMedia[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: isPhotoOnly ? ['images'] : ['images', 'videos'],
    allowsMultipleSelection: selectionLimit > 1,
    selectionLimit,
    orderedSelection: true,
    exif: true,
    // A photo is compressed once, when it is attached.
    quality: 1,
    // By default iOS returns HEIC and HEVC unchanged.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });
  return (assets ?? []).map(convertLibraryAsset);
}

function convertLibraryAsset(asset: ImagePickerAsset): CapturedMedia {
  const kind = asset.type === 'video' ? 'video' : 'image';
  return {
    kind,
    uri: asset.uri,
    name: asset.fileName ?? buildCaptureName(kind, new Date(), getFileExtension(asset.uri)),
    mime: asset.mimeType ?? BINARY_MIME,
    width: asset.width,
    height: asset.height,
    capturedAt: parseExifCaptureTime(asset.exif),
  };
}

export async function pickDeviceFiles({ multiple = true } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({ uri, name, mime: mimeType || BINARY_MIME }));
}
