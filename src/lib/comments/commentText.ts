import type { CommentView } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';
import { formatListTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';

/** "5:42 PM · Edited", or that the comment has not been sent. */
export function formatCommentStatus({
  createdAt,
  editedAt,
  isUnsent,
}: Pick<CommentView, 'createdAt' | 'editedAt'> & { isUnsent?: boolean }): string {
  if (isUnsent) return i18n.t('comments:unsent');
  return joinDetails(formatListTime(createdAt), editedAt && i18n.t('comments:edited'));
}
