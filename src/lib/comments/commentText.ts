import { i18n } from '@/i18n';

const MAX_COMMENT_LENGTH = 10_000;

export function findCommentLengthError(text: string): string | undefined {
  return text.length > MAX_COMMENT_LENGTH ? i18n.t('validation.tooLong', { max: MAX_COMMENT_LENGTH }) : undefined;
}
