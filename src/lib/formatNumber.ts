const BYTES_PER_KB = 1024;
const SIZE_UNITS = ['B', 'KB', 'MB', 'GB'];
const MAX_BADGE_COUNT = 99;

/** "640 KB" or "28.4 MB" */
export function formatFileSize(byteCount: number): string {
  let size = byteCount;
  let unitIndex = 0;
  while (Math.round(size) >= BYTES_PER_KB && unitIndex < SIZE_UNITS.length - 1) {
    size /= BYTES_PER_KB;
    unitIndex += 1;
  }
  const fractionDigits = unitIndex >= SIZE_UNITS.indexOf('MB') ? 1 : 0;
  return `${Number(size.toFixed(fractionDigits))} ${SIZE_UNITS[unitIndex]}`;
}

/** "0:24" or "1:02:03" */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** "5" or "99+" */
export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}
