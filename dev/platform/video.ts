import { MAX_RECORDING_DURATION_SEC, VIDEO_BITS_PER_SECOND } from '@/lib/media/recordingLimits';
import type { Recording, VideoAdapter, VideoInfo } from '@/platform/video';

/** expo-camera cannot record in a browser, and expo-video cannot extract a frame there. */
export function createBrowserVideoAdapter(): VideoAdapter {
  return { recordVideo: (_camera, stopSignal) => recordPreviewStream(stopSignal), readVideoInfo };
}

/** Records the stream of the camera preview, which has no audio track. */
async function recordPreviewStream(stopSignal: AbortSignal): Promise<Recording> {
  const stream = [...document.querySelectorAll('video')]
    .map((video) => video.srcObject)
    .find((source) => source instanceof MediaStream);
  if (!stream) throw new Error('No <video> element has a camera stream');

  const recorder = new MediaRecorder(stream, { mimeType: 'video/mp4', videoBitsPerSecond: VIDEO_BITS_PER_SECOND });
  const blob = await new Promise<Blob>((resolve, reject) => {
    recorder.ondataavailable = (event) => resolve(event.data);
    recorder.onerror = (event) => reject(event.error);
    AbortSignal.any([stopSignal, AbortSignal.timeout(MAX_RECORDING_DURATION_SEC * 1000)]).onabort = () =>
      recorder.stop();
    recorder.start();
  });
  return { uri: URL.createObjectURL(blob), mime: 'video/mp4', extension: '.mp4' };
}

async function readVideoInfo(uri: string): Promise<VideoInfo> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.onseeked = resolve;
    video.onerror = () => reject(new Error(`The video failed to load: ${video.error?.message}`));
    // Chromium decodes no frame for a paused video until it seeks.
    video.onloadedmetadata = () => (video.currentTime = 0.001);
    video.src = uri;
  });
  const size = { width: video.videoWidth, height: video.videoHeight };
  const canvas = new OffscreenCanvas(size.width, size.height);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const poster = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { ...size, posterUri: URL.createObjectURL(poster), durationSec: video.duration };
}
