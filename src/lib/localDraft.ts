/** A `sent` or `deleted` draft is no longer stored. It stays in memory for lists that have yet to refetch. */
export type DraftPhase = 'editing' | 'submitting' | 'sent' | 'deleting' | 'deleted';

/** `edited` is a submitted record with changes that are only on this phone. */
export type LocalDraftStatus = 'draft' | 'refused' | 'sending' | 'submitted' | 'edited' | 'deleted';

type DraftProgress = { phase: DraftPhase; isSubmitted: boolean; refusal: { isSubmit: boolean } | null };

/** Returns the status under which a list shows a draft of this phone. */
export function getLocalDraftStatus({ phase, refusal, isSubmitted }: DraftProgress): LocalDraftStatus {
  switch (phase) {
    case 'submitting':
      return 'sending';
    case 'sent':
      return 'submitted';
    case 'deleting':
    case 'deleted':
      return 'deleted';
    case 'editing':
      if (isSubmitted) return 'edited';
      return refusal?.isSubmit ? 'refused' : 'draft';
  }
}

export function isOpenDraft({ phase }: Pick<DraftProgress, 'phase'>): boolean {
  return phase === 'editing' || phase === 'submitting';
}

/** Omits the server's copy of each record that has a draft on this phone. */
export function omitLocalRecords<Item extends { id: string }>(
  serverItems: readonly Item[],
  localDrafts: readonly { id: string }[],
): Item[] {
  const localIds = new Set(localDrafts.map(({ id }) => id));
  return serverItems.filter(({ id }) => !localIds.has(id));
}
