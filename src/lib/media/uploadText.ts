import { i18n } from '@/i18n';

import { formatFileSize } from '../formatNumber';
import { joinDetails } from '../formatText';

function formatTimeLeft(seconds: number): string {
  return seconds < 60
    ? i18n.t('uploads:status.secondsLeft', { count: seconds })
    : i18n.t('uploads:status.minutesLeft', { count: Math.round(seconds / 60) });
}

/** "18.2 of 28.4 MB · about 12 s left" */
export function formatUploadProgress(bytesSent: number, size: number, secondsLeft: number | null): string {
  if (bytesSent >= size) return i18n.t('uploads:status.finishing');
  const sent = formatFileSize(bytesSent);
  const total = formatFileSize(size);
  const [sentAmount, sentUnit] = sent.split(' ');
  return joinDetails(
    i18n.t('uploads:status.progress', { sent: total.endsWith(` ${sentUnit}`) ? sentAmount : sent, total }),
    secondsLeft !== null && formatTimeLeft(secondsLeft),
  );
}
