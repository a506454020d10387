import type { ApiFailure } from '@/api/errors';

import type { QueuedWrite } from './write';

/** What a form sent in a write that was refused after the form had closed. */
export type FormRefusal<Values> = { values: Partial<Values>; failure: ApiFailure };

export type RefusedInput<Values> = FormRefusal<Values> & {
  /** The part of `values` that the request had. Reopening an edit with only these keeps other members' changes. */
  sentValues: Partial<Values>;
  /** The refused writes that saving the form again replaces. */
  writeIds: string[];
};

export function findRefusedInput<Values>(writes: QueuedWrite[], writeId?: string): RefusedInput<Values> | undefined {
  const formWrites = writes.filter(({ state, formValues }) => state === 'refused' && formValues);
  const write = formWrites.find(({ id }) => id === writeId);
  if (!write) return undefined;

  // The edits that follow a refused create are refused too. The last one has the values and the create has the reason.
  const recordWrites = formWrites.filter(({ recordId }) => recordId === write.recordId);
  const createWrite = recordWrites.find(({ operation }) => operation.startsWith('create'));
  const replacedWrites = createWrite ? recordWrites : [write];
  const { formValues = {}, input } = replacedWrites.at(-1) ?? write;
  const { body } = input as { body: object };
  return {
    values: formValues,
    sentValues: Object.fromEntries(Object.entries(formValues).filter(([name]) => name in body)) as Partial<Values>,
    failure: (createWrite ?? write).failure as ApiFailure,
    writeIds: replacedWrites.map(({ id }) => id),
  };
}
