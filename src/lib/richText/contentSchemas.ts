import { z } from 'zod/v3';

import { i18n } from '@/i18n';

const MAX_TITLE_LENGTH = 255;
const MAX_BODY_LENGTH = 100_000;

/** Trimmed text, which `.min(1)` makes required. Messages are translated on validation, so they follow the language. */
export function buildTextSchema(maxLength: number): z.ZodString {
  const errorMap: z.ZodErrorMap = ({ code }) => ({
    message: code === 'too_big' ? i18n.t('validation.tooLong', { max: maxLength }) : i18n.t('validation.required'),
  });
  return z.string({ errorMap }).trim().max(maxLength);
}

export const lineSchema = buildTextSchema(MAX_TITLE_LENGTH);

export const titleSchema = lineSchema.min(1);

export const bodySchema = buildTextSchema(MAX_BODY_LENGTH);
