import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  approveMailMutation,
  cancelMailMutation,
  getMailQueryKey,
  rejectMailMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { MailView } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';
import { useOnlineMutation } from '@/services/useOnlineMutation';
import { useEnqueueUndoableWrite, useEnqueueWrite } from '@/services/writes';

export function useMarkMailRead(): (id: string, isRead: boolean) => void {
  const enqueueWrite = useEnqueueWrite();
  return useCallback(
    (id, isRead) => {
      const input = { path: { id }, body: { isRead } };
      void enqueueWrite({ operation: 'markMailRead', input, recordId: id, tags: ['mail'], label: null });
    },
    [enqueueWrite],
  );
}

/** Returns a function that deletes the member's copy of a sent mail and offers Undo. */
export function useDeleteMail(): (mail: { id: string; subject: string }) => Promise<void> {
  const enqueueUndoableWrite = useEnqueueUndoableWrite();
  return ({ id, subject }) => {
    const label = i18n.t('mail:actions.deleteNamed', { subject });
    return enqueueUndoableWrite(
      { operation: 'deleteMail', input: { path: { id } }, recordId: id, tags: ['mail'], label },
      i18n.t('mail:toasts.deleted'),
    );
  };
}

type MailTransition<Arguments extends unknown[] = []> = {
  isPending: boolean;
  start: (...parameters: Arguments) => void;
};

type MailTransitions = {
  approval: MailTransition;
  rejection: MailTransition<[reason: string]>;
  cancellation: MailTransition;
};

/** The online-only changes to a mail that is scheduled or awaits approval. */
export function useMailTransitions({ id, revision }: MailView, onChanged: (mail: MailView) => void): MailTransitions {
  const queryClient = useQueryClient();
  const path = { id };

  function onSuccess(mail: MailView): void {
    queryClient.setQueryData(getMailQueryKey({ path }), mail);
    onChanged(mail);
  }

  const approve = useOnlineMutation({ ...approveMailMutation(), invalidates: ['mail'], onSuccess });
  const reject = useOnlineMutation({ ...rejectMailMutation(), invalidates: ['mail'], onSuccess });
  const cancel = useOnlineMutation({ ...cancelMailMutation(), invalidates: ['mail'], onSuccess });
  return {
    approval: { isPending: approve.isPending, start: () => approve.mutate({ path, body: { revision } }) },
    rejection: { isPending: reject.isPending, start: (reason) => reject.mutate({ path, body: { revision, reason } }) },
    cancellation: { isPending: cancel.isPending, start: () => cancel.mutate({ path }) },
  };
}
