import type { DraftKind } from './draft';

/** Every draftable record type. A background launch sends drafts without loading their screens. */
export const DRAFT_KINDS: DraftKind[] = [];
