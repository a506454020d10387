import { z } from 'zod/v3';

import type { BoardType, PostView } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';
import { bodySchema, buildTextSchema, titleSchema } from '@/lib/richText/contentSchemas';

const MAX_DESCRIPTION_LENGTH = 255;

export const BOARD_TYPES = ['notice', 'general', 'gallery', 'qa'] as const;
export const WRITER_ROLES = ['all', 'admin'] as const;

export const boardFormSchema = z.object({
  name: titleSchema,
  description: buildTextSchema(MAX_DESCRIPTION_LENGTH),
  type: z.enum(BOARD_TYPES),
  writerRole: z.enum(WRITER_ROLES),
});

export type BoardFormValues = z.infer<typeof boardFormSchema>;

export type PostContent = Pick<PostView, 'boardId' | 'title' | 'body' | 'attachments'> & {
  /** Null keeps the server's value, so that an edit does not revert an admin's pin. */
  pinned: boolean | null;
};

const postSchema = z.object({ title: titleSchema, body: bodySchema });

const galleryPostSchema = postSchema.extend({
  attachments: z.array(z.object({ kind: z.string() })).refine(
    (files) => files.some(({ kind }) => kind === 'image' || kind === 'video'),
    () => ({ message: i18n.t('boards:editor.mediaRequired') }),
  ),
});

export function getPostSchema(boardType: BoardType): z.ZodType<object> {
  return boardType === 'gallery' ? galleryPostSchema : postSchema;
}
