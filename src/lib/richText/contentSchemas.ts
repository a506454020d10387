import { z } from 'zod/v3';

import { i18n } from '@/i18n';

const MAX_TITLE_LENGTH = 255;
/** The limit of a description, a comment, a reason or a chat message. */
export const MAX_PLAIN_TEXT_LENGTH = 10_000;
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

export const descriptionSchema = buildTextSchema(MAX_PLAIN_TEXT_LENGTH);
export const bodySchema = buildTextSchema(MAX_BODY_LENGTH);

export function findTextError(schema: z.ZodString, text: string): string | undefined {
  return schema.safeParse(text).error?.issues[0]?.message;
}

export function findPlainTextError(text: string): string | undefined {
  return findTextError(descriptionSchema, text);
}

/** Builds a schema from a function that returns each field's error, for rules that depend on several fields. */
export function buildRuleSchema<Content>(
  findErrors: (content: Content) => Partial<Record<string, string>>,
): z.ZodType<Content> {
  return z.custom<Content>().superRefine((content, context) => {
    for (const [field, message] of Object.entries(findErrors(content))) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
  });
}
