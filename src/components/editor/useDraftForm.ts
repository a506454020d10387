import { useEffect } from 'react';
import { type FieldValues, useForm } from 'react-hook-form';
import type { ZodType } from 'zod/v3';

import type { AttachmentView } from '@/api/generated/types.gen';
import { createFormResolver } from '@/lib/formResolver';
import type { DraftEditor } from '@/services/drafts';

export type ComposeContent = { body: string; attachments: AttachmentView[] };

export type DraftForm = {
  /** The message for a field of the content, such as `title` or `details.amount`, from the schema or the server. */
  getError: (path: string) => string | undefined;
  /** `body` is the editor's latest HTML, which can be newer than the last render's content. */
  validateContent: (body: string) => Promise<boolean>;
};

/** Validates a draft's content. The draft stays the only owner of the values: fields write with `draft.update`. */
export function useDraftForm<Content extends ComposeContent>(
  { content, refusal }: Pick<DraftEditor<Content>, 'content' | 'refusal'>,
  schema: ZodType<FieldValues>,
): DraftForm {
  const { formState, getFieldState, setValue, trigger } = useForm<FieldValues>({
    values: content,
    resetOptions: { keepErrors: true },
    resolver: createFormResolver(schema),
  });
  const { errors } = formState;

  // An error disappears as soon as its field is corrected. The content is compared by value, because before the first
  // edit it can be a new object in every render.
  const invalidContentJson = Object.keys(errors).length > 0 ? JSON.stringify(content) : null;
  useEffect(() => {
    if (invalidContentJson !== null) void trigger();
  }, [invalidContentJson, trigger]);

  return {
    getError: (path) => getFieldState(path, formState).error?.message ?? refusal?.fieldErrors[path],
    validateContent(body) {
      setValue('body', body);
      return trigger();
    },
  };
}
