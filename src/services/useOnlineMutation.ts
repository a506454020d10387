import {
  onlineManager,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';

import { applyFieldErrors, type FormErrorTarget, getErrorMessage, OfflineError } from '@/api/errors';
import { type ApiTag, invalidateTags } from '@/api/tags';
import { showErrorToast } from '@/stores/toast';

type Options<Data, Failure, Variables, Values extends FieldValues> = Omit<
  UseMutationOptions<Data, Failure, Variables>,
  'onMutate'
> & {
  invalidates: ApiTag[];
  /** Receives the server's field errors. Any other error is a toast, unless `onError` is given. */
  form?: FormErrorTarget<Values>;
};

export type Mutation<Variables, Data = unknown> = UseMutationResult<Data, Error, Variables>;

/** Shows field errors beside the fields of `form`, and any other error as a toast. */
export function showMutationError<Values extends FieldValues>(error: unknown, form?: FormErrorTarget<Values>): void {
  if (!form || !applyFieldErrors(error, form)) showErrorToast(getErrorMessage(error));
}

/** A write that is sent now or not at all. */
export function useOnlineMutation<Data, Failure = Error, Variables = void, Values extends FieldValues = FieldValues>({
  invalidates,
  form,
  ...options
}: Options<Data, Failure, Variables, Values>): UseMutationResult<Data, Failure, Variables> {
  const queryClient = useQueryClient();
  return useMutation<Data, Failure, Variables>({
    onError: (error) => showMutationError(error, form),
    ...options,
    onMutate() {
      if (!onlineManager.isOnline()) throw new OfflineError();
    },
    onSettled(...result) {
      // A refusal invalidates too: it usually means that the record has changed.
      void invalidateTags(queryClient, invalidates);
      return options.onSettled?.(...result);
    },
  });
}
