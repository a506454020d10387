import { i18n } from '@/i18n';
import type { CaptureSource } from '@/lib/media/captureItem';

import { confirmAction } from './confirmAction';

export function confirmCaptureDiscard(itemCount: number, source: CaptureSource): Promise<boolean> {
  return confirmAction({
    title: i18n.t('media:review.discardTitle', { count: itemCount }),
    message: i18n.t(source === 'library' ? 'media:review.discardSelection' : 'media:review.discardCaptures'),
    confirmLabel: i18n.t('actions.discard'),
    cancelLabel: i18n.t(source === 'recovered' ? 'media:recovered.keep' : 'media:review.keep'),
    isDestructive: true,
  });
}
