import { i18n } from '@/i18n';

import { formatDuration } from '../formatNumber';

export type DescribedFile = { kind: string; name: string; caption?: string | null; durationSec?: number | null };

/** Returns the caption, "Photo" or "Video, 0:24" for media, whose generated names say little, or else the file name. */
export function getAttachmentLabel({ kind, name, caption, durationSec }: DescribedFile): string {
  if (caption) return caption;
  if (kind === 'image') return i18n.t('media:kinds.photo');
  if (kind !== 'video') return name;
  return durationSec
    ? i18n.t('media:kinds.videoWithDuration', { duration: formatDuration(durationSec) })
    : i18n.t('media:kinds.video');
}
