import { useQueryClient } from '@tanstack/react-query';

import type { FormErrorTarget } from '@/api/errors';
import { setProfilePhones } from '@/api/generated/sdk.gen';
import { i18n } from '@/i18n';
import type { PhonesFormValues } from '@/lib/organization/formSchemas';
import { type Profile, useCurrentMember } from '@/stores/session';
import { PROFILE_QUERY_KEY } from '@/sync/session/profileObserver';

import { type Mutation, useOnlineMutation } from './useOnlineMutation';
import { useEnqueueWrite, useQueuedWrites } from './writes';

/** The signed-in member, with a photo change that is still in the queue. */
export function useOwnProfile(): Profile['member'] {
  const member = useCurrentMember();
  const profileUpdatedAt = useQueryClient().getQueryState(PROFILE_QUERY_KEY)?.dataUpdatedAt ?? 0;
  const photoWrite = useQueuedWrites(['setProfilePhoto'], profileUpdatedAt).at(-1);
  return photoWrite ? { ...member, photoFileId: photoWrite.input.body.fileId } : member;
}

/** Returns a function that queues the change, which waits for the upload of `fileId`. Null removes the photo. */
export function useSetProfilePhoto(): (fileId: string | null) => void {
  const memberId = useCurrentMember().id;
  const enqueueWrite = useEnqueueWrite();
  return (fileId) =>
    void enqueueWrite({
      operation: 'setProfilePhoto',
      input: { body: { fileId } },
      recordId: memberId,
      fileIds: fileId ? [fileId] : [],
      tags: ['organization'],
      label: i18n.t('more:profile.photo'),
    });
}

export function useSaveOwnPhones(form: FormErrorTarget<PhonesFormValues>): Mutation<PhonesFormValues> {
  return useOnlineMutation({ mutationFn: (body) => setProfilePhones({ body }), invalidates: ['organization'], form });
}
