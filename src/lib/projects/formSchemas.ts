import { z } from 'zod/v3';

import type { TaskView } from '@/api/generated/types.gen';
import { descriptionSchema, titleSchema } from '@/lib/richText/contentSchemas';

import { TASK_STATUSES } from './taskRules';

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

export function toTaskFormValues({ title, description, assigneeId, due, status }: TaskView): TaskFormValues {
  return { title, description, assigneeId, due, status };
}
