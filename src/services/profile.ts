import { useQueryClient } from '@tanstack/react-query';

import type { FormErrorTarget } from '@/api/errors';
import { i18n } from '@/i18n';
import type { PhonesFormValues } from '@/lib/organization/formSchemas';
import { type Patched, patchRecord } from '@/lib/recordPatches';
import { type Profile, useCurrentMember } from '@/stores/session';
import { PROFILE_QUERY_KEY } from '@/sync/session/profileObserver';

import { useQueuedPatches } from './patchedQueries';
import { type QueuedMutation, useQueuedMutation } from './useQueuedMutation';
import { useEnqueueWrite, useQueuedWrites } from './writes';

/** The signed-in member, with the changes that are still in the queue. */
export function useOwnProfile(): Patched<Profile['member']> {
  const profileUpdatedAt = useQueryClient().getQueryState(PROFILE_QUERY_KEY)?.dataUpdatedAt ?? 0;
  const member = patchRecord<Profile['member']>(useCurrentMember(), useQueuedPatches('profile', profileUpdatedAt));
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

export function useSaveOwnPhones(form: FormErrorTarget<PhonesFormValues>): QueuedMutation<PhonesFormValues> {
  return useQueuedMutation({
    buildWrite: ({ phones }) => ({
      operation: 'setProfilePhones',
      input: { body: { phones } },
      recordId: 'profilePhones',
      tags: ['organization'],
      label: i18n.t('more:profile.phonesTitle'),
      patches: { profile: [{ type: 'update', match: {}, fields: { phones, formattedPhones: phones } }] },
    }),
    form,
  });
}
