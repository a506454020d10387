import { i18n } from '@/i18n';
import { showErrorToast } from '@/stores/toast';

import { type AccountModule, manageSubscriptions } from './accountModule';
import type { DraftStore } from './drafts/draftStore';
import { getDraftLabel } from './unsentItems';
import type { QueuedWrite } from './writes/write';
import type { WriteQueue } from './writes/writeQueue';

const MAX_LABEL_LENGTH = 40;

function truncateLabel(label: string): string {
  const characters = [...label];
  return characters.length > MAX_LABEL_LENGTH ? `${characters.slice(0, MAX_LABEL_LENGTH).join('')}…` : label;
}

/** Tells the user of a refusal that no open editor is waiting for. */
export function createRefusalNotices(writeQueue: WriteQueue, drafts: DraftStore): AccountModule {
  function getLabel(write: QueuedWrite): string | null {
    const draft = drafts.getDraft(write.recordId);
    if (!draft || write.draft?.intent !== 'submit' || drafts.isAwaitingOutcome(draft.id)) return write.label;
    return getDraftLabel(draft, drafts.getKind(draft));
  }

  return manageSubscriptions(() => [
    writeQueue.subscribeToResults((write, result) => {
      const label = getLabel(write);
      if (result.type !== 'refused' || label === null) return;
      const key = write.draft ? 'sync:draftNotSent' : 'sync:notSent';
      showErrorToast(i18n.t(key, { label: truncateLabel(label), message: result.failure.message }));
    }),
  ]);
}
