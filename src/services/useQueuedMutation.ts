import { type MutationKey, onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';

import { type FormErrorTarget, RefusalError } from '@/api/errors';
import { i18n } from '@/i18n';
import { showToast } from '@/stores/toast';
import type { WriteOutcome, WriteRequest } from '@/sync/writes/write';

import { useAccount } from './account';
import { showMutationError } from './useOnlineMutation';
import { useStorageErrorHandler } from './useStorageErrorHandler';

export type AcceptedOutcome = Exclude<WriteOutcome, { type: 'refused' }>;

export type QueuedMutation<Variables> = UseMutationResult<AcceptedOutcome, Error, Variables>;

type Options<Variables, Response, Values extends FieldValues> = {
  buildWrite: (variables: Variables) => WriteRequest;
  mutationKey?: MutationKey;
  /** Receives the server's field errors. Any other refusal is a toast, unless `onRefused` is given. */
  form?: FormErrorTarget<Values>;
  /** Like `onRefused`, it is not called for an answer that arrives after the write was reported as queued. */
  onAcknowledged?: (response: Response, variables: Variables) => void;
  onRefused?: (error: RefusalError) => void;
  /** Replaces the toast that says that the write will be sent. */
  onQueued?: (writeId: string, variables: Variables) => void;
};

export function getQueuedMessage(): string {
  return i18n.t(onlineManager.isOnline() ? 'sync:queued.unreachable' : 'sync:queued.offline');
}

/**
 * A write that is pending until the server answers. When the server cannot be reached, the write stays in the queue and
 * the mutation succeeds, so the `onSuccess` of `mutate` closes a form in both cases.
 */
export function useQueuedMutation<Variables = void, Response = unknown, Values extends FieldValues = FieldValues>({
  buildWrite,
  mutationKey,
  form,
  onAcknowledged,
  onRefused = (error) => showMutationError(error, form),
  onQueued = () => showToast(getQueuedMessage()),
}: Options<Variables, Response, Values>): QueuedMutation<Variables> {
  const { writeQueue } = useAccount();
  const handleStorageError = useStorageErrorHandler();
  return useMutation({
    mutationKey,
    async mutationFn(variables: Variables) {
      const outcome = await writeQueue.submitWrite(buildWrite(variables));
      if (outcome.type === 'refused') throw new RefusalError(outcome.failure);
      return outcome;
    },
    onSuccess(outcome, variables) {
      if (outcome.type === 'queued') onQueued(outcome.writeId, variables);
      else onAcknowledged?.(outcome.response as Response, variables);
    },
    onError(error) {
      if (error instanceof RefusalError) onRefused(error);
      else handleStorageError(error);
    },
  });
}
