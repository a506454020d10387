export const VIDEO_QUALITY = '720p';
export const VIDEO_BITS_PER_SECOND = 2_500_000;

/** Below the file size limit, because the container's index is written after the recording stops. */
export const MAX_RECORDING_SIZE_BYTES = 95_000_000;

/** At `VIDEO_BITS_PER_SECOND` with audio this is about 89 MB, so the remaining time on screen normally ends first. */
export const MAX_RECORDING_DURATION_SEC = 270;
