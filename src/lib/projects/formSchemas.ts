import { z } from 'zod';

import { i18n } from '@/i18n';
import { titleSchema } from '@/lib/richText/contentSchemas';

import { TASK_STATUSES } from './taskRules';

const MAX_DESCRIPTION_LENGTH = 10_000;

const descriptionSchema = z
  .string()
  .trim()
  .max(MAX_DESCRIPTION_LENGTH, { error: () => i18n.t('validation.tooLong', { max: MAX_DESCRIPTION_LENGTH }) });

export const projectFormSchema = z.object({
  name: titleSchema,
  description: descriptionSchema,
  memberIds: z.array(z.string()),
});

export const taskFormSchema = z.object({
  title: titleSchema,
  description: descriptionSchema,
  assigneeId: z.string().nullable(),
  due: z.string().nullable(),
  status: z.enum(TASK_STATUSES),
});

export const todoFormSchema = z.object({ text: titleSchema, due: z.string().nullable() });

export type ProjectFormValues = z.infer<typeof projectFormSchema>;
export type TaskFormValues = z.infer<typeof taskFormSchema>;
export type TodoFormValues = z.infer<typeof todoFormSchema>;

export const EMPTY_TODO: TodoFormValues = { text: '', due: null };
