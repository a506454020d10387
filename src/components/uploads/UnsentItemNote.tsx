import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/services/account';
import { hasFailedUpload, type ItemGroup } from '@/sync/uploads/unsentGroups';

import { Text } from '../Text';

/** Says under an item's uploads what the item is waiting for. */
export function UnsentItemNote({ item, uploads }: ItemGroup): ReactNode {
  const { t } = useTranslation('uploads');
  const draft = useAccount().drafts.getDraft(item.id);

  function getNote(): string {
    if (item.failure) return item.failure.message;
    if (hasFailedUpload(uploads)) return t('notes.blocked');
    if (draft?.isSubmitted && draft.lastAnswered.editCount === draft.editCount) return t('notes.following');
    if (draft?.skipsPendingFiles) return t('notes.reportFirst');
    return t(item.tag === 'reports' ? 'notes.reportWaiting' : 'notes.waiting');
  }

  return (
    <Text variant="secondary" color={item.failure ? 'red' : 'foreground-muted'} className="px-0.5 pt-3">
      {getNote()}
    </Text>
  );
}
