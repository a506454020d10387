import { z } from 'zod';

import { i18n } from '@/i18n';

const MAX_TITLE_LENGTH = 255;
const MAX_BODY_LENGTH = 100_000;

// Messages are functions, so that they follow a change of language.
export const titleSchema = z
  .string()
  .trim()
  .min(1, { error: () => i18n.t('validation.required') })
  .max(MAX_TITLE_LENGTH, { error: () => i18n.t('validation.tooLong', { max: MAX_TITLE_LENGTH }) });

export const bodySchema = z
  .string()
  .max(MAX_BODY_LENGTH, { error: () => i18n.t('validation.tooLong', { max: MAX_BODY_LENGTH }) });
