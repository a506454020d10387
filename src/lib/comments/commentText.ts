import type { CommentView } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';
import { formatListTime } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';

const MAX_COMMENT_LENGTH = 10_000;

export function findCommentLengthError(text: string): string | undefined {
  return text.length > MAX_COMMENT_LENGTH ? i18n.t('validation.tooLong', { max: MAX_COMMENT_LENGTH }) : undefined;
}

/** "5:42 PM · Edited", or that the comment has not been sent. */
export function formatCommentStatus({
  createdAt,
  editedAt,
  isUnsent,
}: Pick<CommentView, 'createdAt' | 'editedAt'> & { isUnsent?: boolean }): string {
  if (isUnsent) return i18n.t('comments:unsent');
  return joinDetails(formatListTime(createdAt), editedAt && i18n.t('comments:edited'));
}
